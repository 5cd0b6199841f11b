import { onDocumentUpdated } from 'firebase-functions/firestore';

import type { User } from '@/domain/user';

import { changeEach, db, entityOf } from '../common/firebase';
import { shownName } from './sponsor';
import { searchableName } from './ties';

/** Carries a new name or partner ID to the person's sponsor and to their own first line. */
export const followProfile = (): object =>
  onDocumentUpdated({ document: 'users/{uid}', retry: true }, async ({ data, params: { uid } }) => {
    if (['fullName', 'partnerId'].every((field) => data?.before.get(field) === data?.after.get(field)))
      return;
    const user = entityOf<User>(await db().doc(`users/${uid}`).get());
    if (!user) return;
    const name = shownName(user);
    await changeEach(db().collection('firstLine').where('uid', '==', uid), (batch, { ref }) =>
      batch.update(ref, searchableName(name)),
    );
    await changeEach(db().collection('sponsorships').where('sponsorUid', '==', uid), (batch, { ref }) =>
      batch.update(ref, { sponsorName: name, sponsorPartnerId: user.partnerId }),
    );
  });
