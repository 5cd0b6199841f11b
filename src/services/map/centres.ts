import {
  documentId,
  limit,
  onSnapshot,
  orderBy,
  type Query,
  query,
  type QueryDocumentSnapshot,
  startAfter,
  Timestamp,
} from 'firebase/firestore';

import type { CentreEntry } from '@/domain/map/centre';
import { applyChanges, centresStore } from '@/stores/centres';
import type { Cursor } from '@/stores/centresStorage';
import type { Watch } from '@/types/live';

import { asRefusal, collectionAt, entityOf } from '../documents';

const CHANGES_A_PAGE = 1000;

function changesAfter(cursor: Cursor | null): Query {
  return query(
    collectionAt('centres'),
    orderBy('updatedAt'),
    orderBy(documentId()),
    ...(cursor ? [startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)] : []),
    limit(CHANGES_A_PAGE),
  );
}

function cursorAt(change: QueryDocumentSnapshot): Cursor {
  const { seconds, nanoseconds }: Timestamp = change.get('updatedAt');
  return { seconds, nanoseconds, id: change.id };
}

/** Keeps the opened list up to date by reading only what changed, and reports each time that it has caught up. */
export const followCentres: Watch<true> = (onCaughtUp, onError) => {
  const listen = (cursor: Cursor | null): (() => void) =>
    onSnapshot(
      changesAfter(cursor),
      { includeMetadataChanges: true },
      ({ docs, metadata }) => {
        // An answer from the cache says nothing of the server, so it must not renew the list's age.
        if (metadata.fromCache) return;
        const last = docs.at(-1);
        const reached = last ? cursorAt(last) : cursor;
        const complete = docs.length < CHANGES_A_PAGE;
        void applyChanges(docs.map(entityOf<CentreEntry>), reached, complete);
        if (complete) return onCaughtUp(true);
        stop();
        stop = listen(reached);
      },
      (error) => onError(asRefusal(error)),
    );
  let stop = listen(centresStore.getState().cursor);
  return () => stop();
};
