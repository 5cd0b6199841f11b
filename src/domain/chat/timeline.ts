import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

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

function toLine(message: Message, mark: Mark | null, refusal: RefusalReason | null): Line {
  const { id, senderId, fromSupport, text, sentAt } = message;
  return {
    id,
    senderId,
    fromSupport,
    text,
    sentAt,
    mark,
    refusal,
    startsDay: false,
    startsRun: false,
    startsUnread: false,
  };
}

/** What the server holds, then what is on its way. A message in both shows once, as stored. */
function mergeSources({ reader, stored, delivered, unsent, seenUntil }: Sources): Line[] {
  const linesById = new Map<string, Line>();
  for (const message of [...stored].reverse()) {
    const ownMark = message.sentAt <= seenUntil ? 'read' : 'sent';
    linesById.set(message.id, toLine(message, isOwn(message, reader) ? ownMark : null, null));
  }
  const addOutgoing = ({ clientId: id, text, queuedAt, refusal }: Outgoing, mark: Mark): void => {
    const message = { id, text, senderId: reader.uid, fromSupport: reader.forSupport, sentAt: queuedAt };
    if (linesById.get(id)?.senderId !== reader.uid) linesById.set(id, toLine(message, mark, refusal));
  };
  for (const message of delivered) addOutgoing(message, 'sent');
  for (const message of unsent) addOutgoing(message, message.state === 'failed' ? 'failed' : 'sending');
  return [...linesById.values()];
}

/** Oldest first. It runs over every loaded message at each change, so it creates a Date only once for each day. */
export function timeline(sources: Sources): Line[] {
  const { unread } = sources;
  const lines = mergeSources(sources);
  const unanswered = lines.slice(lines.findLastIndex(({ mark }) => mark) + 1);
  const firstUnread =
    unread && unanswered.find(({ sentAt }) => sentAt > unread.after && sentAt <= unread.until);

  let day: { start: number; end: number } | undefined;
  lines.forEach((line, index) => {
    if (!day || line.sentAt < day.start || line.sentAt >= day.end) {
      day = { start: startOfDay(line.sentAt).getTime(), end: startOfDay(addDays(line.sentAt, 1)).getTime() };
      line.startsDay = true;
    }
    line.startsUnread = index > 0 && line === firstUnread;
    line.startsRun = line.startsDay || line.startsUnread || lines[index - 1]?.senderId !== line.senderId;
  });
  return lines;
}
