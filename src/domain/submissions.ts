import { type InferType, object } from 'yup';

import { consentFields } from './consent/contracts';
import { idField } from './fields';

export type SubmissionCollection = 'registrationRequests' | 'officeSubmissions';

/** Requests and offices count together. */
export const SUBMISSIONS_A_DAY = { guest: 5, partner: 100 } as const;
/** Generous, since a whole seminar may share one address. */
export const ATTEMPTS_AN_HOUR_PER_ADDRESS = 300;

/** What a request or an office carries beside the form's own fields. */
export const envelopeSchema = object({
  /** The idempotency key, which becomes the document's id. */
  key: idField(),
  deviceId: idField(),
  ...consentFields,
});

export type Envelope = InferType<typeof envelopeSchema>;

/** The status is other than pending only when the key was already used. */
export interface Receipt {
  id: string;
  status: 'pending' | 'processed' | 'approved' | 'rejected' | 'withdrawn';
}
