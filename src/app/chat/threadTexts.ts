import type { TFunction } from 'i18next';

import type { Message, SupportThread } from '@/domain/chat/chat';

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
  names: SupportThread['names'] | undefined,
  { senderId }: Message,
  t: TFunction,
): string {
  const name = senderId && names?.[senderId];
  return name ? t('chat.support.agent', { name }) : t('chat.support.name');
}
