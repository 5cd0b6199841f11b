import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { type ReactElement, useEffect, useState } from 'react';

import type { MapParts, MapViewProps } from '@/types/mapParts';

import { MapboxMap } from './MapboxMap';

/** On Android any use of Mapbox before it has a token crashes the app, and switching telemetry off is such a use. */
export function withToken(token: string | null): MapParts['MapView'] {
  if (!token) return null;
  let starting: Promise<void> | undefined;

  return function StartedMap(props: MapViewProps): ReactElement | null {
    const [outcome, setOutcome] = useState<{ error?: unknown } | null>(null);
    useEffect(() => {
      starting ??= setAccessToken(token).then(() => setTelemetryEnabled(false));
      starting.then(
        () => setOutcome({}),
        (error: unknown) => setOutcome({ error }),
      );
    }, []);
    if (outcome?.error) throw outcome.error;
    return outcome && <MapboxMap {...props} />;
  };
}
