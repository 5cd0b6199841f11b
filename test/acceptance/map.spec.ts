import { DAY } from '@/domain/time';

import {
  ageKeptList,
  clusters,
  dropCentre,
  exactButton,
  makeCentre,
  openList,
  openMap,
  search,
} from '../support/map';
import { expect, type Phone, test } from '../support/phone';

/** The list's rows from the top. It reuses their elements, so the page's order says nothing. */
async function rows({ button }: Phone) {
  const found = await button(/\d km/).evaluateAll((all) =>
    all.map((row) => ({ text: row.innerText, top: row.getBoundingClientRect().top })),
  );
  return found
    .sort((one, other) => one.top - other.top)
    .map(({ text }) => ({ text, km: Number(/(\d+\.\d) km/.exec(text)[1]) }));
}

test('check 8: with location denied, Nearest asks for a city and sorts by distance from it', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await openMap(phone);
  await phone.setOffline(true);
  await phone.button('Nearest').click();
  await expect(phone.text(/no access to your location/)).toBeVisible();
  await search(phone, 'Search cities', 'киров');
  await expect(phone.button(/Kirov Oblast/).first()).toBeVisible();
  await expect(phone.button(/Kaluga Oblast/)).toBeVisible();
  await search(phone, 'Search cities', 'rfpfym');
  await phone.button(/^Kazan/).click();

  await expect.poll(async () => (await rows(phone))[0]?.text).toContain('Казань');
  // Haversine distance from Kazan (55.789, 49.122) to the seeded centre (55.816038, 49.173312).
  expect(await rows(phone)).toContainEqual({ text: expect.stringContaining('Центр «Казань»'), km: 4.4 });
  const distances = (await rows(phone)).map(({ km }) => km);
  expect(distances.length).toBeGreaterThan(4);
  expect(distances).toEqual([...distances].sort((one, other) => one - other));
});

test('with a position, the nearest centre comes first and can be called, routed to and shared', async ({
  openPhone,
}) => {
  const centre = await makeCentre({ phone: '+79000001001', hours: 'Пн–пт 9:00–18:00' });
  const point = [centre.lat.toFixed(6), centre.lng.toFixed(6)];
  const phone = await openPhone();
  const { page, context, button } = phone;
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: centre.lat + 0.01, longitude: centre.lng });
  await openList(phone);
  await button('Nearest').click();
  await expect
    .poll(async () => (await rows(phone))[0])
    .toEqual({ text: expect.stringContaining(centre.name), km: 1.1 });

  await button(centre.name).click();
  await expect(page.getByRole('dialog', { name: centre.name })).toContainText(
    /Regional centre.*1\.1 km.*Таёжная.*9:00/,
  );
  for (const [control, handed] of [
    ['Call +7 900 000 10 01', 'tel:+79000001001'],
    ['Directions', `geo:${point.join(',')}?q=${point.join(',')}`],
    ['Share', `${centre.address} ${point.join(', ')}`],
  ]) {
    await button(control).click();
    await expect(page.locator('dialog')).toContainText(handed);
    await button('Done').click();
  }
  await dropCentre(centre.id);
  await expect(phone.text(centre.name)).toHaveCount(0);
});

test('a cluster opens on a tap, and centres at one point are listed', async ({ openPhone }) => {
  const first = await makeCentre();
  const second = await makeCentre({ type: 'office', lat: first.lat, lng: first.lng });
  const phone = await openPhone();
  const { page, button } = phone;
  await openMap(phone);
  const getClusterSizes = async () => (await clusters(phone).allInnerTexts()).map(Number);
  // The markers are redrawn whenever a parallel test changes a centre.
  let tappedSize = 0;
  await expect(async () => {
    tappedSize = Math.max(...(await getClusterSizes()));
    await exactButton(phone, `${tappedSize} centres`).first().click({ timeout: 5000 });
  }).toPass({ timeout: 30_000 });
  await expect(async () => {
    const largestSize = Math.max(...(await getClusterSizes()));
    expect(largestSize).toBeGreaterThan(1);
    expect(largestSize).toBeLessThan(tappedSize);
  }).toPass({ timeout: 30_000 });

  await openList(phone, first.name);
  await page.getByRole('radio', { name: 'Offices' }).click();
  await expect(phone.text('Nothing found')).toBeVisible();
  await page.getByRole('radio', { name: 'All' }).click();
  await button(first.name).click();
  await button('Show on the map').click();
  await button('Close').click();
  await exactButton(phone, '2 centres').click();
  await page
    .getByRole('dialog', { name: '2 centres at this point' })
    .getByRole('button', { name: second.name })
    .click();
  await expect(page.getByRole('dialog', { name: second.name })).toBeVisible();
  await Promise.all([first.id, second.id].map(dropCentre));
});

test('offline, the kept list shows its age for 7 days, and after that returns with the network', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page, text } = phone;
  const count = page.getByRole('heading', { name: /^\d{3,} centres/ });
  await openList(phone);
  await phone.setOffline(true);
  const reopenAfter = async (days: number) => {
    await ageKeptList(phone, days * DAY);
    await page.reload();
    await phone.tab('Map').click();
  };

  await reopenAfter(6.9);
  await expect(text(/^Saved list · \d/)).toBeVisible();
  await phone.button('Refresh the list').click();
  await expect(count).toBeVisible();
  await reopenAfter(7.1);
  await expect(text('The saved list is out of date')).toBeVisible();
  await expect(count).toHaveCount(0);
  await phone.setOffline(false);
  await expect(count).toBeVisible();
  await expect(text(/^Saved list/)).toHaveCount(0);
});
