import fc from 'fast-check';

import { meetsSearch, readSearch } from '@/domain/console/search';
import { nameKeys } from '@/domain/requests/nameKeys';

test.each([
  ['+7 (912) 345-67-89', '+79123456789'],
  ['8 912 345 67 89', '+79123456789'],
  ['79123456789', '+79123456789'],
  ['9123456789', '+79123456789'],
  ['тел. 8-912-345-67-89', '+79123456789'],
  ['\u202a+7\u00a0912\u00a0345\u201167\u201189\u202c', '+79123456789'],
  ['8 701 234 56 78', '+77012345678'],
  ['8 029 123-45-67', '+375291234567'],
  ['0151 23456789', '+4915123456789'],
  ['0049 151 23456789', '+4915123456789'],
  ['33612345678', '+33612345678'],
])('%s finds %s', (typed, phone) => {
  expect(readSearch(typed)).toEqual({ by: 'phone', phones: expect.arrayContaining([phone]) });
});

test.each([
  ['петр', true],
  ['ВОРОН', true],
  ['даш', true],
  ['  воронцов   пёт ', true],
  ['djhjywjd', true],
  ['ронцов', false],
  ['пётр иванов', false],
])('"%s" finds Пётр Воронцов-Дашков: %s', (typed, found) => {
  expect(meetsSearch(readSearch(typed), nameKeys('Пётр Воронцов-Дашков'))).toBe(found);
});

test.each(['', '  ', '+', '-'])('"%s" is no search', (typed) => expect(readSearch(typed)).toBeNull());

test('any text gives a filter that Firestore takes', () => {
  fc.assert(
    fc.property(fc.fullUnicodeString(), (typed) => {
      const search = readSearch(typed);
      if (search?.by !== 'name') return (search?.phones.length ?? 0) <= 15;
      return (
        search.spellings.length > 0 &&
        search.spellings.every((keys) => keys.length > 0 && keys.every(Boolean))
      );
    }),
    { seed: 4 },
  );
});
