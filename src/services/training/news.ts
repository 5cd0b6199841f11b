import { limit, orderBy, query, where } from 'firebase/firestore';

import { type Feed, FEED_PATH, type Post, POSTS_PATH } from '@/domain/training/news';
import type { Watch } from '@/types/live';

import { collectionAt, watchDocument, watchQuery } from '../documents';

export const watchFeed = (): Watch<Feed> => (onValue, onError) =>
  watchDocument<Feed>(FEED_PATH)((feed) => onValue(feed ?? { posts: [], hasOlder: false }), onError);

/** The newest posts but for the projects, which the feed always holds. For partners only. */
export const watchPosts = (count: number): Watch<Post[]> =>
  watchQuery(() =>
    query(collectionAt(POSTS_PATH), where('project', '==', false), orderBy('sentAt', 'desc'), limit(count)),
  );
