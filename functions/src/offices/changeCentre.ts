import { isDeepStrictEqual } from 'node:util';

import { type CentreDetails, type CentreEntry, detailsOf } from '@/domain/map/centre';
import { placeKey } from '@/domain/map/placeKey';
import type { RefusalReason } from '@/domain/refusals';
import type { Team } from '@/domain/settings';

import { db, entityOf } from '../common/firebase';
import { refusal } from '../common/refusal';
import { newActionRecord, stampAction } from '../console/supportActions';
import { centreAt, centreDocument, type CentreSource, sourceAt } from './centres';

/** Support's way to add or edit a centre, or with null to remove it. A repeat writes nothing. */
export async function changeCentre(
  team: Team,
  agentUid: string,
  id: string,
  wanted: CentreDetails | null,
): Promise<null> {
  const reason = await db().runTransaction<RefusalReason | null>(async (transaction) => {
    const stored = entityOf<CentreEntry>(await transaction.get(centreAt(id)));
    if (stored?.status === 'removed') return wanted && 'centreRemoved';
    const first = stored ?? wanted;
    if (!first) return 'notFound';
    if (stored && isDeepStrictEqual(detailsOf(stored), wanted)) return null;

    const known = entityOf<CentreSource>(await transaction.get(sourceAt(id)));
    const source: CentreSource = {
      fileId: known?.fileId ?? null,
      placeKey: known?.placeKey ?? placeKey(first),
      changedBySupport: true,
    };
    const saving = stored ? 'edited' : 'added';
    transaction.set(centreAt(id), centreDocument(wanted));
    transaction.set(sourceAt(id), source);
    transaction.create(
      newActionRecord(),
      stampAction(team, { agentUid, action: wanted ? saving : 'removed', target: centreAt(id).path }),
    );
    return null;
  });
  if (reason) throw refusal(reason);
  return null;
}
