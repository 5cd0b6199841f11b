import { randomInt, randomUUID } from 'node:crypto';

import { CONSENT_VERSION } from '@/domain/consent/consent';

import { type SampleAccount, storeAccount } from '../../dev/seed/accounts';

/** Tests share the emulators, so each makes people of its own. */
export const freshPhone = () => `+791${randomInt(10_000_000, 100_000_000)}`;

export function envelope(overrides = {}) {
  return {
    key: randomUUID(),
    deviceId: randomUUID(),
    consent: true,
    consentVersion: CONSENT_VERSION,
    locale: 'en',
    ...overrides,
  };
}

export function requestInput(overrides = {}) {
  const applicant = {
    applicantName: 'Мария Соколова',
    phone: freshPhone(),
    email: null,
    country: 'RU',
    city: 'Казань',
  };
  return { kind: 'register', ...applicant, sponsorPartnerId: null, ...envelope(), ...overrides };
}

/** A partner with an ID, unless `overrides` say otherwise, in Auth and in `users`. */
export async function makeAccount(overrides: Partial<SampleAccount> & Record<string, unknown> = {}) {
  const account: SampleAccount = {
    uid: randomUUID(),
    role: 'partner',
    fullName: 'Анна Северова',
    phone: freshPhone(),
    partnerId: String(randomInt(1_000_000, 10_000_000)),
    ...overrides,
  };
  await storeAccount(account);
  return account;
}
