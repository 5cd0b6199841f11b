import type { Role } from '@/domain/user';

import listed from './accounts.json';

export interface SampleAccount {
  uid: string;
  role: Role;
  fullName: string;
  phone: string;
  partnerId: string | null;
}

/** The part that each account plays, in the order of accounts.json. */
export const PARTS = {
  agent: 'support agent',
  leader: 'team leader',
  partner: 'partner',
  abroad: 'partner abroad',
  newcomer: 'partner with no ID',
};
export type Part = keyof typeof PARTS;

export const sampleAccounts = Object.fromEntries(
  Object.keys(PARTS).map((part, index) => [part, { ...listed[index], uid: `sample-${part}` }]),
) as Record<Part, SampleAccount>;
