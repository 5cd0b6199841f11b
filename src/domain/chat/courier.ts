import { reasonOf } from '../refusals';
import { afterOutage, afterRefusal, nextToSend, type Outgoing, pauseAfter } from './outbox';

/** Stores a message unless it is there already. It must end in time, and write nothing once `wanted` is false. */
export type Deliver = (message: Outgoing, wanted: () => boolean) => Promise<void>;

interface OutboxStore {
  getState: () => { messages: Outgoing[] };
  setState: (state: { messages: Outgoing[] }) => unknown;
  subscribe: (listener: () => void) => () => void;
}

interface Courier {
  /** Cuts every pause short, as when the network is back. */
  hurry: () => void;
  stop: () => void;
}

/** Empties the outbox: each chat in order, one message at a time. Outages are retried, refusals are not. */
export function startCourier(store: OutboxStore, deliver: Deliver): Courier {
  const carried = new Set<string>();
  const pauses = new Set<() => void>();
  let hurries = 0;
  let stopped = false;

  const outbox = (): Outgoing[] => store.getState().messages;
  const isDue = (clientId: string): boolean =>
    !stopped && nextToSend(outbox()).some((message) => message.clientId === clientId);

  const pause = (milliseconds: number): Promise<void> =>
    new Promise((resolve) => {
      const end = (): void => {
        clearTimeout(timer);
        pauses.delete(end);
        resolve();
      };
      const timer = setTimeout(end, milliseconds);
      pauses.add(end);
    });

  async function attempt(message: Outgoing): Promise<void> {
    const { clientId, address } = message;
    let awaited = true;
    try {
      await deliver(message, () => awaited && isDue(clientId));
      if (isDue(clientId))
        store.setState({ messages: outbox().filter((other) => other.clientId !== clientId) });
    } catch (error) {
      if (!isDue(clientId)) return;
      const refusal = reasonOf(error);
      store.setState({
        messages: refusal
          ? afterRefusal(outbox(), clientId, refusal)
          : afterOutage(outbox(), address, Date.now()),
      });
    } finally {
      awaited = false;
    }
  }

  async function carry(message: Outgoing): Promise<void> {
    const { clientId } = message;
    carried.add(clientId);
    for (let failures = 1; isDue(clientId);) {
      const hurriesBefore = hurries;
      await attempt(message);
      if (isDue(clientId) && hurries === hurriesBefore) await pause(pauseAfter(failures));
      failures = hurries === hurriesBefore ? failures + 1 : 1;
    }
    carried.delete(clientId);
  }

  function drain(): void {
    for (const message of nextToSend(outbox())) if (!carried.has(message.clientId)) void carry(message);
  }

  function hurry(): void {
    hurries += 1;
    for (const end of [...pauses]) end();
  }

  const unsubscribe = store.subscribe(drain);
  drain();
  return {
    hurry,
    stop: () => {
      stopped = true;
      unsubscribe();
      hurry();
    },
  };
}
