import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { SubmissionCard } from '@/components/registration/SubmissionCard';
import type { OfficeSubmission } from '@/domain/offices/office';
import { useShowOnMap } from '@/hooks/map/useMapFocus';
import { useWithdrawal } from '@/hooks/requests/useWithdrawal';
import { useLocale } from '@/hooks/useLocale';

interface OwnOfficeCardProps {
  office: OfficeSubmission;
}

export function OwnOfficeCard({ office }: OwnOfficeCardProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const withdrawal = useWithdrawal('officeSubmissions');
  const showOnMap = useShowOnMap();
  const { id, name, type, address, status, centreId } = office;
  const placeId = status === 'pending' ? id : centreId;
  return (
    <SubmissionCard
      title={name || t(`map.type.${type}`)}
      submission={office}
      locale={locale}
      facts={[
        ['business-outline', t(`map.type.${type}`)],
        ['location-outline', address],
      ]}
      withdrawing={withdrawal.busyWith === id}
      onWithdraw={() => withdrawal.run(id)}
    >
      {placeId ? (
        <Button
          compact
          look="secondary"
          label={t('map.showOnMap')}
          onPress={() => showOnMap({ ...office, id: placeId })}
        />
      ) : null}
    </SubmissionCard>
  );
}
