import {
  containsPhrase,
  getStreetType,
  isHouseMarker,
  isTownMarker,
  splitAddressWords,
} from '../cities/addressWords';
import { searchCities } from '../cities/cities';
import { findTownMentions } from '../cities/townMentions';
import { searchCountries } from '../countries';
import { foldForSearch, inOtherLayout } from '../text';
import type { Place } from './centre';

type Matcher = (place: Place) => boolean;

const MIN_COUNTRY_PREFIX_LENGTH = 2;

const searchTextCache = new WeakMap<Place, string>();

/** The words of the name and address, and the full forms of their street types. */
function getSearchText(place: Place): string {
  const cached = searchTextCache.get(place);
  if (cached) return cached;
  const words = splitAddressWords(`${place.name} ${place.address}`);
  const text = ` ${[...words, ...words.map(getStreetType).filter(Boolean)].join(' ')}`;
  searchTextCache.set(place, text);
  return text;
}

const hasWordPrefix = (place: Place, prefix: string): boolean => getSearchText(place).includes(` ${prefix}`);

/** Drops the words that an address may omit, such as "ул.", unless `query` has no others. */
function getRequiredWords(query: string): string[] {
  const words = splitAddressWords(query);
  const required = words.filter(
    (word) => !getStreetType(word) && !isTownMarker(word) && !isHouseMarker(word),
  );
  return required.length > 0 ? required : words;
}

/** Every word must match, except that a town may appear under any of its names. */
function createTextMatcher(query: string): Matcher {
  const words = getRequiredWords(query);
  const [mention] = findTownMentions(query);
  const townNames = mention?.towns.flatMap(({ names }) => names) ?? [];
  const isInTown: Matcher = (place) => townNames.some((name) => containsPhrase(getSearchText(place), name));
  return (place) =>
    words.every((word) => hasWordPrefix(place, word) || (mention?.words.includes(word) && isInTown(place)));
}

/** Every word must match the text or the name of the country. */
function createCountryMatcher(query: string): Matcher {
  const terms = getRequiredWords(query).map((word) => ({
    word,
    countries: word.length >= MIN_COUNTRY_PREFIX_LENGTH ? searchCountries(word, 'ru') : [],
  }));
  return (place) =>
    terms.every(({ word, countries }) => hasWordPrefix(place, word) || countries.includes(place.countryCode));
}

/** From the strictest interpretation of `typed` to the loosest. */
function* generateMatchers(typed: string): Generator<Matcher> {
  yield createTextMatcher(typed);
  if (foldForSearch(inOtherLayout(typed))) yield createTextMatcher(inOtherLayout(typed));
  yield createCountryMatcher(typed);
  // With more words the city search would ignore the street, and match the whole town.
  if (getRequiredWords(typed).length === 1)
    yield* Object.values(searchCities(typed, 1)[0]?.name ?? {}).map(createTextMatcher);
}

/** By word prefixes of the name, address or country. Accepts the wrong layout and a town's other names. */
export function searchPlaces(places: Place[], typed: string): Place[] {
  if (!foldForSearch(typed)) return places;
  for (const matcher of generateMatchers(typed)) {
    const found = places.filter(matcher);
    if (found.length > 0) return found;
  }
  return [];
}
