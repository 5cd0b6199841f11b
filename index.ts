import { registerRootComponent } from 'expo';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { settings } from '@/config/settings';
import { createApp } from '@/createApp';
import { startCrashReports } from '@/phone/crashReports';

registerRootComponent(
  createApp({
    Root: KeyboardProvider,
    reportError: startCrashReports(settings.sentryDsn),
    loadCore: () => import('@/phone/core'),
  }),
);
