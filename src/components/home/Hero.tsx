import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/styles/theme';

import mark from '../../../assets/mark.png';
import { Copy } from '../Copy';

interface HeroProps {
  greeting: string;
}

/** How far the first row of tiles rides up over the amber. */
const OVERLAP = 28;

export function Hero({ greeting }: HeroProps): ReactElement {
  const { t } = useTranslation();
  return (
    <LinearGradient colors={[colors.brandLight, colors.brandDeep]} style={styles.hero}>
      <View style={styles.brand}>
        <Image aria-hidden source={mark} fadeDuration={0} style={styles.mark} />
        <Copy variant="title" color="onBrand">
          {t('common.appName')}
        </Copy>
      </View>
      <Copy role="heading" variant="display" color="onBrand">
        {greeting}
      </Copy>
      <Copy variant="small" color="onBrand">
        {t('home.tagline')}
      </Copy>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: space.xs,
    marginBottom: -OVERLAP,
    paddingHorizontal: space.lg + space.xs,
    paddingTop: space.xl,
    paddingBottom: OVERLAP + space.xl,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: space.md },
  mark: { width: 40, height: 40 },
});
