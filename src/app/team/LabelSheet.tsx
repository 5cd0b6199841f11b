import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import type { Invitation } from '@/domain/team/invitation';
import { useLabelForm } from '@/hooks/team/useInvitations';

import { DraftNotice } from '../registration/DraftNotice';
import { FormFailure } from '../shell/FormFailure';
import { Sheet } from '../shell/Sheet';

interface LabelSheetProps {
  invitation: Invitation;
  onClose: () => void;
}

export function LabelSheet({ invitation, onClose }: LabelSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useLabelForm(invitation, onClose);
  return (
    <Sheet title={t('team.options.editLabel')} onClose={onClose}>
      <DraftNotice form={form} />
      <TextField
        {...form.field('label')}
        label={t('team.options.label')}
        hint={t('team.options.labelHint')}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <FormFailure failure={form.failure} />
      <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
