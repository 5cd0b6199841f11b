import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/styles/theme';

import { Copy } from './Copy';

interface SectionTitleProps {
  children: string;
}

export function SectionTitle({ children }: SectionTitleProps): ReactElement {
  return (
    <Copy role="heading" variant="label" color="textSecondary" style={styles.title}>
      {children}
    </Copy>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: space.xs, marginBottom: -space.xs },
});
