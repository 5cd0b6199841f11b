import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type Tone, tones } from '@/styles/theme';

import { Copy } from './Copy';
import { Icon } from './Icon';

interface AvatarProps {
  name: string;
  size?: number;
}

const TONES: Tone[] = ['brand', 'good', 'info', 'accent'];

export function Avatar({ name, size = 44 }: AvatarProps): ReactElement {
  const words = name.match(/\p{L}\S*/gu) ?? [];
  const initials = words
    .slice(0, 2)
    .map(([first]) => first?.toUpperCase())
    .join('');
  const tone = TONES[name.length % TONES.length] ?? 'brand';
  const lettering = { color: tones[tone].ink, fontSize: size * 0.36, lineHeight: size * 0.5 };
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].fill }]}>
      {initials ? (
        <Copy variant="strong" allowFontScaling={false} style={lettering}>
          {initials}
        </Copy>
      ) : (
        <Icon name="person-outline" size={size / 2} tone={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
