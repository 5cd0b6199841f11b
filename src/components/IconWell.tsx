import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type Tone, tones } from '@/styles/theme';

import { Icon, type IconName } from './Icon';

interface IconWellProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconWell({ icon, tone = 'brand', size = 48, round }: IconWellProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: round ? radius.pill : radius.card };
  return (
    <View style={[styles.well, shape, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center' },
});
