import { detailsOf } from '@/domain/map/centre';
import { editSchema } from '@/domain/offices/contracts';

import { type Callable, callable } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { changeCentre } from './changeCentre';

export const saveCentre = ({ settings }: Dependencies): Callable<'saveCentre'> =>
  callable({
    name: 'saveCentre',
    access: 'support',
    schema: editSchema,
    handle: (input, { uid }) =>
      changeCentre(settings.team, uid, input.id, detailsOf({ ...input, ...input.pin })),
  });
