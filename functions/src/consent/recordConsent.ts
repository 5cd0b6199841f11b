import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { CONSENT_VERSION, type ConsentPurpose } from '@/domain/consent/consent';
import type { Locale } from '@/domain/locale';

import { db } from '../common/firebase';

export interface Grant {
  subject: { uid: string } | { phone: string; attestedBy: string | null };
  purpose: ConsentPurpose;
  version: number;
  locale: Locale;
  at: Timestamp;
  recordId?: string;
  agreedOnDeviceAt?: number;
}

/** Adds the grant to `consents`, in the transaction that stores what was consented to. */
export function recordConsent(transaction: Transaction, grant: Grant, eventId?: string): void {
  const { subject, purpose, version, locale, at, recordId = null, agreedOnDeviceAt } = grant;
  const events = db().collection('consents');
  transaction.create(eventId ? events.doc(eventId) : events.doc(), {
    subject: 'uid' in subject ? subject.uid : subject.phone,
    attestedBy: 'uid' in subject ? null : subject.attestedBy,
    action: 'grant',
    purpose,
    version,
    locale,
    recordId,
    at,
    agreedOnDeviceAt: agreedOnDeviceAt === undefined ? null : Timestamp.fromMillis(agreedOnDeviceAt),
  });
  // A grant for an earlier version is evidence only, and must not lower the stored version.
  if ('uid' in subject && version === CONSENT_VERSION) {
    const state = { purposes: { [purpose]: version }, updatedAt: at };
    transaction.set(db().doc(`consentStates/${subject.uid}`), state, { merge: true });
  }
}
