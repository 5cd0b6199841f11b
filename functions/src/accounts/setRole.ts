import type { Role } from '@/domain/user';

import { auth, db } from '../common/firebase';

/** The claim goes first: the app asks for a new token as soon as it sees the document change. */
export async function setRole(uid: string, role: Role): Promise<void> {
  await auth().setCustomUserClaims(uid, { role });
  await db().doc(`users/${uid}`).update({ role });
}
