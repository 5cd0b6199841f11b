import type { QueuedRequest } from '@/domain/console/delivery';
import { call } from '@/services/call';
import { watchPersonRequests } from '@/services/console/queue';
import type { Paged } from '@/types/live';

import { useFetch } from '../useFetch';
import { usePaged } from '../usePaged';

export function usePersonRequests(uid: string): Paged<QueuedRequest> {
  const accountQuery = useFetch({
    queryKey: ['accountPhone', uid],
    queryFn: () => call('getAccountPhone', { uid }),
    staleTime: Infinity,
  });
  const account = accountQuery.data;
  const requests = usePaged(
    ['personRequests', uid],
    account ? (count) => watchPersonRequests(uid, account.phone, count) : null,
  );
  return account ? requests : { ...requests, ...accountQuery, data: undefined };
}
