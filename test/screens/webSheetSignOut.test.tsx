import { act, screen } from '@testing-library/react-native';

import { CLEAR_STORAGE_HTML } from '@/domain/web/clearStorageHtml';
import { resetPersonalStores } from '@/stores';

import { emit, load, nativeView, openSheet, START } from './support/webView';

const getSource = () => nativeView().props.newSource;
const reportCleared = () => emit('onMessage', { data: 'cleared' });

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

  test('offers Retry and does not load the site if a cleaner never reports', async () => {
    await act(async () => jest.advanceTimersByTime(20_000));
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(getSource().html).toBe(CLEAR_STORAGE_HTML);
  });
});
