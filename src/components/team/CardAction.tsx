import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorRole, colors, space } from '@/styles/theme';

import { Copy } from '../Copy';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface CardActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorRole;
  busy?: boolean;
}

/** An icon over its label, so that four fit across a small phone in Russian. */
export function CardAction({
  icon,
  label,
  onPress,
  color = 'brandText',
  busy,
}: CardActionProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={() => onPress()}
      style={styles.action}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={20} color={color} />
      )}
      <Copy variant="tag" color={color}>
        {label}
      </Copy>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: space.md },
});
