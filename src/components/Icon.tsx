import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorRole, colors, type Tone, tones } from '@/styles/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** Takes the tone's ink in place of `color`. */
  tone?: Tone;
}

export function Icon({ name, size = 22, color = 'text', tone }: IconProps): ReactElement {
  // The box holds the place while the font loads, so nothing shifts.
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons
        name={name}
        size={size}
        color={tone ? tones[tone].ink : colors[color]}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
