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

/** Without `readFirst` it takes one round trip, and the rules refuse it if the message exists. */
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
  // A retry reads first, so that an outage does not leave commits in flight that land after the message has failed.
  const readFirst = Date.now() - message.queuedAt >= pauseAfter(1);
  try {
    await createMessage(message, uid, isStillQueued, { readFirst });
  } catch (error) {
    // The rules also say no when the thread is not open yet, and when an earlier try has landed this instant.
    if (reasonOf(error) !== 'forbidden') throw error;
    assertStillQueued(isStillQueued);
    if (toSupport) await openThread();
    await createMessage(message, uid, isStillQueued, { readFirst: true });
  }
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
