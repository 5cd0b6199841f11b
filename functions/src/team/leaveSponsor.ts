import { tieIdSchema } from '@/domain/team/contracts';

import { type Callable, callable } from '../common/callable';
import { db } from '../common/firebase';
import { readSponsorships, removeTie } from './ties';

/** Declines a sponsor, or removes a confirmed one. An id that is not the caller's, or is gone, changes nothing. */
export const leaveSponsor = (): Callable<'leaveSponsor'> =>
  callable({
    name: 'leaveSponsor',
    access: 'partner',
    schema: tieIdSchema,
    handle: ({ id }, { user }) =>
      db().runTransaction(async (transaction) => {
        const sponsorships = await readSponsorships(user.phone, transaction);
        if (sponsorships.some((one) => one.id === id)) removeTie(transaction, id);
        return null;
      }),
  });
