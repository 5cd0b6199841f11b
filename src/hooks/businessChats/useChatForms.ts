import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toasts';
import type { ChatDetails, Contact } from '@/domain/businessChats/businessChat';
import { chatTitleSchema, type NewChat, newChatFormSchema } from '@/domain/businessChats/contracts';
import { renameChat } from '@/services/businessChats/chats';
import { call } from '@/services/call';
import { idempotencyKey } from '@/stores/drafts';

import { type DraftedForm, useDraftedForm } from '../useDraftedForm';

const NEW_CHAT_DRAFT = 'newChat';

export function useNewChatForm(
  contacts: Contact[] | undefined,
  onCreated: (chat: { chatId: string; title: string }) => void,
): DraftedForm<NewChat> {
  // A draft may hold someone who is no longer listed, and so could not be unticked.
  const listedOnly = ({ title, memberIds }: NewChat): NewChat => ({
    title,
    memberIds: memberIds.filter((id) => contacts?.some(({ uid }) => uid === id)),
  });
  const form = useDraftedForm<NewChat, NewChat>(NEW_CHAT_DRAFT, {
    initial: { title: '', memberIds: [] },
    schema: newChatFormSchema,
    send: async (typed) => {
      const input = listedOnly(typed);
      const { chatId } = await call('createChat', { ...input, key: idempotencyKey(NEW_CHAT_DRAFT, input) });
      onCreated({ chatId, title: input.title });
    },
  });
  return { ...form, values: listedOnly(form.values) };
}

export function useRenameForm(
  { id, title }: ChatDetails,
  onRenamed: () => void,
): DraftedForm<{ title: string }> {
  const { t } = useTranslation();
  return useDraftedForm(`chatTitle.${id}`, {
    initial: { title },
    schema: chatTitleSchema,
    send: async (input) => {
      await renameChat(id, input.title);
      showToast(t('businessChats.details.renamed'));
      onRenamed();
    },
  });
}
