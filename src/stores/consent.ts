import { randomUUID } from 'expo-crypto';

import { CONSENT_VERSION, type ContactConsent, type ContactPurpose } from '@/domain/consent/consent';
import type { Locale } from '@/domain/locale';

import { keep } from './keep';

interface DeviceConsent {
  /** The text version last agreed to, for each way of contacting support. */
  agreed: Partial<Record<ContactPurpose, number>>;
  /** Agreements that have not reached `consents` yet, oldest first. */
  unsent: ContactConsent[];
}

export const consentStore = keep<DeviceConsent>('consent', 1, { agreed: {}, unsent: [] });

export function logContactConsent(purpose: ContactPurpose, locale: Locale): void {
  const entry = { key: randomUUID(), purpose, consentVersion: CONSENT_VERSION, locale, agreedAt: Date.now() };
  consentStore.setState(({ agreed, unsent }) => ({
    agreed: { ...agreed, [purpose]: CONSENT_VERSION },
    unsent: [...unsent, entry],
  }));
}

export function markConsentSent(key: string): void {
  consentStore.setState(({ unsent }) => ({ unsent: unsent.filter((entry) => entry.key !== key) }));
}
