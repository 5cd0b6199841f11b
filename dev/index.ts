import { registerRootComponent } from 'expo';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { createApp } from '@/createApp';

registerRootComponent(
  createApp({ Root: KeyboardProvider, reportError: console.error, loadCore: () => import('./phoneCore') }),
);
