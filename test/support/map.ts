import { randomInt, randomUUID } from 'node:crypto';

import { centreAt, centreDocument } from '../../functions/src/offices/centres';
import { expect, type Phone } from './phone';

export const uniqueName = (stem: string) => `${stem} ${randomInt(100_000, 1_000_000)}`;

/** A spot in the taiga that no other test's pin shares. */
export const lonelyPoint = () => ({ lat: 63 + randomInt(3000) / 1000, lng: 98 + randomInt(9000) / 1000 });

export async function makeCentre(overrides = {}) {
  const centre = {
    id: randomUUID(),
    name: uniqueName('Центр'),
    type: 'regional' as const,
    address: 'Таёжная ул., 1',
    countryCode: 'RU',
    phone: null,
    hours: null,
    ...lonelyPoint(),
    ...overrides,
  };
  await centreAt(centre.id).set(centreDocument(centre));
  return centre;
}

export const dropCentre = (id: string) => centreAt(id).set(centreDocument(null));

export const exactButton = ({ page }: Phone, name: string) => page.getByRole('button', { name, exact: true });
export const search = ({ page }: Phone, name: string, text: string) =>
  page.getByRole('searchbox', { name }).fill(text);
export const clusters = ({ button }: Phone) => button(/^\d+ (centres?|центр(а|ов)?)$/);

export async function openMap(phone: Phone) {
  await phone.tab(phone.t('common.tabs.Map')).click();
  await expect(clusters(phone).first()).toBeVisible();
}

export async function openList(phone: Phone, typed = '') {
  await phone.tab(phone.t('common.tabs.Map')).click();
  await phone.button(phone.t('map.showList')).click();
  await expect(phone.page.getByRole('heading', { name: /^\d+ / })).toBeVisible();
  if (typed) await search(phone, phone.t('map.search'), typed);
}

export async function fillPlace({ field, t }: Phone, name: string, address: string) {
  await field(t('offices.form.name')).fill(name);
  await field(t('offices.form.address')).fill(address);
}

/** Drags the map under the pin. */
export async function movePin({ page }: Phone) {
  const map = page.getByRole('dialog').locator('[aria-busy=false] canvas');
  await map.hover({ position: { x: 100, y: 100 } });
  const { x, y } = await map.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 140, y + 130, { steps: 4 });
  await page.mouse.up();
}

export async function placePinAt(phone: Phone, { lat, lng }) {
  await search(phone, phone.t('offices.pin.jump'), `${lat}, ${lng}`);
  await phone.button(phone.t('offices.pin.confirm')).click();
}

export function ageKeptList({ page }: Phone, milliseconds: number) {
  return page.evaluate((age) => {
    const kept = JSON.parse(localStorage.getItem('zveno.centres'));
    kept.state.checkedAt = Date.now() - age;
    localStorage.setItem('zveno.centres', JSON.stringify(kept));
  }, milliseconds);
}
