import { type CallableFunction, type CallableOptions, onCall } from 'firebase-functions/https';

import type { CallableName, InputOf, OutputOf } from '@/domain/callables';
import { checkInput, type InputSchema } from '@/domain/checkInput';

import { type Access, admit, type Callers } from './caller';
import { refusal } from './refusal';

const MAX_INPUT_CHARACTERS = 32_000;

export type Callable<Name extends CallableName> = CallableFunction<unknown, Promise<OutputOf<Name>>>;

interface Definition<Name extends CallableName, Level extends Access> {
  name: Name;
  access: Level;
  schema: InputSchema<InputOf<Name>>;
  options?: CallableOptions<unknown>;
  handle: (input: InputOf<Name>, caller: Callers[Level]) => Promise<OutputOf<Name>>;
}

export function readInput<Input>(schema: InputSchema<Input>, data: unknown): Input {
  if (JSON.stringify(data).length > MAX_INPUT_CHARACTERS) throw refusal('inputTooLarge');
  if (typeof data !== 'object' || data === null || Array.isArray(data)) throw refusal('invalidInput');
  const checked = checkInput(schema, data);
  if (!checked.faults) return checked.input;
  const faults = Object.values(checked.faults);
  const consentFault = (['consentMissing', 'consentOutdated'] as const).find((one) => faults.includes(one));
  throw refusal(consentFault ?? 'invalidInput', { fields: checked.faults });
}

/** A callable whose handler sees only an admitted caller and cleaned input. */
export function callable<Name extends CallableName, Level extends Access>({
  access,
  schema,
  options = {},
  handle,
}: Definition<Name, Level>): Callable<Name> {
  return onCall<unknown, Promise<OutputOf<Name>>>(options, async (request) => {
    const caller = await admit(access, request);
    return handle(readInput(schema, request.data ?? {}), caller);
  }) as Callable<Name>;
}
