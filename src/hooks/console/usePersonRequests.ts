import type { QueuedRequest } from '@/domain/console/delivery';
import { watchOwnRequests } from '@/services/requests';
import type { Paged } from '@/types/live';

import { usePaged } from '../usePaged';

export function usePersonRequests(uid: string): Paged<QueuedRequest> {
  return usePaged(['personRequests', uid], (count) => watchOwnRequests(uid, count));
}
