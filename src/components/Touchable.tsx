import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { size } from '@/styles/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Every control is built on this: it has a role, room for a thumb, and shows a press. */
export function Touchable({ style, role = 'button', ...pressable }: TouchableProps): ReactElement {
  return (
    <Pressable
      {...pressable}
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch },
  pressed: { opacity: 0.65 },
});
