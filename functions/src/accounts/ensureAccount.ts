import { Timestamp } from 'firebase-admin/firestore';

import type { Account } from '@/domain/accounts/account';
import { toEntity } from '@/domain/documents';
import type { Locale } from '@/domain/locale';

import { auth, db, entityOf } from '../common/firebase';
import { findOrCreateUid } from './authUsers';

/** The phone's account, made as a nameless partner's if there is none. Its role claim is brought up to date. */
export async function ensureAccount(phone: string, locale: Locale): Promise<Account> {
  const uid = await findOrCreateUid(phone);
  const record = db().doc(`users/${uid}`);
  const account = await db().runTransaction(async (transaction) => {
    const existing = entityOf<Account>(await transaction.get(record));
    if (existing) return existing;
    const blank = { fullName: '', email: null, partnerId: null, blockedIds: [] };
    const fields = { ...blank, role: 'partner', phone, locale, createdAt: Timestamp.now() };
    transaction.create(record, fields);
    return toEntity<Account>(uid, fields);
  });
  await auth().setCustomUserClaims(uid, { role: account.role });
  return account;
}
