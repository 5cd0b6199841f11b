import type { Team } from '@/domain/settings';

import type { PersonalDataKeeper } from '../common/personalData';
import { submissionKeeper } from '../submissions/personalData';

/** A centre made of an approved office is public and names nobody, so it stays. */
export function officeKeeper(team: Team): PersonalDataKeeper {
  return submissionKeeper(team, {
    collection: 'officeSubmissions',
    blank: {
      name: '',
      address: '',
      countryCode: '',
      lat: 0,
      lng: 0,
      phone: null,
      hours: null,
      centreId: null,
    },
  });
}
