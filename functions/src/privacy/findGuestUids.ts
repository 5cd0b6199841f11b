import { db } from '../common/firebase';
import { findUser } from '../console/findPerson';
import { queryRequestsByPhone } from '../requests/queryRequestsByPhone';

async function isGuestWithSinglePhone(uid: string, phone: string): Promise<boolean> {
  if (await findUser(uid)) return false;
  const requests = await db().collection('registrationRequests').where('submittedBy', '==', uid).get();
  return requests.docs.every((request) => request.get('erasedAt') || request.get('phone') === phone);
}

/** The guest sessions that belong to `phone`. A guest who also submitted another phone may be a different person. */
export async function findGuestUids(phone: string): Promise<string[]> {
  const [requests, threads] = await Promise.all([
    queryRequestsByPhone(phone).get(),
    db().collection('chats').where('guestPhone', '==', phone).get(),
  ]);
  const candidateUids = new Set<string | null>([
    ...requests.docs.map((request) => request.get('submittedBy')),
    ...threads.docs.map((thread) => thread.get('ownerId')),
  ]);
  const guestUids: string[] = [];
  for (const uid of candidateUids) {
    if (uid && (await isGuestWithSinglePhone(uid, phone))) guestUids.push(uid);
  }
  return guestUids;
}
