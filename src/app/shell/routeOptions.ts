import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export type RouteOptions<Routes> = Record<keyof Routes, NativeStackNavigationOptions>;

/** For a screen that draws its own scrim over the one beneath. */
export const OVERLAY: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};
