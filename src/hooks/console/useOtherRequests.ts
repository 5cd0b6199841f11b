import type { RegistrationRequest } from '@/domain/requests/request';
import { watchQueue } from '@/services/console/queue';
import type { Live } from '@/types/live';

import { useLive } from '../useLive';

const MOST_SHOWN = 10;

/** The latest other requests with this one's phone. */
export function useOtherRequests({ id, phone }: RegistrationRequest): Live<RegistrationRequest[]> {
  const live = useLive(
    ['requestsFromPhone', phone],
    watchQueue({ shelf: 'all', kind: null, search: { by: 'phone', phones: [phone] } }, MOST_SHOWN + 1),
  );
  return { ...live, data: live.data?.filter((other) => other.id !== id) };
}
