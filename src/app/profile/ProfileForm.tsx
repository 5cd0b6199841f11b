import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { unbrokenPhone } from '@/components/accounts/unbrokenPhone';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import type { User } from '@/domain/user';
import { useProfileForm } from '@/hooks/accounts/useProfileForms';

import { DraftNotice } from '../registration/DraftNotice';
import { FormFailure } from '../shell/FormFailure';

interface ProfileFormProps {
  user: User;
  onSaved: () => void;
}

const LEADS_ON = { autoCorrect: false, enterKeyHint: 'next', submitBehavior: 'submit' } as const;

export function ProfileForm({ user, onSaved }: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useProfileForm(user, onSaved);
  return (
    <>
      <DraftNotice form={form} />
      <TextField
        {...form.field('fullName')}
        {...LEADS_ON}
        label={t('accounts.edit.fullName')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => form.focus('email')}
      />
      <TextField
        {...form.field('email')}
        {...LEADS_ON}
        label={t('accounts.edit.email')}
        autoComplete="email"
        inputMode="email"
        autoCapitalize="none"
        onSubmitEditing={() => form.focus('partnerId')}
      />
      <TextField
        {...form.field('partnerId')}
        label={t('accounts.edit.partnerId')}
        hint={t('accounts.edit.partnerIdHint')}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <Notice
        tone="quiet"
        icon="lock-closed-outline"
        text={t('accounts.edit.phone', { phone: unbrokenPhone(user.phone) })}
      />
      <FormFailure failure={form.failure} />
      <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
    </>
  );
}
