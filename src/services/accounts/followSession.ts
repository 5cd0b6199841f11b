import { onAuthStateChanged } from 'firebase/auth';

import { consentStore } from '@/stores/consent';
import { glanceStore } from '@/stores/glance';
import { sessionStore } from '@/stores/session';

import { backend } from '../backend';
import { followProfile } from './profile';

/** The same person still holds the device, so what they typed stays. What the lost uid had does not. */
function forgetLostGuest(): void {
  glanceStore.reset();
  consentStore.setState({ agreed: {} });
}

/** Keeps the stored session as Firebase has it. `onEnded` hears of an account that is no longer signed in. */
export function followSession(onEnded: (uid: string) => void): () => void {
  let stopProfile: (() => void) | undefined;
  const stopAuth = onAuthStateChanged(backend().auth, (current) => {
    stopProfile?.();
    const { uid, user } = sessionStore.getState();
    if (uid && user && uid !== current?.uid) return onEnded(uid);
    if (uid && !current) forgetLostGuest();
    sessionStore.setState({ uid: current?.uid ?? null });
    if (current && !current.isAnonymous) stopProfile = followProfile(current, () => onEnded(current.uid));
  });
  return () => {
    stopAuth();
    stopProfile?.();
  };
}
