import { useState } from 'react';

import type { Post } from '@/domain/training/news';
import { watchFeed, watchPosts } from '@/services/training/news';
import { newsStore } from '@/stores/news';
import type { Paged } from '@/types/live';

import { useLive } from '../useLive';
import { usePaged } from '../usePaged';
import { useSession } from '../useSession';
import { useProjects } from './useProjects';

export interface Posts extends Paged<Post> {
  /** There are earlier posts, which only a partner may read. */
  locked: boolean;
}

/** Starts from the feed that the device keeps, and asks for more only when a partner reaches its end. */
export function usePosts(): Posts {
  const { user } = useSession();
  const feed = newsStore((news) => news.feed);
  const projects = useProjects();
  const [reachedEnd, setReachedEnd] = useState(false);
  const hasOlder = feed?.hasOlder ?? false;
  const hasMore = hasOlder && user !== null;
  const paging = hasMore && reachedEnd;
  const latest = useLive(['feed'], watchFeed());
  const paged = usePaged(['posts'], paging ? watchPosts : null);

  if (!paging) {
    return {
      ...latest,
      data: feed?.posts,
      hasMore,
      loadMore: () => setReachedEnd(hasMore),
      locked: hasOlder && !user,
    };
  }
  // The two listeners hear of a newly pinned post one after the other.
  const unpinned = paged.data?.filter((post) => !projects.some(({ id }) => id === post.id));
  return { ...paged, data: unpinned ? [...projects, ...unpinned] : feed?.posts, locked: false };
}
