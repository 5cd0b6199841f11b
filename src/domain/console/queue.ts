import type { RequestKind, RequestStatus } from '../requests/request';
import type { Search } from './search';

export type Shelf = RequestStatus | 'undelivered' | 'all';

export interface QueueFilter {
  shelf: Shelf;
  kind: RequestKind | null;
  search: Search | null;
}

/** Work that is still to do is listed oldest first. The rest is history, newest first. */
export const holdsWork = (shelf: Shelf): boolean => shelf === 'pending' || shelf === 'undelivered';
