import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Copy } from '@/components/Copy';
import { IconButton } from '@/components/IconButton';
import { cityLabel } from '@/domain/cities/cities';
import type { Nearest } from '@/hooks/map/useNearest';
import { useLocale } from '@/hooks/useLocale';
import { colors, radius, space } from '@/styles/theme';

interface NearestControlsProps {
  nearest: Nearest;
}

/** The list's ways to sort by distance, and where it is measured from. */
export function NearestControls({ nearest }: NearestControlsProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { origin } = nearest;
  return (
    <>
      <ButtonRow>
        <Button
          compact
          icon="navigate"
          label={t('map.nearest')}
          busy={nearest.locating}
          onPress={nearest.locate}
        />
        <Button
          compact
          look="secondary"
          icon="business-outline"
          label={t('map.byCity')}
          onPress={nearest.openCitySearch}
        />
      </ButtonRow>
      {origin && (
        <View style={styles.origin}>
          <Copy variant="small" style={styles.text}>
            {t('map.origin.title')}{' '}
            <Copy variant="label">
              {'name' in origin ? cityLabel(origin, locale) : t('map.origin.device')}
            </Copy>
          </Copy>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('map.origin.clear')}
            onPress={() => nearest.setOrigin(null)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  origin: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    backgroundColor: colors.brandWell,
    borderRadius: radius.control,
  },
  text: { flex: 1, paddingVertical: space.sm },
});
