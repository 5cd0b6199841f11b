// The static entry expects the font in the native build, so no icon waits for it to load.
import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';

import { type ColorRole, colors, type Tone, tones } from '@/styles/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** Takes the tone's ink in place of `color`. */
  tone?: Tone;
}

export function Icon({ name, size = 22, color = 'text', tone }: IconProps): ReactElement {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].ink : colors[color]}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}
