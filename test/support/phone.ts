import { randomInt } from 'node:crypto';

import { type Browser, expect, type Page, test as base } from '@playwright/test';

import { textsIn } from '@/i18n/texts';

import { APP_URL, PORTS } from '../../dev/settings';
import { missingIndex } from './indexes';
import { createSignedInStorageState } from './signedIn';

export interface PhoneOptions {
  /** Starts signed in to this account. */
  account?: { uid: string };
  locale?: 'en' | 'ru';
  width?: number;
  offline?: boolean;
  /** The deep link that starts the app, as a path. */
  path?: string;
  proxyUrl?: string;
  /** Runs before the app loads. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** Chromium itself logs each refused or unreachable request. */
const NETWORK_NOISE = /^Failed to load resource|GL Driver Message|software WebGL/;

function queriesIn(body: string) {
  const messages = body.startsWith('{') ? [body] : [...new URLSearchParams(body).values()];
  return messages
    .filter((message) => message.includes('"structuredQuery"'))
    .map((message) => JSON.parse(message))
    .map((sent) => (sent.addTarget?.query ?? sent.structuredAggregationQuery ?? sent).structuredQuery);
}

async function startPhone(browser: Browser, faults: Set<string>, options: PhoneOptions) {
  const { account, locale = 'en', width = 390, path = '/', prepare } = options;
  const context = await browser.newContext({
    viewport: { width, height: width < 360 ? 640 : 844 },
    locale: locale === 'ru' ? 'ru-RU' : 'en-US',
    timezoneId: 'Europe/Moscow',
    // A page that `setOffline` served does not count as local, and would have to ask to reach the emulators.
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
    proxy: options.proxyUrl ? { server: options.proxyUrl } : undefined,
    storageState: account && (await createSignedInStorageState(account.uid)),
  });
  const address = `2001:db8::${randomInt(0xffff).toString(16)}:${randomInt(0xffff).toString(16)}`;
  await context.route(
    ({ hostname }) => !['localhost', '127.0.0.1', ''].includes(hostname),
    (route) => route.abort(),
  );
  await context.route(
    ({ port }) => port === String(PORTS.functions),
    (route) => route.fallback({ headers: { ...route.request().headers(), 'x-forwarded-for': address } }),
  );
  // Against `npm run dev`, a saved file must not reload the page in the middle of a test.
  await context.routeWebSocket(/\/(hot|message)/, () => {});

  const page = await context.newPage();
  page.on('pageerror', (error) => faults.add(`Uncaught: ${error.message}`));
  page.on('console', (line) => {
    if (['error', 'warning'].includes(line.type()) && !NETWORK_NOISE.test(line.text()))
      faults.add(line.text().slice(0, 500));
  });
  page.on('request', (request) => {
    if (!request.url().includes(`:${PORTS.firestore}/`)) return;
    for (const missing of queriesIn(request.postData() ?? '').map(missingIndex)) {
      if (missing) faults.add(`No index for ${missing}`);
    }
  });

  /** Airplane mode. The app's own files still load, as an installed app's do. */
  const setOffline = async (offline: boolean) => {
    if (offline)
      await context.route(`${APP_URL}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
    await context.setOffline(offline);
  };

  if (options.offline) await setOffline(true);
  await prepare?.(page);
  await page.goto(APP_URL + path);
  return {
    page,
    context,
    setOffline,
    t: textsIn(locale),
    button: (name: string | RegExp) => page.getByRole('button', { name }),
    tab: (name: string | RegExp) => page.getByRole('tab', { name }),
    field: (name: string | RegExp) => page.getByRole('textbox', { name }),
    text: (text: string | RegExp) => page.getByText(text, { exact: true }).filter({ visible: true }),
    /** The state of one of the device's stores. */
    stored: (name: string) =>
      page.evaluate((key) => JSON.parse(localStorage.getItem(key) ?? '{}').state, `zveno.${name}`),
  };
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;

/** Each `openPhone` is a fresh install. A console error or warning, or a query with no index, fails the test. */
export const test = base.extend<{ openPhone: (options?: PhoneOptions) => Promise<Phone> }>({
  openPhone: async ({ browser }, provide) => {
    const faults = new Set<string>();
    await provide((options = {}) => startPhone(browser, faults, options));
    const found = [...faults];
    for (const context of browser.contexts()) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    expect(found).toEqual([]);
  },
});

export { expect };
