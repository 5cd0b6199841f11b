import { isDeepStrictEqual } from 'node:util';

import type { CentreDetails } from '@/domain/map/centre';
import { placeKey } from '@/domain/map/placeKey';

import type { CentreSource } from '../../../functions/src/offices/centres';
import type { ListedCentre } from './readCentreList';

export interface StoredCentre {
  /** Null once it is removed. */
  details: CentreDetails | null;
  /** Null if the centre has no `centreSources` document. */
  source: CentreSource | null;
}

export type Outcome = 'added' | 'updated' | 'unchanged' | 'editedBySupport' | 'removedBySupport';

export interface Step<Stored> {
  listed: ListedCentre;
  stored: Stored | undefined;
  outcome: Outcome;
}

export interface Plan<Stored> {
  steps: Step<Stored>[];
  /** Centres whose details are left alone, but whose id the file has changed or given to another centre. */
  idChanges: { stored: Stored; fileId: string | null }[];
  notInFile: CentreDetails[];
}

const hasNewId = ({ fileId }: ListedCentre, { source }: StoredCentre): boolean =>
  fileId !== null && fileId !== source?.fileId;

function getOutcome(listed: ListedCentre, stored: StoredCentre | undefined): Outcome {
  if (!stored) return 'added';
  if (!stored.details) return 'removedBySupport';
  if (stored.source?.changedBySupport) return 'editedBySupport';
  return hasNewId(listed, stored) || !isDeepStrictEqual(listed.details, stored.details)
    ? 'updated'
    : 'unchanged';
}

function fillAbsentFields(listed: ListedCentre, storedDetails: CentreDetails): ListedCentre {
  const storedValues = Object.fromEntries(listed.absentFields.map((field) => [field, storedDetails[field]]));
  return { ...listed, details: { ...listed.details, ...storedValues } };
}

/**
 * Matches on id, name and address together, then on name and address, then on id. In that order,
 * renumbering the rows neither duplicates a centre nor overwrites it with another row.
 */
function pairRows<Stored extends StoredCentre>(
  list: ListedCentre[],
  centres: Stored[],
): Map<ListedCentre, Stored> {
  const byId = new Map(centres.map((centre) => [centre.source?.fileId, [centre]]));
  const byPlaceKey = new Map<string, Stored[]>();
  for (const centre of centres) {
    for (const key of new Set([centre.source?.placeKey, centre.details && placeKey(centre.details)])) {
      if (key) byPlaceKey.set(key, [...(byPlaceKey.get(key) ?? []), centre]);
    }
  }
  const findByPlaceKey = ({ details }: ListedCentre): Stored[] => byPlaceKey.get(placeKey(details)) ?? [];
  const findById = ({ fileId }: ListedCentre): Stored[] => (fileId ? (byId.get(fileId) ?? []) : []);
  const findByBoth = (row: ListedCentre): Stored[] =>
    row.fileId ? findByPlaceKey(row).filter(({ source }) => source?.fileId === row.fileId) : [];

  const pairs = new Map<ListedCentre, Stored>();
  const unpaired = new Set(centres);
  for (const findCandidates of [findByBoth, findByPlaceKey, findById]) {
    for (const row of list) {
      if (pairs.has(row)) continue;
      const stored = findCandidates(row).find((centre) => unpaired.has(centre));
      if (!stored) continue;
      pairs.set(row, stored);
      unpaired.delete(stored);
    }
  }
  return pairs;
}

/** Decides what importing `list` does to the stored `centres`. */
export function planImport<Stored extends StoredCentre>(
  list: ListedCentre[],
  centres: Stored[],
): Plan<Stored> {
  const pairs = pairRows(list, centres);
  const steps = list.map((row) => {
    const stored = pairs.get(row);
    const listed = stored?.details ? fillAbsentFields(row, stored.details) : row;
    return { listed, stored, outcome: getOutcome(listed, stored) };
  });

  const paired = new Set(pairs.values());
  const unpaired = centres.filter((centre) => !paired.has(centre));
  const fileIds = new Set(list.map(({ fileId }) => fileId));
  const changedIds = steps.flatMap(({ listed, stored, outcome }) =>
    stored?.source && outcome !== 'updated' && hasNewId(listed, stored)
      ? [{ stored, fileId: listed.fileId }]
      : [],
  );
  const reassignedIds = unpaired
    .filter(({ source }) => source?.fileId && fileIds.has(source.fileId))
    .map((stored) => ({ stored, fileId: null }));
  return {
    steps,
    idChanges: [...changedIds, ...reassignedIds],
    notInFile: unpaired.flatMap(({ details }) => details ?? []),
  };
}
