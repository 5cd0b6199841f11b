import type { Timestamp, Transaction } from 'firebase-admin/firestore';

import type { Locale } from '@/domain/locale';
import { type Invitation, invitationState } from '@/domain/team/invitation';
import { readCode } from '@/domain/team/invitationCode';
import type { User } from '@/domain/user';

import { db, entityOf } from '../common/firebase';
import { asSponsor, type Sponsor } from './sponsor';

export interface FoundInvitation {
  code: string;
  /** What its owner knows it by. */
  name: string;
  /** As it was read, outside any transaction: `reserveUse` has the last word. */
  active: boolean;
  sponsor: Sponsor;
  sponsorLocale: Locale;
}

/** Null for an unknown code, and for an invitation whose owner can no longer be a sponsor. */
export async function findInvitation(typed: string): Promise<FoundInvitation | null> {
  const { code } = readCode(typed);
  const invitation = code && entityOf<Invitation>(await db().doc(`invitations/${code}`).get());
  if (!invitation) return null;
  const owner = entityOf<User>(await db().doc(`users/${invitation.ownerId}`).get());
  const sponsor = owner && asSponsor(owner);
  if (!sponsor) return null;
  const active = invitationState(invitation, Date.now()) === 'active';
  return { code, name: invitation.label ?? code, active, sponsor, sponsorLocale: owner.locale };
}

/** Gives null if the invitation is not valid, or else the write that counts one use. */
export async function reserveUse(
  transaction: Transaction,
  code: string,
  now: Timestamp,
): Promise<(() => void) | null> {
  const stored = await transaction.get(db().doc(`invitations/${code}`));
  const invitation = entityOf<Invitation>(stored);
  if (!invitation || invitationState(invitation, now.toMillis()) !== 'active') return null;
  return () => transaction.update(stored.ref, { uses: invitation.uses + 1 });
}
