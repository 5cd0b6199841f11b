import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/styles/theme';

import { Copy } from './Copy';

interface StepsProps {
  steps: string[];
}

export function Steps({ steps }: StepsProps): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} role="listitem" style={styles.step}>
          <View aria-hidden style={styles.number}>
            <Copy variant="label" color="brandText" allowFontScaling={false}>
              {index + 1}
            </Copy>
          </View>
          <Copy variant="small" style={styles.text}>
            {step}
          </Copy>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brandWell,
    borderRadius: radius.pill,
  },
  text: { flex: 1 },
});
