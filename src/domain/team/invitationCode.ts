/** No 0, O, 1, I or L. */
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const CODE_LENGTH = 10;
/** The most that is read of what stands in a link in place of a code. */
export const LONGEST_LINK_CODE = 64;

const WELL_FORMED = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);
const IN_LINK = new RegExp(`/invite/(\\w{1,${LONGEST_LINK_CODE}})`, 'i');

// Someone with a Russian keyboard types the letters that look the same.
const CYRILLIC_TWINS = 'АВЕКМНРСТУХЗ';
const LATIN_TWINS = 'ABEKMHPCTYX3';

export const invitationPath = (code: string): string => `/invite/${code}`;

/** What an invitation link carries as its code, which a messenger may have cut short. */
export function codeInLink(link: string): string | null {
  return IN_LINK.exec(link)?.[1] ?? null;
}

type CodeFault = 'length' | 'alphabet';
type CodeReading = { code: string; fault?: undefined } | { code?: undefined; fault: CodeFault };

/** Reads a code typed in any case or spacing, or pasted with its link or the whole message. */
export function readCode(typed: string): CodeReading {
  const characters = (codeInLink(typed) ?? typed)
    .normalize('NFKC')
    .toUpperCase()
    .match(/[\p{L}\p{N}]/gu);
  if (characters?.length !== CODE_LENGTH) return { fault: 'length' };
  const code = characters.map((one) => LATIN_TWINS[CYRILLIC_TWINS.indexOf(one)] ?? one).join('');
  return WELL_FORMED.test(code) ? { code } : { fault: 'alphabet' };
}
