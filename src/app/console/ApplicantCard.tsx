import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CopyRow } from '@/components/console/CopyRow';
import { ListRow } from '@/components/ListRow';
import { SubmissionStatus } from '@/components/registration/SubmissionStatus';
import { countryName } from '@/domain/countries';
import { dialUrl, formatPhone } from '@/domain/phone';
import type { RegistrationRequest } from '@/domain/requests/request';
import { useHandOff } from '@/hooks/useHandOff';
import { useLocale } from '@/hooks/useLocale';

interface ApplicantCardProps {
  request: RegistrationRequest;
}

export function ApplicantCard({ request }: ApplicantCardProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { copy, open } = useHandOff();
  const { kind, status, applicantName, phone, email, country, city, sponsorPartnerId, erasedAt } = request;
  const rows = [
    { label: t('console.request.fields.name'), value: applicantName },
    {
      label: t('console.request.fields.phone'),
      value: formatPhone(phone),
      onCopy: () => copy(phone),
      onCall: () => open(dialUrl(phone)),
    },
    { label: t('console.request.fields.email'), value: email },
    { label: t('console.request.fields.country'), value: countryName(country, locale) },
    { label: t('console.request.fields.city'), value: city },
    { label: t('console.request.fields.sponsorId'), value: sponsorPartnerId },
  ];
  const copyAll = (): void =>
    copy(rows.flatMap(({ label, value }) => (value ? `${label}: ${value}` : [])).join('\n'));
  return (
    <Card flush title={t(`common.requestKind.${kind}`)} aside={<SubmissionStatus status={status} />}>
      {erasedAt ? (
        <ListRow icon="eye-off-outline" tone="quiet" title={t('requests.mine.erased')} />
      ) : (
        <>
          {rows.map((row, index) => (
            <CopyRow key={row.label} divided={index > 0} onCopy={copy} {...row} />
          ))}
          <Button
            compact
            look="plain"
            icon="documents-outline"
            label={t('console.request.copyAll')}
            onPress={copyAll}
          />
        </>
      )}
    </Card>
  );
}
