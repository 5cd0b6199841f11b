import type { Reading } from './fieldFaults';
import { cleanLine } from './text';

const SCHEME = /^([a-z][a-z0-9+-]*):(?!\d)/i;
// No user name before the host: "https://company.example@other.example" opens the other site.
const HTTPS_ADDRESS = /^https:\/\/((?:[\p{L}\p{N}-]+\.)+\p{L}[\p{L}\p{N}-]+(?::\d{1,5})?)([/?#]\S*)?$/iu;

/** Reads a web address. One typed without a scheme is taken as https, and any other scheme is refused. */
export function readHttpsUrl(typed: string): Reading {
  const text = cleanLine(typed);
  const scheme = SCHEME.exec(text)?.[1]?.toLowerCase();
  if (scheme && scheme !== 'https') return { fault: 'urlNotHttps' };
  const [, host, rest = ''] = HTTPS_ADDRESS.exec(scheme ? text : `https://${text}`) ?? [];
  return host ? { value: `https://${host.toLowerCase()}${rest}` } : { fault: 'urlInvalid' };
}
