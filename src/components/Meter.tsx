import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radius } from '@/styles/theme';

interface MeterProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  style?: StyleProp<ViewStyle>;
}

export function Meter({ label, share, style }: MeterProps): ReactElement {
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', backgroundColor: colors.divider, borderRadius: radius.pill },
  fill: { flex: 1, backgroundColor: colors.brand, borderRadius: radius.pill },
});
