import { FieldValue, type Query } from 'firebase-admin/firestore';

import { givenName } from '@/domain/greeting';

import { chats } from './documents';

export const chatsNaming = (uid: string): Query => chats().where('namedIds', 'array-contains', uid);

/** The change that puts a person's name into a chat. Whoever asks support learns an agent's first name only. */
export function naming(chat: { kind?: string; ownerId?: string }, uid: string, fullName: string): object {
  const asAgent = chat.kind === 'support' && chat.ownerId !== uid;
  return { [`names.${uid}`]: asAgent ? givenName(fullName) : fullName, namedIds: FieldValue.arrayUnion(uid) };
}

export function unnaming(uid: string): object {
  return { [`names.${uid}`]: FieldValue.delete(), namedIds: FieldValue.arrayRemove(uid) };
}
