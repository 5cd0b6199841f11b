import { useDeferredValue, useMemo } from 'react';

import { askerIn, chatIdAt, type Message } from '@/domain/chat/chat';
import { isOwn, type Line, timeline } from '@/domain/chat/timeline';
import { watchSeenUntil } from '@/services/chat/messages';
import type { Paged } from '@/types/live';

import { useLive } from '../useLive';
import { useSession } from '../useSession';
import { useStructuralSharing } from '../useStructuralSharing';
import { useMessageHistory } from './useMessageHistory';
import { useOwnMessages } from './useOwnMessages';
import { useReading } from './useReading';

interface Conversation {
  /** What the server holds, newest first. */
  history: Paged<Message>;
  lines: Line[];
  newestRenderedId: string | undefined;
}

/** One chat as its reader sees it, limited to `senderIds` if given. Looking at it marks it read. */
export function useConversation(address: string, senderIds?: string[]): Conversation {
  const { uid } = useSession();
  const { chatId, reader } = useMemo(() => {
    if (!uid) return { chatId: null, reader: { uid, forSupport: false } };
    const id = chatIdAt(address, uid);
    return { chatId: id, reader: { uid, forSupport: askerIn(id, uid) !== null } };
  }, [address, uid]);

  const { history, newestAtOpening } = useMessageHistory(chatId);
  const stored = history.data;
  const { unsent, delivered } = useOwnMessages(address, uid, stored);
  // What follows from a message being seen waits until the message has rendered.
  const rendered = useDeferredValue(stored);
  const readAtOpening = useReading(chatId, rendered?.find((message) => !isOwn(message, reader))?.sentAt ?? 0);
  // Most members of a large chat only read, and need no one else's marker.
  const hasWritten = chatId && uid && rendered?.some((message) => isOwn(message, reader));
  const seenUntil = useLive(['seenUntil', chatId], hasWritten ? watchSeenUntil(chatId, uid) : null).data ?? 0;

  const shareUnchanged = useStructuralSharing<Line[]>();
  const lines = useMemo(() => {
    const shown = stored?.filter(({ senderId }) => senderIds?.includes(senderId ?? '') ?? true) ?? [];
    const unread = readAtOpening === null ? null : { after: readAtOpening, until: newestAtOpening };
    return shareUnchanged(timeline({ reader, stored: shown, delivered, unsent, seenUntil, unread }));
  }, [
    delivered,
    newestAtOpening,
    readAtOpening,
    reader,
    seenUntil,
    senderIds,
    shareUnchanged,
    stored,
    unsent,
  ]);
  return { history, lines, newestRenderedId: rendered?.[0]?.id };
}
