import { foldForSearch } from '../text';

/** Russian street types and their abbreviations, in folded form. */
const STREET_TYPES: Record<string, string[]> = {
  улица: ['ул'],
  проспект: ['пр', 'просп', 'прт', 'пркт'],
  проезд: ['прд'],
  переулок: ['пер'],
  бульвар: ['бул', 'бр'],
  площадь: ['пл'],
  набережная: ['наб'],
  шоссе: ['ш'],
  тракт: [],
  микрораион: ['мкр', 'мкрн'],
};
const HYPHENATED_ABBREVIATION = /(^|[^а-яё])(пр-к?т|пр-д|б-р|(?:мк)?р-н)(?![а-яё])/g;

const streetTypeBySpelling = new Map(
  Object.entries(STREET_TYPES).flatMap(([type, abbreviations]) =>
    [type, ...abbreviations].map((spelling) => [spelling, type] as const),
  ),
);

/** The full form of `word` if it is a street type. */
export const getStreetType = (word: string): string | undefined => streetTypeBySpelling.get(word);

export const isTownMarker = (word: string): boolean => /^(г|гор|город)$/.test(word);

export const isHouseMarker = (word: string): boolean => /^(д|дом)$/.test(word);

/** Folded tokens of `text`: "пр-т" is one token, and "д12" is two. */
export function splitAddressWords(text: string): string[] {
  const joined = text.toLowerCase().replace(HYPHENATED_ABBREVIATION, (match) => match.replace('-', ''));
  return foldForSearch(joined)
    .replace(/([а-я])(\d)/g, '$1 $2')
    .split(' ')
    .filter(Boolean);
}

/** The tokens of each comma-separated part of `address`. */
export const splitAddressParts = (address: string): string[][] =>
  address.split(/[,;]/).map(splitAddressWords);

/** Whether the folded `text` contains the folded `phrase` as whole words. */
export const containsPhrase = (text: string, phrase: string): boolean => ` ${text} `.includes(` ${phrase} `);
