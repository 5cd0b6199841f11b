import { useQuery } from '@tanstack/react-query';

import type { Waiting } from '@/domain/console/waiting';
import { countWaiting } from '@/services/console/waiting';
import { queryClient } from '@/services/queryClient';

import { useIsAgent } from './useIsAgent';

const queryKey = ['waiting'];

export function recountWaiting(): void {
  void queryClient.invalidateQueries({ queryKey });
}

/** Firestore cannot listen to a count, so it is asked for again every `interval` milliseconds. */
export function useWaiting(interval: number): Waiting | undefined {
  const enabled = useIsAgent();
  const { data } = useQuery({
    queryKey,
    queryFn: countWaiting,
    enabled,
    staleTime: interval,
    refetchInterval: interval,
  });
  return enabled ? data : undefined;
}
