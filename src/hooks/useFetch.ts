import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { reasonOf } from '@/domain/refusals';
import type { Live } from '@/types/live';

import { useOnReconnect } from './useNetwork';

/** A one-time query with the statuses of `useLive`. An outage is retried on reconnect, and a refusal is not. */
export function useFetch<Value>(options: UseQueryOptions<Value>): Live<Value> {
  const { data, error, isFetching, refetch } = useQuery(options);
  const isOutage = error !== null && !reasonOf(error);
  const retry = (): void => void refetch();
  useOnReconnect(() => {
    if (isOutage) retry();
  });

  if (data !== undefined) return { data, status: 'ready', error, retry };
  if (isFetching || !error) return { data, status: 'loading', error, retry };
  return { data, status: isOutage ? 'offline' : 'error', error, retry };
}
