import { createHash } from 'node:crypto';

import { type DocumentReference, FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { DAY, HOUR } from '@/domain/time';

import { db } from './firebase';

/** A cap on something in one period. The key names what is counted, for whom, and the day or hour. */
export interface Quota {
  key: (string | number)[];
  limit: number;
}

/** Longer than any period, so the TTL policy never removes a counter in use. */
const COUNTER_LIFE = 2 * DAY;

export const hourOf = (instant: number): number => Math.floor(instant / HOUR);

/** The id is a hash, so a counter shows no phone, uid or address. */
function counterOf({ key }: Quota): DocumentReference {
  return db().doc(`counters/${createHash('sha256').update(JSON.stringify(key)).digest('hex')}`);
}

function oneMore(): object {
  return { count: FieldValue.increment(1), expireAt: Timestamp.fromMillis(Date.now() + COUNTER_LIFE) };
}

/** Reads the quotas. Gives null if one is used up, or else the write that spends one of each. */
export async function reserve(transaction: Transaction, quotas: Quota[]): Promise<(() => void) | null> {
  const counters = await transaction.getAll(...quotas.map(counterOf));
  if (quotas.some(({ limit }, index) => (counters[index]?.get('count') ?? 0) >= limit)) return null;
  return () => counters.forEach(({ ref }) => transaction.set(ref, oneMore(), { merge: true }));
}

/**
 * Counts an attempt from a network address and says whether it is within the hourly cap. It takes no
 * lock, so a crowd behind one address does not queue, and a burst may pass the cap by a few.
 */
export async function allowAttempt(action: string, address: string | null, limit: number): Promise<boolean> {
  if (!address) return true;
  const counter = counterOf({ key: [action, address, hourOf(Date.now())], limit });
  if (((await counter.get()).get('count') ?? 0) >= limit) return false;
  await counter.set(oneMore(), { merge: true });
  return true;
}
