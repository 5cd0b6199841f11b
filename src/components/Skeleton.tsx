import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/styles/theme';

import { Card } from './Card';

const LINES: DimensionValue[] = ['45%', '85%', '65%'];
const FADING = [1, 0.7, 0.4];

/** The outline of a list whose data is on its way. */
export function Skeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
      {FADING.map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          {LINES.map((width, index) => (
            <View key={index} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  line: { height: 14, backgroundColor: colors.divider, borderRadius: radius.pill },
});
