import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { SupportThread } from '@/domain/chat/chat';
import { call } from '@/services/call';

import { recountWaiting } from '../console/useWaiting';
import { type Action, useAction } from '../useAction';

interface Resolution {
  /** Takes the id of the newest message on the screen, so that one which the agent has not seen stays open. */
  resolve: Action<string>;
  reopen: Action;
}

export function useResolution({ id: chatId, status }: SupportThread, onResolved: () => void): Resolution {
  const { t } = useTranslation();
  // The console's count of waiting chats follows at once, and not at its next tick.
  useEffect(() => recountWaiting, [status]);
  return {
    resolve: useAction((lastMessageId: string) => call('resolveThread', { chatId, lastMessageId }), {
      done: t('chat.inbox.resolvedToast'),
      onDone: () => onResolved(),
    }),
    reopen: useAction(() => call('reopenThread', { chatId }), { done: t('chat.inbox.reopenedToast') }),
  };
}
