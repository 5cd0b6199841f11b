import { createHash } from 'node:crypto';

import { CONSENT_VERSION } from '@/domain/consent/consent';
import { givenName } from '@/domain/greeting';
import { localeFor } from '@/domain/locale';
import { en } from '@/i18n/en';
import { ru } from '@/i18n/ru';

const flatten = (texts: object, path = ''): [string, string][] =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

test('each Russian text is filled with the same values as its English one', () => {
  const russian = new Map(flatten(ru));
  const slots = (text = '') => [...new Set(text.match(/{{(?!count)\w+/g))].sort().join();
  expect(flatten(en).filter(([key, text]) => slots(text) !== slots(russian.get(key)))).toEqual([]);
});

test('the consent text does not change without a new version', () => {
  const digest = createHash('sha256')
    .update(JSON.stringify([en.consent.text, ru.consent.text]))
    .digest('hex');
  expect([CONSENT_VERSION, digest.slice(0, 12)]).toEqual([1, 'd9aae94b9bcb']);
});

test.each([
  [['ru', 'en'], 'ru'],
  [['de', 'ru'], 'ru'],
  [['kk'], 'ru'],
  [['de'], 'en'],
  [[null], 'en'],
])('a device in %j gets %s', (languages, locale) => {
  expect(localeFor(languages)).toBe(locale);
});

test.each([
  ['Анна Северова', 'Анна'],
  ['Северова Анна', 'Анна'],
  ['Ким Анна Петровна', 'Анна'],
  ['Никитина Анна', 'Анна'],
  ['Шевчук Пётр', 'Пётр'],
  ['Марина Никитина', 'Марина'],
  ['Ольга Роман', 'Ольга'],
  ['Ева Ким', 'Ева'],
  ['Jonas', 'Jonas'],
])('%s is greeted as %s', (fullName, name) => expect(givenName(fullName)).toBe(name));
