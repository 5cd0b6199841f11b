import { expect, type Page, test } from '@playwright/test';

import { CLEAR_STORAGE_HTML } from '@/domain/web/clearStorageHtml';

import { SITE_URL } from '../../dev/settings';

async function openCleaner(page: Page) {
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: (message) => (document.title = message) }',
  );
  await page.route('**/cleaner', (route) =>
    route.fulfill({ contentType: 'text/html', body: CLEAR_STORAGE_HTML }),
  );
  await page.goto(`${SITE_URL}/cleaner`);
}

test('CLEAR_STORAGE_HTML clears the storage of its origin before it reports', async ({ page }) => {
  await page.goto(`${SITE_URL}/inbox.json`);
  await page.evaluate(async () => {
    localStorage.setItem('token', 'secret');
    await caches.open('account');
    const request = indexedDB.open('account');
    await new Promise((resolve) => (request.onsuccess = resolve));
    request.result.close();
  });

  await openCleaner(page);

  await expect(page).toHaveTitle('cleared');
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
  expect(await page.evaluate(() => indexedDB.databases())).toEqual([]);
  expect(await page.evaluate(() => caches.keys())).toEqual([]);
});

test('CLEAR_STORAGE_HTML reports a failure when a storage API fails', async ({ page }) => {
  await page.addInitScript('indexedDB.databases = () => Promise.reject(new Error("Storage failure"))');
  await openCleaner(page);
  await expect(page).toHaveTitle('failed');
});

test('CLEAR_STORAGE_HTML reports in a web view without the Cache API', async ({ page }) => {
  await page.addInitScript('delete window.caches');
  await openCleaner(page);
  await expect(page).toHaveTitle('cleared');
});
