import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radius } from '@/styles/theme';

import { Copy } from './Copy';

interface CountBadgeProps {
  count: number | undefined;
  /** A count past this shows as "99+". Lower it where the source stops counting sooner. */
  most?: number;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, most = 99, style }: CountBadgeProps): ReactElement | null {
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Copy variant="tag" color="onDark" maxFontSizeMultiplier={1.2}>
        {count > most ? `${most}+` : count}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.alert,
    borderRadius: radius.pill,
  },
});
