import { SECOND } from '@/domain/time';

import { DeliveryTimeoutError, type Sms, type SmsSender } from './senders';

/** Shorter than the app's timeout for a callable. */
const DEFAULT_TIMEOUT_MS = 10 * SECOND;

function requestFor(template: string, { to, text }: Sms): Request {
  const address = template
    .trim()
    .replaceAll('{to}', encodeURIComponent(to))
    .replaceAll('{text}', encodeURIComponent(text));
  if (
    !/^https?:/i.test(address) ||
    !URL.canParse(address) ||
    !template.includes('{to}') ||
    !template.includes('{text}')
  ) {
    throw new Error('The secret SMS_URL is not an http(s) address with {to} and {text}');
  }
  const url = new URL(address);
  // fetch takes no address with a user name in it.
  const login = Buffer.from(decodeURIComponent(`${url.username}:${url.password}`)).toString('base64');
  const headers = new Headers(url.username ? { authorization: `Basic ${login}` } : {});
  return new Request(url.origin + url.pathname + url.search, { headers, redirect: 'manual' });
}

/** Sends by a GET to the operator's gateway. No error quotes the address, which holds a key and the text. */
export function httpSms(template: () => string, timeoutMs: number = DEFAULT_TIMEOUT_MS): SmsSender {
  return async (sms) => {
    const reply = await fetch(requestFor(template(), sms), { signal: AbortSignal.timeout(timeoutMs) }).catch(
      ({ name, cause }: Error & { cause?: { code?: string } }) => {
        if (name === 'TimeoutError')
          throw new DeliveryTimeoutError(`The SMS gateway did not respond within ${timeoutMs} ms`);
        throw new Error(`The SMS gateway is unreachable (${cause?.code ?? name})`);
      },
    );
    await reply.body?.cancel();
    if (!reply.ok) throw new Error(`The SMS gateway answered ${reply.status}`);
  };
}
