import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MapButton } from '@/components/map/MapButton';
import { TypeFilter, type TypeFilterProps } from '@/components/map/TypeFilter';
import { Notice } from '@/components/Notice';
import type { Nearest } from '@/hooks/map/useNearest';
import { colors, space } from '@/styles/theme';

interface MapControlsProps {
  /** Undefined while the centres load. */
  centreCount: number | undefined;
  nearest: Nearest;
  filter: TypeFilterProps;
}

/** What floats over the Map tab's map. The foot of the map is left to its credits. */
export function MapControls({ centreCount, nearest, filter }: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.controls]}>
      <View style={styles.buttons}>
        <MapButton
          icon="navigate"
          label={t('map.nearest')}
          busy={nearest.locating}
          onPress={nearest.locate}
        />
        <MapButton icon="add" label={t('offices.add')} onPress={() => navigate('AddOffice')} />
      </View>
      {centreCount === undefined && (
        <ActivityIndicator accessibilityLabel={t('common.loading')} size="large" color={colors.brandText} />
      )}
      {centreCount === 0 ? (
        <Notice title={t('map.empty.title')} text={t('map.empty.text')} />
      ) : (
        <TypeFilter {...filter} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xxl,
    pointerEvents: 'box-none',
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
