import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Message } from '@/domain/chat/chat';
import type { Outgoing } from '@/domain/chat/outbox';
import { registerOpenChat } from '@/services/chat/openChats';
import { dropMessages, outboxStore } from '@/stores/outbox';

const isStored = ({ clientId }: Outgoing, uid: string | null, stored: Message[] | undefined): boolean =>
  stored?.some(({ id, senderId }) => id === clientId && senderId === uid) ?? false;

/** What this device has written to a chat and the listener has not brought back yet. */
export function useOwnMessages(
  address: string,
  uid: string | null,
  stored: Message[] | undefined,
): Record<'unsent' | 'delivered', Outgoing[]> {
  const unsent = outboxStore(
    useShallow(({ messages }) => messages.filter((message) => message.address === address)),
  );
  // A message in a server snapshot is sent, whatever became of the reply to its write.
  useEffect(() => dropMessages((message) => isStored(message, uid, stored)), [stored, uid]);

  const [delivered, setDelivered] = useState<Outgoing[]>([]);
  useEffect(
    () =>
      registerOpenChat({
        address,
        onDelivered: (message) => setDelivered((earlier) => [...earlier, message]),
      }),
    [address],
  );
  const awaited = delivered.filter((message) => !isStored(message, uid, stored));
  if (awaited.length < delivered.length) setDelivered(awaited);
  return { unsent, delivered };
}
