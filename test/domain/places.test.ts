import { cityLabel, findUnambiguousCity, searchCities } from '@/domain/cities/cities';
import { countryName, likelyCountry, searchCountries } from '@/domain/countries';

import typed from '../fixtures/typed-inputs.json';

test.each([
  ...typed.citySearch,
  { typed: 'г.Уфа', first: 'Уфа' },
  { typed: 'город Омск ', first: 'Омск' },
  { typed: 'Казань, Россия', first: 'Казань' },
  { typed: 'ЙОШКАР ОЛА', first: 'Йошкар-Ола' },
  { typed: ',fhyfek', first: 'Барнаул' },
  { typed: 'иукдшт', first: 'Берлин' },
  { typed: 'München', first: 'Мюнхен' },
  { typed: 'Казань Татарстан', first: 'Казань' },
  { typed: 'Россия, Казань', first: 'Казань' },
  { typed: 'Казань г.', first: 'Казань' },
  { typed: 'С-Петербург', first: 'Санкт-Петербург' },
  { typed: 'Н. Новгород', first: 'Нижний Новгород' },
  { typed: 'Нижний', first: 'Нижний Новгород' },
  { typed: 'Ростов н/Д', first: 'Ростов-на-Дону' },
  { typed: 'Наб. Челны', first: 'Набережные Челны' },
  { typed: 'Orel', first: 'Орёл' },
  { typed: 'Naberezhnye Chelny', first: 'Набережные Челны' },
  { typed: 'челны', first: 'Набережные Челны' },
])('the town $typed is $first', ({ typed: text, first }) => {
  expect(searchCities(text, 1)[0]?.name.ru).toBe(first);
});

test('namesakes are told apart by region', () => {
  expect(searchCities('Железногорск', 2).map((city) => cityLabel(city, 'ru'))).toEqual([
    'Железногорск, Курская область',
    'Железногорск, Красноярский край',
  ]);
});

test.each(['Киров Калужская', 'Калужская обл., г. Киров', 'Киров Калужской области'])(
  'the region in %j selects the namesake',
  (query) => {
    expect(searchCities(query, 5).map((city) => cityLabel(city, 'ru'))).toEqual(['Киров, Калужская область']);
  },
);

describe.each(['ru', 'en'] as const)('labels in %s', (locale) => {
  const cities = searchCities('', Infinity);

  test('a label with a region finds its own town first', () => {
    const namesakes = cities.filter(({ region }) => region);
    expect(namesakes.map((city) => searchCities(cityLabel(city, locale), 1)[0])).toEqual(namesakes);
  });

  test('are unique within a country', () => {
    expect(new Set(cities.map((city) => `${cityLabel(city, locale)} ${city.country}`)).size).toBe(
      cities.length,
    );
  });
});

test.each(['', 'Ростов', 'Донецк', 'Светлогорск', 'Брест', 'Радужный', 'Новгород'])(
  '%j is ambiguous',
  (query) => {
    expect(findUnambiguousCity(query, searchCities(query, 20))).toBeUndefined();
  },
);

test.each([
  ['г. Курган', 'Курган RU'],
  ['новосиб', 'Новосибирск RU'],
  ['Брест Франция', 'Брест FR'],
])('%j is unambiguous', (query, expected) => {
  const { name, country } = findUnambiguousCity(query, searchCities(query, 20));
  expect(`${name.ru} ${country}`).toBe(expected);
});

test('suggestions keep to the chosen country, and start from its largest town', () => {
  expect(searchCities('', 1, 'KZ')[0].name.en).toBe('Almaty');
  expect(searchCities('Казань', 5, 'DE')).toEqual([]);
});

test.each([
  ['рф', 'RU'],
  ['Белоруссия', 'BY'],
  ['germ', 'DE'],
  ['rfpf[cnfy', 'KZ'],
  ['США', 'US'],
])('the country %s is %s', (text, code) => {
  expect(searchCountries(text, 'en')[0]).toBe(code);
});

test('every listed country has a name in both languages', () => {
  const codes = searchCountries('', 'ru');
  expect(codes.length).toBeGreaterThan(230);
  expect(
    codes.filter((code) => !/[А-я]/.test(countryName(code, 'ru')) || countryName(code, 'en') === code),
  ).toEqual([]);
});

test.each([
  ['DE', 'DE'],
  ['US', 'RU'],
  ['001', 'RU'],
  [null, 'RU'],
])('a device in %s starts the form in %s', (region, country) => {
  expect(likelyCountry(region)).toBe(country);
});
