import {
  type ComponentType,
  createContext,
  createElement,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors } from '@/styles/theme';

import type { ScreenName, Screens } from '../routes';
import { CrashBoundary } from './CrashBoundary';

export interface Core {
  screens: Screens<ScreenName>;
  /** Runs for as long as the app does. */
  Background: ComponentType;
  Providers: ComponentType<{ children: ReactNode }>;
}

interface CoreProviderProps {
  load: () => Promise<{ core: Core }>;
  children: ReactNode;
}

const CoreContext = createContext<Core | null>(null);

export function CoreProvider({ load, children }: CoreProviderProps): ReactElement {
  const [loaded, setLoaded] = useState<{ core?: Core; error?: unknown }>({});
  useEffect(() => {
    const start = (): void =>
      void load().then(
        ({ core }) => setLoaded({ core }),
        (error: unknown) => setLoaded({ error }),
      );
    // The second frame comes after Home's has been painted.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(start);
    });
    return () => cancelAnimationFrame(frame);
  }, [load]);
  if (loaded.error) throw loaded.error;
  return <CoreContext value={loaded.core ?? null}>{children}</CoreContext>;
}

/** Stands in a navigator for a screen whose code comes with the core. */
export function coreScreen(name: ScreenName): ComponentType {
  return function CoreScreen(props: object): ReactElement {
    const { t } = useTranslation();
    const core = use(CoreContext);
    if (!core) {
      return (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.brand}
          style={StyleSheet.absoluteFill}
        />
      );
    }
    return (
      <CrashBoundary>
        <core.Providers>{createElement(core.screens[name]() as ComponentType, props)}</core.Providers>
      </CrashBoundary>
    );
  };
}

export function CoreBackground(): ReactElement | null {
  const core = use(CoreContext);
  return (
    core && (
      <core.Providers>
        <core.Background />
      </core.Providers>
    )
  );
}
