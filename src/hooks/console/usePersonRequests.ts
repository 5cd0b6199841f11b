import { useQuery } from '@tanstack/react-query';

import type { QueuedRequest } from '@/domain/console/delivery';
import { call } from '@/services/call';
import { watchPersonRequests } from '@/services/console/queue';
import type { Paged } from '@/types/live';

import { usePaged } from '../usePaged';

export function usePersonRequests(uid: string): Paged<QueuedRequest> {
  const {
    data: account,
    error,
    refetch,
  } = useQuery({
    queryKey: ['accountPhone', uid],
    queryFn: () => call('getAccountPhone', { uid }),
    staleTime: Infinity,
  });
  const requests = usePaged(
    ['personRequests', uid],
    account ? (count) => watchPersonRequests(uid, account.phone, count) : null,
  );
  if (account) return requests;
  return {
    ...requests,
    data: undefined,
    status: error ? 'error' : 'loading',
    error,
    retry: () => void refetch(),
  };
}
