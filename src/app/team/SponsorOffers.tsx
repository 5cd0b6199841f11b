import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Copy } from '@/components/Copy';
import { SponsorRow } from '@/components/team/SponsorRow';
import type { Sponsorship } from '@/domain/team/firstLine';
import { useSponsor, useSponsorConfirmation, useSponsorRemoval } from '@/hooks/team/useSponsor';
import { colors, space } from '@/styles/theme';

interface OfferCardProps {
  offer: Sponsorship;
}

function OfferCard({ offer }: OfferCardProps): ReactElement {
  const { t } = useTranslation();
  const confirmation = useSponsorConfirmation(offer);
  const removal = useSponsorRemoval(offer);
  return (
    <Card flush style={styles.card}>
      <SponsorRow
        caption={t('team.sponsor.question')}
        name={offer.sponsorName}
        partnerId={offer.sponsorPartnerId}
      />
      <View style={styles.answers}>
        <Copy variant="small" color="textSecondary">
          {t('team.invitation.standing.free.text')}
        </Copy>
        <ButtonRow>
          <Button
            compact
            look="secondary"
            label={t('team.sponsor.decline')}
            busy={removal.busy}
            onPress={removal.run}
          />
          <Button
            compact
            label={t('team.sponsor.confirm')}
            busy={confirmation.busy}
            onPress={confirmation.run}
          />
        </ButtonRow>
      </View>
    </Card>
  );
}

/** Asks the person to confirm each sponsor under whom support has registered their phone. */
export function SponsorOffers(): ReactElement[] {
  return useSponsor().offers.map((offer) => <OfferCard key={offer.id} offer={offer} />);
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, borderColor: colors.brand },
  answers: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
