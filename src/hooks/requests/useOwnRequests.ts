import type { RegistrationRequest } from '@/domain/requests/request';
import { watchOwnRequests } from '@/services/requests';
import type { Paged } from '@/types/live';

import { usePaged } from '../usePaged';
import { useSession } from '../useSession';

export function useOwnRequests(): Paged<RegistrationRequest> {
  const { uid } = useSession();
  return usePaged(['ownRequests'], uid ? (count) => watchOwnRequests(uid, count) : null);
}
