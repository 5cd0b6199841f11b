import english from 'i18n-iso-countries/langs/en.json';
import russian from 'i18n-iso-countries/langs/ru.json';
import { isSupportedCountry } from 'libphonenumber-js/max';

import type { Locale } from './locale';
import { type Named, named, searchNames } from './nameSearch';
import { foldForSearch } from './text';

type Names = Record<string, string | string[] | undefined>;

const NAMES: Record<Locale, Names> = { en: english.countries, ru: russian.countries };

/** What people say, where the standard's list has only a formal name. The first is the one shown. */
const EVERYDAY: Record<Locale, Names> = {
  en: {
    RU: 'Russia',
    KG: ['Kyrgyzstan', 'Kyrgyz Republic'],
    MD: 'Moldova',
    CN: 'China',
    IR: 'Iran',
    LA: 'Laos',
    MK: 'North Macedonia',
    SY: 'Syria',
    TW: 'Taiwan',
    TZ: 'Tanzania',
    US: 'United States',
  },
  ru: {
    RU: ['Россия', 'РФ'],
    BY: ['Беларусь', 'Белоруссия'],
    KG: ['Кыргызстан', 'Киргизия', 'Кыргызская Республика', 'Киргизская Республика'],
    TM: 'Туркменистан',
    AZ: ['Азербайджан', 'Азербайджанская Республика'],
    LV: ['Латвия', 'Латвийская Республика'],
    LT: ['Литва', 'Литовская Республика'],
    EE: ['Эстония', 'Эстонская Республика'],
    CZ: ['Чехия', 'Чешская Республика'],
    TR: ['Турция', 'Турецкая Республика'],
    DE: ['Германия', 'ФРГ'],
    NL: ['Нидерланды', 'Голландия'],
    AE: ['ОАЭ', 'Объединённые Арабские Эмираты'],
    US: ['США', 'Соединённые Штаты Америки'],
    MD: ['Молдова', 'Молдавия'],
    CN: 'Китай',
    KR: 'Южная Корея',
    GB: ['Великобритания', 'Англия', 'Соединённое Королевство'],
  },
};

/** Listed before the rest. */
const MOST_CHOSEN = ['RU', 'KZ', 'BY', 'KG', 'UZ', 'DE'];
/** A phone set to English reports one of these wherever its owner lives. */
const REGIONS_OF_ENGLISH = ['US', 'GB'];

const namesIn = (code: string, locale: Locale): string[] =>
  [EVERYDAY[locale][code] ?? [], NAMES[locale][code] ?? []].flat();

/** Every name of the country, in both languages. */
export const getCountryNames = (code: string): string[] => [...namesIn(code, 'ru'), ...namesIn(code, 'en')];

export function countryName(code: string, locale: Locale): string {
  return namesIn(code, locale)[0] ?? code;
}

/** The country that a form starts with, from the device's region. */
export function likelyCountry(regionCode: string | null): string {
  return regionCode && isSupportedCountry(regionCode) && !REGIONS_OF_ENGLISH.includes(regionCode)
    ? regionCode
    : 'RU';
}

const indexes: Partial<Record<Locale, Named<string>[]>> = {};

function buildIndex(locale: Locale): Named<string>[] {
  const { compare } = new Intl.Collator(locale);
  const others = Object.keys(NAMES.en)
    .filter((code) => isSupportedCountry(code) && !MOST_CHOSEN.includes(code))
    .sort((one, other) => compare(countryName(one, locale), countryName(other, locale)));
  return [...MOST_CHOSEN, ...others].map((code) => named(code, getCountryNames(code)));
}

/** The codes of the countries that match a name in either language; all of them for an empty search. */
export function searchCountries(typed: string, locale: Locale): string[] {
  const index = (indexes[locale] ??= buildIndex(locale));
  return typed.trim() ? searchNames(index, typed) : index.map(({ item }) => item);
}

/** The code of the country that has this `name`, or of the only one that matches it as a prefix. */
export function findCountry(name: string): string | undefined {
  const codes = searchCountries(name, 'ru');
  if (codes.length === 1) return codes[0];
  return codes.find((code) => getCountryNames(code).map(foldForSearch).includes(foldForSearch(name)));
}
