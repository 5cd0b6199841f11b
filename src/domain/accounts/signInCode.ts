import { MINUTE, SECOND } from '../time';

export const CODE_LENGTH = 6;
export const CODE_LIFE = 5 * MINUTE;
export const TRIES_PER_CODE = 5;
export const RESEND_AFTER = 60 * SECOND;

export const SIGN_IN_CAPS = {
  codesADayPerPhone: 10,
  wrongGuessesADayPerPhone: 15,
  /** Generous, since a whole seminar may share one address. */
  codesADayPerAddress: 200,
  /** Bounds the SMS bill. Phones that have an account are spared, so a flood locks no partner out. */
  codesAnHourToNewPhones: 300,
} as const;

const WHOLE_CODE = /(?:^|\D)(\d{3}[\s-]?\d{3})(?!\d)/;

/** The digits typed so far. A pasted code, alone or in its message, replaces those that were there `before`. */
export function readCode(typed: string, before: string): string {
  const text = typed.normalize('NFKC');
  const added = text.startsWith(before) ? text.slice(before.length) : text;
  const [, whole = text] = WHOLE_CODE.exec(added) ?? WHOLE_CODE.exec(text) ?? [];
  return whole.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
