import { number, object } from 'yup';

import { choiceField, idField, tickField } from '../fields';
import { LOCALES } from '../locale';
import { CONSENT_VERSION, CONTACT_PURPOSES, type ContactConsent } from './consent';

const LAST_STORABLE_INSTANT = Date.UTC(9999, 11, 31);

/** What every form sends beside its fields: the tick, and which text stood next to it. */
export const consentFields = {
  consent: tickField(),
  consentVersion: number().strict().required('consentMissing').oneOf([CONSENT_VERSION], 'consentOutdated'),
  locale: choiceField(LOCALES),
};

export const contactConsentSchema = object({
  key: idField(),
  purpose: choiceField(CONTACT_PURPOSES),
  // A call made offline under an earlier text is still evidence of that text.
  consentVersion: number().strict().required().integer().min(1).max(CONSENT_VERSION),
  locale: choiceField(LOCALES),
  agreedAt: number().strict().required().integer().min(0).max(LAST_STORABLE_INSTANT),
});

export interface ConsentCallables {
  recordContactConsent: { input: ContactConsent; output: null };
}
