import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Bubble } from '@/components/chat/Bubble';
import { Divider } from '@/components/chat/Divider';
import { FailedActions } from '@/components/chat/FailedActions';
import type { Line } from '@/domain/chat/timeline';
import { useFailedMessages } from '@/hooks/chat/useFailedMessages';
import { useLocale } from '@/hooks/useLocale';
import { space } from '@/styles/theme';
import { formatDay } from '@/utils/dates';

interface MessageRowProps {
  line: Line;
  author: string | null;
  hidden: boolean;
  onSelect: (id: string) => void;
  onOpenLink: (url: string) => void;
}

function Dividers({ line }: { line: Line }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <>
      {line.startsDay && <Divider label={formatDay(line.sentAt, locale)} />}
      {line.startsUnread && <Divider ruled label={t('chat.unread')} />}
    </>
  );
}

function FailedMessageActions({ line: { id, refusal } }: { line: Line }): ReactElement {
  const { retry, discard } = useFailedMessages();
  return <FailedActions refusal={refusal} onRetry={() => retry(id)} onDelete={() => discard(id)} />;
}

export function MessageRow({ line, author, hidden, onSelect, onOpenLink }: MessageRowProps): ReactElement {
  return (
    <View style={[styles.row, line.startsRun && styles.apart]}>
      {(line.startsDay || line.startsUnread) && <Dividers line={line} />}
      <Bubble
        line={line}
        author={author}
        hidden={hidden}
        onPress={() => onSelect(line.id)}
        onOpenLink={onOpenLink}
      />
      {line.mark === 'failed' && <FailedMessageActions line={line} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingBottom: space.xs },
  apart: { paddingTop: space.xs },
});
