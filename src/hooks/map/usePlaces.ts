import { useDeferredValue, useMemo, useState } from 'react';

import type { CentreType, Place } from '@/domain/map/centre';
import type { Point } from '@/domain/map/point';
import { byName, nearestFirst } from '@/domain/map/ranking';
import { searchPlaces } from '@/domain/map/searchPlaces';
import { watchOffices } from '@/services/offices/offices';

import { useLive } from '../useLive';
import { useSession } from '../useSession';

const MOST_PENDING = 100;

/** The person's own offices that await approval. */
export function usePendingPlaces(): Place[] {
  const { uid } = useSession();
  const { data } = useLive(
    ['pendingOffices'],
    uid ? watchOffices({ submittedBy: uid, status: 'pending' }, MOST_PENDING) : null,
  );
  return useMemo(() => (data ?? []).map((office) => ({ ...office, pending: true })), [data]);
}

export function usePlacesOfType(places: Place[], type: CentreType | 'all'): Place[] {
  return useMemo(
    () => (type === 'all' ? places : places.filter((place) => place.type === type)),
    [places, type],
  );
}

interface PlaceSearch {
  typed: string;
  setTyped: (typed: string) => void;
  found: Place[];
}

/** Places in a list's order, narrowed by what is typed. From an origin only approved centres are ranked. */
export function usePlaceSearch(places: Place[], origin: Point | null): PlaceSearch {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const ordered = useMemo(() => {
    const approved = places.filter(({ pending }) => !pending);
    return origin
      ? nearestFirst(approved, origin)
      : places.filter(({ pending }) => pending).concat(byName(approved));
  }, [places, origin]);
  return { typed, setTyped, found: useMemo(() => searchPlaces(ordered, query), [ordered, query]) };
}
