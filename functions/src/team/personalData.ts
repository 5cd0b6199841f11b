import type { Query } from 'firebase-admin/firestore';

import { changeEach, db, deleteEach } from '../common/firebase';
import type { PersonalDataKeeper } from '../common/personalData';
import { removeTie, tiesOf } from './ties';

const removeTies = (query: Query): Promise<void> =>
  changeEach(query, (batch, { id }) => removeTie(batch, id));

/** A tie that is not yet confirmed also goes with its request, when that is withdrawn, erased or deleted. */
export const teamKeeper: PersonalDataKeeper = {
  deleteAccount: async (uid) => {
    // Invitations go first, so that no one enters the first line while it is being emptied.
    await deleteEach(db().collection('invitations').where('ownerId', '==', uid));
    await removeTies(db().collection('firstLine').where('sponsorUid', '==', uid));
    await removeTies(db().collection('firstLine').where('uid', '==', uid));
  },
  eraseByPhone: (phone) => removeTies(tiesOf(phone)),
};
