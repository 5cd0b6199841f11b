import { signOut as endAuthSession } from 'firebase/auth';

import { resetPersonalStores } from '@/stores';
import { removeStoredAuthUser } from '@/stores/authStorage';
import { departuresStore, sessionStore } from '@/stores/session';
import type { Parts } from '@/types/parts';

import { backend } from '../backend';
import { call } from '../call';
import { withinPatience } from '../patience';
import { queryClient } from '../queryClient';
import { changeSession } from '../session';

type ClearCookies = Parts['clearCookies'];

/** The stores go last: while they still name an account, the next launch finishes an interrupted run. */
async function clearDevice(clearCookies: ClearCookies): Promise<void> {
  await clearCookies();
  await removeStoredAuthUser();
  await endAuthSession(backend().auth);
  resetPersonalStores();
  queryClient.clear();
  departuresStore.setState(({ count }) => ({ count: count + 1 }));
}

/** Needs no connection. */
export function signOut(clearCookies: ClearCookies): Promise<void> {
  return withinPatience(changeSession(() => clearDevice(clearCookies)));
}

export function deleteAccount(clearCookies: ClearCookies): Promise<void> {
  return changeSession(async () => {
    // Someone who never had a session has nothing on the server.
    if (sessionStore.getState().uid) await call('deleteAccount', { confirmed: true });
    await clearDevice(clearCookies);
  });
}

/** For an account that ended elsewhere. Resolves to false if this device had already let go of it. */
export function dropEndedAccount(uid: string, clearCookies: ClearCookies): Promise<boolean> {
  return changeSession(async () => {
    if (sessionStore.getState().uid !== uid) return false;
    await clearDevice(clearCookies);
    return true;
  });
}
