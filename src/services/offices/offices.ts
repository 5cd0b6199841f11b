import { limit, orderBy, query, where } from 'firebase/firestore';

import type { OfficeSubmission } from '@/domain/offices/office';
import type { Watch } from '@/types/live';

import { collectionAt, watchDocument, watchQuery } from '../documents';

/** The newest suggested offices of one person, of one status, or both. */
export function watchOffices(
  having: Partial<Pick<OfficeSubmission, 'submittedBy' | 'status'>>,
  count: number,
): Watch<OfficeSubmission[]> {
  return watchQuery(() =>
    query(
      collectionAt('officeSubmissions'),
      ...Object.entries(having).map(([field, value]) => where(field, '==', value)),
      orderBy('createdAt', 'desc'),
      limit(count),
    ),
  );
}

export const watchOffice = (id: string): Watch<OfficeSubmission | null> =>
  watchDocument(`officeSubmissions/${id}`);
