import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { meetsSearch, readSearch } from '@/domain/console/search';
import type { FirstLineCounts, FirstLinePerson, FirstLineStage } from '@/domain/team/firstLine';
import { call } from '@/services/call';
import { refreshQueries } from '@/services/queryClient';
import { countFirstLine, watchFirstLine } from '@/services/team/firstLine';
import type { Paged } from '@/types/live';

import { useSettledText } from '../console/useSettledText';
import { type Action, useAction } from '../useAction';
import { useLive } from '../useLive';
import { useOnReconnect } from '../useNetwork';
import { PAGE_SIZE, usePaged } from '../usePaged';

const COUNTS = 'firstLineCounts';

export function useFirstLine(
  uid: string,
  stage: FirstLineStage | null,
  typed: string,
): Paged<FirstLinePerson> & { narrowed: boolean } {
  const search = readSearch(useSettledText(typed));
  const keys = search?.by === 'name' ? search.spellings.flatMap((words) => words.slice(0, 1)) : [];
  // A first line holds no phones, so a number finds no one.
  const found = usePaged(
    ['firstLine', stage, keys],
    search?.by === 'phone' ? null : (count) => watchFirstLine(uid, count, stage, keys),
  );
  const data = found.data?.filter(({ nameKeys }) => meetsSearch(search, nameKeys));
  // A page thinned by the other words of a search never reaches the list's end, which asks for the next.
  const thinned = found.hasMore && (data?.length ?? 0) < PAGE_SIZE;
  const loadMore = useEffectEvent(found.loadMore);
  useEffect(() => {
    if (thinned) loadMore();
  }, [thinned, found.data]);
  return { ...found, data, narrowed: stage !== null || search !== null };
}

/** Counted on the server. A change of status brings a person to the first page, which prompts a recount. */
export function useFirstLineCounts(uid: string): FirstLineCounts | undefined {
  const firstPage = useLive(['firstLineChanges'], watchFirstLine(uid, PAGE_SIZE)).data;
  const { data, refetch } = useQuery({
    queryKey: [COUNTS, uid, firstPage?.map(({ id, status }) => [id, status])],
    queryFn: () => countFirstLine(uid),
    enabled: firstPage !== undefined,
    placeholderData: keepPreviousData,
  });
  useOnReconnect(() => void refetch());
  return data;
}

export function usePersonRemoval({ id, name }: FirstLinePerson): Action {
  const { t } = useTranslation();
  return useAction(() => call('removeFromFirstLine', { id }), {
    question: () => ({
      title: t('team.firstLine.removeQuestion.title'),
      text: t('team.firstLine.removeQuestion.text', { name }),
      action: t('team.firstLine.removeQuestion.action'),
      destructive: true,
    }),
    done: t('team.firstLine.removed'),
    onDone: () => refreshQueries([COUNTS]),
  });
}
