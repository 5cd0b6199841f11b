import { StatusBar } from 'expo-status-bar';
import { type ComponentType, type ReactElement, type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary, CrashReporter } from '@/app/shell/CrashBoundary';
import { Launch, type LaunchProps } from '@/app/shell/Launch';
import { useLaunch } from '@/hooks/useLaunch';
import { i18n } from '@/i18n/i18n';

interface Entry extends LaunchProps {
  /** Wraps the whole app. */
  Root: ComponentType<{ children: ReactNode }>;
  /** The device's languages, most preferred first. */
  useLanguageCodes: () => (string | null)[];
  reportError: (error: unknown) => void;
  hideSplashScreen?: () => void;
}

export function createApp({
  Root,
  useLanguageCodes,
  reportError,
  hideSplashScreen,
  loadCore,
}: Entry): ComponentType {
  return function Zveno(): ReactElement {
    const launched = useLaunch(useLanguageCodes());
    useEffect(() => {
      if (launched) hideSplashScreen?.();
    }, [launched]);
    return (
      <Root>
        <StatusBar style="dark" />
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <I18nextProvider i18n={i18n}>
            <CrashReporter value={reportError}>
              <CrashBoundary>{launched && <Launch loadCore={loadCore} />}</CrashBoundary>
            </CrashReporter>
          </I18nextProvider>
        </SafeAreaProvider>
      </Root>
    );
  };
}
