import { changeEach, db, deleteEach } from '../common/firebase';
import type { PersonalDataKeeper } from '../common/personalData';
import { queryRequestsByPhone } from '../requests/queryRequestsByPhone';

export const consoleKeeper: PersonalDataKeeper = {
  deleteAccount: (uid) =>
    changeEach(db().collection('supportActions').where('agentUid', '==', uid), (batch, { ref }) =>
      batch.update(ref, { agentUid: null }),
    ),
  // A guest's consent is filed under a uid, and only its request ties it to the phone.
  eraseByPhone: async (phone) => {
    const requests = await queryRequestsByPhone(phone).select().get();
    for (const { id } of requests.docs)
      await deleteEach(db().collection('consents').where('recordId', '==', id));
  },
};
