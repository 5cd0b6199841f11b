import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/domain/map/centre';
import { kindOf } from '@/domain/map/markers';
import type { Point } from '@/domain/map/point';
import { space } from '@/styles/theme';

import { Copy } from '../Copy';
import { IconWell } from '../IconWell';
import { SubmissionStatus } from '../registration/SubmissionStatus';
import { Touchable } from '../Touchable';
import { Distance } from './Distance';
import { KIND_LOOKS } from './markerLooks';

interface PlaceRowProps {
  place: Place;
  origin: Point | null;
  onPress: (place: Place) => void;
}

export function PlaceRow({ place, origin, onPress }: PlaceRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => onPress(place)} style={styles.row}>
      <IconWell {...KIND_LOOKS[kindOf(place)]} size={40} />
      <View style={styles.texts}>
        <View style={styles.top}>
          <Copy variant="caption" color="textSecondary">
            {t(`map.type.${place.type}`)}
          </Copy>
          {place.pending ? <SubmissionStatus status="pending" /> : <Distance from={origin} to={place} />}
        </View>
        <Copy variant="strong">{place.name}</Copy>
        <Copy variant="small" color="textSecondary">
          {place.address}
        </Copy>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  texts: { flex: 1 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
