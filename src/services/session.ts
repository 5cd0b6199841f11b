import { signInAnonymously } from 'firebase/auth';

import { Refusal } from '@/domain/refusals';
import { departuresStore, sessionStore } from '@/stores/session';

import { backend } from './backend';
import { withinPatience } from './patience';

let lastChange: Promise<unknown> = Promise.resolve();
let starting: Promise<string> | null = null;

/** Runs changes of who holds the device one at a time. Nothing gets a session while one is under way. */
export function changeSession<Result>(change: () => Promise<Result>): Promise<Result> {
  const result = lastChange.then(change);
  lastChange = result.catch(() => {});
  return result;
}

/** A new Auth session would overwrite a stored one that failed to restore. Call after `authStateReady`. */
export function assertSessionRestored(): void {
  if (sessionStore.getState().uid && !backend().auth.currentUser) {
    throw new Refusal({ reason: 'sessionNotRestored' });
  }
}

async function getOrCreateUid(initialSignOutCount: number): Promise<string> {
  const { auth } = backend();
  // A guest session started before the stored one is restored would replace it.
  await auth.authStateReady();
  return changeSession(async () => {
    // Work begun for one person must not go on in the next one's name.
    if (departuresStore.getState().count !== initialSignOutCount) throw new Refusal({ reason: 'noSession' });
    assertSessionRestored();
    return auth.currentUser?.uid ?? (await signInAnonymously(auth)).user.uid;
  });
}

/** The uid of whoever holds the device. Someone with no session yet gets a guest's. */
export function ensureSession(): Promise<string> {
  starting ??= getOrCreateUid(departuresStore.getState().count).finally(() => {
    starting = null;
  });
  return withinPatience(starting);
}
