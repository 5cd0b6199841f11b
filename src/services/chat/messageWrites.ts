import { type DocumentReference, serverTimestamp } from 'firebase/firestore';

import { askerIn, chatIdAt, type Message, messagesPath } from '@/domain/chat/chat';
import type { MessageKey, Outgoing } from '@/domain/chat/outbox';

import { documentAt, writeNow } from '../documents';

export interface WriteContext {
  uid: string;
  /** Throws once the attempt has timed out or its message has left the queue. */
  assertStillQueued: () => void;
}

function getMessageRef({ clientId, address }: MessageKey, uid: string): DocumentReference {
  return documentAt(`${messagesPath(chatIdAt(address, uid))}/${clientId}`);
}

function getSenderFields({ address }: MessageKey, uid: string): Pick<Message, 'senderId' | 'fromSupport'> {
  return { senderId: uid, fromSupport: askerIn(chatIdAt(address, uid), uid) !== null };
}

function getMessageFields(message: Outgoing, uid: string): object {
  return { ...getSenderFields(message, uid), text: message.text, sentAt: serverTimestamp() };
}

/** Takes one round trip. The rules refuse it if the id is taken. */
export function createMessage(message: Outgoing, { uid, assertStillQueued }: WriteContext): Promise<void> {
  return writeNow(async (transaction) => {
    assertStillQueued();
    transaction.set(getMessageRef(message, uid), getMessageFields(message, uid));
  });
}

/** Deletes the message's tombstone first, if it has one. The rules refuse it if another sender has taken the id. */
export async function createMessageIfAbsent(message: Outgoing, context: WriteContext): Promise<void> {
  const hadTombstone = await writeNow(async (transaction) => {
    const snapshot = await transaction.get(getMessageRef(message, context.uid));
    const isOwn = snapshot.get('senderId') === context.uid;
    if (isOwn && snapshot.get('sentAt')) return false;
    context.assertStillQueued();
    if (isOwn) transaction.delete(snapshot.ref);
    else transaction.set(snapshot.ref, getMessageFields(message, context.uid));
    return isOwn;
  });
  if (hadTombstone) await createMessageIfAbsent(message, context);
}

/** A tombstone takes a message's id, so a late commit is refused. It has no `sentAt`, so queries skip it. */
export function createTombstoneIfAbsent(key: MessageKey, context: WriteContext): Promise<void> {
  return writeNow(async (transaction) => {
    const messageRef = getMessageRef(key, context.uid);
    if ((await transaction.get(messageRef)).exists()) return;
    context.assertStillQueued();
    transaction.set(messageRef, getSenderFields(key, context.uid));
  });
}
