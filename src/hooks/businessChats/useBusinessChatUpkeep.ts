import { useEffect, useEffectEvent } from 'react';

import { isSupportThread, OWN_THREAD } from '@/domain/chat/chat';
import type { Outgoing } from '@/domain/chat/outbox';
import { onChatClosed } from '@/services/chat/openChats';
import { refreshQueries } from '@/services/queryClient';
import { glanceStore } from '@/stores/glance';
import { dropMessages, outboxStore } from '@/stores/outbox';

import { unreadKey } from '../chat/useReading';
import { useSession } from '../useSession';
import { useChatList } from './useChatList';

/** Keeps the badge on the My Team tab, and clears refused messages whose chat can no longer be opened. */
export function useBusinessChatUpkeep(): void {
  const { data: chats, hasMore } = useChatList();
  const teamUnread = chats?.reduce((sum, { unread }) => sum + unread, 0);
  useEffect(() => {
    if (teamUnread !== undefined) glanceStore.setState({ teamUnread });
  }, [teamUnread]);

  const { uid } = useSession();
  useEffect(() => onChatClosed((chatId) => refreshQueries(unreadKey(uid, chatId))), [uid]);

  const isStranded = ({ address, refusal }: Outgoing): boolean => {
    if (!refusal || !chats || hasMore || address === OWN_THREAD || isSupportThread(address)) return false;
    return !chats.some(({ id }) => id === address);
  };
  const anyStranded = outboxStore(({ messages }) => messages.some(isStranded));
  const dropStranded = useEffectEvent(() => dropMessages(isStranded));
  useEffect(() => {
    if (anyStranded) dropStranded();
  }, [anyStranded]);
}
