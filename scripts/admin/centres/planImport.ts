import { isDeepStrictEqual } from 'node:util';

import type { CentreDetails } from '@/domain/map/centre';
import { placeKey } from '@/domain/map/placeKey';

import type { CentreSource } from '../../../functions/src/offices/centres';
import type { ListedCentre } from './readCentreList';

export interface StoredCentre {
  /** Null once it is removed. */
  details: CentreDetails | null;
  /** Null for an approved office that nothing has touched since. */
  source: CentreSource | null;
}

export type Outcome = 'added' | 'updated' | 'unchanged' | 'editedBySupport' | 'removedBySupport';

export interface Plan<Stored> {
  steps: { listed: ListedCentre; stored: Stored | undefined; outcome: Outcome }[];
  notInFile: CentreDetails[];
}

function outcomeOf({ fileId, details }: ListedCentre, stored: StoredCentre | undefined): Outcome {
  if (!stored) return 'added';
  if (!stored.details) return 'removedBySupport';
  if (stored.source?.changedBySupport) return 'editedBySupport';
  const gainsId = fileId !== null && fileId !== stored.source?.fileId;
  return gainsId || !isDeepStrictEqual(details, stored.details) ? 'updated' : 'unchanged';
}

/** Pairs each row with a stored centre: by id, or else by name and address, so a file may gain its id column later. */
export function planImport<Stored extends StoredCentre>(
  list: ListedCentre[],
  centres: Stored[],
): Plan<Stored> {
  const byId = new Map(centres.map((centre) => [centre.source?.fileId, centre]));
  const byPlace = new Map<string, Stored[]>();
  for (const centre of centres) {
    for (const key of new Set([centre.source?.placeKey, centre.details && placeKey(centre.details)])) {
      if (key) byPlace.set(key, [...(byPlace.get(key) ?? []), centre]);
    }
  }

  const withSameId = list.map(({ fileId }) => (fileId ? byId.get(fileId) : undefined));
  const paired = new Set(withSameId);
  const steps = list.map((listed, index) => {
    const isFree = (centre: Stored): boolean =>
      !paired.has(centre) && !(listed.fileId && centre.source?.fileId);
    const stored = withSameId[index] ?? byPlace.get(placeKey(listed.details))?.find(isFree);
    paired.add(stored);
    return { listed, stored, outcome: outcomeOf(listed, stored) };
  });
  return {
    steps,
    notInFile: centres.flatMap((centre) => (centre.details && !paired.has(centre) ? [centre.details] : [])),
  };
}
