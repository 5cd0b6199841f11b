import { object } from 'yup';

import { type Callable, callable } from '../common/callable';

/** Lets a device with a wrong clock show expiry and waiting times correctly. */
export const getServerTime = (): Callable<'getServerTime'> =>
  callable({
    name: 'getServerTime',
    access: 'anyone',
    schema: object({}),
    handle: async () => ({ now: Date.now() }),
  });
