import { Timestamp } from 'firebase-admin/firestore';

import { formatPhone } from '@/domain/phone';
import type { Role } from '@/domain/user';

import { auth, db } from '../../functions/src/common/firebase';
import listed from '../accounts.json';

export interface SampleAccount {
  uid: string;
  role: Role;
  fullName: string;
  phone: string;
  partnerId: string | null;
}

/** The part that each account plays, in the order of accounts.json. */
const PARTS = {
  agent: 'support agent',
  leader: 'team leader',
  partner: 'partner',
  abroad: 'partner abroad',
  newcomer: 'partner with no ID',
};
type Part = keyof typeof PARTS;

export const sampleAccounts = Object.fromEntries(
  Object.keys(PARTS).map((part, index) => [part, { ...listed[index], uid: `sample-${part}` }]),
) as Record<Part, SampleAccount>;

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
