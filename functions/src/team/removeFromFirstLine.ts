import { tieIdSchema } from '@/domain/team/contracts';

import { type Callable, callable } from '../common/callable';
import { db } from '../common/firebase';
import { removeTie } from './ties';

/** A forwarded link can bring a stranger. An id that is not the caller's, or is gone, changes nothing. */
export const removeFromFirstLine = (): Callable<'removeFromFirstLine'> =>
  callable({
    name: 'removeFromFirstLine',
    access: 'partner',
    schema: tieIdSchema,
    handle: ({ id }, { uid }) =>
      db().runTransaction(async (transaction) => {
        const person = await transaction.get(db().doc(`firstLine/${id}`));
        if (person.get('sponsorUid') === uid) removeTie(transaction, id);
        return null;
      }),
  });
