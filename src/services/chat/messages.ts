import { limit, orderBy, query, setDoc, Timestamp } from 'firebase/firestore';

import { askerIn, markersPath, type Message, messagesPath, type ReadMarker } from '@/domain/chat/chat';
import type { Watch } from '@/types/live';

import { collectionAt, documentAt, watchDocument, watchQuery } from '../documents';

export const markerPath = (chatId: string, uid: string): string => `${markersPath(chatId)}/${uid}`;

/** Newest first. */
export function watchMessages(chatId: string, count: number): Watch<Message[]> {
  return watchQuery(() => query(collectionAt(messagesPath(chatId)), orderBy('sentAt', 'desc'), limit(count)));
}

/** How far one person has read. Zero before they have read anything. */
export function watchReadAt(chatId: string, uid: string): Watch<number> {
  const watch = watchDocument<ReadMarker>(markerPath(chatId, uid));
  return (onValue, onError) => watch((marker) => onValue(marker?.readAt ?? 0), onError);
}

/** How far the other side has read: the asker for an agent, and for the rest anyone but themselves. */
export function watchSeenUntil(chatId: string, uid: string): Watch<number> {
  const asker = askerIn(chatId, uid);
  if (asker) return watchReadAt(chatId, asker);
  // One of the newest two is always another person's.
  const watch = watchQuery<ReadMarker>(() =>
    query(collectionAt(markersPath(chatId)), orderBy('readAt', 'desc'), limit(2)),
  );
  return (onValue, onError) =>
    watch((markers) => onValue(markers.find((marker) => marker.uid !== uid)?.readAt ?? 0), onError);
}

/** It may land late, which is harmless: the rules never let a marker go back. */
export function markRead(chatId: string, uid: string, readAt: number): Promise<void> {
  return setDoc(documentAt(markerPath(chatId, uid)), {
    uid,
    readAt: Timestamp.fromMillis(Math.ceil(readAt)),
  });
}
