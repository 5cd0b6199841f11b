import type { ChatDetails } from '@/domain/businessChats/businessChat';
import { reasonOf } from '@/domain/refusals';
import { watchChatDetails } from '@/services/businessChats/chats';
import type { Live } from '@/types/live';

import { useLive } from '../useLive';
import { useSession } from '../useSession';

interface OpenChat extends Live<ChatDetails | null> {
  /** Why the person can no longer be here. */
  ended: 'deleted' | 'removed' | null;
}

export function useBusinessChat(chatId: string): OpenChat {
  const { user } = useSession();
  const live = useLive(['businessChat', chatId], user && watchChatDetails(chatId));
  if (live.data === null) return { ...live, ended: 'deleted' };
  return { ...live, ended: !user || reasonOf(live.error) === 'forbidden' ? 'removed' : null };
}
