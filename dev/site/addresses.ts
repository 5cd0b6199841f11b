import { SITE_URL } from '../settings';

/** Where the dev site serves an https://….example address. Null for any other. */
export function localAddress(url: string): string | null {
  const [, host, rest] = /^https:\/\/([\w.-]+\.example)([/?#].*)?$/.exec(url) ?? [];
  return host ? `${SITE_URL}/sites/${host}${rest ?? '/'}` : null;
}

/** The status by which the dev site plays a bad certificate, which plain http cannot have. */
export const BAD_CERTIFICATE = 526;

/** What a sample page tells the frame that it stands in. */
export interface PageMessage {
  kind: 'link' | 'window';
  url: string;
}
