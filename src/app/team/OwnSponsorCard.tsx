import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { SponsorRow } from '@/components/team/SponsorRow';
import type { Sponsorship } from '@/domain/team/firstLine';
import { useSponsorRemoval } from '@/hooks/team/useSponsor';
import { colors } from '@/styles/theme';

interface OwnSponsorCardProps {
  sponsorship: Sponsorship;
}

export function OwnSponsorCard({ sponsorship }: OwnSponsorCardProps): ReactElement {
  const { t } = useTranslation();
  const removal = useSponsorRemoval(sponsorship);
  return (
    <Card flush>
      <SponsorRow
        caption={t('team.sponsor.yours')}
        name={sponsorship.sponsorName}
        partnerId={sponsorship.sponsorPartnerId}
        trailing={
          removal.busy ? (
            <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.brandText} />
          ) : (
            <IconButton
              icon="person-remove-outline"
              color="textSecondary"
              label={t('team.sponsor.remove')}
              onPress={removal.run}
            />
          )
        }
      />
    </Card>
  );
}
