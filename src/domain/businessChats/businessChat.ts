import type { Chat } from '../chat/chat';

/** The owner counts as one. */
export const MIN_MEMBERS = 2;
export const MAX_MEMBERS = 200;
export const MAX_BLOCKED = 200;

/** `chats/{id}` */
export interface BusinessChat extends Chat {
  kind: 'business';
  title: string;
  /** The time of the last message, or of creation. */
  activeAt: number;
}

/** The fields that a new message does not change. */
export type ChatDetails = Omit<BusinessChat, 'lastMessage' | 'activeAt'>;

export interface Person {
  uid: string;
  name: string;
}

/** Someone whom a partner may add to a chat. */
export interface Contact extends Person {
  inFirstLine: boolean;
}

export function membersOf({ memberIds, names }: Pick<Chat, 'memberIds' | 'names'>): Person[] {
  return memberIds.map((uid) => ({ uid, name: names[uid] ?? '' }));
}
