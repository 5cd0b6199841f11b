import {
  type DocumentData,
  type QueryDocumentSnapshot,
  Timestamp,
  type WriteBatch,
} from 'firebase-admin/firestore';

import type { Team } from '@/domain/settings';
import type { SubmissionCollection } from '@/domain/submissions';

import { changeEach, db } from '../common/firebase';
import type { PersonalDataKeeper } from '../common/personalData';
import { expiryFromNow } from './expiry';

interface Keeping {
  collection: SubmissionCollection;
  /** The personal fields, emptied. */
  blank: object;
  /** Whether the submission holds another person's data, and so stays. */
  isForAnother?: (submission: QueryDocumentSnapshot) => boolean;
}

/** The update that clears `blankFields` on a submission and withdraws it if it is pending. */
export function buildErasureUpdate(
  team: Team,
  submission: QueryDocumentSnapshot,
  blankFields: object,
): DocumentData {
  const withdrawal = submission.get('status') === 'pending' && {
    status: 'withdrawn',
    expireAt: expiryFromNow(team),
  };
  return { ...blankFields, ...withdrawal, deviceId: '', note: null, erasedAt: Timestamp.now() };
}

type Change = (batch: WriteBatch, submission: QueryDocumentSnapshot) => void;

/** What requests and offices alike do when their submitter signs in, withdraws consent or leaves. */
export function submissionKeeper(
  team: Team,
  { collection, blank, isForAnother }: Keeping,
): PersonalDataKeeper {
  const changeAllOf = (uid: string, change: Change): Promise<void> =>
    changeEach(db().collection(collection).where('submittedBy', '==', uid), change);
  return {
    moveToAccount: (guestUid, accountUid) =>
      changeAllOf(guestUid, (batch, { ref }) => batch.update(ref, { submittedBy: accountUid })),
    withdrawConsent: (uid) =>
      changeAllOf(uid, (batch, submission) => {
        if (isForAnother?.(submission) || submission.get('erasedAt')) return;
        batch.update(submission.ref, buildErasureUpdate(team, submission, blank));
      }),
    deleteAccount: (uid) =>
      changeAllOf(uid, (batch, submission) => {
        if (isForAnother?.(submission)) batch.update(submission.ref, { submittedBy: null, deviceId: '' });
        else batch.delete(submission.ref);
      }),
  };
}
