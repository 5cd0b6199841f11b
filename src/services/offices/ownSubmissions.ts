import type { OfficeSubmission } from '@/domain/offices/office';
import type { RegistrationRequest } from '@/domain/requests/request';
import type { Watch } from '@/types/live';

import { mergeNewestFirst } from '../mergeNewestFirst';
import { watchOwnRequests } from '../requests';
import { watchOffices } from './offices';

export type OwnSubmission = RegistrationRequest | OfficeSubmission;

/** A person's newest requests and offices as one list. Either kind may fill it, so `count` of each are read. */
export function watchOwnSubmissions(uid: string, count: number): Watch<OwnSubmission[]> {
  return mergeNewestFirst<OwnSubmission>(
    [watchOwnRequests(uid, count), watchOffices({ submittedBy: uid }, count)],
    count,
  );
}
