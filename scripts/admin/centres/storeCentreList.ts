import { GrpcStatus, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { type CentreEntry, detailsOf } from '@/domain/map/centre';
import { placeKey } from '@/domain/map/placeKey';

import { db, entityOf } from '../../../functions/src/common/firebase';
import { centreDocument, type CentreSource, sourceAt } from '../../../functions/src/offices/centres';
import { type Plan, planImport, type StoredCentre } from './planImport';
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

async function storeIdChanges(idChanges: Plan<LoadedCentre>['idChanges']): Promise<void> {
  for (let start = 0; start < idChanges.length; start += CENTRES_A_BATCH) {
    const batch = db().batch();
    for (const { stored, fileId } of idChanges.slice(start, start + CENTRES_A_BATCH))
      batch.update(sourceAt(stored.snapshot.id), { fileId });
    await batch.commit();
  }
}

/** Writes what is new or changed. A run that stops halfway is finished by running it again. */
export async function storeCentreList(
  list: ListedCentre[],
  progress?: Progress,
): Promise<Plan<StoredCentre>> {
  const plan = planImport(list, await loadStoredCentres());
  await storeIdChanges(plan.idChanges);
  const writes = plan.steps.filter(({ outcome }) => outcome === 'added' || outcome === 'updated');
  for (let start = 0; start < writes.length; start += CENTRES_A_BATCH) {
    const batch = db().batch();
    const part = writes.slice(start, start + CENTRES_A_BATCH);
    for (const { listed, stored } of part) {
      const centre = stored?.snapshot.ref ?? db().collection('centres').doc();
      const source: CentreSource = {
        fileId: listed.fileId ?? stored?.source?.fileId ?? null,
        placeKey: placeKey(listed.details),
        changedBySupport: false,
      };
      if (stored)
        batch.update(
          centre,
          { ...centreDocument(listed.details) },
          { lastUpdateTime: stored.snapshot.updateTime },
        );
      else batch.create(centre, centreDocument(listed.details));
      batch.set(sourceAt(centre.id), source);
    }
    await batch.commit().catch((error: Error & { code?: number }) => {
      throw error.code === GrpcStatus.FAILED_PRECONDITION
        ? new Error('Support changed a centre meanwhile. Run the import again to finish it.')
        : error;
    });
    progress?.(start + part.length, writes.length);
  }
  return plan;
}
