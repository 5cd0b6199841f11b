import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { PhoneField } from '@/components/PhoneField';
import { useErasureForm } from '@/hooks/console/useErasureForm';

import type { ScreenProps } from '../routes';
import { FormFailure } from '../shell/FormFailure';
import { Screen } from '../shell/Screen';

export function ErasureScreen({ route, navigation }: ScreenProps<'Erasure'>): ReactElement {
  const { t } = useTranslation();
  const form = useErasureForm(
    route.params.phone ?? '',
    () => navigation.isFocused() && navigation.popTo('Console'),
  );
  return (
    <Screen title={t('console.erase.title')} layout="form">
      <Notice tone="waiting" icon="warning-outline" text={t('console.erase.text')} />
      <PhoneField
        label={t('console.erase.phone')}
        autoComplete="off"
        onSubmitEditing={form.submit}
        {...form.field('phone')}
      />
      <FormFailure failure={form.failure} />
      <Button look="destroy" label={t('console.erase.action')} busy={form.busy} onPress={form.submit} />
    </Screen>
  );
}
