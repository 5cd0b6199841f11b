import { getCountryNames } from '../countries';
import { foldForSearch } from '../text';
import { containsPhrase, splitAddressParts } from './addressWords';
import type { City } from './cityIndex';
import { findTownMentions } from './townMentions';

const REGION_TYPE = /^(обл|област[ьи]|кр|кра[ияе]|oblast|obl|krai|region)$/;
const CASE_ENDING = /(ая|ии|ия)$/;

/** Matches any grammatical case. "Калужская" needs its "обл.", because a street can have the same name. */
function containsRegion(words: string[], region: string): boolean {
  const [name = '', type = ''] = foldForSearch(region).split(' ');
  const stem = name.replace(CASE_ENDING, '');
  return words.some((word, index) => {
    const hasType = [words[index - 1], words[index + 1]].some((adjacent) => REGION_TYPE.test(adjacent ?? ''));
    return word.startsWith(stem) && (hasType || !REGION_TYPE.test(type));
  });
}

/** The towns of the most certain name in `address`, narrowed by its region or country. Largest first. */
export function resolveNamesakes(address: string): City[] {
  const [mention] = findTownMentions(address);
  if (!mention) return [];
  const towns = mention.towns.map(({ item }) => item);
  const parts = splitAddressParts(address);
  const inRegion = towns.filter(({ region }) =>
    Object.values(region ?? {}).some((name) => parts.some((part) => containsRegion(part, name))),
  );
  if (inRegion.length > 0) return inRegion;

  const words = parts.flat();
  const namesOtherRegion = words.some((word) => REGION_TYPE.test(word));
  const candidates = namesOtherRegion ? towns.filter(({ region }) => !region) : towns;
  const inCountry = candidates.filter(({ country }) =>
    getCountryNames(country).some((name) => containsPhrase(words.join(' '), foldForSearch(name))),
  );
  return inCountry.length > 0 ? inCountry : candidates;
}
