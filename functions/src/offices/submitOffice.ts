import { detailsOf } from '@/domain/map/centre';
import { countryAt } from '@/domain/map/towns';
import { submitOfficeSchema } from '@/domain/offices/contracts';

import { type Callable, callable } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { storeSubmission } from '../submissions/storeSubmission';

export const submitOffice = ({ settings }: Dependencies): Callable<'submitOffice'> =>
  callable({
    name: 'submitOffice',
    access: 'session',
    schema: submitOfficeSchema,
    handle: (input, caller) => {
      const details = detailsOf({
        ...input,
        ...input.pin,
        countryCode: countryAt(input.pin),
        phone: null,
        hours: null,
      });
      return storeSubmission(settings.team, {
        collection: 'officeSubmissions',
        envelope: input,
        caller,
        consent: { purpose: 'office', subject: { uid: caller.uid } },
        fields: { ...details, centreId: null },
      });
    },
  });
