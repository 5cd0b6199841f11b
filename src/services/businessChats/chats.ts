import { limit, orderBy, query, where } from 'firebase/firestore';

import type { BusinessChat, ChatDetails } from '@/domain/businessChats/businessChat';
import { chatPath } from '@/domain/chat/chat';
import type { Watch } from '@/types/live';

import { collectionAt, documentAt, watchDocument, watchQuery, writeNow } from '../documents';

/** The most recently active first. */
export function watchChats(uid: string, count: number): Watch<BusinessChat[]> {
  return watchQuery(() =>
    query(
      collectionAt('chats'),
      where('kind', '==', 'business'),
      where('memberIds', 'array-contains', uid),
      orderBy('activeAt', 'desc'),
      limit(count),
    ),
  );
}

const toChatDetails = ({ lastMessage, activeAt, ...details }: BusinessChat): ChatDetails => details;

export function watchChatDetails(chatId: string): Watch<ChatDetails | null> {
  const watch = watchDocument<BusinessChat>(chatPath(chatId));
  return (onValue, onError) => watch((chat) => onValue(chat && toChatDetails(chat)), onError);
}

export function renameChat(chatId: string, title: string): Promise<void> {
  return writeNow(async (transaction) => void transaction.update(documentAt(chatPath(chatId)), { title }));
}

/** The server then deletes its messages. */
export function deleteChat(chatId: string): Promise<void> {
  return writeNow(async (transaction) => {
    const chat = await transaction.get(documentAt(chatPath(chatId)));
    if (chat.exists()) transaction.delete(chat.ref);
  });
}
