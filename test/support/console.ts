import { randomInt, randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { requestDocument } from '../../dev/seed/requests';
import { requestAt } from '../../functions/src/console/findRequest';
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

/** Scrolls down a paged list, which draws its rows only as they come near, until the target is in view. */
export async function scrollTo({ page }: { page: Page }, target: Locator) {
  await page.mouse.move(100, 400);
  while (!(await target.count())) {
    await page.mouse.wheel(0, 600);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await target.scrollIntoViewIfNeeded();
}
