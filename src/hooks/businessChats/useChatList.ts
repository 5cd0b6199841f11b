import { useQueries, type UseQueryOptions } from '@tanstack/react-query';

import type { BusinessChat } from '@/domain/businessChats/businessChat';
import type { User } from '@/domain/user';
import { watchChats } from '@/services/businessChats/chats';
import { countUnread } from '@/services/businessChats/unread';
import { isChatOpen } from '@/services/chat/openChats';
import { queryClient } from '@/services/queryClient';
import type { Paged } from '@/types/live';

import { unreadKey } from '../chat/useReading';
import { useOnReconnect } from '../useNetwork';
import { usePaged } from '../usePaged';
import { useSession } from '../useSession';

type ListedChat = BusinessChat & { unread: number };

function unreadQuery(
  chat: BusinessChat,
  { id, blockedIds }: User,
): UseQueryOptions<number> & { placeholderData: () => number | undefined } {
  const queryKey = unreadKey(id, chat.id);
  const blockedHere = blockedIds.filter((blocked) => blocked in chat.names);
  return {
    queryKey: [...queryKey, chat.lastMessage?.id, blockedHere],
    // A count takes up to three reads, so an open chat is counted when it closes and not at each message.
    queryFn: () => (isChatOpen(chat.id) ? 0 : countUnread(chat, id, blockedHere)),
    staleTime: Infinity,
    // The last count stands while the next is made, so a badge does not blink.
    placeholderData: () =>
      queryClient.getQueriesData<number>({ queryKey }).findLast(([, count]) => count !== undefined)?.[1],
  };
}

/** The partner's chats. A send writes nothing per member, so each device counts its own unread messages. */
export function useChatList(): Paged<ListedChat> {
  const { user } = useSession();
  const chats = usePaged(['businessChats'], user && ((count) => watchChats(user.id, count)));
  const counts = useQueries({ queries: (user && chats.data?.map((chat) => unreadQuery(chat, user))) ?? [] });
  // The chat may have been read on another device.
  useOnReconnect(() =>
    counts.forEach((count) => (count.isError || count.data) && void count.refetch({ cancelRefetch: false })),
  );
  return {
    ...chats,
    data: chats.data?.map((chat, index) => ({ ...chat, unread: counts[index]?.data ?? 0 })),
  };
}
