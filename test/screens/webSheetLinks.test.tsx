import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { commands, emit, load, nativeView, openSheet, request, START } from './support/webView';

const press = (name: string) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const loadedInSheet = () =>
  commands.injectJavaScript.mock.calls.map(([, script]) => JSON.parse(/\((.*)\)/.exec(script)[1]));
const INTENT =
  'intent://pay/1#Intent;scheme=examplebank;S.browser_fallback_url=https%3A%2F%2Fshop.example%2Fpay;end';

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  test.each(['tel:88001234567', 'mailto:help@company.example'])(
    '%s passes the library’s whitelist and opens its app',
    async (url) => {
      const { parts } = openSheet(platform);
      expect(await request(url)).toBe(false);
      expect(parts.openUrl.mock.calls).toEqual([[url]]);
    },
  );

  test.each(['file:///a', 'content://a', 'javascript:a()', 'data:text/html,a'])(
    '%s goes nowhere, from a link or a new window',
    async (url) => {
      const { parts } = openSheet(platform);
      expect(await request(url)).toBe(false);
      await emit('onOpenWindow', { targetUrl: url });
      expect([parts.openUrl.mock.calls, loadedInSheet()]).toEqual([[], []]);
      expect(screen.queryByText('Open another app?')).toBeNull();
    },
  );

  test('an unknown app opens only after a yes, and the page stays mounted', async () => {
    const { parts } = openSheet(platform);
    const view = nativeView().instance;
    await request('bank100://pay');
    await press('Cancel');
    expect(parts.openUrl).not.toHaveBeenCalled();
    await request('bank100://pay');
    await request('other://swap');
    await press('Open');
    expect(parts.openUrl.mock.calls).toEqual([['bank100://pay']]);
    expect(nativeView().instance).toBe(view);
  });

  test('a new window loads in the sheet, with its address kept as text', async () => {
    const { parts } = openSheet(platform);
    const targetUrl = 'https://company.example/?q=");alert(1);("';
    expect(nativeView().props.hasOnOpenWindowEvent).toBe(true);
    await emit('onOpenWindow', { targetUrl });
    expect([loadedInSheet(), parts.openUrl.mock.calls]).toEqual([[targetUrl], []]);
  });

  test('the host, Share and Open externally follow the page, while the source stays', async () => {
    const { parts } = openSheet(platform);
    await load('https://pay.bank.example/order/7');
    await press('Open externally');
    await press('Share');
    expect(screen.getByText('pay.bank.example')).toBeOnTheScreen();
    expect([...parts.openUrl.mock.calls, ...parts.share.mock.calls].flat()).toEqual(
      Array(2).fill('https://pay.bank.example/order/7'),
    );
    expect(nativeView().props.newSource.uri).toBe(START);
  });

  test('the cookie props keep their defaults, so a login lasts', () => {
    openSheet(platform);
    const {
      incognito,
      sharedCookiesEnabled,
      cacheEnabled,
      thirdPartyCookiesEnabled = true,
    } = nativeView().props;
    expect([incognito, sharedCookiesEnabled, cacheEnabled, thirdPartyCookiesEnabled]).toEqual([
      undefined,
      undefined,
      true,
      true,
    ]);
  });

  test('the tile reopens at the site’s last page, not at a bank’s', async () => {
    const { unmount } = openSheet(platform);
    await load('https://company.example/cart');
    await load('https://bank.example/pay/once');
    unmount();
    openSheet(platform);
    expect(nativeView().props.newSource.uri).toBe('https://company.example/cart');
    await press('Go to the start page');
    expect(nativeView().props.newSource.uri).toBe(START);
  });

  test('http is tried over https, and goes to the browser if the site sends it back', async () => {
    const { parts } = openSheet(platform);
    expect(await request('http://old.example/')).toBe(false);
    expect(await request('https://old.example/')).toBe(true);
    await request('http://old.example/');
    expect([loadedInSheet(), parts.openUrl.mock.calls]).toEqual([
      ['https://old.example/'],
      [['http://old.example/']],
    ]);
  });
});

test('an intent opens its app', async () => {
  const { parts } = openSheet('android');
  await request(INTENT);
  await press('Open');
  expect([parts.openUrl.mock.calls, loadedInSheet()]).toEqual([[['examplebank://pay/1']], []]);
});

test('an intent whose app is missing loads its https fallback', async () => {
  openSheet('android').parts.openUrl.mockRejectedValue(new Error('No activity'));
  await request(INTENT);
  await press('Open');
  expect(loadedInSheet()).toEqual(['https://shop.example/pay']);
});

test('a link that Android loaded because the answer came late still reaches its app', async () => {
  const { parts } = openSheet('android');
  await emit('onLoadingError', {
    url: 'tel:88001234567',
    code: -10,
    description: 'net::ERR_UNKNOWN_URL_SCHEME',
  });
  expect(commands.goBack).toHaveBeenCalledTimes(1);
  expect(parts.openUrl.mock.calls).toEqual([['tel:88001234567']]);
});

test('an iOS sub-frame loads a payment form but launches no app', async () => {
  const { parts } = openSheet('ios');
  for (const url of ['https://bank.example/3ds', 'about:srcdoc'])
    expect(await request(url, { isTopFrame: false })).toBe(true);
  for (const url of ['tel:1', 'bank://pay']) expect(await request(url, { isTopFrame: false })).toBe(false);
  expect(parts.openUrl).not.toHaveBeenCalled();
  expect(screen.queryByText('Open another app?')).toBeNull();
  expect(screen.getByText('company.example')).toBeOnTheScreen();
});

test('an iOS download is offered to the browser', async () => {
  const { parts } = openSheet('ios');
  await emit('onFileDownload', { downloadUrl: 'https://company.example/report.xlsx' });
  await press('Download');
  expect(parts.openUrl.mock.calls).toEqual([['https://company.example/report.xlsx']]);
});

test('Android’s Back goes back a page, then closes the sheet', async () => {
  const handlers = new Set<() => boolean>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const pressBack = () => act(async () => [...handlers].reverse().some((handler) => handler()));
  const { currentRoute } = openSheet('android');
  await load('https://company.example/account', { canGoBack: true });

  await pressBack();
  expect([commands.goBack.mock.calls.length, currentRoute().name]).toEqual([1, 'Tested']);
  await load(START, { canGoForward: true });
  await pressBack();
  expect([commands.goBack.mock.calls.length, currentRoute().name]).toEqual([1, 'Tabs']);
});
