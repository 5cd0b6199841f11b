import { useDeferredValue, useMemo, useState } from 'react';

import type { CentreType, Place } from '@/domain/map/centre';
import type { Point } from '@/domain/map/point';
import { nearestFirst } from '@/domain/map/ranking';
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

/** `places` filtered by the typed query, in their given order. With an `origin`, approved centres by distance. */
export function usePlaceSearch(places: Place[], origin: Point | null): PlaceSearch {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const ordered = useMemo(() => {
    if (!origin) return places;
    const approved = places.filter(({ pending }) => !pending);
    return nearestFirst(approved, origin);
  }, [places, origin]);
  return { typed, setTyped, found: useMemo(() => searchPlaces(ordered, query), [ordered, query]) };
}
