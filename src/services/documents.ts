import {
  collection,
  type CollectionReference,
  doc,
  type DocumentReference,
  type DocumentSnapshot,
  onSnapshot,
  type Query,
  type QueryDocumentSnapshot,
  runTransaction,
  type Transaction,
} from 'firebase/firestore';

import { toEntity } from '@/domain/documents';
import { Refusal } from '@/domain/refusals';
import type { Watch } from '@/types/live';

import { backend } from './backend';
import { withinPatience } from './patience';

export const collectionAt = (path: string): CollectionReference => collection(backend().db, path);
export const documentAt = (path: string): DocumentReference => doc(backend().db, path);

export function entityOf<Entity>(snapshot: QueryDocumentSnapshot): Entity {
  return toEntity<Entity>(snapshot.id, snapshot.data({ serverTimestamps: 'estimate' }));
}

export function entityOrNull<Entity>(snapshot: DocumentSnapshot): Entity | null {
  return snapshot.exists() ? entityOf<Entity>(snapshot) : null;
}

export function asRefusal(error: Error & { code?: string }): Error {
  return error.code === 'permission-denied' ? new Refusal({ reason: 'forbidden' }) : error;
}

// Offline, Firestore answers from its empty cache as if there were no documents. Those answers are
// skipped, and the metadata events tell when the server has confirmed one.
const CONFIRMATIONS = { includeMetadataChanges: true };

export function watchQuery<Entity>(query: () => Query): Watch<Entity[]> {
  return (onValue, onError) => {
    const entities: Entity[] = [];
    return onSnapshot(
      query(),
      CONFIRMATIONS,
      (snapshot) => {
        // Only changed documents are converted, so an update does not slow as the list grows.
        for (const { type, oldIndex, newIndex, doc: changed } of snapshot.docChanges()) {
          if (type !== 'added') entities.splice(oldIndex, 1);
          if (type !== 'removed') entities.splice(newIndex, 0, entityOf<Entity>(changed));
        }
        if (!snapshot.metadata.fromCache) onValue([...entities]);
      },
      (error) => onError(asRefusal(error)),
    );
  };
}

export function watchDocument<Entity>(path: string): Watch<Entity | null> {
  return (onValue, onError) =>
    onSnapshot(
      documentAt(path),
      CONFIRMATIONS,
      (snapshot) => snapshot.metadata.fromCache || onValue(entityOrNull<Entity>(snapshot)),
      (error) => onError(asRefusal(error)),
    );
}

/** A write that lands now or fails. A plain one would wait offline and land after it was reported failed. */
export function writeNow<Result>(write: (transaction: Transaction) => Promise<Result>): Promise<Result> {
  return withinPatience(runTransaction(backend().db, write, { maxAttempts: 2 })).catch((error: Error) => {
    throw asRefusal(error);
  });
}
