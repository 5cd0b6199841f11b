import { useQuery } from '@tanstack/react-query';

import type { QueuedRequest } from '@/domain/console/delivery';
import { call } from '@/services/call';
import { watchPersonRequests } from '@/services/console/queue';
import type { Paged } from '@/types/live';

import { useOnline, useOnReconnect } from '../useNetwork';
import { usePaged } from '../usePaged';

export function usePersonRequests(uid: string): Paged<QueuedRequest> {
  const failureStatus = useOnline() ? 'error' : 'offline';
  const phoneQuery = useQuery({
    queryKey: ['accountPhone', uid],
    queryFn: () => call('getAccountPhone', { uid }),
    staleTime: Infinity,
  });
  const { data: account, error } = phoneQuery;
  const retry = (): void => void phoneQuery.refetch();
  useOnReconnect(() => {
    if (error) retry();
  });

  const requests = usePaged(
    ['personRequests', uid],
    account ? (count) => watchPersonRequests(uid, account.phone, count) : null,
  );
  if (account) return requests;
  return { ...requests, data: undefined, status: error ? failureStatus : 'loading', error, retry };
}
