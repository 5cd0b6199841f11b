import type { RequestPeople } from '@/domain/console/contracts';
import type { RegistrationRequest } from '@/domain/requests/request';
import { call } from '@/services/call';
import type { Live } from '@/types/live';

import { useFetch } from '../useFetch';

export function useRequestPeople({
  id,
  status,
  submittedBy,
  erasedAt,
}: RegistrationRequest): Live<RequestPeople> {
  return useFetch({
    queryKey: ['requestPeople', id, status, submittedBy, erasedAt],
    queryFn: () => call('describeRequest', { id }),
  });
}
