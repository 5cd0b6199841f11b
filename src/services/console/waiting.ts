import { getCountFromServer, limit, query, type QueryConstraint, where } from 'firebase/firestore';

import { UNDELIVERED } from '@/domain/console/delivery';
import { MOST_COUNTED, type Waiting } from '@/domain/console/waiting';

import { collectionAt } from '../documents';
import { withinPatience } from '../patience';

export const isUndelivered = (): QueryConstraint => where('delivery.state', 'in', UNDELIVERED);

export async function countIn(path: string, ...filters: QueryConstraint[]): Promise<number> {
  const counted = query(collectionAt(path), ...filters, limit(MOST_COUNTED + 1));
  return (await withinPatience(getCountFromServer(counted))).data().count;
}

export async function countWaiting(): Promise<Waiting> {
  const [requests, chats, offices, undelivered] = await Promise.all([
    countIn('registrationRequests', where('status', '==', 'pending')),
    countIn('chats', where('kind', '==', 'support'), where('status', '==', 'waiting')),
    countIn('officeSubmissions', where('status', '==', 'pending')),
    countIn('registrationRequests', isUndelivered()),
  ]);
  return { requests, chats, offices, undelivered };
}
