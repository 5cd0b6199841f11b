import { useEffect } from 'react';

import { countNewPosts } from '@/domain/training/news';
import { watchFeed } from '@/services/training/news';
import { glanceStore } from '@/stores/glance';
import { newsStore } from '@/stores/news';

import { useLiveEffect } from '../useLive';

/** Keeps the latest posts on the device, and the count of new ones on the Training tab. */
export function useTrainingUpkeep(): void {
  useLiveEffect(['feed'], watchFeed(), (feed) => newsStore.setState({ feed }));

  const newsUnread = newsStore(({ feed, seenUntil }) => countNewPosts(feed, seenUntil));
  // A sign-out empties the badge and leaves the news.
  const shown = glanceStore((glance) => glance.newsUnread);
  useEffect(() => {
    if (shown !== newsUnread) glanceStore.setState({ newsUnread });
  }, [newsUnread, shown]);
}
