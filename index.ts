// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { settings } from '@/config/settings';
import { createApp } from '@/createApp';
import { startCrashReports } from '@/phone/crashReports';
import { holdSplashScreen } from '@/phone/splashScreen';
import { useLanguageCodes } from '@/phone/useLanguageCodes';

registerRootComponent(
  createApp({
    Root: KeyboardProvider,
    useLanguageCodes,
    reportError: startCrashReports(settings.sentryDsn),
    hideSplashScreen: holdSplashScreen(),
    loadCore: () => import('@/phone/core'),
  }),
);
