import { type ReactElement, useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { TypeFilter, type TypeFilterProps } from '@/components/map/TypeFilter';
import { lookAround } from '@/domain/map/camera';
import { nearestTo } from '@/domain/map/ranking';
import type { Centres } from '@/hooks/map/useCentres';
import { useMapFocus } from '@/hooks/map/useMapFocus';
import { useNearest } from '@/hooks/map/useNearest';
import { usePendingPlaces, usePlacesOfType } from '@/hooks/map/usePlaces';
import { colors, space } from '@/styles/theme';

import { CitySheet } from './CitySheet';
import { MapControls } from './MapControls';
import { NearestControls } from './NearestControls';
import { PlaceList } from './PlaceList';
import { PlaceSheet } from './PlaceSheet';
import { PlacesMap } from './PlacesMap';

interface PlacesBrowserProps {
  centres: Centres;
  list: boolean;
  searching: boolean;
}

/** The centres on the map or in the list, with the sheet of the one that is picked. */
export function PlacesBrowser({ centres, list, searching }: PlacesBrowserProps): ReactElement {
  const { pickedIds, look, pick, showList } = useMapFocus();
  const [type, setType] = useState<TypeFilterProps['selected']>('all');
  const filter = { selected: type, onSelect: setType };
  const pending = usePendingPlaces();
  const all = useMemo(() => pending.concat(centres.data ?? []), [pending, centres.data]);
  const places = usePlacesOfType(all, type);
  const picked = useMemo(() => all.filter(({ id }) => pickedIds.includes(id)), [all, pickedIds]);
  const [selected] = picked;
  const nearest = useNearest((origin) => {
    look(lookAround(origin, nearestTo(places, origin)));
    pick([]);
    showList(true);
  });

  const [sheetHeight, setSheetHeight] = useState(0);

  return (
    <GestureHandlerRootView style={styles.browser}>
      {!list && (
        <PlacesMap
          places={places}
          picked={picked}
          origin={nearest.origin}
          covered={selected ? sheetHeight : 0}
        />
      )}
      {!list && !selected && (
        <MapControls centreCount={centres.data && all.length} nearest={nearest} filter={filter} />
      )}
      {list && (
        <PlaceList
          centres={centres}
          places={places}
          origin={nearest.origin}
          searching={searching}
          onPress={({ id }) => pick([id])}
          onShowAll={() => setType('all')}
        >
          <View style={styles.filter}>
            <TypeFilter {...filter} />
          </View>
          <NearestControls nearest={nearest} />
        </PlaceList>
      )}
      {list && selected && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => pick([])}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
      )}
      {selected && <PlaceSheet places={picked} origin={nearest.origin} onHeight={setSheetHeight} />}
      {nearest.citySearch && (
        <CitySheet reason={nearest.citySearch} onPick={nearest.setOrigin} onClose={nearest.closeCitySearch} />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1, overflow: 'hidden' },
  filter: { marginVertical: -space.xs },
  scrim: { backgroundColor: colors.scrim },
});
