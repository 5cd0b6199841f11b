import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, shadows, space } from '@/styles/theme';

import { Copy } from '../Copy';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface MapButtonProps {
  icon: IconName;
  label: string;
  /** Shows the icon alone. */
  round?: boolean;
  busy?: boolean;
  onPress: () => void;
}

/** A white button that floats over a map. */
export function MapButton({ icon, label, round, busy, onPress }: MapButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={() => onPress()}
      style={[styles.button, !round && styles.wide]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.brandText} />
      ) : (
        <Icon name={icon} size={20} color="brandText" />
      )}
      {!round && <Copy variant="label">{label}</Copy>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderRadius: radius.pill,
    ...shadows.floating,
  },
  wide: { flexDirection: 'row', gap: 6, paddingLeft: space.md, paddingRight: space.lg },
});
