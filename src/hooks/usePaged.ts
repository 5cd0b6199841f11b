import { useCallback, useEffect, useState } from 'react';

import { queryClient } from '@/services/queryClient';
import type { Paged, Watch } from '@/types/live';

import { useLive, useLiveSubject } from './useLive';

export const PAGE_SIZE = 30;
const NOTHING: never[] = [];

/** A live list that starts with one page. Each further page widens the one listener to cover every row. */
export function usePaged<Item>(
  key: readonly unknown[],
  watchFirst: ((count: number) => Watch<Item[]>) | null,
  pageSize: number = PAGE_SIZE,
  merge?: (previous: Item[], snapshot: Item[], limit: number) => Item[],
): Paged<Item> {
  const list = useLiveSubject(watchFirst ? [...key, pageSize] : []);
  const [widened, setWidened] = useState<{ list: string; count: number; shown: Item[] } | null>(null);
  const { count, shown } = widened?.list === list ? widened : { count: pageSize, shown: undefined };
  const live = useLive<Item[]>(
    [...key, count],
    watchFirst?.(count) ?? null,
    NOTHING,
    merge && ((previous, snapshot) => merge(previous, snapshot, count)),
  );
  const { data } = live;
  // A reopened list starts from the cached first page, whose own listener has stopped.
  useEffect(() => {
    if (data && count > pageSize) queryClient.setQueryData([list], data.slice(0, pageSize));
  }, [count, data, list, pageSize]);
  const isFull = data !== undefined && data.length >= count;
  const loadMore = useCallback(() => {
    if (isFull) setWidened({ list, count: data.length + pageSize, shown: data });
  }, [data, isFull, list, pageSize]);
  return { ...live, data: data ?? shown, hasMore: data ? isFull : shown !== undefined, loadMore };
}
