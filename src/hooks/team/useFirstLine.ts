import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import type { FirstLineCounts, FirstLinePerson, FirstLineStage } from '@/domain/team/firstLine';
import { nameQuery } from '@/domain/team/nameQuery';
import { countFirstLine, watchFirstLine } from '@/services/team/firstLine';
import type { Paged } from '@/types/live';

import { useLive } from '../useLive';
import { useOnReconnect } from '../useNetwork';
import { PAGE_SIZE, usePaged } from '../usePaged';

const TYPING_PAUSE = 250;

export function useFirstLine(
  uid: string,
  stage: FirstLineStage | null,
  typed: string,
): Paged<FirstLinePerson> {
  const [searched, setSearched] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSearched(typed), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);

  const { keys, matches } = nameQuery(typed && searched);
  const found = usePaged(['firstLine', stage, keys], (count) => watchFirstLine(uid, count, stage, keys));
  const data = found.data?.filter(matches);
  // A page thinned by the other words of a search never reaches the list's end, which asks for the next.
  const thinned = found.hasMore && (data?.length ?? 0) < PAGE_SIZE;
  const loadMore = useEffectEvent(found.loadMore);
  useEffect(() => {
    if (thinned) loadMore();
  }, [thinned, found.data]);
  return { ...found, data };
}

/** Counted on the server. A change of status brings a person to the first page, which prompts a recount. */
export function useFirstLineCounts(uid: string): FirstLineCounts | undefined {
  const firstPage = useLive(['firstLineChanges'], watchFirstLine(uid, PAGE_SIZE)).data;
  const { data, refetch } = useQuery({
    queryKey: ['firstLineCounts', uid, firstPage?.map(({ id, status }) => [id, status])],
    queryFn: () => countFirstLine(uid),
    enabled: firstPage !== undefined,
    placeholderData: keepPreviousData,
  });
  useOnReconnect(() => void refetch());
  return data;
}
