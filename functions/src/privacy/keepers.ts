import type { Team } from '@/domain/settings';

import { businessChatKeeper } from '../businessChats/personalData';
import { chatKeeper } from '../chat/personalData';
import type { PersonalDataKeeper } from '../common/personalData';
import { consentKeeper } from '../consent/personalData';
import { consoleKeeper } from '../console/personalData';
import { officeKeeper } from '../offices/personalData';
import { requestKeeper } from '../requests/personalData';
import { teamKeeper } from '../team/personalData';

/** Everyone who holds personal data. Consent is first: once it is gone, the rules let no new message in. */
export function keepers(team: Team): PersonalDataKeeper[] {
  return [
    consentKeeper,
    consoleKeeper,
    teamKeeper,
    requestKeeper(team),
    officeKeeper(team),
    chatKeeper,
    businessChatKeeper,
  ];
}
