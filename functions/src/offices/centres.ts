import { type DocumentReference, FieldValue } from 'firebase-admin/firestore';

import { type CentreDetails, detailsOf } from '@/domain/map/centre';

import { db } from '../common/firebase';

/** `centreSources/{centreId}`: what the import knows a centre by. No client reads it. */
export interface CentreSource {
  /** From the file's `id` column. */
  fileId: string | null;
  /** Its name and address as last imported, or as they were before support first changed it. */
  placeKey: string;
  /** Once set, the import leaves the centre alone. */
  changedBySupport: boolean;
}

export const centreAt = (id: string): DocumentReference => db().doc(`centres/${id}`);
export const sourceAt = (id: string): DocumentReference => db().doc(`centreSources/${id}`);

/** The public document of a centre, or for null the marker of a removed one. Devices ask by `updatedAt`. */
export function centreDocument(details: CentreDetails | null): object {
  const content = details ? { ...detailsOf(details), status: 'approved' } : { status: 'removed' };
  return { ...content, updatedAt: FieldValue.serverTimestamp() };
}
