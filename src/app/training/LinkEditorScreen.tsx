import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { LinkField } from '@/components/console/LinkField';
import { PhoneField } from '@/components/PhoneField';
import { TextField } from '@/components/TextField';
import { linkNameKey } from '@/domain/training/linkNames';
import { useLinkForm } from '@/hooks/training/useLinkForm';

import { DraftNotice } from '../registration/DraftNotice';
import type { ScreenProps } from '../routes';
import { FormFailure } from '../shell/FormFailure';
import { Screen } from '../shell/Screen';

export function LinkEditorScreen({ route, navigation }: ScreenProps<'LinkEditor'>): ReactElement {
  const { t } = useTranslation();
  const { link } = route.params;
  const form = useLinkForm(link, () => navigation.isFocused() && navigation.goBack());
  const isPhone = link === 'tollFree';
  const ValueField = isPhone ? PhoneField : LinkField;
  return (
    <Screen title={t(linkNameKey(link))} layout="form" offlineText={t('training.news.offline')}>
      <DraftNotice form={form} />
      <ValueField
        label={t(isPhone ? 'training.links.phone' : 'training.links.address')}
        autoComplete="off"
        {...form.field('value')}
      />
      <TextField label={t('training.links.label_ru')} {...form.field('label_ru')} />
      <TextField label={t('training.links.label_en')} {...form.field('label_en')} />
      <FormFailure failure={form.failure} />
      <Button
        look="secondary"
        icon={isPhone ? 'call-outline' : 'open-outline'}
        label={t(isPhone ? 'training.links.tryCall' : 'training.links.try')}
        onPress={form.tryLink}
      />
      <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
    </Screen>
  );
}
