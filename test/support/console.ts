import { randomInt, randomUUID } from 'node:crypto';

import type { Locator } from '@playwright/test';

import { requestDocument } from '../../dev/seed/requests';
import { requestAt } from '../../functions/src/console/findRequest';
import type { Phone } from './phone';
import { freshPhone, makeAccount } from './samples';

export const makeAgent = (fullName = 'Ольга Белова') => makeAccount({ role: 'support', fullName });

/** A word that no other test's name holds. */
export const freshSurname = () =>
  `Щ${Array.from({ length: 8 }, () => 'абвгдеклмнопрсту'[randomInt(16)]).join('')}`;

export async function storeRequest(overrides: Partial<Parameters<typeof requestDocument>[0]> = {}) {
  const id = randomUUID();
  const request = { applicantName: 'Мария Соколова', phone: freshPhone(), hoursAgo: 1, ...overrides };
  await requestAt(id).set(requestDocument(request));
  return { ...request, id };
}

export async function openConsole(
  { button, tab, t }: Phone,
  section: 'requests' | 'chats' | 'offices' | 'news' | 'links' = 'requests',
) {
  await button(t('console.title')).click();
  await tab(t(`console.sections.${section}`)).click();
}

export const searchQueue = ({ page }: Phone, typed: string) => page.getByRole('searchbox').fill(typed);

/** Scrolls down a paged list, which draws its rows only as they come near, until the target is in view. */
export async function scrollTo({ page }: Pick<Phone, 'page'>, target: Locator) {
  await page.mouse.move(100, 400);
  while (!(await target.count())) {
    await page.mouse.wheel(0, 600);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await target.scrollIntoViewIfNeeded();
}
