import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, radius, shadows, space } from '@/styles/theme';

import { Copy } from './Copy';
import { Icon } from './Icon';

/** Below the header and the top tabs, so that a toast blocks neither. */
const TOP_OFFSET = 120;

const TYPES = {
  success: { icon: 'checkmark-circle', visibilityTime: 2500 },
  info: { icon: 'information-circle', visibilityTime: 5000 },
  error: { icon: 'alert-circle', visibilityTime: 5000 },
} as const;

type ToastType = keyof typeof TYPES;

let latest: { text1: string; type: ToastType; until: number } | undefined;

function showLatest(): void {
  const visibilityTime = (latest?.until ?? 0) - Date.now();
  if (visibilityTime > 0) Toast.show({ ...latest, visibilityTime });
}

export function showToast(text: string, type: ToastType = 'success'): void {
  latest = { text1: text, type, until: Date.now() + TYPES[type].visibilityTime };
  showLatest();
  AccessibilityInfo.announceForAccessibility(text);
}

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  if (!text1) return null;
  return (
    <View role="status" aria-hidden={!isVisible} style={[styles.toast, type === 'error' && styles.failure]}>
      <Icon name={TYPES[type as ToastType].icon} size={20} color="onDark" />
      <Copy variant="label" color="onDark" style={styles.text}>
        {text1}
      </Copy>
    </View>
  );
}

const config: ToastConfig = { success: renderToast, info: renderToast, error: renderToast };

/** Mounted at the root, and again inside each native modal, which would hide the root's. */
export function Toasts(): ReactElement {
  // A toast shown as a sheet closes moves to the screen beneath.
  useEffect(() => showLatest, []);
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
