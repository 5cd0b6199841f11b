import { DAY } from '@/domain/time';
import type { Feed } from '@/domain/training/news';

import { keep } from './keep';

interface News {
  /** Only what a guest may see, since it stays after a sign-out. */
  feed: Feed | null;
  /** The time of the newest post that has been seen, by the server's clock. */
  seenUntil: number;
}

/** How old a post may be and still be news to a fresh install. */
const NEW_AT_INSTALL = 7 * DAY;

export const newsStore = keep<News>('news', 1, { feed: null, seenUntil: Date.now() - NEW_AT_INSTALL });

export function markNewsSeen({ posts }: Feed): void {
  newsStore.setState({ seenUntil: Math.max(0, ...posts.map(({ sentAt }) => sentAt)) });
}
