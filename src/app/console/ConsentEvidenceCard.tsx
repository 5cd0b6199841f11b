import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Facts } from '@/components/Facts';
import { Quote } from '@/components/Quote';
import { CONSENT_VERSION } from '@/domain/consent/consent';
import type { RegistrationRequest } from '@/domain/requests/request';
import { useLocale } from '@/hooks/useLocale';
import { textsIn } from '@/i18n/texts';
import { formatDate, formatMoment } from '@/utils/dates';

interface ConsentEvidenceCardProps {
  request: RegistrationRequest;
}

export function ConsentEvidenceCard({ request }: ConsentEvidenceCardProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { kind, consentAt, consentAttested, consentVersion: version, erasedAt } = request;
  return (
    <Card title={t('console.request.consent')}>
      <Facts
        facts={[
          [
            'shield-checkmark-outline',
            t(consentAttested ? 'console.request.consentBySponsor' : 'console.request.consentByApplicant'),
          ],
          ['time-outline', formatMoment(consentAt, locale)],
          ['document-text-outline', t(`console.request.consentText.${request.locale}`, { version })],
          [
            'eye-off-outline',
            erasedAt !== null && t('console.request.erased', { date: formatDate(erasedAt, locale) }),
          ],
        ]}
      />
      {/* The app holds the wording of the current version alone. */}
      {version === CONSENT_VERSION && (
        <Quote
          caption={t('console.request.statement')}
          text={textsIn(request.locale)(`consent.statement.${kind}`)}
        />
      )}
    </Card>
  );
}
