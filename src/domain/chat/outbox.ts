import type { RefusalReason } from '../refusals';
import { MINUTE, SECOND } from '../time';

const MAX_RETRY_DELAY = 60 * SECOND;
const GIVE_UP_AFTER = 10 * MINUTE;

/** A message on the device. It names no sender: that is whoever holds the session when it is sent. */
export interface Outgoing {
  clientId: string;
  /** A chat's id, or `OWN_THREAD`. */
  address: string;
  text: string;
  /** By the device's clock. */
  queuedAt: number;
  state: 'queued' | 'failed';
  /** Why it failed. Null when time ran out. */
  refusal: RefusalReason | null;
}

export type MessageKey = Pick<Outgoing, 'clientId' | 'address'>;

export interface Outbox {
  /** Messages that the server is not known to hold, oldest first. */
  messages: Outgoing[];
  /** By address, a failed or dropped message whose commit may still be in flight. */
  unconfirmedIds: Record<string, string | undefined>;
}

/** 2, 4, 8, 16 seconds and on, up to a minute. */
export function getRetryDelay(failures: number): number {
  return Math.min(2 ** failures * SECOND, MAX_RETRY_DELAY);
}

/** The oldest queued message of each chat. */
export function nextToSend(outbox: Outgoing[]): Outgoing[] {
  const heads = new Map<string, Outgoing>();
  for (const message of outbox) {
    if (message.state === 'queued' && !heads.has(message.address)) heads.set(message.address, message);
  }
  return [...heads.values()];
}

/** Only an attempt can fail a message, so one that waited while the app was closed still gets its try. */
export function afterOutage(outbox: Outgoing[], address: string, now: number): Outgoing[] {
  return outbox.map((message) => {
    if (message.address !== address || message.state !== 'queued') return message;
    if (now - message.queuedAt >= GIVE_UP_AFTER) return { ...message, state: 'failed' };
    // A clock that was set back must not keep it "sending" for ever.
    return now < message.queuedAt ? { ...message, queuedAt: now } : message;
  });
}

export function afterRefusal(outbox: Outgoing[], clientId: string, refusal: RefusalReason): Outgoing[] {
  return outbox.map((message) =>
    message.clientId === clientId ? { ...message, state: 'failed', refusal } : message,
  );
}

/** An earlier id is kept: while it is unconfirmed, no commit of a later message is sent. */
export function addUnconfirmedId(
  unconfirmedIds: Outbox['unconfirmedIds'],
  { clientId, address }: MessageKey,
): Outbox['unconfirmedIds'] {
  return { ...unconfirmedIds, [address]: unconfirmedIds[address] ?? clientId };
}

/** A failed message goes to the end of the queue under its old id, in case an earlier try did land. */
export function afterRetry(outbox: Outgoing[], clientId: string, now: number): Outgoing[] {
  const failed = outbox.find((message) => message.clientId === clientId && message.state === 'failed');
  if (!failed) return outbox;
  const others = outbox.filter((message) => message !== failed);
  return [...others, { ...failed, state: 'queued', refusal: null, queuedAt: now }];
}
