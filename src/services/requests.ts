import { limit, orderBy, query, where } from 'firebase/firestore';

import type { RegistrationRequest, RequestStatus } from '@/domain/requests/request';
import type { Watch } from '@/types/live';

import { collectionAt, watchQuery } from './documents';

/** The newest requests that a person sent, of one status or of all. */
export function watchOwnRequests(
  uid: string,
  count: number,
  status?: RequestStatus,
): Watch<RegistrationRequest[]> {
  return watchQuery(() =>
    query(
      collectionAt('registrationRequests'),
      where('submittedBy', '==', uid),
      ...(status ? [where('status', '==', status)] : []),
      orderBy('createdAt', 'desc'),
      limit(count),
    ),
  );
}
