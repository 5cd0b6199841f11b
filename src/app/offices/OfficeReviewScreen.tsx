import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Awaiting } from '@/components/Awaiting';
import { Button } from '@/components/Button';
import { VerdictButtons } from '@/components/console/VerdictButtons';
import { Facts } from '@/components/Facts';
import { OfficeCard } from '@/components/offices/OfficeCard';
import { StatePanel } from '@/components/StatePanel';
import { closeBy } from '@/domain/map/ranking';
import type { OfficeVerdict } from '@/domain/offices/contracts';
import type { OfficeSubmission } from '@/domain/offices/office';
import { useCentres } from '@/hooks/map/useCentres';
import { useDecideOffice, useOffice } from '@/hooks/offices/useModeration';
import { useLocale } from '@/hooks/useLocale';
import { space } from '@/styles/theme';

import { DecisionSheet } from '../console/DecisionSheet';
import type { ScreenProps } from '../routes';
import { Screen } from '../shell/Screen';
import { SurroundingsList, SurroundingsMap } from './Surroundings';

const REJECTIONS = ['twin', 'unconfirmed', 'misplaced'] as const;

function Review({ office }: { office: OfficeSubmission }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const locale = useLocale();
  const decide = useDecideOffice();
  const [verdict, setVerdict] = useState<OfficeVerdict | null>(null);
  const centres = useCentres().data;
  const neighbours = useMemo(
    () => centres && closeBy(centres, office).filter(({ id }) => id !== office.centreId),
    [centres, office],
  );
  const rejections = REJECTIONS.map((key) => t(`offices.moderation.ready.${key}`, { returnObjects: true }));
  return (
    <>
      <SurroundingsMap office={office} neighbours={neighbours} />
      <ScrollView tabIndex={0} contentContainerStyle={styles.cards}>
        <OfficeCard office={office} locale={locale}>
          {office.status === 'pending' && (
            <>
              <VerdictButtons accepting="approved" onChoose={setVerdict} />
              <Button
                compact
                look="secondary"
                icon="create-outline"
                label={t('common.edit')}
                onPress={() => navigate('CentreEditor', { kind: 'office', place: office })}
              />
            </>
          )}
        </OfficeCard>
        <SurroundingsList office={office} neighbours={neighbours} />
      </ScrollView>
      {verdict && (
        <DecisionSheet
          title={t(`offices.moderation.decide.${verdict}`)}
          id={office.id}
          verdict={verdict}
          readyNotes={verdict === 'rejected' ? rejections : undefined}
          send={({ note }) => decide({ id: office.id, verdict, note })}
          onClose={() => setVerdict(null)}
        >
          <Facts
            facts={[
              ['business-outline', office.name],
              ['location-outline', office.address],
            ]}
          />
        </DecisionSheet>
      )}
    </>
  );
}

export function OfficeReviewScreen({ route }: ScreenProps<'OfficeReview'>): ReactElement {
  const { t } = useTranslation();
  const live = useOffice(route.params.id);
  const office = live.data?.erasedAt ? null : live.data;
  return (
    <Screen title={t('offices.moderation.title')} layout={office ? 'bare' : 'cards'}>
      {office && <Review office={office} />}
      {office === undefined && <Awaiting live={live} />}
      {office === null && (
        <StatePanel
          icon="eye-off-outline"
          title={t('offices.moderation.gone.title')}
          text={t('offices.moderation.gone.text')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md, padding: space.lg },
});
