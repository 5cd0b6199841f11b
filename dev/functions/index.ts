import { createFunctions } from '../../functions/src/createFunctions';
import { createGeocoder } from '../../functions/src/geocoding/geocoder';
import { sampleSettings } from '../settings';
import { mailToInbox, smsToInbox } from './inboxSenders';

// The process that discovers the functions inherits no environment, and would ask Google where it runs.
process.env.METADATA_SERVER_DETECTION = 'none';

export default createFunctions({
  settings: sampleSettings,
  sms: smsToInbox,
  mail: mailToInbox,
  geocoder: createGeocoder(sampleSettings),
});
