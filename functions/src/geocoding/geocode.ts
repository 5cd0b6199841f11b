import { addressSchema } from '@/domain/offices/contracts';
import { ATTEMPTS_AN_HOUR_PER_ADDRESS } from '@/domain/submissions';

import { type Callable, callable } from '../common/callable';
import { allowAttempt } from '../common/counters';
import type { Dependencies } from '../common/dependencies';
import { refusal } from '../common/refusal';

/** It comes before a guest's first submission, so it needs no session. It stores no address. */
export const geocode = ({ geocoder }: Dependencies): Callable<'geocode'> =>
  callable({
    name: 'geocode',
    access: 'anyone',
    schema: addressSchema,
    handle: async ({ address }, caller) => {
      if (!(await allowAttempt('geocode', caller.address, ATTEMPTS_AN_HOUR_PER_ADDRESS)))
        throw refusal('tooManyAttempts');
      return geocoder(address);
    },
  });
