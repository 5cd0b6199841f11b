import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import type { QueuedRequest } from '@/domain/console/delivery';
import type { QueueFilter, Shelf } from '@/domain/console/queue';
import { meetsSearch, readSearch } from '@/domain/console/search';
import type { RequestKind } from '@/domain/requests/request';
import { watchQueue } from '@/services/console/queue';
import type { Paged } from '@/types/live';

import { usePaged } from '../usePaged';
import { useSettledText } from './useSettledText';
import { noteWaiting } from './useWaiting';

const SCREENFUL = 5;

type Choice = Omit<QueueFilter, 'search'>;
const EVERYTHING: Choice = { shelf: 'all', kind: null };

interface Queue extends QueueFilter {
  requests: Paged<QueuedRequest>;
  typed: string;
  setTyped: (typed: string) => void;
  setShelf: (shelf: Shelf) => void;
  setKind: (kind: RequestKind | null) => void;
}

export function useQueue(): Queue {
  const [typed, setTyped] = useState('');
  const settled = useSettledText(typed);
  const search = useMemo(() => readSearch(settled), [settled]);
  // A search starts over every request, and ending it returns to the list that was being worked through.
  const [browsing, setBrowsing] = useState<Choice>({ shelf: 'pending', kind: null });
  const [narrowing, setNarrowing] = useState(EVERYTHING);
  const [choice, choose] = search ? [narrowing, setNarrowing] : [browsing, setBrowsing];
  const filter = { ...choice, search };
  const noSuchPhone = search?.by === 'phone' && search.phones.length === 0;
  const paged = usePaged(['queue', filter], noSuchPhone ? null : (count) => watchQueue(filter, count));
  const found = paged.data?.filter(({ nameKeys }) => meetsSearch(search, nameKeys));

  // Too few matches to scroll through would never reach the list's end and ask for the next page.
  const short = paged.hasMore && (found?.length ?? 0) < SCREENFUL;
  const loadMore = useEffectEvent(paged.loadMore);
  useEffect(() => {
    if (short) loadMore();
  }, [short, paged.data]);

  const whole = choice.shelf === 'pending' && !choice.kind && !search && !paged.hasMore;
  const pending = whole ? found?.length : undefined;
  useEffect(() => {
    if (pending !== undefined) noteWaiting({ requests: pending });
  }, [pending]);

  return {
    ...filter,
    requests: { ...paged, data: short && !found?.length ? undefined : found },
    typed,
    setTyped: (text) => {
      if (!search) setNarrowing(EVERYTHING);
      setTyped(text);
    },
    setShelf: (shelf) => choose({ ...choice, shelf }),
    setKind: (kind) => choose({ ...choice, kind }),
  };
}
