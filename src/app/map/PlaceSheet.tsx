import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { DragSheet } from '@/components/map/DragSheet';
import { PlaceDetails } from '@/components/map/PlaceDetails';
import { PlaceRow } from '@/components/map/PlaceRow';
import { useParts } from '@/contexts/PartsContext';
import type { Place } from '@/domain/map/centre';
import { directionsUrl, shareText } from '@/domain/map/handOff';
import type { Point } from '@/domain/map/point';
import { dialUrl } from '@/domain/phone';
import { useIsAgent } from '@/hooks/console/useIsAgent';
import { useMapFocus, useShowOnMap } from '@/hooks/map/useMapFocus';
import { useHandOff } from '@/hooks/useHandOff';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { space } from '@/styles/theme';

interface PlaceSheetProps {
  /** One place, or several at one point to choose from. */
  places: Place[];
  origin: Point | null;
  onHeight: (height: number) => void;
}

function OnePlace({ place, origin }: { place: Place; origin: Point | null }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { open, share } = useHandOff();
  const { MapView } = useParts();
  const offersMap = useMapFocus().list && MapView !== null;
  const editable = useIsAgent() && !place.pending;
  const showOnMap = useShowOnMap();
  return (
    <View style={styles.place}>
      <PlaceDetails place={place} origin={origin} onCall={(phone) => open(dialUrl(phone))} />
      <ButtonRow>
        <Button
          icon="navigate-outline"
          label={t('map.directions')}
          onPress={() => open(directionsUrl(place, Platform.OS))}
          compact
          style={styles.action}
        />
        <Button
          icon="share-social-outline"
          look="secondary"
          label={t('common.share')}
          onPress={() => share(shareText(place))}
          compact
          style={styles.action}
        />
        {offersMap && (
          <Button compact look="plain" label={t('map.showOnMap')} onPress={() => showOnMap(place)} />
        )}
        {editable && (
          <Button
            compact
            look="plain"
            label={t('common.edit')}
            onPress={() => navigate('CentreEditor', { kind: 'centre', place })}
          />
        )}
        {place.pending && (
          <Button
            compact
            look="plain"
            label={t('requests.mine.title')}
            onPress={() => navigate('MyRequests')}
          />
        )}
      </ButtonRow>
    </View>
  );
}

export function PlaceSheet({ places, origin, onHeight }: PlaceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { pick } = useMapFocus();
  const close = (): void => pick([]);
  // The library ignores Android's Back.
  useHardwareBack(close);
  const [only] = places.length === 1 ? places : [];
  return (
    <DragSheet
      title={only?.name ?? t('map.atOnePoint', { count: places.length })}
      onClose={close}
      onHeight={onHeight}
    >
      {only ? (
        <OnePlace place={only} origin={origin} />
      ) : (
        places.map((place) => (
          <PlaceRow key={place.id} place={place} origin={origin} onPress={({ id }) => pick([id])} />
        ))
      )}
    </DragSheet>
  );
}

const ACTION_HEIGHT = 48;

const styles = StyleSheet.create({
  place: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  action: { minHeight: ACTION_HEIGHT, borderRadius: ACTION_HEIGHT / 2 },
});
