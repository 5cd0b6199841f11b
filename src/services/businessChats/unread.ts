import {
  getCountFromServer,
  getDocFromServer,
  query,
  type QueryConstraint,
  Timestamp,
  where,
} from 'firebase/firestore';

import type { BusinessChat } from '@/domain/businessChats/businessChat';
import { messagesPath, type ReadMarker } from '@/domain/chat/chat';

import { markerPath } from '../chat/messages';
import { collectionAt, documentAt, entityOrNull } from '../documents';
import { withinPatience } from '../patience';

/** Firestore's limit for `in`. */
const MOST_SENDERS = 30;

/** The messages past a member's marker, less their own and those of the people whom they have blocked. */
export async function countUnread(
  { id, lastMessage }: BusinessChat,
  uid: string,
  blockedIds: string[],
): Promise<number> {
  if (!lastMessage) return 0;
  const marker = entityOrNull<ReadMarker>(
    await withinPatience(getDocFromServer(documentAt(markerPath(id, uid)))),
  );
  const readAt = marker?.readAt ?? 0;
  if (readAt >= lastMessage.sentAt) return 0;

  const newer = query(collectionAt(messagesPath(id)), where('sentAt', '>', Timestamp.fromMillis(readAt)));
  const count = async (...filters: QueryConstraint[]): Promise<number> =>
    (await withinPatience(getCountFromServer(query(newer, ...filters)))).data().count;
  const [all, ignored] = await Promise.all([
    count(),
    count(where('senderId', 'in', [uid, ...blockedIds].slice(0, MOST_SENDERS))),
  ]);
  return Math.max(all - ignored, 0);
}
