import type { Team } from '@/domain/settings';

import { changeEach, db, deleteEach } from '../common/firebase';
import type { PersonalDataKeeper } from '../common/personalData';
import { findUser } from '../console/findPerson';
import { buildErasureUpdate, submissionKeeper } from '../submissions/personalData';
import { queryRequestsByPhone } from './queryRequestsByPhone';

const BLANK_FIELDS = {
  applicantName: '',
  nameKeys: [],
  phone: '',
  email: null,
  country: '',
  city: '',
  sponsorPartnerId: null,
  link: null,
  delivery: null,
};

/** A request from the web page or from a sponsor lacks the applicant's uid, so it is matched by the verified phone. */
async function eraseRequestsByVerifiedPhone(team: Team, uid: string): Promise<void> {
  const user = await findUser(uid);
  if (!user) return;
  await changeEach(queryRequestsByPhone(user.phone), (batch, request) => {
    const lacksApplicantUid = request.get('submittedBy') === null || request.get('kind') === 'firstLine';
    if (lacksApplicantUid) batch.update(request.ref, buildErasureUpdate(team, request, BLANK_FIELDS));
  });
}

export function requestKeeper(team: Team): PersonalDataKeeper {
  const own = submissionKeeper(team, {
    collection: 'registrationRequests',
    blank: BLANK_FIELDS,
    isForAnother: (request) => request.get('kind') === 'firstLine',
  });
  return {
    ...own,
    withdrawConsent: async (uid) => {
      await own.withdrawConsent?.(uid);
      await eraseRequestsByVerifiedPhone(team, uid);
    },
    deleteAccount: async (uid) => {
      await own.deleteAccount?.(uid);
      const sponsored = db().collection('registrationRequests').where('sponsorUid', '==', uid);
      await changeEach(sponsored, (batch, { ref }) =>
        batch.update(ref, { sponsorUid: null, invitationId: null }),
      );
    },
    eraseByPhone: (phone) => deleteEach(queryRequestsByPhone(phone)),
  };
}
