import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { useAsk } from '@/contexts/QuestionContext';
import { dropMessages, outboxStore, retryMessage } from '@/stores/outbox';

export function useFailedMessages(): Record<'retry' | 'discard', (clientId: string) => void> {
  const { t } = useTranslation();
  const ask = useAsk();
  const discard = async (clientId: string): Promise<void> => {
    const question = {
      title: t('chat.discard.title'),
      text: t('chat.discard.text'),
      action: t('common.delete'),
    };
    if (await ask({ ...question, destructive: true }))
      dropMessages((message) => message.clientId === clientId);
  };
  return { retry: retryMessage, discard: (clientId) => void discard(clientId) };
}

/** The chats that hold a failed message. */
export function useFailedAddresses(): string[] {
  return outboxStore(
    useShallow(({ messages }) =>
      messages.filter(({ state }) => state === 'failed').map(({ address }) => address),
    ),
  );
}
