import { uidSchema } from '@/domain/accounts/contracts';

import { type Callable, callable } from '../common/callable';
import { findUser } from './findPerson';

/** The rules do not let support read `users`. The phone is null for a guest. */
export const getAccountPhone = (): Callable<'getAccountPhone'> =>
  callable({
    name: 'getAccountPhone',
    access: 'support',
    schema: uidSchema,
    handle: async ({ uid }) => ({ phone: (await findUser(uid))?.phone ?? null }),
  });
