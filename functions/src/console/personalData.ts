import { changeEach, db } from '../common/firebase';
import type { PersonalDataKeeper } from '../common/personalData';

export const consoleKeeper: PersonalDataKeeper = {
  deleteAccount: (uid) =>
    changeEach(db().collection('supportActions').where('agentUid', '==', uid), (batch, { ref }) =>
      batch.update(ref, { agentUid: null }),
    ),
};
