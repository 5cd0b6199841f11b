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

/** Requests from the web page have no `submittedBy`, so they are matched by the account's verified phone. */
async function eraseWebPageRequests(team: Team, uid: string): Promise<void> {
  const user = await findUser(uid);
  if (!user) return;
  await changeEach(queryRequestsByPhone(user.phone), (batch, request) => {
    const isFromWebPage = request.get('submittedBy') === null && request.get('kind') !== 'firstLine';
    if (isFromWebPage) batch.update(request.ref, buildErasureUpdate(team, request, BLANK_FIELDS));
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
      await eraseWebPageRequests(team, uid);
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
