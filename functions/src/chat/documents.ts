import type {
  CollectionReference,
  DocumentReference,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import { markersPath, messagesPath, previewOf } from '@/domain/chat/chat';

import { db, deleteEach } from '../common/firebase';

export const chats = (): CollectionReference => db().collection('chats');
export const chatAt = (chatId: string): DocumentReference => chats().doc(chatId);
export const messagesOf = (chatId: string): CollectionReference => db().collection(messagesPath(chatId));
export const markersOf = (chatId: string): CollectionReference => db().collection(markersPath(chatId));
export const savedReplies = (): CollectionReference => db().collection('savedReplies');

export async function newestOf(messages: Query): Promise<QueryDocumentSnapshot | undefined> {
  return (await messages.orderBy('sentAt', 'desc').limit(1).get()).docs[0];
}

export function asLastMessage(message: QueryDocumentSnapshot | undefined): object | null {
  return message ? { ...message.data(), id: message.id, text: previewOf(message.get('text')) } : null;
}

/** Firestore keeps what is under a deleted document. */
export async function emptyChat(chatId: string): Promise<void> {
  await Promise.all([deleteEach(messagesOf(chatId)), deleteEach(markersOf(chatId))]);
}
