import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/styles/theme';

interface ButtonRowProps {
  children: ReactNode;
}

/** Buttons side by side, which stack when their labels no longer fit. */
export function ButtonRow({ children }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (button ? <View style={styles.cell}>{button}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, minWidth: '44%', maxWidth: '100%' },
});
