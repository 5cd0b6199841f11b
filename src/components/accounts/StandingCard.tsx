import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ConsentStanding } from '@/domain/accounts/consentHistory';
import { space } from '@/styles/theme';

import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

interface StandingCardProps {
  standing: ConsentStanding;
  busy: boolean;
  onWithdraw: () => void;
}

const LOOKS = {
  given: { icon: 'shield-checkmark-outline', tone: 'good' },
  withdrawn: { icon: 'hand-left-outline', tone: 'quiet' },
  none: { icon: 'shield-outline', tone: 'brand' },
  unknown: { icon: 'shield-outline', tone: 'brand' },
} as const;

export function StandingCard({ standing, busy, onWithdraw }: StandingCardProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'accounts.consent' });
  return (
    <Card flush>
      <ListRow
        {...LOOKS[standing]}
        title={t(`standing.${standing}.title`)}
        subtitle={t(`standing.${standing}.text`)}
      />
      {(standing === 'given' || standing === 'unknown') && (
        <Button
          compact
          look="caution"
          label={t('withdraw')}
          busy={busy}
          onPress={onWithdraw}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: space.lg, marginBottom: space.lg },
});
