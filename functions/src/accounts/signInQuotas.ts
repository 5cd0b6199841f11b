import { SIGN_IN_CAPS } from '@/domain/accounts/signInCode';
import type { Team } from '@/domain/settings';
import { calendarDay } from '@/domain/time';

import { hourOf, type Quota } from '../common/counters';

type DailyCap = Exclude<keyof typeof SIGN_IN_CAPS, 'codesAnHourToNewPhones'>;

export function dailyQuota({ timeZone }: Team, cap: DailyCap, owner: string): Quota {
  return { key: [cap, owner, calendarDay(Date.now(), timeZone)], limit: SIGN_IN_CAPS[cap] };
}

export function newPhonesQuota(): Quota {
  return { key: ['codesToNewPhones', hourOf(Date.now())], limit: SIGN_IN_CAPS.codesAnHourToNewPhones };
}
