import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countryName } from '@/domain/countries';
import type { Locale } from '@/domain/locale';
import { formatPhone } from '@/domain/phone';
import type { RegistrationRequest } from '@/domain/requests/request';
import { formatDate, formatTime } from '@/utils/dates';

import { Facts } from '../Facts';

interface RequestFactsProps {
  request: RegistrationRequest;
  locale: Locale;
}

export function RequestFacts({ request, locale }: RequestFactsProps): ReactElement {
  const { t } = useTranslation();
  const { phone, city, country, sponsorPartnerId, consentAttested, consentAt, erasedAt } = request;
  if (erasedAt)
    return (
      <Facts
        facts={[['eye-off-outline', t('console.request.erased', { date: formatDate(erasedAt, locale) })]]}
      />
    );
  const given = { date: formatDate(consentAt, locale), time: formatTime(consentAt) };
  return (
    <Facts
      facts={[
        ['call-outline', formatPhone(phone)],
        ['location-outline', `${city}, ${countryName(country, locale)}`],
        ['people-outline', sponsorPartnerId && t('requests.mine.sponsor', { id: sponsorPartnerId })],
        [
          'shield-checkmark-outline',
          consentAttested
            ? t('console.queue.consentAttestedOn', given)
            : t('console.queue.consentGiven', given),
        ],
      ]}
    />
  );
}
