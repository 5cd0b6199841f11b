import type { Team } from '@/domain/settings';

import { findUid } from '../accounts/authUsers';
import { codeRecordOf } from '../accounts/codeRecord';
import { db } from '../common/firebase';
import { erasePerson } from './erasePerson';
import { keepers } from './keepers';

/** Erases what is held under an E.164 phone, and that phone's account. Safe to repeat. */
export async function erasePhone(team: Team, phone: string): Promise<void> {
  for (const keeper of keepers(team)) await keeper.eraseByPhone?.(phone);
  await codeRecordOf(phone).delete();
  // A crash can leave an account in Auth alone, or in Firestore alone.
  const profiles = await db().collection('users').where('phone', '==', phone).get();
  for (const uid of new Set([await findUid(phone), ...profiles.docs.map(({ id }) => id)])) {
    if (uid) await erasePerson(team, uid);
  }
}
