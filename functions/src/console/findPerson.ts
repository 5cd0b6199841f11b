import type { Person } from '@/domain/console/contracts';
import { formatPhone } from '@/domain/phone';
import type { User } from '@/domain/user';

import { db, entityOf } from '../common/firebase';

export async function findUser(uid: string | null): Promise<User | null> {
  return uid ? entityOf<User>(await db().doc(`users/${uid}`).get()) : null;
}

/** Null for a guest or a deleted account. Someone who has given no name yet goes by their phone. */
export async function findPerson(uid: string | null): Promise<Person | null> {
  const user = await findUser(uid);
  return (
    user && {
      fullName: user.fullName || formatPhone(user.phone),
      phone: user.phone,
      partnerId: user.partnerId,
    }
  );
}
