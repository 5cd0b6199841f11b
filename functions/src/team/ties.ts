import { type Query, Timestamp, type Transaction, type WriteBatch } from 'firebase-admin/firestore';

import { nameKeys } from '@/domain/requests/nameKeys';
import {
  type FirstLinePerson,
  type FirstLineStatus,
  SPONSORED_STATUSES,
  type Sponsorship,
} from '@/domain/team/firstLine';
import type { User } from '@/domain/user';

import { db, entityOf } from '../common/firebase';
import { shownName, type Sponsor } from './sponsor';

/**
 * What binds a person to a sponsor. It is two documents under one id, always written together: rules cannot
 * hide a field, and the sponsor must not see the phone.
 */
export interface Tie extends Pick<
  FirstLinePerson,
  'id' | 'name' | 'status' | 'uid' | 'via' | 'invitationName'
> {
  sponsor: Sponsor;
  phone: string;
}

export const searchableName = (name: string): object => ({ name, nameKeys: nameKeys(name) });

export function tieDocuments(tie: Tie, at: Timestamp): Record<'person' | 'sponsorship', [string, object]> {
  const { id, sponsor, phone, name, status, uid, via, invitationName } = tie;
  const shared = { sponsorUid: sponsor.uid, status };
  return {
    person: [
      `firstLine/${id}`,
      { ...shared, ...searchableName(name), uid, via, invitationName, updatedAt: at },
    ],
    sponsorship: [
      `sponsorships/${id}`,
      { ...shared, phone, sponsorName: sponsor.name, sponsorPartnerId: sponsor.partnerId },
    ],
  };
}

export function addTie(transaction: Transaction, tie: Tie, at: Timestamp): void {
  for (const [path, data] of Object.values(tieDocuments(tie, at))) transaction.create(db().doc(path), data);
}

export function moveTie(
  transaction: Transaction,
  id: string,
  status: FirstLineStatus,
  person: object = {},
): void {
  transaction.update(db().doc(`firstLine/${id}`), { ...person, status, updatedAt: Timestamp.now() });
  transaction.update(db().doc(`sponsorships/${id}`), { status });
}

export function linkAccount(transaction: Transaction, id: string, user: User): void {
  moveTie(transaction, id, 'joined', { uid: user.id, ...searchableName(shownName(user)) });
}

export function removeTie(writer: Transaction | WriteBatch, id: string): void {
  writer.delete(db().doc(`firstLine/${id}`));
  writer.delete(db().doc(`sponsorships/${id}`));
}

export const tiesOf = (phone: string): Query => db().collection('sponsorships').where('phone', '==', phone);

/** The phone's confirmed sponsor, and those who wait to be confirmed. */
export async function readSponsorships(phone: string, transaction?: Transaction): Promise<Sponsorship[]> {
  const query = tiesOf(phone).where('status', 'in', SPONSORED_STATUSES);
  const { docs } = await (transaction?.get(query) ?? query.get());
  return docs.map((found) => entityOf<Sponsorship>(found));
}

/** Whether `uid` is above `partnerUid` in the chain of confirmed sponsors. */
export async function isUplineOf(
  transaction: Transaction,
  uid: string,
  partnerUid: string,
): Promise<boolean> {
  const rows = await transaction.get(db().collection('firstLine').where('uid', '==', partnerUid).limit(1));
  const sponsorUid: string | undefined = rows.docs[0]?.get('sponsorUid');
  if (!sponsorUid) return false;
  return sponsorUid === uid || isUplineOf(transaction, uid, sponsorUid);
}
