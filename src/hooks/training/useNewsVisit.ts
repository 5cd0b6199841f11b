import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { markNewsSeen, newsStore } from '@/stores/news';

/** Marks the news as seen while the screen is in view, and gives how far it was seen before this visit. */
export function useNewsVisit(): number {
  const feed = newsStore((news) => news.feed);
  const [seenBefore, setSeenBefore] = useState(() => newsStore.getState().seenUntil);
  useFocusEffect(
    useCallback(() => {
      if (feed) markNewsSeen(feed);
    }, [feed]),
  );
  useFocusEffect(useCallback(() => () => setSeenBefore(newsStore.getState().seenUntil), []));
  return seenBefore;
}
