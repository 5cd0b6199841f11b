import { getCountFromServer, limit, orderBy, type Query, query, where } from 'firebase/firestore';

import {
  FIRST_LINE_STAGES,
  type FirstLineCounts,
  type FirstLinePerson,
  type FirstLineStage,
  SPONSORED_STATUSES,
  type Sponsorship,
} from '@/domain/team/firstLine';
import type { Watch } from '@/types/live';

import { collectionAt, watchQuery } from '../documents';
import { withinPatience } from '../patience';

/** Each one past the first takes another request for the same phone, processed by support. */
const MOST_SPONSORSHIPS = 20;

const firstLineOf = (uid: string, stage: FirstLineStage | null): Query =>
  query(
    collectionAt('firstLine'),
    where('sponsorUid', '==', uid),
    ...(stage ? [where('status', '==', stage)] : []),
  );

/** The people whose status changed last come first. With `keys`, only those whose name has one of them. */
export function watchFirstLine(
  uid: string,
  count: number,
  stage: FirstLineStage | null = null,
  keys: string[] = [],
): Watch<FirstLinePerson[]> {
  const named = keys.length > 0 ? [where('nameKeys', 'array-contains-any', keys)] : [];
  return watchQuery(() =>
    query(firstLineOf(uid, stage), ...named, orderBy('updatedAt', 'desc'), limit(count)),
  );
}

export async function countFirstLine(uid: string): Promise<FirstLineCounts> {
  const counting = FIRST_LINE_STAGES.map(async (stage) => [
    stage,
    (await getCountFromServer(firstLineOf(uid, stage))).data().count,
  ]);
  return Object.fromEntries(await withinPatience(Promise.all(counting)));
}

export const watchSponsorships = (phone: string): Watch<Sponsorship[]> =>
  watchQuery(() =>
    query(
      collectionAt('sponsorships'),
      where('phone', '==', phone),
      where('status', 'in', SPONSORED_STATUSES),
      limit(MOST_SPONSORSHIPS),
    ),
  );
