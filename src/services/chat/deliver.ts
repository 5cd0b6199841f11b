import { serverTimestamp } from 'firebase/firestore';

import { askerIn, chatIdAt, messagesPath, OWN_THREAD } from '@/domain/chat/chat';
import type { Deliver } from '@/domain/chat/courier';
import { type Outgoing, pauseAfter } from '@/domain/chat/outbox';
import { CONSENT_VERSION } from '@/domain/consent/consent';
import { reasonOf } from '@/domain/refusals';
import { consentStore } from '@/stores/consent';

import { backend } from '../backend';
import { call } from '../call';
import { sendLoggedConsents } from '../consent';
import { documentAt, writeNow } from '../documents';
import { ensureSession } from '../session';
import { announceDelivery } from './openChats';

function assertStillQueued(isStillQueued: () => boolean): void {
  if (!isStillQueued()) throw new Error('The message is no longer waiting to be sent');
}

/** Without `readFirst`, the rules refuse the write if the message exists. */
function createMessage(
  { clientId, address, text }: Outgoing,
  uid: string,
  isStillQueued: () => boolean,
  { readFirst }: { readFirst: boolean },
): Promise<void> {
  const chatId = chatIdAt(address, uid);
  const messageRef = documentAt(`${messagesPath(chatId)}/${clientId}`);
  return writeNow(async (transaction) => {
    if (readFirst && (await transaction.get(messageRef)).exists()) return;
    assertStillQueued(isStillQueued);
    transaction.set(messageRef, {
      senderId: uid,
      fromSupport: askerIn(chatId, uid) !== null,
      text,
      sentAt: serverTimestamp(),
    });
  });
}

/** Resolves to false if the rules refuse `write`. */
async function isAllowed(write: Promise<void>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (reasonOf(error) === 'forbidden') return false;
    throw error;
  }
}

async function openThread(): Promise<void> {
  try {
    await call('openSupportThread', { consentVersion: CONSENT_VERSION });
  } catch (error) {
    // It was withdrawn on another device, so this one must ask again.
    if (reasonOf(error) === 'chatConsentMissing') {
      consentStore.setState(({ agreed }) => ({ agreed: { ...agreed, supportChat: undefined } }));
    }
    throw error;
  }
}

async function sendAs(uid: string, message: Outgoing, isStillQueued: () => boolean): Promise<void> {
  const toSupport = message.address === OWN_THREAD;
  if (toSupport) await sendLoggedConsents();
  const create = (options: { readFirst: boolean }): Promise<void> =>
    createMessage(message, uid, isStillQueued, options);

  // Skipping the read saves a round trip. A retry reads, or an outage would leave a commit in flight for each.
  const isJustQueued = Date.now() - message.queuedAt < pauseAfter(1);
  if (isJustQueued && (await isAllowed(create({ readFirst: false })))) return;
  if (await isAllowed(create({ readFirst: true }))) return;

  // The rules also refuse if the thread is not open yet, or if an earlier attempt was stored after the read.
  assertStillQueued(isStillQueued);
  if (toSupport) await openThread();
  await create({ readFirst: true });
}

export const deliver: Deliver = async (message, isStillQueued) => {
  const uid = await ensureSession().catch((error: unknown) => {
    // Rethrown as an outage, so that the message stays queued for the next launch.
    throw reasonOf(error) === 'sessionNotRestored' ? new Error('The Auth session is not restored') : error;
  });
  await sendAs(uid, message, isStillQueued).catch((error: unknown) => {
    // A refusal to the guest does not bind the account that they have just signed in to.
    throw backend().auth.currentUser?.uid === uid ? error : new Error('The session changed on the way');
  });
  announceDelivery(message);
};
