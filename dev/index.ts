// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { createApp } from '@/createApp';
import { holdSplashScreen } from '@/phone/splashScreen';
import { useLanguageCodes } from '@/phone/useLanguageCodes';

registerRootComponent(
  createApp({
    Root: KeyboardProvider,
    useLanguageCodes,
    reportError: console.error,
    hideSplashScreen: holdSplashScreen(),
    loadCore: () => import('./phoneCore'),
  }),
);
