import { object } from 'yup';

import { type Callable, callable } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { moveGuests } from './moveGuests';

export const adoptGuestData = ({ settings }: Dependencies): Callable<'adoptGuestData'> =>
  callable({
    name: 'adoptGuestData',
    access: 'partner',
    schema: object({}),
    handle: async (_, { uid }) => {
      await moveGuests(settings.team, uid);
      return null;
    },
  });
