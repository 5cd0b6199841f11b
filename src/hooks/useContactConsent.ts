import { CONSENT_VERSION, type ContactPurpose } from '@/domain/consent/consent';
import { consentStore, logContactConsent } from '@/stores/consent';

import { useLocale } from './useLocale';

interface ContactConsentState {
  /** False again when the text has a new version. */
  agreed: boolean;
  /** Logs it on the device at once. It reaches the server when there is a connection. */
  agree: () => void;
}

export function useContactConsent(purpose: ContactPurpose): ContactConsentState {
  const locale = useLocale();
  return {
    agreed: consentStore(({ agreed }) => agreed[purpose] === CONSENT_VERSION),
    agree: () => {
      if (consentStore.getState().agreed[purpose] !== CONSENT_VERSION) logContactConsent(purpose, locale);
    },
  };
}
