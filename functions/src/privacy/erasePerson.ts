import type { Team } from '@/domain/settings';

import { deleteAuthUser } from '../accounts/authUsers';
import { moveGuests } from '../accounts/moveGuests';
import { db } from '../common/firebase';
import { keepers } from './keepers';

/** Erases what is held under a uid. The profile goes last: devices take its removal to mean that all is done. */
export async function erasePerson(team: Team, uid: string): Promise<void> {
  await moveGuests(team, uid);
  for (const keeper of keepers(team)) await keeper.deleteAccount?.(uid);
  await deleteAuthUser(uid);
  await db().doc(`users/${uid}`).delete();
}
