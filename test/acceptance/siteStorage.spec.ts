import { expect, test } from '@playwright/test';

import { CLEAR_STORAGE_HTML } from '@/domain/web/clearStorageHtml';

import { SITE_URL } from '../../dev/settings';

test('CLEAR_STORAGE_HTML clears the storage of its origin before it reports', async ({ page }) => {
  await page.goto(`${SITE_URL}/inbox.json`);
  await page.evaluate(async () => {
    localStorage.setItem('token', 'secret');
    await caches.open('account');
    const request = indexedDB.open('account');
    await new Promise((resolve) => (request.onsuccess = resolve));
    request.result.close();
  });
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: (message) => (document.title = message) }',
  );
  await page.route('**/cleaner', (route) =>
    route.fulfill({ contentType: 'text/html', body: CLEAR_STORAGE_HTML }),
  );

  await page.goto(`${SITE_URL}/cleaner`);

  await expect(page).toHaveTitle('cleared');
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
  expect(await page.evaluate(() => indexedDB.databases())).toEqual([]);
  expect(await page.evaluate(() => caches.keys())).toEqual([]);
});
