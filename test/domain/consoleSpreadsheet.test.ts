import fc from 'fast-check';
import { parse } from 'papaparse';

import { type Cell, toCsv } from '../../scripts/admin/spreadsheet';

const csvOf = (cell: Cell, comma = false) =>
  toCsv([cell], { Id: () => 'x', Value: (value) => value }, { comma, timeZone: 'Europe/Moscow' });

test('starts with the mark by which Excel knows UTF-8', () => {
  expect([...Buffer.from(csvOf('Ёж')).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each<[Cell, string]>([
  ['Анна-Мария "Ёж"; Пермь,\nРоссия', 'Анна-Мария "Ёж"; Пермь,\nРоссия'],
  ['7001234', '7001234'],
  ['0070012', '="0070012"'],
  ['12-05', '="12-05"'],
  ['=SUM(A1:A9)', "'=SUM(A1:A9)"],
  ['@Анна', "'@Анна"],
  [{ phone: '+79123456789' }, '="+79123456789"'],
  [{ phone: '+7"&A1&"' }, `'+7"&A1&"`],
  [{ phone: '' }, ''],
  [{ instant: Date.UTC(2027, 0, 7, 21, 30) }, '2027-01-08 00:30:00'],
  [null, ''],
])('%j is written as %j', (cell, written) => {
  expect(parse<string[]>(csvOf(cell), { delimiter: ';' }).data[1][1]).toBe(written);
});

test('no text starts a formula, wherever a reader splits the line', () => {
  const text = fc.stringOf(fc.constantFrom(...'=+-@,;"\t\r\n Я1'));
  fc.assert(
    fc.property(text, fc.boolean(), (typed, comma) => {
      const pieces = csvOf(typed, comma).split(/[,;\t\r\n]/);
      expect(pieces.filter((piece) => /^[\s"]*[=+\-@]/.test(piece))).toEqual([]);
    }),
    { seed: 4, numRuns: 500 },
  );
});
