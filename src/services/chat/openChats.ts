import type { Outgoing } from '@/domain/chat/outbox';

interface OpenChat {
  address: string;
  /** Called with each message that the server has confirmed, just before it leaves the outbox. */
  onDelivered: (message: Outgoing) => void;
}

const openChats = new Set<OpenChat>();
const closeListeners = new Set<(address: string) => void>();

/** Returns the function to call when the chat's screen closes. */
export function registerOpenChat(chat: OpenChat): () => void {
  openChats.add(chat);
  return () => {
    openChats.delete(chat);
    for (const listener of closeListeners) listener(chat.address);
  };
}

export function onChatClosed(listener: (address: string) => void): () => void {
  closeListeners.add(listener);
  return () => void closeListeners.delete(listener);
}

export function announceDelivery(message: Outgoing): void {
  for (const { address, onDelivered } of openChats) if (address === message.address) onDelivered(message);
}

export const isChatOpen = (address: string): boolean =>
  [...openChats].some((chat) => chat.address === address);
