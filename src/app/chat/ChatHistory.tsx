import { type ReactElement, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageList } from '@/components/chat/MessageList';
import type { Line } from '@/domain/chat/timeline';
import type { Conversation } from '@/hooks/chat/useConversation';
import { useHandOff } from '@/hooks/useHandOff';
import { useLocale } from '@/hooks/useLocale';
import { useStructuralSharing } from '@/hooks/useStructuralSharing';
import { formatDay } from '@/utils/dates';

import { HistoryStart } from './HistoryStart';
import { type MessageItem, MessageRow } from './MessageRow';

interface ChatHistoryProps {
  conversation: Conversation;
  authorOf: (line: Line) => string | null;
  hiddenIds: (string | null)[];
  intro: ReactNode;
  onSelect: (id: string) => void;
}

/** Keeps the list's items and callbacks referentially stable, so that an update renders only the changed rows. */
export function ChatHistory(props: ChatHistoryProps): ReactElement {
  const { conversation, authorOf, hiddenIds, intro, onSelect } = props;
  const { history, lines } = conversation;
  const { t } = useTranslation();
  const locale = useLocale();
  const { open } = useHandOff();

  const toItem = (line: Line): MessageItem => ({
    ...line,
    author: line.startsRun ? authorOf(line) : null,
    hidden: hiddenIds.includes(line.senderId),
    dayLabel: line.startsDay ? formatDay(line.sentAt, locale) : null,
    unreadLabel: line.startsUnread ? t('chat.unread') : null,
  });
  const items = useStructuralSharing(lines.map(toItem));
  const renderLine = useCallback(
    (item: MessageItem) => <MessageRow item={item} onSelect={onSelect} onOpenLink={open} />,
    [onSelect, open],
  );

  return (
    <MessageList
      lines={items}
      renderLine={renderLine}
      header={<HistoryStart history={history}>{intro}</HistoryStart>}
      onOldestReached={history.loadMore}
    />
  );
}
