import { createHash } from 'node:crypto';

import type { DocumentReference } from 'firebase-admin/firestore';

import type { Locale } from '@/domain/locale';

import { db } from '../common/firebase';

export interface SentCode {
  /** Random. It salts the hashes, and names the consent that came with the code. */
  id: string;
  hash: string;
  sentAt: number;
  wrongTries: number;
  /** The hash of the key that came with the right guess. */
  usedBy: string | null;
  consentVersion: number;
  locale: Locale;
}

/** `signInCodes/{hash of the phone}`. No client can read it. */
export interface CodeRecord {
  /** When the wait for another code began. Null when there is none. */
  askedAt: number | null;
  /** The last code that the gateway accepted. */
  code?: SentCode;
}

export const hashOf = (...parts: string[]): string =>
  createHash('sha256').update(parts.join(':')).digest('hex');

export const codeRecordOf = (phone: string): DocumentReference => db().doc(`signInCodes/${hashOf(phone)}`);
