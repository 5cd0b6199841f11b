import type { RefusalReason } from '@/domain/refusals';
import { tieIdSchema } from '@/domain/team/contracts';

import { type Callable, callable } from '../common/callable';
import { db } from '../common/firebase';
import { refusal } from '../common/refusal';
import { isUplineOf, linkAccount, readSponsorships } from './ties';

export const confirmSponsor = (): Callable<'confirmSponsor'> =>
  callable({
    name: 'confirmSponsor',
    access: 'partner',
    schema: tieIdSchema,
    handle: async ({ id }, { user }) => {
      const refused = await db().runTransaction<RefusalReason | null>(async (transaction) => {
        const sponsorships = await readSponsorships(user.phone, transaction);
        const offer = sponsorships.find((sponsorship) => sponsorship.id === id);
        if (!offer) return 'notFound';
        const current = sponsorships.find(({ status }) => status === 'joined');
        if (current) return current.id === id ? null : 'alreadySponsored';
        if (await isUplineOf(transaction, user.id, offer.sponsorUid)) return 'sponsorCycle';
        linkAccount(transaction, id, user);
        return null;
      });
      if (refused) throw refusal(refused);
      return null;
    },
  });
