import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { MapButton } from '@/components/map/MapButton';
import { PIN, PINS } from '@/components/map/markerLooks';
import type { CentreType, Place } from '@/domain/map/centre';
import type { PinPlacing } from '@/hooks/offices/usePinPlacing';
import { useLocale } from '@/hooks/useLocale';
import { colors, space } from '@/styles/theme';
import type { MapViewProps } from '@/types/mapParts';

interface PinMapProps {
  MapView: ComponentType<MapViewProps>;
  type: CentreType;
  placing: PinPlacing;
}

const NO_PLACES: Place[] = [];
/** A tap brings a far-off map much closer, and only moves the pin on a close one. */
const ZOOM_A_TAP = 3;

export function PinMap({ MapView, type, placing }: PinMapProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { camera, pin, onMove, zoomBy, locating, locate } = placing;
  return (
    <View style={styles.frame}>
      <MapView
        camera={camera}
        places={NO_PLACES}
        locale={locale}
        onMove={onMove}
        onPress={(point) => zoomBy(pin ? 0 : ZOOM_A_TAP, point)}
      />
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.middle]}>
        <Image source={PINS[type]} style={styles.pin} />
      </View>
      <View style={styles.buttons}>
        <MapButton round icon="add" label={t('offices.pin.zoomIn')} onPress={() => zoomBy(1)} />
        <MapButton round icon="remove" label={t('offices.pin.zoomOut')} onPress={() => zoomBy(-1)} />
        <MapButton round icon="navigate" label={t('offices.pin.here')} busy={locating} onPress={locate} />
      </View>
    </View>
  );
}

const HEIGHT = PIN.height * PIN.selectedScale;

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
  middle: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  // The margin lifts the pin until its tip marks the middle.
  pin: { width: PIN.width * PIN.selectedScale, height: HEIGHT, marginBottom: HEIGHT },
  buttons: { gap: space.sm, marginRight: space.md },
});
