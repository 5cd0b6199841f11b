import type { QueuedRequest } from '@/domain/console/delivery';
import { watchDocument } from '@/services/documents';
import type { Live } from '@/types/live';

import { useLive } from '../useLive';

export function useRequest(id: string): Live<QueuedRequest | null> {
  return useLive(['request', id], watchDocument<QueuedRequest>(`registrationRequests/${id}`));
}
