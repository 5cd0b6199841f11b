import type { Outgoing } from '@/domain/chat/outbox';

type Listener = (message: Outgoing) => void;

/** Each open chat's listener, with the chat's address. */
const listeners = new Map<Listener, string>();

/** Tells an open chat of each message that the server has confirmed, just before it leaves the outbox. */
export function onDelivered(address: string, listener: Listener): () => void {
  listeners.set(listener, address);
  return () => void listeners.delete(listener);
}

export function announceDelivery(message: Outgoing): void {
  for (const [listener, address] of listeners) if (address === message.address) listener(message);
}

export const isChatOpen = (address: string): boolean => [...listeners.values()].includes(address);
