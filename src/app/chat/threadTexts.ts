import type { TFunction } from 'i18next';

import type { Message, SupportThread } from '@/domain/chat/chat';
import { DAY, HOUR, MINUTE } from '@/domain/time';

const TAG_LENGTH = 4;

export const askerRole = ({ guest }: SupportThread, t: TFunction): string =>
  t(guest ? 'chat.inbox.guest' : 'chat.inbox.partner');

/** The end of the uid tells one nameless guest from another. */
export function askerName(thread: SupportThread, t: TFunction): string {
  const { names, ownerId } = thread;
  return (
    names[ownerId] ||
    t('chat.inbox.unnamed', { role: askerRole(thread, t), tag: ownerId.slice(-TAG_LENGTH).toUpperCase() })
  );
}

export function agentName(
  thread: SupportThread | null | undefined,
  { senderId }: Message,
  t: TFunction,
): string {
  const name = senderId && thread?.names[senderId];
  return name ? t('chat.support.agent', { name }) : t('chat.support.name');
}

export function waitText(waited: number, t: TFunction): string {
  if (waited >= DAY) return t('chat.inbox.waited.days', { amount: Math.floor(waited / DAY) });
  if (waited >= HOUR) return t('chat.inbox.waited.hours', { amount: Math.floor(waited / HOUR) });
  return t('chat.inbox.waited.minutes', { amount: Math.max(Math.floor(waited / MINUTE), 1) });
}
