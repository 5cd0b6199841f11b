import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnRequestForm } from '@/hooks/requests/useApplicantForm';

import type { ScreenProps } from '../routes';
import { Screen } from '../shell/Screen';
import { ApplicantFields } from './ApplicantFields';

export function RequestFormScreen({ route }: ScreenProps<'RequestForm'>): ReactElement {
  const { t } = useTranslation();
  const { kind } = route.params;
  const form = useOwnRequestForm(kind);
  return (
    <Screen title={t(`requests.choice.${kind}.title`)} layout="form" offlineText={t('requests.form.offline')}>
      <ApplicantFields form={form} asksSponsor />
    </Screen>
  );
}
