import { useTranslation } from 'react-i18next';

import { type ChatDetails, membersOf, type Person } from '@/domain/businessChats/businessChat';
import { deleteChat } from '@/services/businessChats/chats';
import { call } from '@/services/call';

import { type Action, useAction } from '../useAction';
import { useSession } from '../useSession';

export function useAddMembers(chatId: string, onDone: () => void): Action<string[]> {
  const { t } = useTranslation();
  return useAction((memberIds: string[]) => call('addChatMembers', { chatId, memberIds }), {
    done: t('businessChats.details.added'),
    onDone: () => onDone(),
  });
}

export function useRemoveMember(chatId: string, onDone: () => void): Action<Person> {
  const { t } = useTranslation();
  return useAction(({ uid }: Person) => call('removeChatMember', { chatId, memberId: uid }), {
    question: ({ name }) => ({
      title: t('businessChats.remove.title'),
      text: t('businessChats.remove.text', { name }),
      action: t('businessChats.remove.confirm'),
      destructive: true,
    }),
    done: t('businessChats.remove.done'),
    onDone: () => onDone(),
  });
}

/** After either, the chat's own screen hears that it has ended, says so and closes. */
export function useChatExits(chat: ChatDetails): Record<'leave' | 'erase', Action> {
  const { t } = useTranslation();
  const { uid } = useSession();
  const heir = chat.ownerId === uid ? membersOf(chat).find((member) => member.uid !== uid) : undefined;
  return {
    leave: useAction(() => call('leaveChat', { chatId: chat.id }), {
      question: () => ({
        title: t('businessChats.leave.title'),
        text: heir
          ? t('businessChats.leave.ownerText', { name: heir.name || t('businessChats.unnamed') })
          : t('businessChats.leave.text'),
        action: t('businessChats.leave.confirm'),
        destructive: true,
      }),
    }),
    erase: useAction(() => deleteChat(chat.id), {
      question: () => ({
        title: t('businessChats.delete.title'),
        text: t('businessChats.delete.text', { title: chat.title }),
        action: t('common.delete'),
        destructive: true,
      }),
    }),
  };
}
