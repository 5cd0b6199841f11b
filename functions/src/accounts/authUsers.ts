import { auth } from '../common/firebase';

const nullOn =
  (expected: string) =>
  (error: { code?: string }): null => {
    if (error.code !== expected) throw error;
    return null;
  };

export async function findUid(phone: string): Promise<string | null> {
  return (await auth().getUserByPhoneNumber(phone).catch(nullOn('auth/user-not-found')))?.uid ?? null;
}

/** Auth keeps phones unique, so two calls at once get the same uid. */
export async function findOrCreateUid(phone: string): Promise<string> {
  const found = await findUid(phone);
  if (found) return found;
  const created = await auth()
    .createUser({ phoneNumber: phone })
    .catch(nullOn('auth/phone-number-already-exists'));
  return (created ?? (await auth().getUserByPhoneNumber(phone))).uid;
}

export async function deleteAuthUser(uid: string): Promise<void> {
  await auth().deleteUser(uid).catch(nullOn('auth/user-not-found'));
}
