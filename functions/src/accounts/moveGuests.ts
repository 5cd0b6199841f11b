import { FieldValue } from 'firebase-admin/firestore';

import type { Account } from '@/domain/accounts/account';
import type { Team } from '@/domain/settings';

import { db, entityOf } from '../common/firebase';
import { keepers } from '../privacy/keepers';
import { deleteAuthUser } from './authUsers';

/** Moves the data of each guest paired with the account. The pair goes last, so a crashed move is run again. */
export async function moveGuests(team: Team, accountUid: string): Promise<void> {
  const account = db().doc(`users/${accountUid}`);
  for (const guestUid of entityOf<Account>(await account.get())?.movingGuestIds ?? []) {
    for (const keeper of keepers(team)) await keeper.moveToAccount?.(guestUid, accountUid);
    await deleteAuthUser(guestUid);
    await account.update({ movingGuestIds: FieldValue.arrayRemove(guestUid) });
  }
}
