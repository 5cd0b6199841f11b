import { invitationCodeSchema } from '@/domain/team/contracts';
import type { OpenedInvitation } from '@/domain/team/invitation';
import type { User } from '@/domain/user';

import { type Callable, callable } from '../common/callable';
import { refusal } from '../common/refusal';
import { findInvitation } from './invitations';
import { readSponsorships } from './ties';

async function standingOf(user: User, sponsorUid: string): Promise<OpenedInvitation['standing']> {
  if (user.id === sponsorUid) return 'owner';
  const current = (await readSponsorships(user.phone)).find(({ status }) => status === 'joined');
  if (!current) return 'free';
  return current.sponsorUid === sponsorUid ? 'member' : 'sponsored';
}

export const openInvitation = (): Callable<'openInvitation'> =>
  callable({
    name: 'openInvitation',
    access: 'anyone',
    schema: invitationCodeSchema,
    handle: async ({ code }, { user }) => {
      const invitation = await findInvitation(code);
      if (!invitation?.active) throw refusal('invitationExpired');
      const { uid, name, partnerId } = invitation.sponsor;
      return {
        sponsorName: name,
        sponsorPartnerId: partnerId,
        standing: user ? await standingOf(user, uid) : 'free',
      };
    },
  });
