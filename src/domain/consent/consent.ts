import type { Locale } from '../locale';

/** Raise this with every change to the meaning of the consent text: everyone is then asked again. */
export const CONSENT_VERSION = 1;

export const CONTACT_PURPOSES = ['supportCall', 'supportChat'] as const;
export type ContactPurpose = (typeof CONTACT_PURPOSES)[number];
export type ConsentPurpose = ContactPurpose | 'register' | 'selfLink' | 'firstLine' | 'office' | 'signIn';

/** `consents/{id}`: one grant or withdrawal. */
export interface ConsentEvent {
  id: string;
  /** Whose data it is: a uid, or the E.164 phone of a candidate who has no session. */
  subject: string;
  action: 'grant' | 'withdraw';
  /** Null for a withdrawal, which covers every purpose. */
  purpose: ConsentPurpose | null;
  version: number;
  locale: Locale;
  /** The partner who attests that the subject agreed. */
  attestedBy: string | null;
  /** The request or office that came with it. */
  recordId: string | null;
  /** By the server's clock. */
  at: number;
  /** By the device's clock, for a contact that may have been agreed to offline. */
  agreedOnDeviceAt: number | null;
}

/** `consentStates/{uid}`: the text version agreed to for each purpose. The rules read it. */
export interface ConsentState {
  purposes: Partial<Record<ConsentPurpose, number>>;
  updatedAt: number;
}

/** Agreement to a call or a chat, as the device logs it. */
export interface ContactConsent {
  key: string;
  purpose: ContactPurpose;
  consentVersion: number;
  locale: Locale;
  agreedAt: number;
}

/** The values of `ConsentEvent.subject` that belong to one person. A guest has no verified phone. */
export function getConsentSubjects(uid: string, verifiedPhone: string | undefined): string[] {
  return verifiedPhone ? [uid, verifiedPhone] : [uid];
}
