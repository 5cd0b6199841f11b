import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/styles/theme';

import { Copy } from '../Copy';

interface DividerProps {
  label: string;
  /** Rules a line to both sides, for where the unread messages start. */
  ruled?: boolean;
}

export function Divider({ label, ruled }: DividerProps): ReactElement {
  const rule = ruled && <View style={styles.rule} />;
  return (
    <View style={styles.divider}>
      {rule}
      <Copy role="heading" variant={ruled ? 'tag' : 'caption'} color={ruled ? 'brandText' : 'textSecondary'}>
        {label}
      </Copy>
      {rule}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.brand },
});
