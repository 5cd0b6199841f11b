import { type DocumentReference, type Query, Timestamp } from 'firebase-admin/firestore';

import type { ConsentPurpose, ConsentState } from '@/domain/consent/consent';

import { changeEach, db, deleteEach, entityOf } from '../common/firebase';
import type { PersonalDataKeeper } from '../common/personalData';

/** Null would read as the candidate's own tick. */
const DELETED_PARTNER = 'deleted';

export const consentsOf = (...subjects: string[]): Query =>
  db().collection('consents').where('subject', 'in', subjects);

export const stateOf = (uid: string): DocumentReference => db().doc(`consentStates/${uid}`);

/** Gives the account what the guest has agreed to, unless it has agreed to a newer text itself. */
export function copyConsentState(guestUid: string, accountUid: string): Promise<void> {
  return db().runTransaction(async (transaction) => {
    const states = await transaction.getAll(stateOf(guestUid), stateOf(accountUid));
    const [guest, account] = states.map((state) => entityOf<ConsentState>(state)?.purposes);
    const newer = Object.entries(guest ?? {}).filter(
      ([purpose, version]) => version > (account?.[purpose as ConsentPurpose] ?? 0),
    );
    if (newer.length === 0) return;
    const state = { purposes: Object.fromEntries(newer), updatedAt: Timestamp.now() };
    transaction.set(stateOf(accountUid), state, { merge: true });
  });
}

export const consentKeeper: PersonalDataKeeper = {
  moveToAccount: async (guestUid, accountUid) => {
    await copyConsentState(guestUid, accountUid);
    await stateOf(guestUid).delete();
    await changeEach(consentsOf(guestUid), (batch, { ref }) => batch.update(ref, { subject: accountUid }));
  },
  withdrawConsent: async (uid) => {
    await stateOf(uid).set({ purposes: {}, updatedAt: Timestamp.now() });
  },
  deleteAccount: async (uid) => {
    await stateOf(uid).delete();
    await deleteEach(consentsOf(uid));
    const attested = db().collection('consents').where('attestedBy', '==', uid);
    await changeEach(attested, (batch, { ref }) => batch.update(ref, { attestedBy: DELETED_PARTNER }));
  },
  eraseByPhone: (phone) => deleteEach(consentsOf(phone)),
};
