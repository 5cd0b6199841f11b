import { isSameDay } from 'date-fns/isSameDay';

import type { RefusalReason } from '../refusals';
import type { Message } from './chat';
import type { Outgoing } from './outbox';

export type Mark = 'sending' | 'sent' | 'read' | 'failed';

/** A message as one reader sees it. */
export interface Line extends Message {
  /** Null on a message from the other side. */
  mark: Mark | null;
  refusal: RefusalReason | null;
  startsDay: boolean;
  /** The first of several in a row from one sender. */
  startsRun: boolean;
  startsUnread: boolean;
}

export interface Reader {
  uid: string | null;
  /** An agent has every agent's replies on their side. */
  forSupport: boolean;
}

interface Sources {
  reader: Reader;
  /** Newest first. */
  stored: Message[];
  /** Sent from this device, though the listener may not have brought them yet. */
  delivered: Outgoing[];
  unsent: Outgoing[];
  /** How far the other side has read. */
  seenUntil: number;
  /** The span of time whose messages were unread when the chat was opened. */
  unread: { after: number; until: number } | null;
}

export function isOwn({ senderId, fromSupport }: Message, { uid, forSupport }: Reader): boolean {
  return forSupport ? fromSupport : senderId === uid;
}

/** Oldest first: what the server holds, then what is on its way. A message in both shows once, as stored. */
export function timeline({ reader, stored, delivered, unsent, seenUntil, unread }: Sources): Line[] {
  const entries = new Map<string, Message & Pick<Line, 'mark' | 'refusal'>>();
  for (const message of [...stored].reverse()) {
    const ownMark = message.sentAt <= seenUntil ? 'read' : 'sent';
    entries.set(message.id, { ...message, mark: isOwn(message, reader) ? ownMark : null, refusal: null });
  }
  const add = ({ clientId: id, text, queuedAt, refusal }: Outgoing, mark: Mark): void => {
    if (entries.has(id)) return;
    entries.set(id, {
      id,
      text,
      senderId: reader.uid,
      fromSupport: reader.forSupport,
      sentAt: queuedAt,
      mark,
      refusal,
    });
  };
  for (const message of delivered) add(message, 'sent');
  for (const message of unsent) add(message, message.state === 'failed' ? 'failed' : 'sending');

  const ordered = [...entries.values()];
  const unanswered = ordered.slice(ordered.findLastIndex(({ mark }) => mark) + 1);
  const firstUnread =
    unread && unanswered.find(({ sentAt }) => sentAt > unread.after && sentAt <= unread.until);
  return ordered.map((entry, index) => {
    const before = ordered[index - 1];
    const startsDay = !before || !isSameDay(before.sentAt, entry.sentAt);
    const startsUnread = index > 0 && entry === firstUnread;
    return {
      ...entry,
      startsDay,
      startsUnread,
      startsRun: startsDay || startsUnread || before.senderId !== entry.senderId,
    };
  });
}
