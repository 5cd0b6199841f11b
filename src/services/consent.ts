import { consentStore, markConsentSent } from '@/stores/consent';

import { call } from './call';
import { ensureSession } from './session';

let sending: Promise<void> | null = null;

async function sendInOrder(): Promise<void> {
  while (consentStore.getState().unsent.length > 0) {
    await ensureSession();
    // Read after the wait: a sign-out in the meantime has emptied the list.
    const [oldest] = consentStore.getState().unsent;
    if (!oldest) return;
    await call('recordContactConsent', oldest);
    markConsentSent(oldest.key);
  }
}

/** Resolves once every agreement logged on the device is in `consents`. */
export function sendLoggedConsents(): Promise<void> {
  sending ??= sendInOrder().finally(() => {
    sending = null;
  });
  return sending;
}
