import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Bubble } from '@/components/chat/Bubble';
import { Divider } from '@/components/chat/Divider';
import { FailedActions } from '@/components/chat/FailedActions';
import type { Line } from '@/domain/chat/timeline';
import { useFailedMessages } from '@/hooks/chat/useFailedMessages';
import { space } from '@/styles/theme';

export interface MessageItem extends Line {
  author: string | null;
  hidden: boolean;
  dayLabel: string | null;
  unreadLabel: string | null;
}

interface MessageRowProps {
  item: MessageItem;
  onSelect: (id: string) => void;
  onOpenLink: (url: string) => void;
}

function FailedMessageActions({ line: { id, refusal } }: { line: Line }): ReactElement {
  const { retry, discard } = useFailedMessages();
  return <FailedActions refusal={refusal} onRetry={() => retry(id)} onDelete={() => discard(id)} />;
}

export function MessageRow({ item, onSelect, onOpenLink }: MessageRowProps): ReactElement {
  return (
    <View style={[styles.row, item.startsRun && styles.apart]}>
      {item.dayLabel !== null && <Divider label={item.dayLabel} />}
      {item.unreadLabel !== null && <Divider ruled label={item.unreadLabel} />}
      <Bubble
        line={item}
        author={item.author}
        hidden={item.hidden}
        onPress={() => onSelect(item.id)}
        onOpenLink={onOpenLink}
      />
      {item.mark === 'failed' && <FailedMessageActions line={item} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingBottom: space.xs },
  apart: { paddingTop: space.xs },
});
