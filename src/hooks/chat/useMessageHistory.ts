import { useState } from 'react';

import type { Message } from '@/domain/chat/chat';
import { retainOlderMessages } from '@/domain/chat/history';
import { watchMessages } from '@/services/chat/messages';
import type { Paged, Watch } from '@/types/live';

import { PAGE_SIZE, usePaged } from '../usePaged';

interface MessageHistory {
  /** Newest first. */
  history: Paged<Message>;
  /** The newest `sentAt` in the first non-empty server snapshot, and Infinity until then. */
  newestAtOpening: number;
}

export function useMessageHistory(chatId: string | null): MessageHistory {
  const [newestAtOpening, setNewestAtOpening] = useState<number | null>(null);
  const watchPage =
    (id: string, count: number): Watch<Message[]> =>
    (onValue, onError) =>
      watchMessages(id, count)((messages) => {
        setNewestAtOpening((known) => known ?? messages[0]?.sentAt ?? null);
        onValue(messages);
      }, onError);
  const history = usePaged(
    ['messages', chatId],
    chatId ? (count) => watchPage(chatId, count) : null,
    PAGE_SIZE,
    retainOlderMessages,
  );
  return { history, newestAtOpening: newestAtOpening ?? Infinity };
}
