import { defineSecret } from 'firebase-functions/params';

import type { Settings } from '@/domain/settings';

import { createFunctions } from './createFunctions';
import { httpSms } from './delivery/httpSms';
import { smtpMail } from './delivery/smtpMail';
import { createGeocoder } from './geocoding/geocoder';

/** Put in by `npm run build:functions`. */
declare const BUILD_SETTINGS: Settings;

const smsUrl = defineSecret('SMS_URL');
const smtpUrl = defineSecret('SMTP_URL');

export default createFunctions(
  {
    settings: BUILD_SETTINGS,
    // A secret has a value only while a function runs.
    sms: httpSms(() => smsUrl.value()),
    mail: smtpMail(() => smtpUrl.value(), BUILD_SETTINGS.mailFrom),
    geocoder: createGeocoder(BUILD_SETTINGS),
  },
  { secrets: [smsUrl, smtpUrl] },
);
