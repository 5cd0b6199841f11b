import { limit, orderBy, query, where } from 'firebase/firestore';

import { chatPath, type SupportThread } from '@/domain/chat/chat';
import { MAX_SAVED_REPLIES, type SavedReply } from '@/domain/chat/savedReply';
import type { Watch } from '@/types/live';

import { collectionAt, watchDocument, watchQuery } from '../documents';

export const watchThread = (chatId: string): Watch<SupportThread | null> => watchDocument(chatPath(chatId));

/** Open threads come as "waiting", longest first, and then "answered". The rest go by their last message. */
export function watchInbox(resolved: boolean, count: number): Watch<SupportThread[]> {
  const choice = resolved
    ? [where('status', '==', 'resolved')]
    : [where('status', '!=', 'resolved'), orderBy('status', 'desc'), orderBy('waitingSince')];
  return watchQuery(() =>
    query(
      collectionAt('chats'),
      where('kind', '==', 'support'),
      ...choice,
      orderBy('lastMessage.sentAt', 'desc'),
      limit(count),
    ),
  );
}

export function watchSavedReplies(): Watch<SavedReply[]> {
  return watchQuery(() => query(collectionAt('savedReplies'), orderBy('title'), limit(MAX_SAVED_REPLIES)));
}
