import { chatIdAt, type SupportThread } from '@/domain/chat/chat';
import { watchThread } from '@/services/chat/threads';
import type { Live } from '@/types/live';

import { useLive } from '../useLive';
import { useSession } from '../useSession';

/** Null before the first message, and once the thread is erased. */
export function useThread(address: string): Live<SupportThread | null> {
  const { uid } = useSession();
  return useLive(['thread', address], uid ? watchThread(chatIdAt(address, uid)) : null, null);
}
