import { type App, getApps, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import {
  type DocumentSnapshot,
  type Firestore,
  getFirestore,
  type Query,
  type QueryDocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';

import { toEntity } from '@/domain/documents';

const BATCH_SIZE = 200;

const app = (): App => getApps().find(({ name }) => name === '[DEFAULT]') ?? initializeApp();

export const db = (): Firestore => getFirestore(app());
export const auth = (): Auth => getAuth(app());

export function entityOf<Entity>(snapshot: QueryDocumentSnapshot): Entity;
export function entityOf<Entity>(snapshot: DocumentSnapshot): Entity | null;
export function entityOf<Entity>(snapshot: DocumentSnapshot): Entity | null {
  const data = snapshot.data();
  return data ? toEntity<Entity>(snapshot.id, data) : null;
}

/** Changes every document that a query finds, a batch at a time, however many there are. */
export async function changeEach(
  query: Query,
  change: (batch: WriteBatch, found: QueryDocumentSnapshot) => void,
): Promise<void> {
  for (let page = query.limit(BATCH_SIZE); ;) {
    const { docs } = await page.get();
    const batch = db().batch();
    for (const found of docs) change(batch, found);
    if (docs.length > 0) await batch.commit();
    if (docs.length < BATCH_SIZE) return;
    page = page.startAfter(docs.at(-1));
  }
}

export function deleteEach(query: Query): Promise<void> {
  return changeEach(query, (batch, { ref }) => batch.delete(ref));
}
