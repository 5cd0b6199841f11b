import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import type { SavedReply } from '@/domain/chat/savedReply';
import { useReplyEditor } from '@/hooks/chat/useSavedReplies';

import { DraftNotice } from '../registration/DraftNotice';
import { FormFailure } from '../shell/FormFailure';

interface ReplyFormProps {
  /** Null for a new one. */
  reply: SavedReply | null;
  onDone: () => void;
}

export function ReplyForm({ reply, onDone }: ReplyFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, remove } = useReplyEditor(reply, onDone);
  return (
    <>
      <DraftNotice form={form} />
      <TextField
        label={t('chat.replies.name')}
        enterKeyHint="next"
        onSubmitEditing={() => form.focus('text')}
        {...form.field('title')}
      />
      <TextField multiline label={t('chat.replies.text')} {...form.field('text')} />
      <FormFailure failure={form.failure} />
      <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
      {reply && (
        <Button
          look="caution"
          label={t('common.delete')}
          busy={remove.busy}
          onPress={() => remove.run(reply)}
        />
      )}
    </>
  );
}
