import { onAuthStateChanged, signInAnonymously } from 'firebase/auth';

import { sessionStore } from '@/stores/session';

import { backend } from './backend';
import { withinPatience } from './patience';

let starting: Promise<string> | null = null;

async function currentOrGuest(): Promise<string> {
  const { auth } = backend();
  // A guest session started before the stored one is restored would replace it.
  await auth.authStateReady();
  return auth.currentUser?.uid ?? (await signInAnonymously(auth)).user.uid;
}

/** The uid of whoever holds the device. Someone with no session yet gets a guest's. */
export function ensureSession(): Promise<string> {
  starting ??= currentOrGuest().finally(() => {
    starting = null;
  });
  return withinPatience(starting);
}

export function followSession(): () => void {
  return onAuthStateChanged(backend().auth, (current) =>
    sessionStore.setState({ uid: current?.uid ?? null }),
  );
}
