import { randomUUID } from 'expo-crypto';

import { OWN_THREAD } from '@/domain/chat/chat';
import { addUnconfirmedId, afterRetry, nextToSend, type Outbox, type Outgoing } from '@/domain/chat/outbox';

import { dropDraft } from './drafts';
import { keep } from './keep';

export const outboxStore = keep<Outbox>('outbox', 1, { messages: [], unconfirmedIds: {} });

export const messageDraftId = (address: string): string => `message.${address}`;

export function queueMessage(address: string, text: string): void {
  const message: Outgoing = {
    clientId: randomUUID(),
    address,
    text,
    queuedAt: Date.now(),
    state: 'queued',
    refusal: null,
  };
  outboxStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export function retryMessage(clientId: string): void {
  outboxStore.setState(({ messages }) => ({ messages: afterRetry(messages, clientId, Date.now()) }));
}

export function dropMessages(isDropped: (message: Outgoing) => boolean): void {
  const { messages } = outboxStore.getState();
  if (messages.some(isDropped)) outboxStore.setState({ messages: messages.filter((one) => !isDropped(one)) });
}

export function hasUnsentMessages(): boolean {
  return outboxStore.getState().messages.length > 0;
}

/** Forgets what was written to support and not sent, the draft included. */
export function dropSupportMessages(): void {
  const { messages, unconfirmedIds } = outboxStore.getState();
  const inFlight = nextToSend(messages).find(({ address }) => address === OWN_THREAD);
  if (inFlight) outboxStore.setState({ unconfirmedIds: addUnconfirmedId(unconfirmedIds, inFlight) });
  dropMessages(({ address }) => address === OWN_THREAD);
  dropDraft(messageDraftId(OWN_THREAD));
}
