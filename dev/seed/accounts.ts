import { Timestamp } from 'firebase-admin/firestore';

import { formatPhone } from '@/domain/phone';

import { auth, db } from '../../functions/src/common/firebase';
import { type Part, PARTS, type SampleAccount, sampleAccounts } from '../sampleAccounts';

export { type SampleAccount, sampleAccounts };

export async function storeAccount({ uid, ...profile }: SampleAccount): Promise<void> {
  await auth().createUser({ uid, phoneNumber: profile.phone });
  await auth().setCustomUserClaims(uid, { role: profile.role });
  await db()
    .doc(`users/${uid}`)
    .set({ email: null, locale: 'ru', blockedIds: [], createdAt: Timestamp.now(), ...profile });
}

export async function seedAccounts(): Promise<void> {
  await Promise.all(Object.values(sampleAccounts).map(storeAccount));
}

export function describeSampleAccounts(): string {
  const rows = Object.entries(sampleAccounts).map(
    ([part, { phone, fullName }]) => `  ${formatPhone(phone).padEnd(19)}${fullName}, ${PARTS[part as Part]}`,
  );
  return [
    'Sample accounts. Sign in from Profile; the code shows in the preview and in the inbox.',
    '',
    ...rows,
  ].join('\n');
}
