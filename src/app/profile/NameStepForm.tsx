import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Intro } from '@/components/accounts/Intro';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import type { User } from '@/domain/user';
import { useNameForm } from '@/hooks/accounts/useProfileForms';

import { FormFailure } from '../shell/FormFailure';

interface NameStepFormProps {
  user: User;
}

export function NameStepForm({ user }: NameStepFormProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'accounts' });
  const form = useNameForm(user);
  return (
    <>
      <Intro icon="happy-outline" title={t('signIn.name.title')} text={t('signIn.name.text')} />
      <TextField
        {...form.field('fullName')}
        label={t('edit.fullName')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <FormFailure failure={form.failure} />
      <Button label={t('signIn.name.save')} busy={form.busy} onPress={form.submit} />
    </>
  );
}
