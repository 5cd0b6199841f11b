import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatRow } from '@/components/chat/ChatRow';
import { Chips } from '@/components/Chips';
import { WaitPill } from '@/components/console/WaitPill';
import { LiveList } from '@/components/LiveList';
import { StatePanel } from '@/components/StatePanel';
import { StatusPill } from '@/components/StatusPill';
import type { SupportThread } from '@/domain/chat/chat';
import { useInbox } from '@/hooks/chat/useInbox';
import { useServerNow } from '@/hooks/useServerNow';
import { useSession } from '@/hooks/useSession';

import { FailedReplyNotices } from './FailedReplyNotices';
import { askerName } from './threadTexts';

const FILTERS = ['open', 'resolved'] as const;

function ThreadRow({ thread, now }: { thread: SupportThread; now: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uid } = useSession();
  const { id, ownerId, names, status, lastMessage, waitingSince } = thread;
  const text = lastMessage?.text ?? '';
  const reply =
    lastMessage?.senderId === uid
      ? t('chat.ownPreview', { text })
      : t('chat.preview', { name: names[lastMessage?.senderId ?? ''] || t('chat.support.name'), text });
  return (
    <ChatRow
      title={askerName(thread, t)}
      avatarName={names[ownerId]}
      preview={lastMessage?.fromSupport ? reply : text}
      activeAt={lastMessage?.sentAt ?? thread.createdAt}
      unread={thread.unreadBySupport}
      status={
        waitingSince ? (
          <WaitPill waited={now - waitingSince} />
        ) : (
          <StatusPill
            label={t(`chat.inbox.status.${status}`)}
            tone={status === 'answered' ? 'good' : 'quiet'}
          />
        )
      }
      // In their own thread an agent is the one who asks.
      onPress={() =>
        ownerId === uid
          ? navigation.navigate('SupportChat')
          : navigation.navigate('SupportThread', { chatId: id })
      }
    />
  );
}

export function InboxPane(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('open');
  const threads = useInbox(filter === 'resolved');
  const now = useServerNow();
  return (
    <LiveList
      live={threads}
      header={
        <>
          <Chips
            label={t('chat.inbox.filter')}
            options={FILTERS.map((value) => ({ value, label: t(`chat.inbox.${value}`) }))}
            selected={filter}
            onSelect={setFilter}
          />
          <FailedReplyNotices />
        </>
      }
      renderItem={(thread) => <ThreadRow thread={thread} now={now} />}
      empty={
        <StatePanel
          icon="chatbubbles-outline"
          title={t(`chat.inbox.empty.${filter}.title`)}
          text={t(`chat.inbox.empty.${filter}.text`)}
        />
      }
    />
  );
}
