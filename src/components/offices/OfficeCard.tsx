import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countryName } from '@/domain/countries';
import type { Locale } from '@/domain/locale';
import type { OfficeSubmission } from '@/domain/offices/office';
import { formatPhone } from '@/domain/phone';
import { formatMoment } from '@/utils/dates';

import { Card } from '../Card';
import { Facts } from '../Facts';
import { Quote } from '../Quote';
import { SubmissionStatus } from '../registration/SubmissionStatus';

interface OfficeCardProps {
  office: OfficeSubmission;
  locale: Locale;
  children?: ReactNode;
}

/** A suggested office as support sees it. */
export function OfficeCard({ office, locale, children }: OfficeCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, address, countryCode, phone, hours, status, note, consentAt, erasedAt } = office;
  const type = t(`map.type.${office.type}`);
  return (
    <Card title={name || type} aside={<SubmissionStatus status={status} />}>
      <Facts
        facts={[
          erasedAt
            ? ['eye-off-outline', t('requests.mine.erased')]
            : ['business-outline', `${type} · ${countryName(countryCode, locale)}`],
          ['location-outline', address],
          ['call-outline', phone && formatPhone(phone)],
          ['time-outline', hours],
          [
            'shield-checkmark-outline',
            t('offices.moderation.consent', { moment: formatMoment(consentAt, locale) }),
          ],
        ]}
      />
      {note ? <Quote caption={t('requests.mine.note')} text={note} /> : null}
      {children}
    </Card>
  );
}
