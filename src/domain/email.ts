import type { FieldFault, Reading } from './fieldFaults';
import { cleanLine } from './text';

const LOCAL_PART = /^[\p{L}\p{N}!#$%&'*+/=?^_`{|}~.-]{1,64}$/u;
const DOMAIN_LABEL = /^(?!-)[\p{L}\p{N}-]{1,63}$/u;
const ZONE = /^(\p{L}{2,}|xn--[a-z0-9-]+)$/u;

// A Cyrillic "а" in "mail.ru" looks right and never arrives.
const mixesAlphabets = (word: string): boolean => /[a-z]/.test(word) && /[а-яё]/.test(word);

function faultOf(address: string): FieldFault | null {
  if (/@.*[\s,;].*@/.test(address)) return 'emailSeveral';
  const [local, domain, ...rest] = address.split('@');
  if (!local || !domain || rest.length > 0) return 'emailInvalid';
  if (address.includes(',')) return 'emailComma';
  if (address.includes(' ')) return 'emailSpace';
  if (/^\.|\.\.|\.@|@\./.test(address)) return 'emailDots';
  const labels = domain.split('.');
  if (labels.length < 2) return 'emailNoZone';
  if ([local, domain].some(mixesAlphabets)) return 'emailMixedAlphabets';
  const wellFormed =
    LOCAL_PART.test(local) &&
    labels.every((label) => DOMAIN_LABEL.test(label) && !label.endsWith('-')) &&
    ZONE.test(labels.at(-1) ?? '');
  return wellFormed ? null : 'emailInvalid';
}

/** Reads an address, also when it was copied as a link, as "Name <address>" or from a sentence's end. */
export function readEmail(typed: string): Reading {
  const address = cleanLine(typed)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^[^<@]*<([^>]*)>$/, '$1')
    .replace(/^mailto:|[.,;]$/g, '');
  const fault = faultOf(address);
  return fault ? { fault } : { value: address };
}
