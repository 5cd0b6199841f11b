export const MAX_MESSAGE_LENGTH = 2000;
const PREVIEW_LENGTH = 140;
const THREAD_PREFIX = 'support-';

/** `chats/{chatId}/messages/{clientId}`. The sender's device picks the id, so a retry doubles nothing. */
export interface Message {
  id: string;
  /** Null on a reply whose agent has deleted their account. */
  senderId: string | null;
  /** Whether an agent wrote it in another person's thread. */
  fromSupport: boolean;
  text: string;
  sentAt: number;
}

/** One for each reader of a chat, under their uid. */
export interface ReadMarker {
  uid: string;
  /** The `sentAt` of the newest message that the person has seen. */
  readAt: number;
}

/** What support threads and business chats share. */
export interface Chat {
  id: string;
  ownerId: string;
  /** Longest-standing first. */
  memberIds: string[];
  /** By uid. A former member stays here, since their messages do. */
  names: Record<string, string>;
  /** The keys of `names`, so that a query can find every chat that holds a person's name. */
  namedIds: string[];
  /** With its text cut to a preview. */
  lastMessage: Message | null;
  createdAt: number;
}

export type ThreadStatus = 'waiting' | 'answered' | 'resolved';

/** `chats/support-{uid}` */
export interface SupportThread extends Chat {
  kind: 'support';
  status: ThreadStatus;
  guest: boolean;
  /** The phone on the request that a guest's name was taken from. */
  guestPhone: string | null;
  consentAt: number;
  /** When the oldest unanswered message was sent. */
  waitingSince: number | null;
  unreadByOwner: number;
  unreadBySupport: number;
  /** Covers the messages sent up to `until`, so a later one reopens the thread. */
  resolution: { by: string | null; at: number; until: number } | null;
}

/** The address of one's own support thread, whose id is unknown before a session and changes at sign-in. */
export const OWN_THREAD = 'support';

export const supportThreadId = (uid: string): string => THREAD_PREFIX + uid;
export const isSupportThread = (chatId: string): boolean => chatId.startsWith(THREAD_PREFIX);

export const chatPath = (chatId: string): string => `chats/${chatId}`;
export const messagesPath = (chatId: string): string => `${chatPath(chatId)}/messages`;

/** A trigger follows the markers of threads. Under one name, 200 members reading would run it 200 times. */
export function markersPath(chatId: string): string {
  return `${chatPath(chatId)}/${isSupportThread(chatId) ? 'threadMarkers' : 'readMarkers'}`;
}

/** An address is a chat's id, or `OWN_THREAD`. */
export function chatIdAt(address: string, uid: string): string {
  return address === OWN_THREAD ? supportThreadId(uid) : address;
}

/** The person whom `uid` answers as an agent in this chat, or null in any other chat. */
export function askerIn(chatId: string, uid: string): string | null {
  return isSupportThread(chatId) && chatId !== supportThreadId(uid)
    ? chatId.slice(THREAD_PREFIX.length)
    : null;
}

/** The start of a text, on one line. */
export function previewOf(text: string): string {
  const letters = [...text.replace(/\s+/g, ' ')];
  return letters.slice(0, PREVIEW_LENGTH).join('') + (letters.length > PREVIEW_LENGTH ? '…' : '');
}
