import type { Settings } from '@/domain/settings';

import type { MailSender, SmsSender } from '../delivery/senders';
import type { Geocoder } from '../geocoding/geocoder';

/** What an entry hands to `createFunctions`. */
export interface Dependencies {
  settings: Settings;
  sms: SmsSender;
  mail: MailSender;
  geocoder: Geocoder;
}
