import { onAuthStateChanged } from 'firebase/auth';

import { removeStoredAuthUser } from '@/stores/authStorage';
import { consentStore } from '@/stores/consent';
import { deviceStore } from '@/stores/device';
import { glanceStore } from '@/stores/glance';
import { sessionStore } from '@/stores/session';

import { backend } from '../backend';
import { isSessionRecoverable } from './isSessionRecoverable';
import { followProfile } from './profile';

interface SessionHandlers {
  onAccountEnded: (uid: string) => void;
  /** The stored session is intact, but unusable until the next launch. */
  onRestoreFailed: () => void;
}

/** Drafts and the outbox are kept, because the same person still uses the device. */
async function clearGuestSession(): Promise<void> {
  await removeStoredAuthUser();
  glanceStore.reset();
  consentStore.setState({ agreed: {} });
  sessionStore.setState({ uid: null });
}

/** Synchronizes `sessionStore` with Firebase Auth. Returns the unsubscribe function. */
export function followSession({ onAccountEnded, onRestoreFailed }: SessionHandlers): () => void {
  const handleMissingAuthUser = async (storedUid: string): Promise<void> => {
    const isRecoverable = await isSessionRecoverable(storedUid);
    const { uid, user } = sessionStore.getState();
    // A sign-in or sign-out completed during the check.
    if (uid !== storedUid || backend().auth.currentUser) return;
    if (isRecoverable) onRestoreFailed();
    else if (user) onAccountEnded(uid);
    else await clearGuestSession();
  };

  let unsubscribeProfile: (() => void) | undefined;
  const unsubscribeAuth = onAuthStateChanged(backend().auth, (authUser) => {
    unsubscribeProfile?.();
    const { uid, user } = sessionStore.getState();
    if (!authUser) {
      if (uid) void handleMissingAuthUser(uid);
      return;
    }
    if (uid && user && uid !== authUser.uid) return onAccountEnded(uid);
    sessionStore.setState({ uid: authUser.uid });
    deviceStore.setState({ restoreFailingSince: null });
    if (!authUser.isAnonymous)
      unsubscribeProfile = followProfile(authUser, () => onAccountEnded(authUser.uid));
  });
  return () => {
    unsubscribeAuth();
    unsubscribeProfile?.();
  };
}
