import { useSyncExternalStore } from 'react';

import { SECOND } from '@/domain/time';

function onTick(listener: () => void): () => void {
  const timer = setInterval(listener, SECOND / 4);
  return () => clearInterval(timer);
}

/** Whole seconds until an instant. It reads the clock, since timers stop while the person reads their SMS. */
export function useCountdown(until: number): number {
  return useSyncExternalStore(onTick, () => Math.max(0, Math.ceil((until - Date.now()) / SECOND)));
}
