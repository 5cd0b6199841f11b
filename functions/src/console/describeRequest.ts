import { type RequestPeople, requestIdSchema } from '@/domain/console/contracts';
import type { RegistrationRequest } from '@/domain/requests/request';

import { type Callable, callable } from '../common/callable';
import { entityOf } from '../common/firebase';
import { refusal } from '../common/refusal';
import { findPerson } from './findPerson';
import { findRequest, requestAt } from './findRequest';
import { soleActionRecord, type SupportAction } from './supportActions';

async function findDecision({ id, status }: RegistrationRequest): Promise<RequestPeople['decision']> {
  const record = entityOf<SupportAction>(await soleActionRecord(requestAt(id)).get());
  return record?.action === status ? { agent: await findPerson(record.agentUid), at: record.at } : null;
}

export const describeRequest = (): Callable<'describeRequest'> =>
  callable({
    name: 'describeRequest',
    access: 'support',
    schema: requestIdSchema,
    handle: async ({ id }) => {
      const request = await findRequest(id);
      if (!request) throw refusal('notFound');
      const [submitter, sponsor, decision] = await Promise.all([
        // The account would give back the name and phone that a withdrawal of consent erased.
        findPerson(request.erasedAt ? null : request.submittedBy),
        findPerson(request.sponsorUid),
        findDecision(request),
      ]);
      return { submitter, sponsor, decision };
    },
  });
