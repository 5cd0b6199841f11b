import { PORTS } from '../../dev/settings';
import { documentsWith } from '../support/database';
import { expect, test } from '../support/phone';

const TILES = [/^Login/, /^Registration/, /^Finance/, /^Products/, /^Call support/, /^Support chat/];

test('check 1: a fresh offline install shows all tiles, and Login says "No connection" with Retry', async ({
  openPhone,
}) => {
  const { page, button, text, setOffline } = await openPhone({ offline: true });
  for (const tile of TILES) await expect(button(tile)).toBeVisible();
  await expect(text('Unofficial app of an independent partner team')).toBeVisible();

  await button(/^Login/).click();
  await expect(text('No connection')).toBeVisible();
  await button('Retry').click();
  await expect(text('No connection')).toBeVisible();

  await setOffline(false);
  await expect(page.frameLocator('iframe').getByText('Partner login')).toBeVisible();
  await expect(text('No connection')).toBeHidden();
});

test('Home and the company’s pages work while Firebase never answers, and start no session', async ({
  openPhone,
}) => {
  const asked: string[] = [];
  const { page, button } = await openPhone({
    prepare: (fresh) =>
      fresh.route('http://127.0.0.1:*/**', (route) => void asked.push(new URL(route.request().url()).port)),
  });
  await button(/^Products/).click();
  await expect(page.frameLocator('iframe').getByRole('heading', { name: 'Catalogue' })).toBeVisible();
  expect([...new Set(asked)]).toEqual([String(PORTS.firestore)]);
});

test('a site’s login lasts, and a tile reopens where it was left, after a restart too', async ({
  openPhone,
}) => {
  const { page, button, text } = await openPhone();
  const site = page.frameLocator('iframe');
  await button(/^Login/).click();
  await expect(text('company.example')).toBeVisible();
  await site.getByRole('link', { name: 'Log in' }).click();
  await expect(site.getByRole('heading')).toHaveText('Your account');
  await button('Close').click();

  await button(/^Finance/).click();
  await site.getByRole('link', { name: 'All operations' }).click();
  await button('Back a page').click();
  await expect(site.getByRole('heading')).toHaveText('Internal account');
  await button('Forward a page').click();
  await expect(site.getByRole('heading')).toHaveText('All operations');

  await page.reload();
  await button(/^Finance/).click();
  await expect(site.getByRole('heading')).toHaveText('All operations');
  await button('Share').click();
  await expect(text('https://company.example/finance/history')).toBeVisible();
});

test('pulling the sheet down closes it', async ({ openPhone }) => {
  const { page, button, text } = await openPhone();
  await button(/^Login/).click();
  await expect(page.frameLocator('iframe').getByText('Partner login')).toBeVisible();
  await text('company.example').hover();
  await page.mouse.down();
  await page.mouse.move(195, 300, { steps: 40 });
  await page.mouse.up();
  await expect(text('company.example')).toBeHidden();
});

test('the first call asks for consent, which is logged offline and reaches the server later', async ({
  openPhone,
}) => {
  const { page, button, text, stored, setOffline } = await openPhone({ offline: true });
  await button(/^Call support/).click();
  await button('Read the consent').click();
  await expect(text(/^Sever Team LLC/)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await button('Agree and call').click();
  await expect(text('tel:88000001234')).toBeVisible();
  await button('Done').click();
  const [{ agreedAt }] = (await stored('consent')).unsent;

  await page.reload();
  await setOffline(false);
  await expect
    .poll(() => documentsWith('consents', 'agreedOnDeviceAt', new Date(agreedAt)))
    .toMatchObject([{ action: 'grant', purpose: 'supportCall', version: 1, locale: 'en' }]);

  await button(/^Call support/).click();
  await expect(text('tel:88000001234')).toBeVisible();
});

test('a device that cannot call offers the number to copy, and the chat', async ({ openPhone }) => {
  const { page, button, text } = await openPhone();
  await button(/^Call support/).click();
  await button('Agree and call').click();
  await button('Act as a device without it').click();
  await expect(text('Calling not available on this device')).toBeVisible();
  await button('Copy number').click();
  await expect(text('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('8 800 000-12-34');
  await button('Write to support').click();
  await expect(page.getByRole('heading', { name: 'Support chat' })).toBeVisible();
});

test('the language follows the device until it is changed in Profile', async ({ openPhone }) => {
  const { page, tab, button } = await openPhone({ locale: 'ru' });
  await expect(button(/^Финансы/)).toBeVisible();
  await tab('Профиль').click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(tab('Home')).toBeVisible();
  await page.reload();
  await expect(button(/^Finance/)).toBeVisible();
});
