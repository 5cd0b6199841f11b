import type { User as AuthUser } from 'firebase/auth';

import type { Account } from '@/domain/accounts/account';
import type { Role, User } from '@/domain/user';
import { onReconnect } from '@/stores/network';
import { sessionStore } from '@/stores/session';

import { documentAt, watchDocument, writeNow } from '../documents';

type ProfileChange = Partial<Pick<User, 'fullName' | 'email' | 'partnerId' | 'locale'>>;

export async function saveProfile(uid: string, change: ProfileChange): Promise<void> {
  await writeNow(async (transaction) => void transaction.update(documentAt(`users/${uid}`), change));
  sessionStore.setState(({ user }) => (user?.id === uid ? { user: { ...user, ...change } } : {}));
}

async function claimRole(signedIn: AuthUser, role: Role): Promise<void> {
  if ((await signedIn.getIdTokenResult()).claims.role !== role) await signedIn.getIdToken(true);
}

/** Keeps the device's copy of the profile, and the role in its token, as the server has them. */
export function followProfile(signedIn: AuthUser, onGone: () => void): () => void {
  let latest: Account | null = null;
  const adopt = async (user: Account | null): Promise<void> => {
    latest = user;
    if (!user) return onGone();
    // Listeners restart when the stored role changes, and by then the token must carry it.
    await claimRole(signedIn, user.role).catch(() => {});
    if (latest === user && sessionStore.getState().uid === user.id) sessionStore.setState({ user });
  };
  // After a failed listener or token refresh the kept copy serves, and a reconnect tries both again.
  const listen = (): (() => void) =>
    watchDocument<Account>(`users/${signedIn.uid}`)(
      (user) => void adopt(user),
      () => {},
    );

  let stopListening = listen();
  const stopRetrying = onReconnect(() => {
    stopListening();
    stopListening = listen();
  });
  return () => {
    stopRetrying();
    stopListening();
  };
}
