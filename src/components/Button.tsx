import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorRole, colors, radius, size, space } from '@/styles/theme';

import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  /** The lower, squarer button that sits inside a card. */
  compact?: boolean;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LOOKS = {
  primary: { fill: colors.brand, edge: colors.brand, ink: 'onBrand' },
  secondary: { fill: colors.card, edge: colors.outline, ink: 'text' },
  accept: { fill: colors.success, edge: colors.success, ink: 'onDark' },
  caution: { fill: colors.card, edge: colors.outline, ink: 'danger' },
  destroy: { fill: colors.danger, edge: colors.danger, ink: 'onDark' },
  plain: { fill: 'transparent', edge: 'transparent', ink: 'brandText' },
} satisfies Record<string, { fill: string; edge: string; ink: ColorRole }>;

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, look = 'primary', compact, icon, disabled, busy, style } = props;
  const { fill, edge } = LOOKS[look];
  const ink = disabled ? 'onDisabled' : LOOKS[look].ink;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact ? styles.compact : styles.pill,
        { backgroundColor: fill, borderColor: edge },
        disabled && look !== 'plain' && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Copy variant={compact ? 'label' : 'strong'} color={ink} centered style={styles.label}>
        {label}
      </Copy>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderWidth: 1,
  },
  pill: { minHeight: size.control, paddingHorizontal: space.xl, borderRadius: size.control / 2 },
  compact: { paddingHorizontal: space.md, borderRadius: radius.control },
  disabled: { backgroundColor: colors.disabled, borderColor: colors.disabled },
  label: { flexShrink: 1 },
});
