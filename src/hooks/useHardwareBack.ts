import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's Back to `handle` while there is one. Otherwise Back closes the screen as usual. */
export function useHardwareBack(handle: (() => void) | null): void {
  const active = useIsFocused() && handle !== null && Platform.OS === 'android';
  const onBack = useEffectEvent(() => handle?.());
  useEffect(() => {
    if (!active) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
}
