import { placeIdSchema } from '@/domain/offices/contracts';

import { type Callable, callable } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { changeCentre } from './changeCentre';

export const removeCentre = ({ settings }: Dependencies): Callable<'removeCentre'> =>
  callable({
    name: 'removeCentre',
    access: 'support',
    schema: placeIdSchema,
    handle: ({ id }, { uid }) => changeCentre(settings.team, uid, id, null),
  });
