import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { SubmissionCard } from '@/components/registration/SubmissionCard';
import { countryName } from '@/domain/countries';
import { formatPhone } from '@/domain/phone';
import type { RegistrationRequest } from '@/domain/requests/request';
import { useWithdrawal } from '@/hooks/requests/useWithdrawal';
import { useLocale } from '@/hooks/useLocale';

interface OwnRequestCardProps {
  request: RegistrationRequest;
}

export function OwnRequestCard({ request }: OwnRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const locale = useLocale();
  const withdrawal = useWithdrawal('registrationRequests');
  const { id, kind, applicantName, phone, email, city, country, sponsorPartnerId, link } = request;
  return (
    <SubmissionCard
      title={t(`common.requestKind.${kind}`)}
      submission={request}
      locale={locale}
      facts={[
        ['person-outline', applicantName],
        ['call-outline', formatPhone(phone)],
        ['mail-outline', email],
        ['location-outline', `${city}, ${countryName(country, locale)}`],
        ['people-outline', sponsorPartnerId && t('requests.mine.sponsor', { id: sponsorPartnerId })],
      ]}
      withdrawing={withdrawal.busyWith === id}
      onWithdraw={() => withdrawal.run(id)}
    >
      {link ? (
        <Button
          compact
          label={t('requests.mine.openLink')}
          onPress={() => navigate('WebSheet', { url: link, title: t('requests.registration') })}
        />
      ) : null}
    </SubmissionCard>
  );
}
