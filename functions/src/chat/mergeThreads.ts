import { FieldValue, type Timestamp } from 'firebase-admin/firestore';

import { supportThreadId } from '@/domain/chat/chat';

import { changeEach, db } from '../common/firebase';
import { chatAt, markersOf, messagesOf } from './documents';
import { newThread } from './newThread';
import { refreshChat } from './refreshChat';

/** Deletes the guest's thread first: the rules then take no more messages there, so none is left behind. */
function handOverThread(guestUid: string, accountUid: string): Promise<void> {
  return db().runTransaction(async (transaction) => {
    const guests = await transaction.get(chatAt(supportThreadId(guestUid)));
    if (!guests.exists) return;
    const accounts = await transaction.get(chatAt(supportThreadId(accountUid)));
    const user = await transaction.get(db().doc(`users/${accountUid}`));
    const { [guestUid]: guestName, ...agents } = guests.get('names') as Record<string, string>;

    if (!accounts.exists) {
      const thread = newThread(
        accountUid,
        user.get('fullName') || (guestName ?? ''),
        guests.get('consentAt'),
      );
      transaction.create(accounts.ref, { ...thread, resolution: guests.get('resolution') });
    }
    const named = {
      names: { ...accounts.get('names'), ...agents },
      namedIds: FieldValue.arrayUnion(accountUid, ...Object.keys(agents)),
    };
    if (Object.keys(agents).length > 0) transaction.set(accounts.ref, named, { merge: true });
    transaction.delete(guests.ref);
  });
}

/** A reader with a marker in both threads keeps the later one. */
function handOverMarkers(guestUid: string, accountUid: string): Promise<void> {
  return db().runTransaction(async (transaction) => {
    const markers = markersOf(supportThreadId(accountUid));
    const moving = await transaction.get(markersOf(supportThreadId(guestUid)));
    if (moving.empty) return;
    const staying = await transaction.get(markers);
    for (const marker of moving.docs) {
      const uid = marker.id === guestUid ? accountUid : marker.id;
      const readAt: Timestamp = marker.get('readAt');
      const kept: Timestamp | undefined = staying.docs.find(({ id }) => id === uid)?.get('readAt');
      if (!kept || kept < readAt) transaction.set(markers.doc(uid), { uid, readAt });
      transaction.delete(marker.ref);
    }
  });
}

/** Makes two threads one. A message keeps its id, so the outbox finds it there if it tries again. */
export async function mergeThreads(guestUid: string, accountUid: string): Promise<void> {
  const threadId = supportThreadId(accountUid);
  await handOverThread(guestUid, accountUid);
  await handOverMarkers(guestUid, accountUid);
  await changeEach(messagesOf(supportThreadId(guestUid)), (batch, message) => {
    const sender = message.get('senderId') === guestUid && { senderId: accountUid };
    // A tombstone has no `sentAt`. Copied, it could overwrite a retry of its message.
    if (message.get('sentAt'))
      batch.set(messagesOf(threadId).doc(message.id), { ...message.data(), ...sender });
    batch.delete(message.ref);
  });
  await refreshChat(threadId);
}
