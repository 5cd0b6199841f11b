import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';

import type { Paged, Watch } from '@/types/live';

import { useLive } from './useLive';
import { useSession } from './useSession';

export const PAGE_SIZE = 30;
const NOTHING: never[] = [];

/** A live list that starts with one page. Each further page widens the one listener, so every row stays live. */
export function usePaged<Item>(
  key: readonly unknown[],
  watchFirst: ((count: number) => Watch<Item[]>) | null,
  pageSize: number = PAGE_SIZE,
): Paged<Item> {
  const list = hashKey([useSession().uid, ...key]);
  const [widened, setWidened] = useState<{ list: string; count: number; shown: Item[] } | null>(null);
  const { count, shown } = widened?.list === list ? widened : { count: pageSize, shown: undefined };
  const live = useLive<Item[]>([...key, count], watchFirst?.(count) ?? null, NOTHING);
  const full = live.data?.length === count;
  return {
    ...live,
    data: live.data ?? shown,
    hasMore: live.data ? full : shown !== undefined,
    loadMore: () => {
      if (live.data && full) setWidened({ list, count: count + pageSize, shown: live.data });
    },
  };
}
