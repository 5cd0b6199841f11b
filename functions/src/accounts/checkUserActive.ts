import { uidSchema } from '@/domain/accounts/contracts';

import { type Callable, callable } from '../common/callable';
import { auth } from '../common/firebase';

/** Lets a device whose session did not restore distinguish a deleted user from an Auth outage. */
export const checkUserActive = (): Callable<'checkUserActive'> =>
  callable({
    name: 'checkUserActive',
    access: 'anyone',
    schema: uidSchema,
    handle: async ({ uid }) => {
      const { users } = await auth().getUsers([{ uid }]);
      return { isActive: users.some(({ disabled }) => !disabled) };
    },
  });
