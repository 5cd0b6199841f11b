import { reasonOf } from '../refusals';
import {
  addUnconfirmedId,
  afterOutage,
  afterRefusal,
  getRetryDelay,
  type MessageKey,
  nextToSend,
  type Outbox,
  type Outgoing,
} from './outbox';

/** Each call must time out, and start no write once `isStillQueued` returns false. */
export interface MessageTransport {
  /** Stores the message unless it is stored already. */
  deliverMessage: (message: Outgoing, isStillQueued: () => boolean) => Promise<void>;
  /** Makes the server refuse any commit of the message that is still in flight. */
  cancelDelivery: (key: MessageKey, isStillQueued: () => boolean) => Promise<void>;
}

interface OutboxStore {
  getState: () => Outbox;
  setState: (state: Partial<Outbox>) => unknown;
  subscribe: (listener: () => void) => () => void;
}

interface OutboxWorker {
  /** Ends every retry delay and resets the backoff. */
  retryNow: () => void;
  stop: () => void;
}

/** Empties the outbox: each chat in order, one message at a time. Outages are retried, refusals are not. */
export function startOutboxWorker(store: OutboxStore, transport: MessageTransport): OutboxWorker {
  const sendingIds = new Set<string>();
  const delayEnders = new Set<() => void>();
  let backoffResets = 0;
  let isStopped = false;

  const isNextToSend = (clientId: string): boolean =>
    !isStopped && nextToSend(store.getState().messages).some((message) => message.clientId === clientId);

  const waitForRetry = (milliseconds: number): Promise<void> =>
    new Promise((resolve) => {
      const endDelay = (): void => {
        clearTimeout(timer);
        delayEnders.delete(endDelay);
        resolve();
      };
      const timer = setTimeout(endDelay, milliseconds);
      delayEnders.add(endDelay);
    });

  async function deliverInOrder(message: Outgoing, isStillQueued: () => boolean): Promise<void> {
    const { clientId, address } = message;
    const unconfirmedId = store.getState().unconfirmedIds[address];
    if (unconfirmedId) {
      if (unconfirmedId !== clientId) {
        await transport.cancelDelivery({ clientId: unconfirmedId, address }, isStillQueued);
      }
      if (!isStillQueued()) return;
      store.setState({ unconfirmedIds: { ...store.getState().unconfirmedIds, [address]: undefined } });
    }
    await transport.deliverMessage(message, isStillQueued);
    if (!isStillQueued()) return;
    store.setState({ messages: store.getState().messages.filter((other) => other.clientId !== clientId) });
  }

  function recordFailure(key: MessageKey, error: unknown): void {
    const { messages: before, unconfirmedIds } = store.getState();
    const refusal = reasonOf(error);
    const messages = refusal
      ? afterRefusal(before, key.clientId, refusal)
      : afterOutage(before, key.address, Date.now());
    const hasFailed = messages.some(({ clientId, state }) => clientId === key.clientId && state === 'failed');
    store.setState({
      messages,
      unconfirmedIds: hasFailed ? addUnconfirmedId(unconfirmedIds, key) : unconfirmedIds,
    });
  }

  async function attemptDelivery(message: Outgoing): Promise<void> {
    let hasEnded = false;
    try {
      await deliverInOrder(message, () => !hasEnded && isNextToSend(message.clientId));
    } catch (error) {
      if (isNextToSend(message.clientId)) recordFailure(message, error);
    } finally {
      hasEnded = true;
    }
  }

  async function sendWithBackoff(message: Outgoing): Promise<void> {
    const { clientId } = message;
    sendingIds.add(clientId);
    let attemptNumber = 1;
    while (isNextToSend(clientId)) {
      const resetsBefore = backoffResets;
      await attemptDelivery(message);
      if (isNextToSend(clientId) && backoffResets === resetsBefore) {
        await waitForRetry(getRetryDelay(attemptNumber));
      }
      attemptNumber = backoffResets === resetsBefore ? attemptNumber + 1 : 1;
    }
    sendingIds.delete(clientId);
  }

  function drainOutbox(): void {
    for (const message of nextToSend(store.getState().messages)) {
      if (!sendingIds.has(message.clientId)) void sendWithBackoff(message);
    }
  }

  function retryNow(): void {
    backoffResets += 1;
    for (const endDelay of [...delayEnders]) endDelay();
  }

  const unsubscribe = store.subscribe(drainOutbox);
  drainOutbox();
  return {
    retryNow,
    stop: () => {
      isStopped = true;
      unsubscribe();
      retryNow();
    },
  };
}
