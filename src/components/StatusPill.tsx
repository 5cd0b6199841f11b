import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, type Tone, tones } from '@/styles/theme';

import { Copy } from './Copy';

interface StatusPillProps {
  label: string;
  tone: Tone;
}

export function StatusPill({ label, tone }: StatusPillProps): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].fill }]}>
      <Copy variant="tag" style={{ color: tones[tone].ink }}>
        {label}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
});
