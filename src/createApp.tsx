import { StatusBar } from 'expo-status-bar';
import { type ComponentType, type ReactElement, type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, type Metrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary, CrashReporter } from '@/app/shell/CrashBoundary';
import { Launch, type LaunchProps } from '@/app/shell/Launch';
import { useLaunch } from '@/hooks/useLaunch';
import { i18n } from '@/i18n/i18n';
import { openStores } from '@/stores';

interface Entry extends LaunchProps {
  /** Wraps the whole app. */
  Root: ComponentType<{ children: ReactNode }>;
  /** The device's languages, most preferred first. */
  useLanguageCodes: () => (string | null)[];
  reportError: (error: unknown) => void;
  hideSplashScreen?: () => void;
  /** With null, nothing is rendered until the safe area has been measured. */
  initialMetrics?: Metrics | null;
}

export function createApp({
  Root,
  useLanguageCodes,
  reportError,
  hideSplashScreen,
  initialMetrics = initialWindowMetrics,
  loadCore,
}: Entry): ComponentType {
  // Started here, so that storage is read while the root view is being created.
  void openStores();
  return function Zveno(): ReactElement {
    const launched = useLaunch(useLanguageCodes());
    useEffect(() => {
      if (launched) hideSplashScreen?.();
    }, [launched]);
    return (
      <Root>
        <StatusBar style="dark" />
        <SafeAreaProvider initialMetrics={initialMetrics}>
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
