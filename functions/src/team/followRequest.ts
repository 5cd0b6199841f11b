import { onDocumentDeleted, onDocumentUpdated } from 'firebase-functions/firestore';

import type { RegistrationRequest } from '@/domain/requests/request';
import { SPONSORED_STATUSES, type Sponsorship } from '@/domain/team/firstLine';

import { db, entityOf } from '../common/firebase';
import { moveTie, removeTie, tiesOf } from './ties';

const REQUEST = { document: 'registrationRequests/{id}', retry: true } as const;

/** Reads the request as it is now, and never creates a tie, so a late or repeated event does no harm. */
function followRequest(id: string): Promise<void> {
  return db().runTransaction(async (transaction) => {
    const tie = entityOf<Sponsorship>(await transaction.get(db().doc(`sponsorships/${id}`)));
    // Once confirmed, a tie belongs to the account and outlives the request.
    if (!tie || tie.status === 'joined') return;
    const request = entityOf<RegistrationRequest>(
      await transaction.get(db().doc(`registrationRequests/${id}`)),
    );
    if (!request || request.erasedAt || request.status === 'withdrawn') return removeTie(transaction, id);
    if (request.status === 'pending' || tie.status !== 'pending') return;

    const sponsor = await transaction.get(db().doc(`users/${tie.sponsorUid}`));
    const twins = (await transaction.get(tiesOf(tie.phone).where('sponsorUid', '==', tie.sponsorUid))).docs;
    const listed = twins.some((twin) => SPONSORED_STATUSES.includes(twin.get('status')));
    if (listed || sponsor.get('phone') === tie.phone) return removeTie(transaction, id);
    for (const twin of twins) if (twin.get('status') === 'rejected') removeTie(transaction, twin.id);
    moveTie(transaction, id, request.status === 'processed' ? 'registered' : 'rejected');
  });
}

export const followChangedRequest = (): object =>
  onDocumentUpdated(REQUEST, async ({ data, params }) => {
    if (data?.before.get('sponsorUid')) await followRequest(params.id);
  });

export const followDeletedRequest = (): object =>
  onDocumentDeleted(REQUEST, async ({ data, params }) => {
    if (data?.get('sponsorUid')) await followRequest(params.id);
  });
