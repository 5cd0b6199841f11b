import { OWN_THREAD } from '@/domain/chat/chat';
import { getRetryDelay, type MessageKey, type Outgoing } from '@/domain/chat/outbox';
import { CONSENT_VERSION } from '@/domain/consent/consent';
import { reasonOf } from '@/domain/refusals';
import { consentStore } from '@/stores/consent';

import { backend } from '../backend';
import { call } from '../call';
import { sendLoggedConsents } from '../consent';
import { ensureSession } from '../session';
import {
  createMessage,
  createMessageIfAbsent,
  createTombstoneIfAbsent,
  type WriteContext,
} from './messageWrites';
import { announceDelivery } from './openChats';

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

type Write = (context: WriteContext) => Promise<void>;

async function writeToChat(address: string, context: WriteContext, write: Write): Promise<void> {
  const isOwnThread = address === OWN_THREAD;
  if (isOwnThread) await sendLoggedConsents();
  if (await isAllowed(write(context))) return;

  // The rules also refuse if the thread is not open yet, or if an earlier attempt was stored after the read.
  context.assertStillQueued();
  if (isOwnThread) await openThread();
  await write(context);
}

async function writeAsCurrentUser(
  address: string,
  isStillQueued: () => boolean,
  write: Write,
): Promise<void> {
  const uid = await ensureSession().catch((error: unknown) => {
    // Rethrown as an outage, so that the message stays queued for the next launch.
    throw reasonOf(error) === 'sessionNotRestored' ? new Error('The Auth session is not restored') : error;
  });
  const assertStillQueued = (): void => {
    if (!isStillQueued()) throw new Error('The message is no longer waiting to be sent');
  };
  await writeToChat(address, { uid, assertStillQueued }, write).catch((error: unknown) => {
    // A refusal to the guest does not bind the account that they have just signed in to.
    throw backend().auth.currentUser?.uid === uid ? error : new Error('The uid changed during the write');
  });
}

export async function deliverMessage(message: Outgoing, isStillQueued: () => boolean): Promise<void> {
  await writeAsCurrentUser(message.address, isStillQueued, async (context) => {
    // A just-queued message skips the read to save a round trip. A retry reads, so an outage stalls no commit.
    const isJustQueued = Date.now() - message.queuedAt < getRetryDelay(1);
    if (isJustQueued && (await isAllowed(createMessage(message, context)))) return;
    await createMessageIfAbsent(message, context);
  });
  announceDelivery(message);
}

export function cancelDelivery(key: MessageKey, isStillQueued: () => boolean): Promise<void> {
  return writeAsCurrentUser(key.address, isStillQueued, (context) => createTombstoneIfAbsent(key, context));
}
