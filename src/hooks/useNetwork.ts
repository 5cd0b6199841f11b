import { useEffect, useEffectEvent } from 'react';

import { networkStore, onReconnect } from '@/stores/network';

/** For wording alone: it can be stale, so never hold an attempt back on it. */
export function useOnline(): boolean {
  return networkStore(({ online }) => online);
}

/** Runs when the network returns or the app comes to the front. */
export function useOnReconnect(listener: () => void): void {
  const notify = useEffectEvent(listener);
  useEffect(() => onReconnect(() => notify()), []);
}
