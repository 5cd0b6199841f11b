import { Timestamp } from 'firebase-admin/firestore';

import { nameKeys } from '@/domain/requests/nameKeys';
import type { Applicant, RequestKind } from '@/domain/requests/request';
import type { Team } from '@/domain/settings';
import type { Envelope, Receipt } from '@/domain/submissions';
import { DAY } from '@/domain/time';

import type { Callers } from '../common/caller';
import { type Condition, storeSubmission } from '../submissions/storeSubmission';
import { queryRequestsByPhone } from './queryRequestsByPhone';

interface NewRequest {
  kind: RequestKind;
  input: Applicant & Envelope;
  caller: Callers['anyone'];
  /** A sponsor that the server vouches for. It replaces whatever ID was typed. */
  sponsor?: { uid: string; partnerId: string; invitationId: string | null };
  conditions?: Condition[];
}

const noPendingTwin =
  (kind: RequestKind, phone: string): Condition =>
  async (transaction, now) => {
    const twins = queryRequestsByPhone(phone)
      .where('kind', '==', kind)
      .where('status', '==', 'pending')
      .where('createdAt', '>', Timestamp.fromMillis(now.toMillis() - DAY));
    return (await transaction.get(twins.limit(1))).empty ? null : 'duplicateRequest';
  };

/** The one way in for a registration request, from the app's forms and from the invitation page. */
export function storeRequest(team: Team, request: NewRequest): Promise<Receipt> {
  const { kind, input, caller, sponsor, conditions = [] } = request;
  const { applicantName, phone, email, country, city } = input;
  const { uid } = caller;
  const attested = kind === 'firstLine';
  return storeSubmission(team, {
    collection: 'registrationRequests',
    envelope: input,
    caller,
    consent: { purpose: kind, subject: uid && !attested ? { uid } : { phone, attestedBy: uid } },
    conditions: [...conditions, noPendingTwin(kind, phone)],
    fields: {
      kind,
      applicantName,
      nameKeys: nameKeys(applicantName),
      phone,
      email,
      country,
      city,
      sponsorPartnerId: sponsor?.partnerId ?? input.sponsorPartnerId,
      sponsorUid: sponsor?.uid ?? null,
      invitationId: sponsor?.invitationId ?? null,
      consentAttested: attested,
      link: null,
    },
  });
}
