import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toasts';
import { replyTextSchema } from '@/domain/chat/contracts';
import type { SavedReply } from '@/domain/chat/savedReply';
import { call } from '@/services/call';
import { watchSavedReplies } from '@/services/chat/threads';
import { dropDraft, idempotencyKey } from '@/stores/drafts';
import type { Live } from '@/types/live';

import { type Action, useAction } from '../useAction';
import { type DraftedForm, useDraftedForm } from '../useDraftedForm';
import { useLive } from '../useLive';

interface ReplyEditor {
  form: DraftedForm<Omit<SavedReply, 'id'>>;
  remove: Action<SavedReply>;
}

export function useSavedReplies(): Live<SavedReply[]> {
  return useLive(['savedReplies'], watchSavedReplies());
}

/** Edits a saved reply, or with null writes a new one. */
export function useReplyEditor(reply: SavedReply | null, onDone: () => void): ReplyEditor {
  const { t } = useTranslation();
  const draftId = `savedReply.${reply?.id ?? 'new'}`;
  const form = useDraftedForm(draftId, {
    initial: { title: reply?.title ?? '', text: reply?.text ?? '' },
    schema: replyTextSchema,
    send: async (input) => {
      await call('saveReply', { ...input, id: reply?.id ?? idempotencyKey(draftId, input) });
      showToast(t('chat.replies.saved'));
      onDone();
    },
  });
  const remove = useAction(({ id }: SavedReply) => call('deleteReply', { id }), {
    question: ({ title }) => ({
      title: t('chat.replies.remove.title'),
      text: t('chat.replies.remove.text', { title }),
      action: t('common.delete'),
      destructive: true,
    }),
    done: t('chat.replies.deleted'),
    onDone: () => {
      dropDraft(draftId);
      onDone();
    },
  });
  return { form, remove };
}
