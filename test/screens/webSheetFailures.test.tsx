import { act, fireEvent, screen } from '@testing-library/react-native';

import { networkStore } from '@/stores/network';

import { emit, load, nativeView, openSheet, request, START } from './support/webView';

const NEXT = 'https://company.example/finance';
const CERTIFICATE = 'The site’s certificate is not trusted';

const press = (name: string) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const wait = (seconds: number) => act(async () => jest.advanceTimersByTime(seconds * 1000));
const retryButton = () => screen.queryByRole('button', { name: 'Retry' });
const mountedAt = () => nativeView().props.newSource.uri;

async function failOnAndroid(error: object) {
  const sheet = openSheet('android');
  await load(START);
  await request(NEXT);
  await emit('onLoadingFinish', { url: NEXT });
  await emit('onLoadingError', { url: NEXT, ...error });
  await emit('onLoadingStart', { url: NEXT, canGoBack: true });
  await emit('onLoadingProgress', { url: NEXT, progress: 1 });
  return sheet;
}

async function failOnIos(error: object) {
  const sheet = openSheet('ios');
  await load(START);
  await request(NEXT);
  await emit('onLoadingStart', { url: NEXT });
  await emit('onLoadingProgress', { url: START, progress: 1 });
  await emit('onLoadingError', { url: START, domain: 'NSURLErrorDomain', description: '', ...error });
  return sheet;
}

describe.each([
  [
    'Android offline',
    () => failOnAndroid({ code: -2, description: 'net::ERR_INTERNET_DISCONNECTED' }),
    'No connection',
  ],
  ['iOS offline', () => failOnIos({ code: -1009 }), 'No connection'],
  [
    'an Android time-out',
    () => failOnAndroid({ code: -8, description: 'net::ERR_TIMED_OUT' }),
    'The site is not answering',
  ],
  [
    'an Android certificate',
    () => failOnAndroid({ code: 1, description: 'SSL error: The certificate has expired' }),
    CERTIFICATE,
  ],
  ['an iOS certificate', () => failOnIos({ code: -1202 }), CERTIFICATE],
])('%s', (_, fail, title) => {
  test('has its message, and Retry makes the view anew at the failed page', async () => {
    await fail();
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.queryByText('Error loading page', { includeHiddenElements: true })).toBeNull();
    const failedView = nativeView().instance;
    await press('Retry');
    expect(nativeView().instance).not.toBe(failedView);
    expect([mountedAt(), retryButton()]).toEqual([NEXT, null]);
  });

  test('goes back to the page before it', async () => {
    await fail();
    await press('Back a page');
    expect([mountedAt(), retryButton()]).toEqual([START, null]);
  });

  test('is not where the tile reopens', async () => {
    (await fail()).unmount();
    openSheet('ios');
    expect(mountedAt()).toBe(START);
  });
});

test('a lost connection is retried by itself on reconnect', async () => {
  await failOnIos({ code: -1009 });
  await act(async () => networkStore.setState(({ chances }) => ({ chances: chances + 1 })));
  expect([mountedAt(), retryButton()]).toEqual([NEXT, null]);
});

test('a followed link’s bad certificate on Android offers the browser, and a picture’s does not', async () => {
  const { parts } = openSheet('android');
  await load(START);
  await emit('onLoadingSubResourceError', { url: 'https://ads.example/a.png', code: 3 });
  expect(retryButton()).toBeNull();
  await request('https://bank.example/');
  await emit('onLoadingSubResourceError', { url: 'https://bank.example/', code: 3 });
  expect(screen.getByLabelText('Connection to bank.example is not secure')).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getByText('Open externally')));
  expect(parts.openUrl.mock.calls).toEqual([['https://bank.example/']]);
});

test.each([
  [401, false],
  [403, false],
  [404, false],
  [500, true],
  [503, true],
])('status %i covers the page: %s', async (statusCode, covered) => {
  openSheet('android');
  await emit('onHttpError', { url: START, statusCode });
  await emit('onLoadingStart', { url: START });
  await emit('onLoadingFinish', { url: START });
  expect(screen.queryByText('The site has a problem') !== null).toBe(covered);
});

test('a page that never answers gets its message, which a late answer takes away', async () => {
  openSheet('android');
  await emit('onLoadingProgress', { url: START, progress: Math.fround(0.1) });
  await wait(19);
  expect(retryButton()).toBeNull();
  await wait(2);
  expect(screen.getByText('The site is not answering')).toBeOnTheScreen();
  await emit('onLoadingProgress', { url: START, progress: 0.4 });
  await wait(60);
  expect(retryButton()).toBeNull();
});

test('a route change with a start and no end leaves neither a progress bar nor an error', async () => {
  const { parts } = openSheet('android');
  await load(START);
  await emit('onLoadingStart', { url: NEXT, canGoBack: true });
  await wait(60);
  expect([screen.queryByRole('progressbar'), retryButton()]).toEqual([null, null]);
  await press('Open externally');
  expect(parts.openUrl.mock.calls).toEqual([[NEXT]]);
});

test.each([
  ['ios', 'onContentProcessDidTerminate'],
  ['android', 'onRenderProcessGone'],
] as const)('on %s a dead page is revived once, and then gets a message', async (platform, death) => {
  openSheet(platform);
  await load(NEXT);
  await emit(death);
  expect([mountedAt(), retryButton()]).toEqual([NEXT, null]);
  await emit(death);
  expect(screen.getByText('The page stopped working')).toBeOnTheScreen();
});
