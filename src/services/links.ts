import { limit, query } from 'firebase/firestore';

import { LINK_KEYS, type LinkItem } from '@/domain/links';
import type { Watch } from '@/types/live';

import { collectionAt, watchQuery } from './documents';

export const watchLinks = (): Watch<LinkItem[]> =>
  watchQuery(() => query(collectionAt('links'), limit(LINK_KEYS.length)));
