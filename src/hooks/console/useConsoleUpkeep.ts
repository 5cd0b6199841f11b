import { useEffect } from 'react';

import { MINUTE } from '@/domain/time';
import { glanceStore } from '@/stores/glance';

import { useOnReconnect } from '../useNetwork';
import { recountWaiting, useWaiting } from './useWaiting';

/** Keeps the counts on an agent's Home up to date. */
export function useConsoleUpkeep(): void {
  const waiting = useWaiting(MINUTE);
  useOnReconnect(recountWaiting);
  useEffect(() => {
    if (waiting) glanceStore.setState({ waiting });
  }, [waiting]);
}
