import type { CallableName } from '@/domain/callables';

import type { Callable } from './callable';

/** A subject's functions by deployed name: each callable of its contract, and any triggers beside them. */
export type FunctionsFor<Contract> = { [Name in keyof Contract & CallableName]: Callable<Name> } & Record<
  string,
  object
>;
