import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

import type { RefusalDetails, RefusalReason } from '@/domain/refusals';
import { textsIn } from '@/i18n/texts';

const CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  invalidInput: 'invalid-argument',
  inputTooLarge: 'invalid-argument',
  noSession: 'unauthenticated',
  signInRequired: 'permission-denied',
  forbidden: 'permission-denied',
  notFound: 'not-found',
  duplicateRequest: 'already-exists',
  dailyLimit: 'resource-exhausted',
  tooManyAttempts: 'resource-exhausted',
};

/** The error to throw. The app reads `details` alone; the code and message are for logs. */
export function refusal(reason: RefusalReason, more: Omit<RefusalDetails, 'reason'> = {}): HttpsError {
  const details: RefusalDetails = { reason, ...more };
  const message = textsIn('en')(`refusals.${reason}`, { replace: more.values });
  return new HttpsError(CODES[reason] ?? 'failed-precondition', message, details);
}
