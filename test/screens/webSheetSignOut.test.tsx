import { act, fireEvent, screen } from '@testing-library/react-native';

import { CLEAR_STORAGE_HTML } from '@/domain/web/clearStorageHtml';
import { resetPersonalStores } from '@/stores';
import { siteOriginsStore } from '@/stores/siteOrigins';

import { emit, load, nativeView, openSheet, START } from './support/webView';

const getSource = () => nativeView().props.newSource;
const reportCleared = () => emit('onMessage', { data: 'cleared' });
const reportFailure = () => emit('onMessage', { data: 'failed' });

describe.each(['ios', 'android'] as const)('the first web sheet after a sign-out on %s', (platform) => {
  beforeEach(async () => {
    const { unmount } = openSheet(platform);
    await load('https://www.company.example/account');
    unmount();
    resetPersonalStores();
    openSheet(platform);
  });

  test('clears the web storage of each visited origin before it loads the site', async () => {
    expect(getSource()).toMatchObject({ html: CLEAR_STORAGE_HTML, baseUrl: 'https://company.example' });
    await reportCleared();
    expect(getSource()).toMatchObject({ html: CLEAR_STORAGE_HTML, baseUrl: 'https://www.company.example' });
    await reportCleared();
    expect(getSource().uri).toBe(START);
  });

  test('names the cause and does not load the site if clearing fails', async () => {
    await reportFailure();
    expect(screen.getByText('Could not clear the previous login')).toBeOnTheScreen();
    expect(getSource()).toMatchObject({ html: CLEAR_STORAGE_HTML, baseUrl: 'https://company.example' });
  });

  test('loads the site once a retry has cleared its storage', async () => {
    await reportFailure();
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await reportCleared();
    await reportCleared();
    expect(getSource().uri).toBe(START);
    expect(screen.queryByText('Could not clear the previous login')).toBeNull();
  });

  test('offers Retry and does not load the site if a cleaner never reports', async () => {
    await act(async () => jest.advanceTimersByTime(20_000));
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(getSource().html).toBe(CLEAR_STORAGE_HTML);
  });
});

test('a failure to clear another site leaves that site stale and does not block this one', async () => {
  siteOriginsStore.setState({ stale: ['https://other.example'] });
  openSheet('android');
  await reportFailure();
  expect(getSource().uri).toBe(START);
  expect(siteOriginsStore.getState().stale).toEqual(['https://other.example']);
});
