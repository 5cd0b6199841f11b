import { redeemInvitationSchema } from '@/domain/team/contracts';

import { type Callable, callable } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { refusal } from '../common/refusal';
import { findInvitation } from './invitations';
import { storeSponsoredRequest } from './storeSponsoredRequest';

export const redeemInvitation = ({ settings }: Dependencies): Callable<'redeemInvitation'> =>
  callable({
    name: 'redeemInvitation',
    access: 'session',
    schema: redeemInvitationSchema,
    handle: async (input, caller) => {
      // One that is no longer active goes on: this may be the retry of the request that used it up.
      const invitation = await findInvitation(input.code);
      if (!invitation) throw refusal('invitationExpired');
      return storeSponsoredRequest(settings.team, input, caller, invitation);
    },
  });
