import type { Named } from '../nameSearch';
import { getStreetType, isHouseMarker, isTownMarker, splitAddressParts } from './addressWords';
import type { City } from './cityIndex';
import { findTownsByName } from './townNames';

/** How strongly the context indicates that a name denotes a town and not a street or a village. */
export const CONFIDENCE = { none: 0, weak: 1, inline: 2, delimited: 3, marked: 4 } as const;

interface TownMention {
  /** The tokens that spell the name. */
  words: string[];
  /** Every listed town of that name, largest first. */
  towns: Named<City>[];
  confidence: number;
}

/** A name, the tokens around it in its comma-separated part, and the part that follows. */
interface Context {
  before: string[];
  words: string[];
  after: string[];
  nextPart: string[];
  isOnlyPart: boolean;
}

const MAX_NAME_WORDS = 4;
// The patterns match folded tokens.
const NON_TOWN_PREFIX = /^(тц|трц|бц|жк|м|им|п|пос|поселок|пгт|рп|с|село|д|дер|деревня|х|хутор|village)$/;
const DISTRICT_SUFFIX = /^(рн|раион|округ)$/;
const ENGLISH_SUFFIX =
  /^(street|st|avenue|ave|road|rd|lane|square|boulevard|blvd|drive|district|oblast|krai|region)$/;
const DATE_WORD = /^(января|февраля|марта|мая|лет|летия)$/;
const ADJECTIVE = /(ии|ыи|ои|ая|ое)$/;
const POSTAL_CODE = /^\d{5,6}$/;
const HOUSE_NUMBER = /^\d{1,3}\p{L}?$/u;

const isNumber = (word: string): boolean => /^\d/.test(word);
const isNonTownPrefix = (word: string): boolean => Boolean(getStreetType(word)) || NON_TOWN_PREFIX.test(word);
const isAdjective = ({ words }: Context): boolean => words.length === 1 && ADJECTIVE.test(words.join());

function precedesHouseNumber({ after, nextPart }: Context): boolean {
  const following = after.length > 0 ? after : nextPart;
  const [number = '', ...rest] = following.filter((word) => !isHouseMarker(word));
  const [nextWord = ''] = rest;
  // The numbers in "5 мкр" and "8 Марта" start a street's name.
  if (getStreetType(nextWord) || DATE_WORD.test(nextWord)) return false;
  return HOUSE_NUMBER.test(number) && (after.length > 0 || rest.every(isNumber));
}

/** As in "ул. Розы Люксембург": a prefix applies up to the next number. */
function followsNonTownPrefix({ before, after, isOnlyPart }: Context): boolean {
  const phrase = before.slice(before.map(isNumber).lastIndexOf(true) + 1);
  // In "ул. Ленина Томск" nothing separates the street from the town.
  const endsAddress = isOnlyPart && after.length === 0 && phrase.length > 1 && phrase.some(getStreetType);
  return phrase.some(isNonTownPrefix) && !endsAddress;
}

/** As in "Victoria Street", "Октябрьский проспект" and "Розы Люксембург ул.", but not "Сургут мкр 5". */
function precedesNonTownSuffix(context: Context): boolean {
  const [suffix = '', ...rest] = context.after;
  if (ENGLISH_SUFFIX.test(suffix)) return true;
  if (!getStreetType(suffix) && !DISTRICT_SUFFIX.test(suffix)) return false;
  return isAdjective(context) || rest.length === 0;
}

function rateContext(context: Context): number {
  const { before, after } = context;
  if (isTownMarker(before.at(-1) ?? '') || isTownMarker(after.join(' '))) return CONFIDENCE.marked;
  if (followsNonTownPrefix(context)) return CONFIDENCE.none;
  if (precedesNonTownSuffix(context)) {
    // In "Волжский проспект Ленина" the street type belongs to the word after it.
    const [suffix = '', nextWord] = after;
    return nextWord && !isNumber(nextWord) && !DISTRICT_SUFFIX.test(suffix)
      ? CONFIDENCE.weak
      : CONFIDENCE.none;
  }
  if (precedesHouseNumber(context))
    return before.every(isNumber) && !isAdjective(context) ? CONFIDENCE.weak : CONFIDENCE.none;
  return [...before, ...after].every(isNumber) ? CONFIDENCE.delimited : CONFIDENCE.inline;
}

function findMentionsInPart(part: string[], partIndex: number, parts: string[][]): TownMention[] {
  return part.flatMap((_, start) => {
    for (let end = Math.min(part.length, start + MAX_NAME_WORDS); end > start; end -= 1) {
      const words = part.slice(start, end);
      const towns = findTownsByName(words);
      if (towns.length === 0) continue;
      const confidence = rateContext({
        before: part.slice(0, start),
        words,
        after: part.slice(end),
        nextPart: parts[partIndex + 1] ?? [],
        isOnlyPart: parts.length === 1,
      });
      return [{ words, towns, confidence }];
    }
    return [];
  });
}

/** Elsewhere in a part, "г" may be a building's letter or an initial. */
function startsWithMarkedTown(part: string[]): boolean {
  const [marker = '', name = ''] = part.filter((word) => !POSTAL_CODE.test(word));
  // "г. о." abbreviates "городской округ".
  return isTownMarker(marker) && name.length > 1;
}

/** The listed towns that `address` may name, by descending confidence and then by position. */
export function findTownMentions(address: string): TownMention[] {
  const parts = splitAddressParts(address);
  // "г. Мышкин" is the town even if it is not listed, so a less certain name does not replace it.
  const minConfidence = parts.some(startsWithMarkedTown) ? CONFIDENCE.delimited : CONFIDENCE.weak;
  return parts
    .flatMap(findMentionsInPart)
    .filter(({ confidence }) => confidence >= minConfidence)
    .sort((first, second) => second.confidence - first.confidence);
}
