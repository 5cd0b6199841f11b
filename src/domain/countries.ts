import english from 'i18n-iso-countries/langs/en.json';
import russian from 'i18n-iso-countries/langs/ru.json';
import { isSupportedCountry } from 'libphonenumber-js/max';

import type { Locale } from './locale';
import { type Named, named, searchNames } from './nameSearch';

type Names = Record<string, string | string[] | undefined>;

const NAMES: Record<Locale, Names> = { en: english.countries, ru: russian.countries };

/** What people say, where the standard's list has only a formal name. The first is the one shown. */
const EVERYDAY: Record<Locale, Names> = {
  en: {
    RU: 'Russia',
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
    KG: ['Кыргызстан', 'Киргизия'],
    MD: ['Молдова', 'Молдавия'],
    CN: 'Китай',
    KR: 'Южная Корея',
    GB: ['Великобритания', 'Англия'],
  },
};

/** Listed before the rest. */
const MOST_CHOSEN = ['RU', 'KZ', 'BY', 'KG', 'UZ', 'DE'];
/** A phone set to English reports one of these wherever its owner lives. */
const REGIONS_OF_ENGLISH = ['US', 'GB'];

const namesIn = (code: string, locale: Locale): string[] =>
  [EVERYDAY[locale][code] ?? [], NAMES[locale][code] ?? []].flat();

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
  return [...MOST_CHOSEN, ...others].map((code) =>
    named(code, [...namesIn(code, 'ru'), ...namesIn(code, 'en')]),
  );
}

/** The codes of the countries that match a name in either language; all of them for an empty search. */
export function searchCountries(typed: string, locale: Locale): string[] {
  const index = (indexes[locale] ??= buildIndex(locale));
  return typed.trim() ? searchNames(index, typed) : index.map(({ item }) => item);
}
