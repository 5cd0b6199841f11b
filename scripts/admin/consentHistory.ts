import type { ConsentEvent } from '@/domain/consent/consent';
import type { RegistrationRequest } from '@/domain/requests/request';

import { findUid } from '../../functions/src/accounts/authUsers';
import { db, entityOf } from '../../functions/src/common/firebase';
import { findGuestUids } from '../../functions/src/privacy/findGuestUids';

async function findAll<Entity>(collection: string, field: string, value: string): Promise<Entity[]> {
  const { docs } = await db().collection(collection).where(field, '==', value).get();
  return docs.map((found) => entityOf<Entity>(found));
}

/** A person's grants and withdrawals, oldest first: under their phone, their account and their guest sessions. */
export async function consentHistory(phone: string): Promise<ConsentEvent[]> {
  const requests = await findAll<RegistrationRequest>('registrationRequests', 'phone', phone);
  const subjects = [phone, await findUid(phone), ...(await findGuestUids(phone))];
  const found = await Promise.all([
    ...subjects.map((subject) => (subject ? findAll<ConsentEvent>('consents', 'subject', subject) : [])),
    ...requests.map(({ id }) => findAll<ConsentEvent>('consents', 'recordId', id)),
  ]);
  const events = new Map(found.flat().map((event) => [event.id, event]));
  return [...events.values()].sort((one, other) => one.at - other.at);
}
