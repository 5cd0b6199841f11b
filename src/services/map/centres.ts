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
import { SECOND } from '@/domain/time';
import { applyChanges, centresStore } from '@/stores/centres';
import { centresDownloadStore } from '@/stores/centresDownload';
import type { Cursor } from '@/stores/centresStorage';
import type { Watch } from '@/types/live';

import { asRefusal, collectionAt, entityOf } from '../documents';

/** The first page is small, so that on a slow connection it arrives before the server counts as unreachable. */
const FIRST_PAGE_SIZE = 200;
const PAGE_SIZE = 1000;
const PAGE_TIMEOUT_MS = 60 * SECOND;

function queryChanges(cursor: Cursor | null, pageSize: number): Query {
  return query(
    collectionAt('centres'),
    orderBy('updatedAt'),
    orderBy(documentId()),
    ...(cursor ? [startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)] : []),
    limit(pageSize),
  );
}

function cursorAt(change: QueryDocumentSnapshot): Cursor {
  const { seconds, nanoseconds }: Timestamp = change.get('updatedAt');
  return { seconds, nanoseconds, id: change.id };
}

/** Keeps the opened list up to date by reading only what changed, and reports each time that it has caught up. */
export const followCentres: Watch<true> = (onCaughtUp, onError) => {
  let pageTimer: ReturnType<typeof setTimeout> | undefined;
  const setDownloading = (isDownloading: boolean): void => {
    clearTimeout(pageTimer);
    if (isDownloading) pageTimer = setTimeout(() => setDownloading(false), PAGE_TIMEOUT_MS);
    centresDownloadStore.setState({ isDownloading });
  };

  const subscribeToPage = (cursor: Cursor | null, pageSize: number): (() => void) =>
    onSnapshot(
      queryChanges(cursor, pageSize),
      { includeMetadataChanges: true },
      ({ docs, metadata }) => {
        // An answer from the cache says nothing of the server, so it must not renew the list's age.
        if (metadata.fromCache) return;
        const last = docs.at(-1);
        const nextCursor = last ? cursorAt(last) : cursor;
        const complete = docs.length < pageSize;
        void applyChanges(docs.map(entityOf<CentreEntry>), nextCursor, complete);
        setDownloading(!complete);
        if (complete) return onCaughtUp(true);
        unsubscribe();
        unsubscribe = subscribeToPage(nextCursor, PAGE_SIZE);
      },
      (error) => {
        setDownloading(false);
        onError(asRefusal(error));
      },
    );
  let unsubscribe = subscribeToPage(centresStore.getState().cursor, FIRST_PAGE_SIZE);
  return () => {
    setDownloading(false);
    unsubscribe();
  };
};
