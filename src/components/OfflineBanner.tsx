import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/styles/theme';

import { Copy } from './Copy';
import { Icon } from './Icon';

interface OfflineBannerProps {
  text: string;
}

export function OfflineBanner({ text }: OfflineBannerProps): ReactElement {
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="onDark" />
      <Copy variant="caption" color="onDark" style={styles.text}>
        {text}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.inverse,
  },
  text: { flexShrink: 1 },
});
