import {
  type CountryCode,
  getCountryCallingCode,
  isSupportedCountry,
  parseDigits,
  parsePhoneNumberFromString,
  type PhoneNumber,
  validatePhoneNumberLength,
} from 'libphonenumber-js/max';

import type { FieldFault, Reading } from './fieldFaults';
import { cleanLine } from './text';

const HOME_COUNTRY = 'RU';
/** E.164's 15 digits behind the longest exit code, 810. */
const MOST_DIGITS = 18;
const SHORTEST_BARE_INTERNATIONAL = 11;
/** Ukraine, the Caucasus and Central Asia: likelier here than a Russian number two digits too long. */
const NEIGHBOURS_NUMBER = /^(380|99[24568])\d{9}$/;
const RUSSIAN_MOBILE = /^[78]9\d{9}$/;

function validNumber(text: string, country?: CountryCode): PhoneNumber | undefined {
  const number = parsePhoneNumberFromString(text, country);
  return number?.isValid() ? number : undefined;
}

export function isMobile(e164: string): boolean {
  return validNumber(e164)?.getType()?.includes('MOBILE') ?? false;
}

/**
 * Digits with no plus that are no national number. A national one with a digit too many often spells
 * a foreign one (916… is India's), so only a mobile number that no such slip explains is taken.
 */
function foreignNumber(digits: string, country: CountryCode): PhoneNumber | undefined {
  if (digits.startsWith('00')) return validNumber(`+${digits.slice(2)}`);
  if (digits.length < SHORTEST_BARE_INTERNATIONAL || !isMobile(`+${digits}`)) return undefined;
  const slip = [1, 2].some((extra) => validNumber(digits.slice(0, -extra), country));
  return slip && !NEIGHBOURS_NUMBER.test(digits) ? undefined : validNumber(`+${digits}`);
}

function lengthFault(dialled: string, country: CountryCode): FieldFault {
  // The metadata allows rare 14-digit numbers under +7, and reads a trunk 8 as a digit of a short one.
  const underSeven = /^\+7/.test(dialled) || (/^\d/.test(dialled) && ['RU', 'KZ'].includes(country));
  if (underSeven) {
    const { length } = dialled.replace(/^\+?[78]/, '');
    if (length === 10) return 'phoneInvalid';
    return length < 10 ? 'phoneShort' : 'phoneLong';
  }
  const verdict = validatePhoneNumberLength(dialled, country);
  if (verdict === 'TOO_SHORT') return 'phoneShort';
  return verdict === 'TOO_LONG' ? 'phoneLong' : 'phoneInvalid';
}

/** Reads a number as someone in `countryCode` would write it, into E.164. */
export function readPhone(typed: string, countryCode: string = HOME_COUNTRY): Reading {
  const country = isSupportedCountry(countryCode) ? countryCode : HOME_COUNTRY;
  const text = cleanLine(typed).normalize('NFKC');
  const digits = parseDigits(text);
  if (digits.length > MOST_DIGITS) return { fault: /\d\D+\d/.test(text) ? 'phoneSeveral' : 'phoneLong' };
  if (/\d[\s,(]*(доб|вн|ext|x|#)\D*\d/i.test(text)) return { fault: 'phoneExtension' };
  if (!digits || /\d[^\d\p{L}]*\p{L}\D*\d/u.test(text)) return { fault: 'phoneInvalid' };

  const usesCallingCode7 = getCountryCallingCode(country) === '7';
  // After a separated prefix, 9 digits are too few, although all 10 can form another valid number.
  if (usesCallingCode7 && digits.length === 10 && /^\D*[78][\s(.-]/.test(text))
    return { fault: 'phoneShort' };
  // A Russian mobile number typed abroad can also form a valid local landline number.
  if (
    RUSSIAN_MOBILE.test(digits) &&
    !/^\D*\+/.test(text) &&
    !isMobile(validNumber(digits, country)?.number ?? '')
  ) {
    return { value: `+7${digits.slice(1)}` };
  }
  // "+8 912…" is the Russian trunk prefix with a stray plus: no country's code is 8 or 89.
  const plus = /^\D*\+(?!8[\s(9-])/.test(text);
  // Where lengths vary, a mobile number behind its own country's code also spells some long landline.
  const international = plus || (digits.startsWith(getCountryCallingCode(country)) && isMobile(`+${digits}`));
  const dialled = international ? `+${digits}` : digits;
  const number =
    validNumber(dialled, country) ?? (international ? undefined : foreignNumber(digits, country));
  return number ? { value: number.number } : { fault: lengthFault(dialled, country) };
}

export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

/** How to show and dial a number. A Russian toll-free one connects only as 8 800. */
export function formatForDialing(e164: string): string {
  return e164.startsWith('+7800') ? e164.replace(/^\+7800(\d{3})(\d{2})/, '8 800 $1-$2-') : formatPhone(e164);
}

export function dialUrl(e164: string): string {
  return `tel:${formatForDialing(e164).replace(/[^\d+]/g, '')}`;
}
