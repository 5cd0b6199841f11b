import { signInWithCustomToken } from 'firebase/auth';

import type { InputOf } from '@/domain/callables';
import { SECOND } from '@/domain/time';
import { sessionStore } from '@/stores/session';

import { backend } from '../backend';
import { call } from '../call';
import { withinPatience } from '../patience';
import { assertSessionRestored, changeSession } from '../session';

/** Resolves to the instant from which another code may be asked for. */
export async function sendCode(input: InputOf<'sendSignInCode'>): Promise<number> {
  const { resendInSeconds } = await call('sendSignInCode', input);
  return Date.now() + resendInSeconds * SECOND;
}

let adopting: Promise<unknown> | null = null;

/** Never rejects: a move that fails stays noted on the account, and is asked for again. */
export function adoptGuestData(): Promise<unknown> {
  adopting ??= call('adoptGuestData', {})
    .catch(() => {})
    .finally(() => {
      adopting = null;
    });
  return adopting;
}

/** A call whose token cannot be renewed goes out without one, which would leave the guest's data behind. */
async function holdsGuestToken(): Promise<boolean> {
  const { auth } = backend();
  await auth.authStateReady();
  assertSessionRestored();
  return Boolean(await auth.currentUser?.getIdToken());
}

export async function signInWithCode(input: InputOf<'verifySignInCode'>): Promise<void> {
  const switched = changeSession(async () => {
    const wasGuest = await withinPatience(holdsGuestToken());
    const { token, user } = await call('verifySignInCode', input);
    await withinPatience(signInWithCustomToken(backend().auth, token));
    sessionStore.setState({ uid: user.id, user });
    return wasGuest;
  });
  // Queued messages wait for the move, so that they follow the guest's earlier ones. The screen does not.
  void changeSession(async () => (await switched.catch(() => false)) && adoptGuestData());
  await switched;
}
