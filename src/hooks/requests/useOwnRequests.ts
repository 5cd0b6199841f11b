import { type OwnSubmission, watchOwnSubmissions } from '@/services/offices/ownSubmissions';
import type { Paged } from '@/types/live';

import { usePaged } from '../usePaged';
import { useSession } from '../useSession';

/** Smaller than other pages, since each one reads two collections. */
const PAGE_SIZE = 20;

/** The person's requests and offices, newest first. */
export function useOwnRequests(): Paged<OwnSubmission> {
  const { uid } = useSession();
  return usePaged(['ownRequests'], uid ? (count) => watchOwnSubmissions(uid, count) : null, PAGE_SIZE);
}
