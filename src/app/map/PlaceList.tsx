import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { LiveList } from '@/components/LiveList';
import { PlaceRow } from '@/components/map/PlaceRow';
import { SearchField } from '@/components/SearchField';
import { SectionTitle } from '@/components/SectionTitle';
import { StatePanel } from '@/components/StatePanel';
import type { Place } from '@/domain/map/centre';
import type { Point } from '@/domain/map/point';
import type { Centres } from '@/hooks/map/useCentres';
import { usePlaceSearch } from '@/hooks/map/usePlaces';

interface PlaceListProps {
  centres: Centres;
  places: Place[];
  origin?: Point | null;
  /** Starts with the keyboard open. */
  searching?: boolean;
  onPress: (place: Place) => void;
  /** Lifts whatever narrows `places`. */
  onShowAll?: () => void;
  /** Stands between the search and the places. */
  children: ReactNode;
}

/** The list lays out every row that it is given, so it is given them as they are scrolled to. */
const ROWS_AT_A_TIME = 200;

export function PlaceList({
  centres,
  places,
  origin = null,
  searching,
  onPress,
  onShowAll,
  children,
}: PlaceListProps): ReactElement {
  const { t } = useTranslation();
  const { typed, setTyped, found } = usePlaceSearch(places, origin);
  const [most, setMost] = useState(ROWS_AT_A_TIME);
  const rows = useMemo(() => found.slice(0, most), [found, most]);
  const showAll = (): void => {
    setTyped('');
    onShowAll?.();
  };
  const open = (place: Place): void => {
    Keyboard.dismiss();
    onPress(place);
  };
  return (
    <View style={styles.list}>
      <LiveList
        live={{
          ...centres,
          data: centres.data && rows,
          status: centres.data ? 'ready' : centres.status,
          hasMore: Boolean(centres.data) && found.length > most,
          loadMore: () => setMost(rows.length + ROWS_AT_A_TIME),
        }}
        header={
          <>
            <SearchField
              label={t('map.search')}
              value={typed}
              onChangeText={setTyped}
              autoFocus={searching}
            />
            {children}
            {centres.data && found.length > 0 && (
              <SectionTitle>{t('map.count', { count: found.length })}</SectionTitle>
            )}
          </>
        }
        renderItem={(place) => (
          <Card flush>
            <PlaceRow place={place} origin={origin} onPress={open} />
          </Card>
        )}
        empty={
          centres.data?.length ? (
            <StatePanel icon="search-outline" title={t('common.nothingFound')} text={t('map.noMatch.text')}>
              <Button look="secondary" label={t('map.noMatch.reset')} onPress={showAll} />
            </StatePanel>
          ) : (
            <StatePanel icon="map-outline" title={t('map.empty.title')} text={t('map.empty.text')} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
