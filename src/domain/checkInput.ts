import { ValidationError } from 'yup';

/** The part of a yup object schema that checking needs. */
export interface InputSchema<Input> {
  fields: object;
  validateSync(value: unknown, options: { abortEarly: boolean; stripUnknown: boolean }): Input;
}

export type Checked<Input> =
  { input: Input; faults?: undefined } | { input?: undefined; faults: Record<string, string> };

/** The cleaned input, or each refused field with its first fault. */
export function checkInput<Input>(schema: InputSchema<Input>, typed: object): Checked<Input> {
  // yup takes a key such as "constructor" for a field of its own, and crashes on it.
  const known = Object.entries(typed).filter(([key]) => Object.hasOwn(schema.fields, key));
  try {
    return {
      input: schema.validateSync(Object.fromEntries(known), { abortEarly: false, stripUnknown: true }),
    };
  } catch (error) {
    // Casting also throws on JSON that shadows a built-in method, such as { "toString": 1 }.
    if (!ValidationError.isError(error)) return { faults: { input: 'invalid' } };
    const faults: Record<string, string> = {};
    // yup's own messages quote the value, so only a fault's key is passed on.
    for (const { path, message } of error.inner) {
      faults[path || 'input'] ??= /^\w+$/.test(message) ? message : 'invalid';
    }
    return { faults };
  }
}
