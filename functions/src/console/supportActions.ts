import { type DocumentReference, Timestamp } from 'firebase-admin/firestore';

import type { Team } from '@/domain/settings';

import { db } from '../common/firebase';
import { expiryFromNow } from '../submissions/expiry';

/** `supportActions/{id}`: who did what and when. No client reads it, and it names nobody but by uid. */
export interface SupportAction {
  /** Null once the agent's account is deleted. */
  agentUid: string | null;
  action: string;
  /** The path of the document that was acted on. */
  target: string | null;
  at: number;
}

export const newActionRecord = (): DocumentReference => db().collection('supportActions').doc();

/** The record of what happens to a document only once, such as its decision. */
export const soleActionRecord = ({ path }: DocumentReference): DocumentReference =>
  db().doc(`supportActions/${path.replaceAll('/', ':')}`);

export function stampAction(team: Team, action: Omit<SupportAction, 'at'>): object {
  return { ...action, at: Timestamp.now(), expireAt: expiryFromNow(team) };
}
