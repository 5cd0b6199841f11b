import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toasts';
import { OWN_THREAD } from '@/domain/chat/chat';
import { startCourier } from '@/domain/chat/courier';
import type { Outgoing } from '@/domain/chat/outbox';
import { deliver } from '@/services/chat/deliver';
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
    const courier = startCourier(outboxStore, deliver);
    const stopHurrying = onReconnect(courier.hurry);
    return () => {
      stopHurrying();
      courier.stop();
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
