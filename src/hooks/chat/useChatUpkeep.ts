import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toasts';
import { OWN_THREAD } from '@/domain/chat/chat';
import type { Outgoing } from '@/domain/chat/outbox';
import { startOutboxWorker } from '@/domain/chat/outboxWorker';
import { cancelDelivery, deliverMessage } from '@/services/chat/deliver';
import { isChatOpen } from '@/services/chat/openChats';
import { glanceStore } from '@/stores/glance';
import { onReconnect } from '@/stores/network';
import { outboxStore } from '@/stores/outbox';

import { useThread } from './useThread';

const countUnseenFailures = (messages: Outgoing[]): number =>
  messages.filter(({ state, address }) => state === 'failed' && !isChatOpen(address)).length;

/** Drains the outbox, tells of a message that fails out of sight, and keeps the badge on the Home tile. */
export function useChatUpkeep(): void {
  const { t } = useTranslation();
  useEffect(() => {
    const worker = startOutboxWorker(outboxStore, { deliverMessage, cancelDelivery });
    const unsubscribe = onReconnect(worker.retryNow);
    return () => {
      unsubscribe();
      worker.stop();
    };
  }, []);

  useEffect(
    () =>
      outboxStore.subscribe((now, before) => {
        if (countUnseenFailures(now.messages) > countUnseenFailures(before.messages))
          showToast(t('chat.failedToast'), 'error');
      }),
    [t],
  );

  const { data: thread } = useThread(OWN_THREAD);
  const supportUnread = thread === null ? 0 : thread?.unreadByOwner;
  useEffect(() => {
    if (supportUnread !== undefined) glanceStore.setState({ supportUnread });
  }, [supportUnread]);
}
