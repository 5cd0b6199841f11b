import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { colors, radius, shadows, space, type Tone } from '@/styles/theme';

import { Copy } from '../Copy';
import { CountBadge } from '../CountBadge';
import type { IconName } from '../Icon';
import { IconWell } from '../IconWell';
import { Touchable } from '../Touchable';

export interface TileProps {
  title: string;
  hint: string;
  icon: IconName;
  tone: Tone;
  count?: number;
  onPress: () => void;
}

/** The least width that holds "Регистрация". With larger text, tiles go one to a row. */
const NARROWEST = 132;

export function Tile({ title, hint, icon, tone, count, onPress }: TileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable onPress={onPress} style={[styles.tile, { minWidth: NARROWEST * fontScale }]}>
      <IconWell icon={icon} tone={tone} />
      <Copy variant="strong" style={styles.title}>
        {title}
      </Copy>
      <Copy variant="small" color="textSecondary">
        {hint}
      </Copy>
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: space.lg,
    backgroundColor: colors.card,
    borderRadius: radius.card,
    ...shadows.card,
  },
  title: { marginTop: space.md },
  badge: { position: 'absolute', top: space.md, right: space.md },
});
