import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Intro } from '@/components/accounts/Intro';
import { Button } from '@/components/Button';
import { ConsentBox } from '@/components/ConsentBox';
import { PhoneField } from '@/components/PhoneField';
import type { PhoneStep } from '@/hooks/accounts/usePhoneStep';

import { FormFailure } from '../shell/FormFailure';

type PhoneStepFormProps = Pick<PhoneStep, 'form' | 'consent'>;

export function PhoneStepForm({ form, consent }: PhoneStepFormProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'accounts.signIn.phone' });
  return (
    <>
      <Intro icon="phone-portrait-outline" title={t('title')} text={t('text')} />
      <PhoneField
        {...form.field('phone')}
        id="signInPhone"
        label={t('label')}
        enterKeyHint="done"
        onSubmitEditing={() => consent.checked && form.submit()}
      />
      <ConsentBox purpose="signIn" {...consent} />
      <FormFailure failure={form.failure} />
      <Button label={t('send')} disabled={!consent.checked} busy={form.busy} onPress={form.submit} />
    </>
  );
}
