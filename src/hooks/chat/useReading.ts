import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { markRead, watchReadAt } from '@/services/chat/messages';
import { refreshQueries } from '@/services/queryClient';
import { networkStore } from '@/stores/network';

import { useLive } from '../useLive';
import { useSession } from '../useSession';

export const unreadKey = (uid: string | null, chatId: string): unknown[] => ['unread', uid, chatId];

/** Moves the person's marker up to `newestAt` while they look, and returns where it was when they came. */
export function useReading(chatId: string | null, newestAt: number): number | null {
  const { uid } = useSession();
  const focused = useIsFocused();
  const chances = networkStore((state) => state.chances);
  const { data: readAt } = useLive(['readAt', chatId], chatId && uid ? watchReadAt(chatId, uid) : null);

  const [initialReadAt, setInitialReadAt] = useState<number | null>(null);
  if (initialReadAt === null && readAt !== undefined) setInitialReadAt(readAt);

  // Compared with the marker as it was found, or a refused write would be made again without end.
  useEffect(() => {
    if (!chatId || !uid || initialReadAt === null || newestAt <= initialReadAt) return;
    if (!focused || AppState.currentState === 'background') return;
    const recount = (): void => refreshQueries(unreadKey(uid, chatId));
    // A refusal means that the chat is gone, or that another device has read further.
    void markRead(chatId, uid, newestAt).then(recount, recount);
  }, [chances, chatId, focused, initialReadAt, newestAt, uid]);
  return initialReadAt;
}
