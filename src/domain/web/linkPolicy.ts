import { schemeOf } from './address';

type LinkVerdict =
  | { action: 'load' | 'block' }
  /** Phones refuse plain http in a web view, so the page is tried over https. */
  | { action: 'upgrade'; url: string }
  | { action: 'handOff'; url: string }
  | { action: 'ask'; url: string; fallback: string | null };

/** These mean something only inside a page, or reach the device's own files. */
const NEVER_HANDED_OFF = ['', 'file', 'content', 'javascript', 'data', 'blob', 'about', 'intent'];
const IN_FRAMES = ['https', 'http', 'about', 'blob', 'data'];
/** Their apps do nothing until the person presses a button there. */
const EVERYDAY = ['tel', 'mailto', 'sms'];

export function mayLeaveApp(url: string): boolean {
  return !NEVER_HANDED_OFF.includes(schemeOf(url));
}

/** Android's intent://pay/1#Intent;scheme=bank;S.browser_fallback_url=…;end, which openURL cannot open. */
function judgeIntent(url: string): LinkVerdict {
  const [target = '', extras = ''] = url.slice(url.indexOf(':') + 1).split('#Intent;');
  const fields = new URLSearchParams(extras.replace(/[&+]/g, encodeURIComponent).replaceAll(';', '&'));
  const offered = fields.get('S.browser_fallback_url');
  const fallback = offered && schemeOf(offered) === 'https' ? offered : null;
  const appUrl = `${fields.get('scheme') ?? ''}:${target}`;
  if (mayLeaveApp(appUrl)) return { action: 'ask', url: appUrl, fallback };
  return fallback ? { action: 'upgrade', url: fallback } : { action: 'block' };
}

/** What to do with an address that a page wants to go to. Android waits only 250 ms for this answer. */
export function judgeLink(url: string, isTopFrame: boolean): LinkVerdict {
  const scheme = schemeOf(url);
  if (!isTopFrame) return { action: IN_FRAMES.includes(scheme) ? 'load' : 'block' };
  if (scheme === 'https' || scheme === 'blob' || scheme === 'about') return { action: 'load' };
  if (scheme === 'http') return { action: 'upgrade', url: url.replace(/^[^:]*/, 'https') };
  if (scheme === 'intent') return judgeIntent(url);
  if (!mayLeaveApp(url)) return { action: 'block' };
  return EVERYDAY.includes(scheme) ? { action: 'handOff', url } : { action: 'ask', url, fallback: null };
}
