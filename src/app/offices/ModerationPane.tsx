import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { LiveList } from '@/components/LiveList';
import { OfficeCard } from '@/components/offices/OfficeCard';
import { StatePanel } from '@/components/StatePanel';
import type { OfficeStatus } from '@/domain/offices/office';
import { useCentres } from '@/hooks/map/useCentres';
import { useOffices } from '@/hooks/offices/useModeration';
import { useLocale } from '@/hooks/useLocale';
import { space } from '@/styles/theme';

import { PlaceList } from '../map/PlaceList';

const SHELVES = ['pending', 'centres', 'approved', 'rejected'] as const;

function Offices({ status }: { status: OfficeStatus }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const locale = useLocale();
  const offices = useOffices(status);
  const waiting = status === 'pending';
  const empty = t(`offices.moderation.${waiting ? 'clear' : 'none'}`, { returnObjects: true });
  return (
    <LiveList
      live={offices}
      renderItem={(office) => (
        <OfficeCard office={office} locale={locale}>
          {waiting && (
            <Button
              compact
              icon="map-outline"
              label={t('offices.moderation.review')}
              onPress={() => navigate('OfficeReview', { id: office.id })}
            />
          )}
        </OfficeCard>
      )}
      empty={
        <StatePanel
          icon={waiting ? 'checkmark-done' : 'business-outline'}
          tone={waiting ? 'good' : 'brand'}
          {...empty}
        />
      }
    />
  );
}

function AllCentres(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const centres = useCentres();
  return (
    <PlaceList
      centres={centres}
      places={centres.data ?? []}
      onPress={(place) => navigate('CentreEditor', { kind: 'centre', place })}
    >
      <Button
        compact
        icon="add"
        label={t('offices.editor.add')}
        onPress={() => navigate('CentreEditor', { kind: 'add' })}
      />
    </PlaceList>
  );
}

/** The console's tab for suggested offices and for the centres on the map. */
export function ModerationPane(): ReactElement {
  const { t } = useTranslation();
  const [shelf, setShelf] = useState<(typeof SHELVES)[number]>('pending');
  const shelves = SHELVES.map((value) => ({ value, label: t(`offices.moderation.shelves.${value}`) }));
  return (
    <>
      <View style={styles.shelves}>
        <Chips label={t('offices.moderation.shelf')} options={shelves} selected={shelf} onSelect={setShelf} />
      </View>
      {shelf === 'centres' ? <AllCentres /> : <Offices key={shelf} status={shelf} />}
    </>
  );
}

const styles = StyleSheet.create({
  shelves: { paddingHorizontal: space.lg, paddingTop: space.md },
});
