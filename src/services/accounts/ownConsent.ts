import { limit, orderBy, query, where } from 'firebase/firestore';

import {
  CONTACT_PURPOSES,
  type ConsentEvent,
  type ConsentState,
  type ContactPurpose,
} from '@/domain/consent/consent';
import type { Locale } from '@/domain/locale';
import { consentStore } from '@/stores/consent';
import { dropSupportMessages } from '@/stores/outbox';
import { sessionStore } from '@/stores/session';
import type { Watch } from '@/types/live';

import { call } from '../call';
import { sendLoggedConsents } from '../consent';
import { collectionAt, documentAt, entityOrNull, watchDocument, watchQuery, writeNow } from '../documents';
import { changeSession, ensureSession } from '../session';

export const watchConsentHistory = (subjects: string[], count: number): Watch<ConsentEvent[]> =>
  watchQuery(() =>
    query(collectionAt('consents'), where('subject', 'in', subjects), orderBy('at', 'desc'), limit(count)),
  );

export const watchConsentState = (uid: string): Watch<ConsentState | null> =>
  watchDocument(`consentStates/${uid}`);

export async function withdrawConsent(locale: Locale): Promise<void> {
  // An agreement that reached the server later would undo the withdrawal.
  await sendLoggedConsents();
  await changeSession(async () => {
    await call('withdrawConsent', { locale });
    dropSupportMessages();
    consentStore.reset();
  });
}

/** The purposes that the device takes to be recorded on the server. */
function deliveredPurposes(): ContactPurpose[] {
  const { agreed, unsent } = consentStore.getState();
  return CONTACT_PURPOSES.filter((one) => agreed[one] && !unsent.some(({ purpose }) => purpose === one));
}

/** Makes this device ask again for whatever was withdrawn on another. */
export async function forgetWithdrawn(uid: string, heard: ConsentState | null): Promise<void> {
  const suspects = deliveredPurposes().filter((purpose) => !heard?.purposes[purpose]);
  // The session comes only after a guest's move, which may bring the missing grant.
  if (suspects.length === 0 || (await ensureSession()) !== uid) return;
  // A listener can lag behind a grant that was just delivered. A transaction's read cannot.
  const state = entityOrNull<ConsentState>(
    await writeNow((fresh) => fresh.get(documentAt(`consentStates/${uid}`))),
  );
  const withdrawn = suspects.filter((purpose) => !state?.purposes[purpose]);
  if (withdrawn.length === 0 || sessionStore.getState().uid !== uid) return;

  const agreed = { ...consentStore.getState().agreed };
  for (const purpose of withdrawn) delete agreed[purpose];
  consentStore.setState({ agreed });
}
