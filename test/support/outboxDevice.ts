import { createStore } from 'zustand/vanilla';

import { afterRetry, type Outbox } from '@/domain/chat/outbox';
import { type MessageTransport, startOutboxWorker } from '@/domain/chat/outboxWorker';

export const sleep = (milliseconds: number) => new Promise((resolve) => setTimeout(resolve, milliseconds));
export const rejectAsOutage = () => Promise.reject(new Error('unreachable'));

/** An outbox in memory, with its worker. */
export function makeDevice(
  deliverMessage: MessageTransport['deliverMessage'],
  cancelDelivery: MessageTransport['cancelDelivery'] = async () => {},
) {
  let store = createStore<Outbox>(() => ({ messages: [], unconfirmedIds: {} }));
  let worker = startOutboxWorker(store, { deliverMessage, cancelDelivery });
  const outbox = () => store.getState().messages;
  return {
    outbox,
    write: (clientId: string, address = 'support') =>
      store.setState({
        messages: [
          ...outbox(),
          { clientId, address, text: clientId, queuedAt: Date.now(), state: 'queued', refusal: null },
        ],
      }),
    retry: (clientId: string) => store.setState({ messages: afterRetry(outbox(), clientId, Date.now()) }),
    delete: (clientId: string) =>
      store.setState({ messages: outbox().filter((message) => message.clientId !== clientId) }),
    signOut: () => store.setState({ messages: [], unconfirmedIds: {} }),
    reconnect: () => worker.retryNow(),
    restart: () => {
      worker.stop();
      const onDisk = JSON.stringify(store.getState());
      store = createStore(() => JSON.parse(onDisk));
      worker = startOutboxWorker(store, { deliverMessage, cancelDelivery });
    },
  };
}
