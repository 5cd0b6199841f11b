import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { PlaceRow } from '@/components/map/PlaceRow';
import { useParts } from '@/contexts/PartsContext';
import { lookAround } from '@/domain/map/camera';
import type { Place } from '@/domain/map/centre';
import { CLOSE_BY_KM } from '@/domain/map/ranking';
import { useLocale } from '@/hooks/useLocale';

interface SurroundingsProps {
  office: Place;
  /** The centres close by, nearest first. Undefined until they have loaded. */
  neighbours: Place[] | undefined;
}

const NO_PLACES: Place[] = [];

/** Stands outside the screen's scroll view, which would take the map's drags. */
export function SurroundingsMap({ office, neighbours = NO_PLACES }: SurroundingsProps): ReactElement | null {
  const { MapView } = useParts();
  const locale = useLocale();
  const camera = useMemo(() => {
    const around = lookAround(office, neighbours[0]);
    return { ...around, zoom: around.zoom - 1 };
  }, [office, neighbours]);
  const selected = useMemo<Place>(() => ({ ...office, pending: true }), [office]);
  return (
    MapView && (
      <View style={styles.map}>
        <MapView camera={camera} places={neighbours} selected={selected} locale={locale} />
      </View>
    )
  );
}

export function SurroundingsList({ office, neighbours }: SurroundingsProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Card flush title={t('offices.moderation.closeBy', { replace: { km: CLOSE_BY_KM } })}>
      {neighbours?.map((place) => (
        <PlaceRow
          key={place.id}
          place={place}
          origin={office}
          onPress={() => navigate('CentreEditor', { kind: 'centre', place })}
        />
      ))}
      {neighbours?.length === 0 && (
        <ListRow icon="checkmark" tone="good" title={t('offices.moderation.nothingClose')} />
      )}
      {!neighbours && (
        <ListRow icon="hourglass-outline" tone="quiet" title={t('offices.moderation.closeByUnknown')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: '30%', overflow: 'hidden' },
});
