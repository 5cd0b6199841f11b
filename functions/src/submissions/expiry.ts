import { Timestamp } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import type { Team } from '@/domain/settings';
import type { SubmissionCollection } from '@/domain/submissions';
import { DAY } from '@/domain/time';

import { db } from '../common/firebase';

/** When a submission that is decided or withdrawn now is to be deleted, as the consent text promises. */
export function expiryFromNow({ retentionDays }: Team): Timestamp {
  return Timestamp.fromMillis(Date.now() + retentionDays * DAY);
}

/** The owner withdraws by writing the status alone, so the server adds the expiry afterwards. */
export function expireWhenWithdrawn(collection: SubmissionCollection, team: Team): object {
  return onDocumentUpdated({ document: `${collection}/{id}`, retry: true }, async ({ data }) => {
    const after = data?.after;
    if (after?.get('status') !== 'withdrawn' || after.get('expireAt')) return;
    const submission = db().doc(after.ref.path);
    await db().runTransaction(async (transaction) => {
      if ((await transaction.get(submission)).exists)
        transaction.update(submission, { expireAt: expiryFromNow(team) });
    });
  });
}
