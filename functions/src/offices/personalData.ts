import type { Team } from '@/domain/settings';

import type { PersonalDataKeeper } from '../common/personalData';
import { submissionKeeper } from '../submissions/personalData';

export function officeKeeper(team: Team): PersonalDataKeeper {
  return submissionKeeper(team, { collection: 'officeSubmissions', blank: {} });
}
