import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import Papa from 'papaparse';

import { LIMITS, readCentreList } from '../../scripts/admin/centres/readCentreList';

const clean = readFileSync('test/fixtures/centres-ru.csv', 'utf8');
const table = Papa.parse<string[]>(clean.trim()).data;
const read = (file: string | Buffer) => readCentreList(Buffer.from(file));
const centresIn = (file: string | Buffer) =>
  read(file).centres.map(({ fileId, details }) => ({ fileId, ...details }));
const HEADER = 'name;address;lat;lng;type;country;phone;id\n';

const CODE_PAGE = new TextDecoder('windows-1251').decode(Uint8Array.from({ length: 256 }, (_, byte) => byte));
const ENCODERS = {
  utf8: (text: string) => Buffer.from(text),
  utf8WithMark: (text: string) => Buffer.from(`\ufeff${text}`),
  utf16: (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  windows1251: (text: string) => Buffer.from([...text].map((letter) => CODE_PAGE.indexOf(letter))),
};

test('reads every field, with a phone as its own country writes it', () => {
  const centres = centresIn(clean);
  expect(centres[0]).toEqual({
    fileId: '1',
    name: 'Центр «Казань»',
    type: 'regional',
    address: 'Казань, ул. Пушкина, 12',
    countryCode: 'RU',
    lat: 55.7887,
    lng: 49.1221,
    phone: '+79000001001',
    hours: 'Пн–сб 10:00–20:00',
  });
  expect(centres.slice(1)).toMatchObject([
    { type: 'office', phone: null, hours: null },
    { type: 'representative', countryCode: 'KZ' },
    { countryCode: 'US', lng: -73.9816, phone: '+12125550104' },
  ]);
});

test('however a spreadsheet saves the list, it reads the same', () => {
  const english = [
    'ID',
    'Name',
    'Type',
    'Country',
    'Address',
    'Latitude (°)',
    'Longitude',
    'Phone number',
    'Opening_hours',
  ];
  const saving = fc.record({
    order: fc.shuffledSubarray([...english.keys()], { minLength: english.length }),
    header: fc.constantFrom(
      table[0],
      english,
      table[0].map((heading) => ` ${heading.toUpperCase()} `),
    ),
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    decimal: fc.constantFrom('.', ','),
    above: fc.constantFrom([], [['Центры, офисы; январь'], []]),
    quotes: fc.boolean(),
    encoding: fc.constantFrom(...Object.keys(ENCODERS)),
  });
  fc.assert(
    fc.property(saving, ({ order, header, decimal, above, encoding, ...dialect }) => {
      const body = table
        .slice(1)
        .flatMap((row) => [row.map((cell) => cell.replace(/^(-?\d+)\./, `$1${decimal}`)), []]);
      const rows = [header, ...body].map((row) => order.map((index) => row[index] ?? ''));
      expect(centresIn(ENCODERS[encoding](Papa.unparse([...above, ...rows], dialect)))).toEqual(
        centresIn(clean),
      );
    }),
    { seed: 6 },
  );
});

test('a short Windows-1251 file is read, or refused when too little of it is Russian to tell, but never garbled', () => {
  const file = (row: string) => ENCODERS.windows1251(`${HEADER}${row};55.7;49.1`);
  expect(centresIn(file('Центр на Баумана;Казань, ул. Баумана, 1'))).toMatchObject([
    { name: 'Центр на Баумана' },
  ]);
  expect(() => read(file('Офис;12 Park Avenue'))).toThrow('Save the sheet as "CSV UTF-8"');
});

test('a number reads the same in any cell format, and a country under its formal name', () => {
  expect(centresIn(`${HEADER}А;Минск;5,39E+01;27.560000;;Республика Беларусь;;12,00`)).toMatchObject([
    { fileId: '12', lat: 53.9, lng: 27.56, countryCode: 'BY' },
  ]);
});

test('takes a city column, one column of coordinates and dashes for empty cells', () => {
  const list = read('№;Город;Название;Адрес;Координаты;Телефон\n1;Минск;Центр;ул. Минская, 1;53.9, 27.56;—');
  expect(list.centres[0].details).toMatchObject({
    address: 'Минск, ул. Минская, 1',
    type: 'regional',
    countryCode: 'BY',
    lat: 53.9,
    lng: 27.56,
    phone: null,
  });
  expect(list.ignoredColumns).toEqual(['№']);
});

test.each([
  [';Казань;55.7;49.1', 'name is empty'],
  ['Итого;;91;200', 'address is empty'],
  ['Б;Казань;;49.1', 'latitude is empty'],
  ['Б;Казань;55.7;491', 'longitude "491": Write decimal degrees'],
  ['Б;Казань;49.1;55.7', 'swapped'],
  ['Б;Казань;0;0', 'ocean'],
  ['Б;Казань;55.7;49.1;склад', 'type "склад"'],
  ['Б;Казань;55.7;49.1;;Нарния', 'country "Нарния"'],
  ['Б;Казань;55.7;49.1;;Австр', 'country "Австр"'],
  ['Б;Казань;55.7;49.1;;;8 900 000', 'missing a digit'],
  ['Б;Казань;55.7;49.1;;;7,9E+10', 'phone "7,9E+10"'],
  ['Б;Казань;55.7;49.1;;;;007', 'id "7" is also on line 2'],
  ['а;КАЗАНЬ, Мира 1;55.7;49.1', 'same name and address as on line 2'],
  ['Б;Казань;55.7;49.1;;;;8;9', 'more cells'],
  ['"Б;Казань;55.7;49.1', 'quotation mark'],
])('reports %j with its line and cause', (row, cause) => {
  const { faults } = read(`${HEADER}А;"Казань,\r\nМира, 1";55.7;49.1;;;;7\n\n${row}`);
  expect(faults).toEqual([expect.stringMatching(/^Line 5: /)]);
  expect(faults[0]).toContain(cause);
});

test.each([
  ['an empty file', '', 'No header'],
  ['a header alone', HEADER, 'no centres'],
  ['a missing column', 'Список\nname,address,lat\nА,Б,1', 'Line 2: the header has no column for longitude'],
  ['a doubled column', 'name,address,адрес,lat,lng\nА,Б,В,1,2', 'two columns for address'],
  ['too many rows', HEADER + 'А;Б;1;2\n'.repeat(LIMITS.centres + 1), 'The limit is 10000'],
])('refuses %s', (_, file, message) => {
  expect(() => read(file)).toThrow(message);
});
