import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import type { RefusalReason } from '@/domain/refusals';
import type { Team } from '@/domain/settings';
import {
  ATTEMPTS_AN_HOUR_PER_ADDRESS,
  type Envelope,
  type Receipt,
  type SubmissionCollection,
  SUBMISSIONS_A_DAY,
} from '@/domain/submissions';
import { calendarDay } from '@/domain/time';

import type { Callers } from '../common/caller';
import { allowAttempt, type Quota, reserve } from '../common/counters';
import { db } from '../common/firebase';
import { refusal } from '../common/refusal';
import { type Grant, recordConsent } from '../consent/recordConsent';

/** A further condition, read in the transaction: a reason to refuse, or the writes that go with storing. */
export type Condition = (
  transaction: Transaction,
  now: Timestamp,
) => Promise<RefusalReason | (() => void) | null>;

interface Submission {
  collection: SubmissionCollection;
  envelope: Envelope;
  caller: Callers['anyone'];
  fields: object;
  consent: Pick<Grant, 'subject' | 'purpose'>;
  conditions?: Condition[];
}

function dailyQuotas({ uid, user }: Callers['anyone'], deviceId: string, day: string): Quota[] {
  if (user) return [{ key: ['submissions', 'uid', user.id, day], limit: SUBMISSIONS_A_DAY.partner }];
  const owners = uid
    ? [
        ['device', deviceId],
        ['uid', uid],
      ]
    : [['device', deviceId]];
  return owners.map((owner) => ({ key: ['submissions', ...owner, day], limit: SUBMISSIONS_A_DAY.guest }));
}

/**
 * Stores a request or an office as pending, with its consent, once per key and within the daily limit.
 * A refusal stores nothing and spends nothing.
 */
export async function storeSubmission(team: Team, submission: Submission): Promise<Receipt> {
  const { collection, envelope, caller, fields, consent, conditions = [] } = submission;
  const { key, deviceId, consentVersion, locale } = envelope;
  if (!(await allowAttempt('submit', caller.address, ATTEMPTS_AN_HOUR_PER_ADDRESS))) {
    throw refusal('tooManyAttempts');
  }

  const record = db().collection(collection).doc(key);
  const outcome = await db().runTransaction<RefusalReason | Receipt>(async (transaction) => {
    const now = Timestamp.now();
    const earlier = await transaction.get(record);
    if (earlier.exists) {
      const sameSender = earlier.get('deviceId') === deviceId && earlier.get('submittedBy') === caller.uid;
      return sameSender ? { id: key, status: earlier.get('status') } : 'idempotencyKeyConflict';
    }

    const day = calendarDay(now.toMillis(), team.timeZone);
    const spend = await reserve(transaction, dailyQuotas(caller, deviceId, day));
    if (!spend) return 'dailyLimit';
    const writes = [spend];
    for (const condition of conditions) {
      const verdict = await condition(transaction, now);
      if (typeof verdict === 'string') return verdict;
      if (verdict) writes.push(verdict);
    }

    for (const write of writes) write();
    recordConsent(transaction, { ...consent, version: consentVersion, locale, at: now, recordId: key });
    transaction.create(record, {
      ...fields,
      status: 'pending',
      submittedBy: caller.uid,
      deviceId,
      locale,
      consentAt: now,
      consentVersion,
      note: null,
      createdAt: now,
      erasedAt: null,
      expireAt: null,
    });
    return { id: key, status: 'pending' };
  });
  if (typeof outcome === 'string') throw refusal(outcome);
  return outcome;
}
