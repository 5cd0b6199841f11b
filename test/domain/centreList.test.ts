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

test.each([
  ['one Russian word', `${HEADER}Офис;12 Park Avenue;40.7;-73.9`],
  ['an en dash and a numero sign', 'name;address;lat;lng;hours\nPoint № 1;12 Park Avenue;40.7;-73.9;Mon–Fri'],
  [
    'Russian headings only',
    [
      'Название;Адрес;Широта;Долгота',
      ...Array.from({ length: 50 }, (_, index) => `Point ${index};12 Park Avenue;40.7;-73.9`),
    ].join('\n'),
  ],
])('decodes a mostly Latin Windows-1251 file with %s', (_, text) => {
  const centres = centresIn(ENCODERS.windows1251(text));
  expect(centres).toHaveLength(text.split('\n').length - 1);
  expect(centres).toEqual(centresIn(text));
});

test.each([
  ['UTF-16', Buffer.from(`\ufeff${clean}`, 'utf16le')],
  ['UTF-16 without a BOM', Buffer.from(clean, 'utf16le')],
  ['a workbook', Buffer.from('504b030414000600', 'hex')],
])('rejects %s and names the format to save in', (_, bytes) => {
  expect(() => read(bytes)).toThrow('Save the sheet as "CSV UTF-8"');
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

test.each([
  ['12 Park Avenue, New York;40,7468;73,9816', 'typo for 40.7468, -73.9816'],
  ['Казань, ул. Пушкина, 12;5,7887;49,1221', 'typo for 55.7887, 49.1221'],
  ['Казань Пушкина 12;5,57887;49,1221', 'typo for 55.7887, 49.1221'],
  ['Владивосток, ул. Мира, 1;43,11;31,88', 'typo for 43.11, 131.88'],
  ['Florida 100, Buenos Aires;34,6;58,38', 'typo for -34.6, -58.38'],
  ['Казань, ул. Пушкина, 12;15,1;20,2;;Россия', 'outside Russia'],
  ['Казань, ул. Пушкина, 12;55,75;37,61', 'in Moscow'],
  ['г. Казань, ул. Пушкина, 12;65,78;49,12', 'not in any town of that name'],
])('rejects the distant point in %j', (row, evidence) => {
  expect(read(`${HEADER}А;${row}`).faults).toEqual([
    expect.stringContaining(`${evidence}. Correct the coordinates`),
  ]);
});

test.each([
  'Советск, ул. Мира, 1;53,93;37,63;;Россия',
  'г. Советск, ул. Мира, 1;53,93;37,63',
  'Ростов, ул. Садовая, 1;47,23;39,72',
  'Киров, ул. Мира, 1;54,07;34,3',
  'Тверская обл., Москва, ул. Лесная, 1;56,92;32,16;;Россия',
  'пос. Казань, ул. Мира, 1;55,75;37,61',
  '1 King Street, London;42,98;-81,25;;Canada',
  '1 Main Street, Moscow, Idaho;46,73;-117',
  '1 Main Street, Portland;43,66;-70,26;;US',
])('accepts the namesake in %j', (row) => {
  expect(read(`${HEADER}А;${row}`)).toMatchObject({ faults: [], centres: { length: 1 } });
});

test.each([
  ['Суджа, ул. Мира, 1;51,19;35,27;;;8 (910) 000-10-01', '+79100001001'],
  ['Суджа, ул. Мира, 1;51,19;35,27;;;910 000-10-01', '+79100001001'],
  ['Hauptstraße 1, Freiburg;47,99;7,85;;;+49 761 123456', '+49761123456'],
  ['Hauptstraße 1, Freiburg;47,99;7,85;;DE;0761 123456', '+49761123456'],
])('parses the phone in %j', (row, phone) => {
  expect(centresIn(`${HEADER}А;${row}`)).toMatchObject([{ phone }]);
});

test.each([
  'Hauptstraße 1, Freiburg;47,99;7,85;;;0761 123456',
  '1 Main Street, Evansville;37,97;-87,57;;;(812) 555-0104',
])('requires a country for the national phone in %j', (row) => {
  expect(read(`${HEADER}А;${row}`).faults).toEqual([expect.stringContaining('fill in the country column')]);
});

test.each(['#Н/Д', '#ССЫЛКА!', '#ДЕЛ/0!', '#ИМЯ?', '#N/A', '#REF!', '#####', 'Err:502'])(
  'rejects the spreadsheet error %s in any text column',
  (value) => {
    const rows = [`${value};Казань;55.7;49.1`, `А;${value};55.7;49.1`, `Б;Казань;55.7;49.1;${value}`];
    expect(read(['name;address;lat;lng;hours', ...rows].join('\n')).faults).toEqual(
      ['name', 'address', 'hours'].map((column) =>
        expect.stringContaining(`${column} "${value}": This is a spreadsheet error`),
      ),
    );
  },
);

test.each([
  ['Региональное представительство', 'representative'],
  ['Representative office', 'representative'],
  ['Региональный офис', 'office'],
  ['Regional centre', 'regional'],
  ['РЦ', 'regional'],
])('parses the type %j as %s', (cell, type) => {
  expect(centresIn(`${HEADER}А;Казань;55.7;49.1;${cell}`)).toMatchObject([{ type }]);
});

test.each([
  ['Туркменистан', 'TM'],
  ['Туркмения', 'TM'],
  ['Кыргызская Республика', 'KG'],
  ['UK', 'GB'],
  ['Republic of Kazakhstan', 'KZ'],
])('parses the country %j as %s', (cell, countryCode) => {
  expect(centresIn(`${HEADER}А;ул. Мира, 1;50;50;;${cell}`)).toMatchObject([{ countryCode }]);
});

test('recognises the headings "Телефоны" and "Режим"', () => {
  expect(
    centresIn('name;address;lat;lng;Телефоны;Режим\nА;Казань;55.7;49.1;89000001001;10–19'),
  ).toMatchObject([{ phone: '+79000001001', hours: '10–19' }]);
});
