import { sponsoredRequestSchema } from '@/domain/team/contracts';

import { type Callable, callable } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { refusal } from '../common/refusal';
import { asSponsor } from './sponsor';
import { storeSponsoredRequest } from './storeSponsoredRequest';

export const registerToFirstLine = ({ settings }: Dependencies): Callable<'registerToFirstLine'> =>
  callable({
    name: 'registerToFirstLine',
    access: 'partner',
    schema: sponsoredRequestSchema,
    handle: async (input, caller) => {
      const sponsor = asSponsor(caller.user);
      if (!sponsor) throw refusal('partnerIdMissing');
      if (input.phone === caller.user.phone) throw refusal('ownSponsor');
      return storeSponsoredRequest(settings.team, input, caller, { sponsor });
    },
  });
