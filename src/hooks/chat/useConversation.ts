import { useMemo } from 'react';

import { askerIn, chatIdAt, type Message } from '@/domain/chat/chat';
import { retainOlderMessages } from '@/domain/chat/history';
import { isOwn, type Line, timeline } from '@/domain/chat/timeline';
import { watchMessages, watchSeenUntil } from '@/services/chat/messages';
import type { Paged } from '@/types/live';

import { useLive } from '../useLive';
import { PAGE_SIZE, usePaged } from '../usePaged';
import { useSession } from '../useSession';
import { useOwnMessages } from './useOwnMessages';
import { useReading } from './useReading';

export interface Conversation {
  /** A chat's id, or `OWN_THREAD`. */
  address: string;
  /** What the server holds, newest first. */
  history: Paged<Message>;
  lines: Line[];
}

/** One chat as its reader sees it. Looking at it marks it read. */
export function useConversation(address: string): Conversation {
  const { uid } = useSession();
  const { chatId, reader } = useMemo(() => {
    if (!uid) return { chatId: null, reader: { uid, forSupport: false } };
    const id = chatIdAt(address, uid);
    return { chatId: id, reader: { uid, forSupport: askerIn(id, uid) !== null } };
  }, [address, uid]);

  const history = usePaged(
    ['messages', chatId],
    chatId ? (count) => watchMessages(chatId, count) : null,
    PAGE_SIZE,
    retainOlderMessages,
  );
  const stored = history.data;
  const { unsent, delivered } = useOwnMessages(address, stored);
  const unread = useReading(chatId, stored?.find((message) => !isOwn(message, reader))?.sentAt ?? 0);
  // Most members of a large chat only read, and need no one else's marker.
  const hasWritten = chatId && uid && stored?.some((message) => isOwn(message, reader));
  const seenUntil = useLive(['seenUntil', chatId], hasWritten ? watchSeenUntil(chatId, uid) : null).data ?? 0;

  const lines = useMemo(
    () => timeline({ reader, stored: stored ?? [], delivered, unsent, seenUntil, unread }),
    [delivered, reader, seenUntil, stored, unread, unsent],
  );
  return { address, history, lines };
}
