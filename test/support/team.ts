import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { INVITATION_DEFAULTS } from '@/domain/team/invitation';

import type { SampleAccount } from '../../dev/seed/accounts';
import { sponsorOf } from '../../dev/seed/team';
import { sampleSettings } from '../../dev/settings';
import { db } from '../../functions/src/common/firebase';
import { invitationDocument, randomCode } from '../../functions/src/team/createInvitation';
import { addTie, type Tie } from '../../functions/src/team/ties';
import { freshPhone } from './samples';

/** What makes an invitation invalid, as a change to its document. */
export const SPOILERS = {
  revoked: { revoked: true },
  usedUp: { uses: 20 },
  expired: { expiresAt: Timestamp.fromMillis(Date.now() - 1) },
};

export function sampleInvitation({ uid }: { uid: string }, createdAt = Date.now()) {
  const code = randomCode();
  const made = { ...INVITATION_DEFAULTS, label: null, ownerId: uid, key: code, code };
  return { ...invitationDocument(sampleSettings.pagesUrl, made, createdAt), code };
}

export async function makeInvitation(owner: { uid: string }, overrides = {}) {
  const invitation = sampleInvitation(owner);
  const stored = db().doc(`invitations/${invitation.code}`);
  await stored.set({ ...invitation, ...overrides });
  return {
    code: invitation.code,
    url: invitation.url,
    stored,
    uses: async () => (await stored.get()).get('uses'),
  };
}

/** A person whom support has registered under the sponsor, unless `overrides` say otherwise. */
export const sampleTie = (sponsor: SampleAccount, overrides: Partial<Tie> = {}): Tie => ({
  id: randomUUID(),
  sponsor: sponsorOf(sponsor),
  name: 'Мария Соколова',
  phone: freshPhone(),
  status: 'registered',
  uid: null,
  via: 'sponsorForm',
  invitationName: null,
  ...overrides,
});

export async function makeTie(sponsor: SampleAccount, overrides: Partial<Tie> = {}) {
  const tie = sampleTie(sponsor, overrides);
  await db().runTransaction(async (transaction) => addTie(transaction, tie, Timestamp.now()));
  return tie.id;
}
