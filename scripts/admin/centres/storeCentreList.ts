import { GrpcStatus, type QueryDocumentSnapshot, type WriteBatch } from 'firebase-admin/firestore';

import { type CentreEntry, detailsOf } from '@/domain/map/centre';
import { placeKey } from '@/domain/map/placeKey';

import { db, entityOf } from '../../../functions/src/common/firebase';
import { centreDocument, type CentreSource, sourceAt } from '../../../functions/src/offices/centres';
import { type Plan, planImport, type Step, type StoredCentre } from './planImport';
import type { ListedCentre, Progress } from './readCentreList';

const CENTRES_A_BATCH = 250;

type LoadedCentre = StoredCentre & { snapshot: QueryDocumentSnapshot };

async function loadStoredCentres(): Promise<LoadedCentre[]> {
  // Centres first: a change by support between the two reads then shows in the sources.
  const centres = await db().collection('centres').get();
  const sources = await db().collection('centreSources').get();
  const sourceOf = new Map(sources.docs.map((source) => [source.id, entityOf<CentreSource>(source)]));
  return centres.docs.map((snapshot) => {
    const entry = entityOf<CentreEntry>(snapshot);
    return {
      snapshot,
      details: entry.status === 'approved' ? detailsOf(entry) : null,
      source: sourceOf.get(entry.id) ?? null,
    };
  });
}

async function writeInBatches<Item>(
  items: Item[],
  write: (batch: WriteBatch, item: Item) => void,
  progress?: Progress,
): Promise<void> {
  for (let start = 0; start < items.length; start += CENTRES_A_BATCH) {
    const batch = db().batch();
    const part = items.slice(start, start + CENTRES_A_BATCH);
    for (const item of part) write(batch, item);
    await batch.commit();
    progress?.(start + part.length, items.length);
  }
}

function writeCentre(batch: WriteBatch, { listed, stored }: Step<LoadedCentre>): void {
  const centre = stored?.snapshot.ref ?? db().collection('centres').doc();
  const source: CentreSource = {
    fileId: listed.fileId ?? stored?.source?.fileId ?? null,
    placeKey: placeKey(listed.details),
    changedBySupport: false,
  };
  const document = { ...centreDocument(listed.details) };
  if (stored) batch.update(centre, document, { lastUpdateTime: stored.snapshot.updateTime });
  else batch.create(centre, document);
  batch.set(sourceAt(centre.id), source);
}

/** Writes what is new or changed. A run that stops halfway is finished by running it again. */
export async function storeCentreList(
  list: ListedCentre[],
  progress?: Progress,
): Promise<Plan<StoredCentre>> {
  const plan = planImport(list, await loadStoredCentres());
  await writeInBatches(plan.idChanges, (batch, { stored, fileId }) =>
    batch.update(sourceAt(stored.snapshot.id), { fileId }),
  );
  const writes = plan.steps.filter(({ outcome }) => outcome === 'added' || outcome === 'updated');
  await writeInBatches(writes, writeCentre, progress).catch((error: Error & { code?: number }) => {
    throw error.code === GrpcStatus.FAILED_PRECONDITION
      ? new Error('Support changed a centre meanwhile. Run the import again to finish it.')
      : error;
  });
  return plan;
}
