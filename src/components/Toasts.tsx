import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, radius, shadows, space } from '@/styles/theme';

import { Copy } from './Copy';
import { Icon } from './Icon';

/** Below the header, so that its buttons stay within reach. */
const TOP_OFFSET = 72;

export function showToast(text: string, type: 'success' | 'error' = 'success'): void {
  Toast.show({ type, text1: text, visibilityTime: type === 'error' ? 5000 : 2500 });
  AccessibilityInfo.announceForAccessibility(text);
}

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  if (!text1) return null;
  return (
    <View role="status" aria-hidden={!isVisible} style={[styles.toast, type === 'error' && styles.failure]}>
      <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} size={20} color="onDark" />
      <Copy variant="label" color="onDark" style={styles.text}>
        {text1}
      </Copy>
    </View>
  );
}

const config: ToastConfig = { success: renderToast, error: renderToast };

/** Mounted at the root, and again inside each native modal, which would hide the root's. */
export function Toasts(): ReactElement {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + TOP_OFFSET} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.inverse,
    borderRadius: radius.card,
    ...shadows.floating,
  },
  failure: { backgroundColor: colors.danger },
  text: { flexShrink: 1 },
});
