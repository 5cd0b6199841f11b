import type { ComponentType, ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { type Core, CoreProvider } from '@/app/shell/core';
import { CrashBoundary, CrashReporter } from '@/app/shell/CrashBoundary';
import { RootNavigator } from '@/app/shell/RootNavigator';
import { useLaunch } from '@/hooks/useLaunch';
import { i18n } from '@/i18n/texts';

interface Entry {
  /** Wraps the whole app. */
  Root: ComponentType<{ children: ReactNode }>;
  reportError: (error: unknown) => void;
  /** Loads Firebase, the phone parts and every screen but Home. It is called once Home is drawn. */
  loadCore: () => Promise<{ core: Core }>;
}

export function createApp({ Root, reportError, loadCore }: Entry): ComponentType {
  return function Zveno(): ReactElement {
    const launched = useLaunch();
    return (
      <Root>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <I18nextProvider i18n={i18n}>
            <CrashReporter value={reportError}>
              <CrashBoundary>
                {launched && (
                  <CoreProvider load={loadCore}>
                    <RootNavigator />
                  </CoreProvider>
                )}
              </CrashBoundary>
            </CrashReporter>
          </I18nextProvider>
        </SafeAreaProvider>
      </Root>
    );
  };
}
