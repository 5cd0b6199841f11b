import { useQuery } from '@tanstack/react-query';

import type { Waiting } from '@/domain/console/waiting';
import { countWaiting } from '@/services/console/waiting';
import { queryClient, refreshQueries } from '@/services/queryClient';

import { useIsAgent } from './useIsAgent';

const queryKey = ['waiting'];

export function recountWaiting(): void {
  refreshQueries(queryKey);
}

/** A live list that holds a whole queue knows its length before the next count does. */
export function noteWaiting(known: Partial<Waiting>): void {
  const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
  queryClient.setQueryData<Waiting>(queryKey, (waiting) => waiting && { ...waiting, ...known }, {
    updatedAt,
  });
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
