import { isSupportedCountry } from 'libphonenumber-js/max';
import { boolean, type BooleanSchema, string, type StringSchema } from 'yup';

import { readEmail } from './email';
import type { Reading } from './fieldFaults';
import { readPhone } from './phone';
import { cleanLine, cleanText } from './text';
import { readHttpsUrl } from './url';

export const MAX_LENGTH = { name: 100, city: 100, phone: 60, email: 254, partnerId: 32, url: 2000 } as const;

/** Room for the spaces and marks that cleaning removes. Longer text is refused unread. */
const UNTIDY_FACTOR = 2;

/** A required text whose cast value is what `read` makes of it. A number or a list is never taken as text. */
function typedField(max: number, read: (typed: string) => Reading): StringSchema<string> {
  const readWithin = (typed: string): Reading => {
    if (typed.length > max * UNTIDY_FACTOR) return { fault: 'tooLong' };
    if (!cleanText(typed)) return { value: '' };
    const reading = read(typed);
    return (reading.value ?? '').length > max ? { fault: 'tooLong' } : reading;
  };
  return string()
    .transform((_, typed: unknown) =>
      typeof typed === 'string' ? (readWithin(typed).value ?? typed) : typed,
    )
    .typeError('invalid')
    .required('required')
    .test('readable', (value, { createError }) => {
      const fault = value ? readWithin(value).fault : undefined;
      return fault ? createError({ message: fault }) : true;
    });
}

/** Lets a field stay empty, which is stored as null. */
export function optional(field: StringSchema<string>): StringSchema<string | null, object, null, 'd'> {
  return field
    .notRequired()
    .defined()
    .transform((value: unknown) => (value === '' ? null : value))
    .default(null);
}

function readName(typed: string): Reading {
  const value = cleanLine(typed);
  return /\p{L}/u.test(value) ? { value } : { fault: 'needsLetters' };
}

function readPartnerId(typed: string): Reading {
  const value = cleanLine(typed)
    .replace(/^(№|#|(id|no)[\s:.№#]+)/i, '')
    .normalize('NFKC')
    .replace(/\p{Pd}/gu, '-')
    .replaceAll(' ', '')
    .toUpperCase();
  const isValid = /^[\p{L}\p{N}][\p{L}\p{N}-]*$/u.test(value) && /\d/.test(value);
  return isValid ? { value } : { fault: 'partnerIdInvalid' };
}

export const lineField = (max: number): StringSchema<string> =>
  typedField(max, (typed) => ({ value: cleanLine(typed) }));
export const paragraphsField = (max: number): StringSchema<string> =>
  typedField(max, (typed) => ({ value: cleanText(typed) }));
export const nameField = (max: number = MAX_LENGTH.name): StringSchema<string> => typedField(max, readName);
export const emailField = (): StringSchema<string> => typedField(MAX_LENGTH.email, readEmail);
export const partnerIdField = (): StringSchema<string> => typedField(MAX_LENGTH.partnerId, readPartnerId);
export const httpsUrlField = (): StringSchema<string> => typedField(MAX_LENGTH.url, readHttpsUrl);
export const phoneField = (country?: string): StringSchema<string> =>
  typedField(MAX_LENGTH.phone, (typed) => readPhone(typed, country));

const exactText = (): StringSchema<string> => string().strict().typeError('invalid').required('required');

export const countryField = (): StringSchema<string> =>
  exactText().test('country', 'invalid', (code) => !code || isSupportedCountry(code));

export const choiceField = <Choice extends string>(choices: readonly Choice[]): StringSchema<Choice> =>
  exactText().oneOf(choices, 'invalid') as StringSchema<Choice>;

/** A uid, a key or a document id: safe as one segment of a Firestore path. */
export const idField = (): StringSchema<string> =>
  exactText().matches(/^[A-Za-z0-9][\w-]{0,127}$/, 'invalid');

export const tickField = (): BooleanSchema<boolean> =>
  boolean().strict().typeError('consentMissing').required('consentMissing').oneOf([true], 'consentMissing');
