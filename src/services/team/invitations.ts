import { limit, orderBy, query, where } from 'firebase/firestore';

import type { OutputOf } from '@/domain/callables';
import type { InvitationOptions } from '@/domain/team/contracts';
import type { Invitation } from '@/domain/team/invitation';
import { dropDraft, idempotencyKey } from '@/stores/drafts';
import type { Watch } from '@/types/live';

import { call } from '../call';
import { collectionAt, documentAt, watchQuery, writeNow } from '../documents';

const ATTEMPT = 'newInvitation';

export const watchInvitations = (uid: string, count: number): Watch<Invitation[]> =>
  watchQuery(() =>
    query(
      collectionAt('invitations'),
      where('ownerId', '==', uid),
      orderBy('createdAt', 'desc'),
      limit(count),
    ),
  );

export async function createInvitation(options: InvitationOptions): Promise<OutputOf<'createInvitation'>> {
  const made = await call('createInvitation', { ...options, key: idempotencyKey(ATTEMPT, options) });
  dropDraft(ATTEMPT);
  return made;
}

export function changeInvitation(
  code: string,
  change: { revoked: true } | Pick<Invitation, 'label'>,
): Promise<void> {
  return writeNow(async (transaction) => void transaction.update(documentAt(`invitations/${code}`), change));
}
