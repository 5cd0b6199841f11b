import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorRole, colors, type TextVariant, typography } from '@/styles/theme';

interface CopyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  centered?: boolean;
}

/** All of the app's text, in the theme's type scale and colours. */
export function Copy({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...text
}: CopyProps): ReactElement {
  return (
    <Text
      {...text}
      style={[typography[variant], { color: colors[color] }, centered && { textAlign: 'center' }, style]}
    />
  );
}
