import type { Team } from '@/domain/settings';

import { findUid } from '../accounts/authUsers';
import { codeRecordOf } from '../accounts/codeRecord';
import { db } from '../common/firebase';
import { erasePerson } from './erasePerson';
import { findGuestUids } from './findGuestUids';
import { keepers } from './keepers';

/** Erases what is held under an E.164 phone, with that phone's account and guest sessions. Safe to repeat. */
export async function erasePhone(team: Team, phone: string): Promise<void> {
  // First, because guests are found through the requests that the keepers delete.
  for (const guestUid of await findGuestUids(phone)) await erasePerson(team, guestUid);
  for (const keeper of keepers(team)) await keeper.eraseByPhone?.(phone);
  await codeRecordOf(phone).delete();
  // A crash can leave an account in Auth alone, or in Firestore alone.
  const profiles = await db().collection('users').where('phone', '==', phone).get();
  for (const uid of new Set([await findUid(phone), ...profiles.docs.map(({ id }) => id)])) {
    if (uid) await erasePerson(team, uid);
  }
}
