import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import type { ChatDetails } from '@/domain/businessChats/businessChat';
import { useRenameForm } from '@/hooks/businessChats/useChatForms';

import { DraftNotice } from '../registration/DraftNotice';
import { FormFailure } from '../shell/FormFailure';
import { Sheet } from '../shell/Sheet';

interface RenameSheetProps {
  chat: ChatDetails;
  onClose: () => void;
}

export function RenameSheet({ chat, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useRenameForm(chat, onClose);
  return (
    <Sheet title={t('businessChats.details.rename')} onClose={onClose}>
      <DraftNotice form={form} />
      <TextField
        autoFocus
        label={t('businessChats.title')}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.field('title')}
      />
      <FormFailure failure={form.failure} />
      <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
