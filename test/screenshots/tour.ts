import AxeBuilder from '@axe-core/playwright';

import { expect, type Phone, type PhoneOptions, test } from '../support/phone';

const VARIANTS = [
  ['en', 390],
  ['ru', 390],
  ['en', 320],
  ['ru', 320],
] as const;
const ANIMATIONS_END = 400;

interface Tour {
  open: (options?: PhoneOptions) => Promise<Phone>;
  /** Saves the screen to build/screenshots, and fails on anything serious that axe finds in it. */
  shoot: (phone: Phone, name: string) => Promise<void>;
  locale: 'en' | 'ru';
}

/** Walks through a section's screens in each language and at each width. */
export function tour(section: string, walk: (tour: Tour) => Promise<void>) {
  test.describe(section, () => {
    // The variants of a section create identical sample data, so they must not run in parallel.
    test.describe.configure({ mode: 'default' });
    for (const [locale, width] of VARIANTS) {
      test(`${locale}-${width}`, ({ openPhone }) =>
        walk({
          locale,
          open: (options) => openPhone({ locale, width, ...options }),
          shoot: async ({ page }, name) => {
            await page.waitForTimeout(ANIMATIONS_END);
            await page.screenshot({ path: `build/screenshots/${locale}-${width}/${section}-${name}.png` });
            const axe = new AxeBuilder({ page })
              .setLegacyMode()
              .options({ iframes: false, resultTypes: ['violations'] });
            const seriousViolations = (await axe.analyze()).violations
              .filter(({ impact }) => impact === 'serious' || impact === 'critical')
              .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
            expect.soft(seriousViolations, name).toEqual([]);
          },
        }));
    }
  });
}
