import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '@/styles/theme';

import { Copy } from './Copy';
import { IconButton } from './IconButton';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Icon buttons in `onBrand`. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, onBack, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={styles.bar}>
        {onBack && <IconButton icon="arrow-back" color="onBrand" label={t('common.back')} onPress={onBack} />}
        <View style={[styles.titles, !onBack && styles.first]}>
          <Copy role="heading" variant="title" color="onBrand" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Copy>
          {subtitle ? (
            <Copy variant="caption" color="onBrand" numberOfLines={1}>
              {subtitle}
            </Copy>
          ) : null}
        </View>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.brand },
  bar: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  titles: { flex: 1, paddingVertical: space.xs, paddingRight: space.sm },
  first: { paddingLeft: space.md },
});
