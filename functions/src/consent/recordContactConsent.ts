import { Timestamp } from 'firebase-admin/firestore';

import { contactConsentSchema } from '@/domain/consent/contracts';

import { type Callable, callable } from '../common/callable';
import { db } from '../common/firebase';
import { recordConsent } from './recordConsent';

export const recordContactConsent = (): Callable<'recordContactConsent'> =>
  callable({
    name: 'recordContactConsent',
    access: 'session',
    schema: contactConsentSchema,
    handle: ({ key, purpose, consentVersion: version, locale, agreedAt }, { uid }) =>
      db().runTransaction(async (transaction) => {
        // A late retry must not grant again what has since been withdrawn.
        if ((await transaction.get(db().doc(`consents/${key}`))).exists) return null;
        const grant = { subject: { uid }, purpose, version, locale, agreedOnDeviceAt: agreedAt };
        recordConsent(transaction, { ...grant, at: Timestamp.now() }, key);
        return null;
      }),
  });
