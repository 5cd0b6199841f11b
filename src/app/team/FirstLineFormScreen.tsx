import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useFirstLineForm } from '@/hooks/team/useSponsoredForms';
import { useSession } from '@/hooks/useSession';

import { ApplicantFields } from '../registration/ApplicantFields';
import { Screen } from '../shell/Screen';

export function FirstLineFormScreen(): ReactElement {
  const { t } = useTranslation();
  const id = useSession().user?.partnerId;
  const form = useFirstLineForm();
  return (
    <Screen title={t('team.firstLine.register')} layout="form" offlineText={t('requests.form.offline')}>
      <Notice
        icon="people-outline"
        title={id ? t('team.firstLine.formSponsor', { id }) : t('refusals.partnerIdMissing')}
        text={t('team.firstLine.formText')}
      />
      <ApplicantFields form={form} />
    </Screen>
  );
}
