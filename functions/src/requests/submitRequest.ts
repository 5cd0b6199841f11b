import { submitRequestSchema } from '@/domain/requests/contracts';

import { type Callable, callable } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { storeRequest } from './storeRequest';

export const submitRequest = ({ settings }: Dependencies): Callable<'submitRequest'> =>
  callable({
    name: 'submitRequest',
    access: 'session',
    schema: submitRequestSchema,
    handle: (input, caller) => storeRequest(settings.team, { kind: input.kind, input, caller }),
  });
