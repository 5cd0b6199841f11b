import type { Locale } from '../locale';
import { searchNames } from '../nameSearch';
import { foldForSearch } from '../text';
import { containsPhrase, isTownMarker, splitAddressWords } from './addressWords';
import { type City, getCityIndex } from './cityIndex';
import { resolveNamesakes } from './namesakes';
import { searchByWords } from './searchByWords';

export { type City, getCityIndex };

const TOWN_PREFIX = /^\s*(г|гор|город)(\.\s*|\s+)/i;
const TOWN_SUFFIX = /[\s,]+(г\.|город)\s*$/i;

const removeTownMarker = (typed: string): string => typed.replace(TOWN_PREFIX, '').replace(TOWN_SUFFIX, '');

/** The best matches for a town's name as people type it, in one country or in all. For no name, the largest towns. */
export function searchCities(typed: string, limit: number, country?: string): City[] {
  const isInCountry = (city: City): boolean => !country || city.country === country;
  const towns = getCityIndex().filter(({ item }) => isInCountry(item));
  if (!typed.trim()) return towns.slice(0, limit).map(({ item }) => item);

  const query = removeTownMarker(typed);
  const queryWords = splitAddressWords(query).filter((word) => !isTownMarker(word));
  let found = searchNames(towns, query);
  if (found.length === 0) found = searchByWords(towns, queryWords);
  // Most towns have no region in the list, so the last two steps ignore the words around the name.
  if (found.length === 0) found = resolveNamesakes(query).filter(isInCountry);
  if (found.length === 0) found = searchNames(towns, query.split(',')[0] ?? '');
  return found.slice(0, limit);
}

/** The only one of `results`, or the only one whose name has `typed` as whole words. Otherwise undefined. */
export function findUnambiguousCity(typed: string, results: City[]): City | undefined {
  if (results.length === 1) return results[0];
  const query = foldForSearch(removeTownMarker(typed));
  const matches = getCityIndex().filter(
    ({ item, names }) => results.includes(item) && names.some((name) => containsPhrase(name, query)),
  );
  return matches.length === 1 ? matches[0]?.item : undefined;
}

/** The name, with the region where there is a namesake. */
export function cityLabel({ name, region }: City, locale: Locale): string {
  return region ? `${name[locale]}, ${region[locale]}` : name[locale];
}
