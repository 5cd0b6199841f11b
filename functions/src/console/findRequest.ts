import type { DocumentReference } from 'firebase-admin/firestore';

import type { QueuedRequest } from '@/domain/console/delivery';

import { db, entityOf } from '../common/firebase';

export const requestAt = (id: string): DocumentReference => db().doc(`registrationRequests/${id}`);

export async function findRequest(id: string): Promise<QueuedRequest | null> {
  return entityOf<QueuedRequest>(await requestAt(id).get());
}
