import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryEntry } from '@/domain/accounts/consentHistory';
import type { Locale } from '@/domain/locale';
import { formatMoment } from '@/utils/dates';

import { Card } from '../Card';
import { Facts } from '../Facts';
import { StatusPill } from '../StatusPill';

interface HistoryCardProps {
  entry: HistoryEntry;
  locale: Locale;
}

export function HistoryCard({ entry, locale }: HistoryCardProps): ReactElement {
  const { t } = useTranslation();
  const { action, purpose, version, at, attestedBy, unsent } = entry;
  const language = t(`accounts.consent.languages.${entry.locale}`);
  return (
    <Card
      title={t(purpose ? `accounts.consent.purposes.${purpose}` : 'accounts.consent.everyPurpose')}
      aside={
        <StatusPill
          label={t(`accounts.consent.actions.${action}`)}
          tone={action === 'grant' ? 'good' : 'quiet'}
        />
      }
    >
      <Facts
        facts={[
          ['time-outline', formatMoment(at, locale)],
          ['document-text-outline', `${t('consent.version', { version })}, ${language}`],
          ['people-outline', attestedBy && t('accounts.consent.attested')],
          ['cloud-offline-outline', unsent && t('accounts.consent.unsent')],
        ]}
      />
    </Card>
  );
}
