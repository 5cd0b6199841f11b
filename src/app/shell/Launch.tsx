import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HomeScreen } from '../home/HomeScreen';
import { type Destination, OpenContext } from '../home/useOpen';
import { TabBar } from './TabBar';

/** The whole app. `asked` is what was tapped on Home before it had loaded. */
export type Core = ComponentType<{ asked: Destination | null }>;

export interface LaunchProps {
  /** Loads navigation, Firebase, the phone parts and the other screens. It is called once Home is painted. */
  loadCore: () => Promise<{ core: Core }>;
}

/** Draws a working Home from the device's data, and then hands over to the core, which draws the same. */
export function Launch({ loadCore }: LaunchProps): ReactElement {
  const [loaded, setLoaded] = useState<{ core?: Core; error?: unknown }>({});
  const [asked, setAsked] = useState<Destination | null>(null);
  const [touched, setTouched] = useState(false);

  useEffect(() => {
    const load = (): void => void loadCore().then(setLoaded, (error: unknown) => setLoaded({ error }));
    // The second frame comes after Home's has been painted.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(load);
    });
    return () => cancelAnimationFrame(frame);
  }, [loadCore]);

  if (loaded.error) throw loaded.error;
  // Handing over under a finger would lose its tap.
  if (loaded.core && (asked || !touched)) return <loaded.core asked={asked} />;

  const hold = (): void => setTouched(true);
  const release = (): void => void setTimeout(setTouched, TAP_DELIVERY, false);
  return (
    <View
      onPointerDown={hold}
      onPointerUp={release}
      onPointerLeave={release}
      onTouchStart={hold}
      onTouchEnd={release}
      onTouchCancel={release}
      style={styles.screen}
    >
      <OpenContext value={(...destination) => setAsked(destination)}>
        <HomeScreen />
      </OpenContext>
      <TabBar current="Home" onSelect={(screen) => setAsked(['Tabs', { screen }])} />
    </View>
  );
}

/** A browser reports the tap a moment after the finger lifts. */
const TAP_DELIVERY = 100;

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
