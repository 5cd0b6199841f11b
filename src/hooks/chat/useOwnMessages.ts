import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Message } from '@/domain/chat/chat';
import type { Outgoing } from '@/domain/chat/outbox';
import { onDelivered } from '@/services/chat/openChats';
import { dropMessages, outboxStore } from '@/stores/outbox';

const isAmong = (stored: Message[] | undefined, { clientId }: Outgoing): boolean =>
  stored?.some(({ id }) => id === clientId) ?? false;

/** What this device has written to a chat and the listener has not brought back yet. */
export function useOwnMessages(
  address: string,
  stored: Message[] | undefined,
): Record<'unsent' | 'delivered', Outgoing[]> {
  const unsent = outboxStore(
    useShallow(({ messages }) => messages.filter((message) => message.address === address)),
  );
  // A message in a server snapshot is sent, whatever became of the reply to its write.
  useEffect(() => dropMessages((message) => isAmong(stored, message)), [stored]);

  const [delivered, setDelivered] = useState<Outgoing[]>([]);
  useEffect(
    () => onDelivered(address, (message) => setDelivered((earlier) => [...earlier, message])),
    [address],
  );
  const awaited = delivered.filter((message) => !isAmong(stored, message));
  if (awaited.length < delivered.length) setDelivered(awaited);
  return { unsent, delivered };
}
