import { serverTimestamp } from 'firebase/firestore';

import { askerIn, chatIdAt, messagesPath, OWN_THREAD } from '@/domain/chat/chat';
import type { Deliver } from '@/domain/chat/courier';
import type { Outgoing } from '@/domain/chat/outbox';
import { CONSENT_VERSION } from '@/domain/consent/consent';
import { reasonOf } from '@/domain/refusals';
import { consentStore } from '@/stores/consent';

import { backend } from '../backend';
import { call } from '../call';
import { sendLoggedConsents } from '../consent';
import { documentAt, writeNow } from '../documents';
import { ensureSession } from '../session';
import { announceDelivery } from './openChats';

function insistOn(wanted: () => boolean): void {
  if (!wanted()) throw new Error('The message is no longer waiting to be sent');
}

function storeOnce({ clientId, address, text }: Outgoing, uid: string, wanted: () => boolean): Promise<void> {
  const chatId = chatIdAt(address, uid);
  const place = documentAt(`${messagesPath(chatId)}/${clientId}`);
  return writeNow(async (transaction) => {
    if ((await transaction.get(place)).exists()) return;
    insistOn(wanted);
    transaction.set(place, {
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

async function sendAs(uid: string, message: Outgoing, wanted: () => boolean): Promise<void> {
  const toSupport = message.address === OWN_THREAD;
  if (toSupport) await sendLoggedConsents();
  try {
    await storeOnce(message, uid, wanted);
  } catch (error) {
    // The rules also say no when the thread is not open yet, and when an earlier try has landed this instant.
    if (reasonOf(error) !== 'forbidden') throw error;
    insistOn(wanted);
    if (toSupport) await openThread();
    await storeOnce(message, uid, wanted);
  }
}

export const deliver: Deliver = async (message, wanted) => {
  const uid = await ensureSession();
  await sendAs(uid, message, wanted).catch((error: unknown) => {
    // A refusal to the guest does not bind the account that they have just signed in to.
    throw backend().auth.currentUser?.uid === uid ? error : new Error('The session changed on the way');
  });
  announceDelivery(message);
};
