import { deleteAccountSchema } from '@/domain/accounts/contracts';

import { type Callable, callable } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { refusal } from '../common/refusal';
import { erasePerson } from './erasePerson';
import { erasePhone } from './erasePhone';

export const deleteAccount = ({ settings: { team } }: Dependencies): Callable<'deleteAccount'> =>
  callable({
    name: 'deleteAccount',
    // A repeat after a lost reply comes from an account that is gone, which `session` would refuse.
    access: 'anyone',
    schema: deleteAccountSchema,
    handle: async (_, { uid, user }) => {
      if (!uid) throw refusal('noSession');
      // An account has proved its phone, so what others sent about that phone goes too.
      await (user ? erasePhone(team, user.phone) : erasePerson(team, uid));
      return null;
    },
  });
