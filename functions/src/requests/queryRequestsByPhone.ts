import type { Query } from 'firebase-admin/firestore';

import { db } from '../common/firebase';

export function queryRequestsByPhone(phone: string): Query {
  return db().collection('registrationRequests').where('phone', '==', phone);
}
