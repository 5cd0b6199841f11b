import { Timestamp } from 'firebase-admin/firestore';

import { CONSENT_VERSION } from '@/domain/consent/consent';

import { db } from '../../functions/src/common/firebase';
import { recordConsent } from '../../functions/src/consent/recordConsent';

export const storeAttestedConsent = (phone: string) =>
  db().runTransaction(async (transaction) =>
    recordConsent(transaction, {
      subject: { phone, attestedBy: 'sponsor' },
      purpose: 'firstLine',
      version: CONSENT_VERSION,
      locale: 'ru',
      at: Timestamp.now(),
    }),
  );
