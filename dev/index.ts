import { registerRootComponent } from 'expo';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { createApp } from '@/createApp';
import { holdSplashScreen } from '@/phone/splashScreen';

registerRootComponent(
  createApp({
    Root: KeyboardProvider,
    reportError: console.error,
    hideSplashScreen: holdSplashScreen(),
    loadCore: () => import('./phoneCore'),
  }),
);
