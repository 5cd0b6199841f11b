import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/Copy';
import { OFFICE_TYPES } from '@/domain/map/centre';
import { useOfficeForm } from '@/hooks/offices/useOfficeForm';

import { DraftNotice } from '../registration/DraftNotice';
import { SubmitBlock } from '../registration/SubmitBlock';
import { Screen } from '../shell/Screen';
import { PlaceFields } from './PlaceFields';

export function AddOfficeScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useOfficeForm();
  return (
    <Screen title={t('offices.add')} layout="form" offlineText={t('requests.form.offline')}>
      <Copy variant="small" color="textSecondary">
        {t('offices.form.intro')}
      </Copy>
      <DraftNotice form={form} />
      {/* Clearing the draft remounts the fields, which discards their previous pin. */}
      <PlaceFields key={String(form.restored)} form={form} types={OFFICE_TYPES}>
        {(submit) => <SubmitBlock form={{ ...form, submit }} purpose="office" />}
      </PlaceFields>
    </Screen>
  );
}
