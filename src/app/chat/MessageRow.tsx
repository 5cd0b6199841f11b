import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Bubble } from '@/components/chat/Bubble';
import { Divider } from '@/components/chat/Divider';
import { FailedActions } from '@/components/chat/FailedActions';
import type { Line } from '@/domain/chat/timeline';
import { useFailedMessages } from '@/hooks/chat/useFailedMessages';
import { useHandOff } from '@/hooks/useHandOff';
import { useLocale } from '@/hooks/useLocale';
import { space } from '@/styles/theme';
import { formatDay } from '@/utils/dates';

/** The line's fields are props of their own, so a new message redraws no other row. */
interface MessageRowProps extends Line {
  author: string | null;
  hidden: boolean;
  onSelect: (id: string) => void;
}

export const MessageRow = memo(function MessageRow({
  author,
  hidden,
  onSelect,
  ...line
}: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { open } = useHandOff();
  const { retry, discard } = useFailedMessages();
  return (
    <View style={[styles.row, line.startsRun && styles.apart]}>
      {line.startsDay && <Divider label={formatDay(line.sentAt, locale)} />}
      {line.startsUnread && <Divider ruled label={t('chat.unread')} />}
      <Bubble
        line={line}
        author={author}
        hidden={hidden}
        onPress={() => onSelect(line.id)}
        onOpenLink={open}
      />
      {line.mark === 'failed' && (
        <FailedActions
          refusal={line.refusal}
          onRetry={() => retry(line.id)}
          onDelete={() => discard(line.id)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingTop: space.xs },
  apart: { paddingTop: space.sm },
});
