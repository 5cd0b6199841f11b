import { type Query, type QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import type { ReadMarker, SupportThread, ThreadStatus } from '@/domain/chat/chat';

import { entityOf } from '../common/firebase';
import { asLastMessage, markersOf, messagesOf, newestOf } from './documents';

/** A badge shows "99+" from here on. */
const MOST_COUNTED = 100;

const timeOf = (message: QueryDocumentSnapshot | undefined): number => message?.get('sentAt').toMillis() ?? 0;

async function countOf(messages: Query): Promise<number> {
  return (await messages.limit(MOST_COUNTED).count().get()).data().count;
}

/** What the inbox and the Home tile show of a thread, worked out from its messages and read markers. */
export async function threadSummary({ id, ownerId, resolution }: SupportThread): Promise<object> {
  const replies = messagesOf(id).where('fromSupport', '==', true);
  const questions = messagesOf(id).where('fromSupport', '==', false);
  const after = (messages: Query, instant: number): Query =>
    messages.where('sentAt', '>', Timestamp.fromMillis(instant)).orderBy('sentAt');

  const [last, lastReply, ownMarker, newestMarkers] = await Promise.all([
    newestOf(messagesOf(id)),
    newestOf(replies),
    markersOf(id).doc(ownerId).get(),
    markersOf(id).orderBy('readAt', 'desc').limit(2).get(),
  ]);
  const agentMarker = newestMarkers.docs.find((marker) => marker.id !== ownerId);
  const resolvedUntil = resolution?.until ?? 0;
  const handledUntil = Math.max(timeOf(lastReply), resolvedUntil);

  const [unanswered, unreadBySupport, unreadByOwner] = await Promise.all([
    after(questions, handledUntil).limit(1).get(),
    countOf(
      after(questions, Math.max(handledUntil, agentMarker ? entityOf<ReadMarker>(agentMarker).readAt : 0)),
    ),
    countOf(after(replies, entityOf<ReadMarker>(ownMarker)?.readAt ?? 0)),
  ]);
  const waitingSince: Timestamp | null = unanswered.docs[0]?.get('sentAt') ?? null;
  const settled: ThreadStatus = timeOf(last) <= resolvedUntil ? 'resolved' : 'answered';
  return {
    status: waitingSince ? 'waiting' : settled,
    lastMessage: asLastMessage(last),
    waitingSince,
    unreadBySupport,
    unreadByOwner,
  };
}
