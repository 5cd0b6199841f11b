import { useQuery } from '@tanstack/react-query';

import type { RequestPeople } from '@/domain/console/contracts';
import type { RegistrationRequest } from '@/domain/requests/request';
import { call } from '@/services/call';
import type { Live } from '@/types/live';

import { useOnReconnect } from '../useNetwork';

export function useRequestPeople({
  id,
  status,
  submittedBy,
  erasedAt,
}: RegistrationRequest): Live<RequestPeople> {
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['requestPeople', id, status, submittedBy, erasedAt],
    queryFn: () => call('describeRequest', { id }),
  });
  const retry = (): void => void refetch();
  useOnReconnect(() => error && retry());
  if (data) return { data, status: 'ready', error: null, retry };
  return { data, status: isFetching ? 'loading' : 'error', error, retry };
}
