import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radius, shadows, space } from '@/styles/theme';

import { Copy } from './Copy';

interface CardProps {
  /** With a title the card gets the grey header strip, and `aside` sits at the strip's end. */
  title?: string;
  aside?: ReactNode;
  /** No padding, for rows that run from edge to edge. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, aside, flush, style, children }: CardProps): ReactElement {
  return (
    <View role={title ? 'group' : undefined} aria-label={title} style={[styles.card, style]}>
      {title ? (
        <View style={styles.strip}>
          <Copy variant="strong" style={styles.title}>
            {title}
          </Copy>
          {aside}
        </View>
      ) : null}
      <View style={!flush && styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radius.card, ...shadows.card },
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    rowGap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.input,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  title: { flexShrink: 1 },
  body: { padding: space.lg, gap: space.md },
});
