import type { Team } from '@/domain/settings';

import { changeEach, db, deleteEach } from '../common/firebase';
import type { PersonalDataKeeper } from '../common/personalData';
import { submissionKeeper } from '../submissions/personalData';

export function requestKeeper(team: Team): PersonalDataKeeper {
  const own = submissionKeeper(team, {
    collection: 'registrationRequests',
    blank: {
      applicantName: '',
      nameKeys: [],
      phone: '',
      email: null,
      country: '',
      city: '',
      sponsorPartnerId: null,
      link: null,
      delivery: null,
    },
    isForAnother: (request) => request.get('kind') === 'firstLine',
  });
  return {
    ...own,
    deleteAccount: async (uid) => {
      await own.deleteAccount?.(uid);
      const sponsored = db().collection('registrationRequests').where('sponsorUid', '==', uid);
      await changeEach(sponsored, (batch, { ref }) =>
        batch.update(ref, { sponsorUid: null, invitationId: null }),
      );
    },
    eraseByPhone: (phone) => deleteEach(db().collection('registrationRequests').where('phone', '==', phone)),
  };
}
