import { limit, orderBy, query, type QueryConstraint, where } from 'firebase/firestore';

import type { QueuedRequest } from '@/domain/console/delivery';
import { holdsWork, type QueueFilter, type Shelf } from '@/domain/console/queue';
import type { Search } from '@/domain/console/search';
import type { Watch } from '@/types/live';

import { collectionAt, watchQuery } from '../documents';
import { mergeNewestFirst } from '../mergeNewestFirst';
import { watchOwnRequests } from '../requests';
import { countIn, isUndelivered } from './waiting';

const REQUESTS = 'registrationRequests';

function onShelf(shelf: Shelf): QueryConstraint[] {
  if (shelf === 'all') return [];
  return [shelf === 'undelivered' ? isUndelivered() : where('status', '==', shelf)];
}

/** Firestore matches one word of a name. Any gives the right result, and the rarest reads the least. */
async function rarest(keys: string[]): Promise<string | undefined> {
  if (keys.length === 1) return keys[0];
  const counts = await Promise.all(
    keys.map((key) => countIn(REQUESTS, where('nameKeys', 'array-contains', key)).catch(() => Infinity)),
  );
  return keys[counts.indexOf(Math.min(...counts))];
}

async function matching(search: Search): Promise<QueryConstraint> {
  if (search.by === 'phone') return where('phone', 'in', search.phones);
  return where('nameKeys', 'array-contains-any', await Promise.all(search.spellings.map(rarest)));
}

export function watchQueue({ shelf, kind, search }: QueueFilter, count: number): Watch<QueuedRequest[]> {
  const watch = (...found: QueryConstraint[]): Watch<QueuedRequest[]> =>
    watchQuery(() =>
      query(
        collectionAt(REQUESTS),
        ...found,
        ...onShelf(shelf),
        ...(kind ? [where('kind', '==', kind)] : []),
        orderBy('createdAt', holdsWork(shelf) ? 'asc' : 'desc'),
        limit(count),
      ),
    );
  if (!search) return watch();
  return (onValue, onError) => {
    let ended = false;
    let stop: (() => void) | undefined;
    void matching(search).then((found) => {
      if (!ended) stop = watch(found)(onValue, onError);
    });
    return () => {
      ended = true;
      stop?.();
    };
  };
}

/** The requests that `uid` submitted, and those for `phone` that came from the web page or a sponsor. */
export function watchPersonRequests(
  uid: string,
  phone: string | null,
  count: number,
): Watch<QueuedRequest[]> {
  const submitted = watchOwnRequests(uid, count);
  if (!phone) return submitted;
  const forPhone = watchQueue({ shelf: 'all', kind: null, search: { by: 'phone', phones: [phone] } }, count);
  return mergeNewestFirst<QueuedRequest>([submitted, forPhone], count);
}
