import { readPhone } from '../phone';
import { LONGEST_NAME_KEY, nameKeys } from '../requests/nameKeys';
import { foldForSearch, inOtherLayout } from '../text';

export type Search =
  | { by: 'phone'; phones: string[] }
  /** Each spelling is the starts of some of a name's words. */
  | { by: 'name'; spellings: string[][] };

/** A number written the national way is tried as each of these countries'. */
const NATIONAL_SPELLINGS = ['RU', 'BY', 'UA', 'KG', 'UZ', 'TJ', 'AM', 'AZ', 'GE', 'MD', 'DE'];
/** Fewer letters in the other layout start too many names by chance. */
const SHORTEST_MISTYPED = 3;
const MOST_WORDS = 4;

function phonesIn(typed: string): string[] {
  const readings = [
    readPhone(`+${typed}`),
    ...NATIONAL_SPELLINGS.map((country) => readPhone(typed, country)),
  ];
  return [...new Set(readings.flatMap(({ value }) => value ?? []))];
}

function keysIn(typed: string): string[] {
  const words = foldForSearch(typed).split(' ').filter(Boolean).slice(0, MOST_WORDS);
  return words.map((word) => [...word].slice(0, LONGEST_NAME_KEY).join(''));
}

/** Null when the text has nothing to search for. */
export function readSearch(typed: string): Search | null {
  const folded = foldForSearch(typed);
  if (!folded) return null;
  if (/\p{N}/u.test(folded)) return { by: 'phone', phones: phonesIn(typed) };
  const texts = folded.length < SHORTEST_MISTYPED ? [typed] : [typed, inOtherLayout(typed)];
  return { by: 'name', spellings: texts.map(keysIn).filter((keys) => keys.length > 0) };
}

/** The server matches one word of a name. This checks the rest. */
export function meetsSearch(search: Search | null, nameKeys: string[]): boolean {
  return (
    search?.by !== 'name' || search.spellings.some((keys) => keys.every((key) => nameKeys.includes(key)))
  );
}

/** Keeps the people for whom each word of `query` is a prefix of a word of their name, in any order. */
export function filterByName<Person extends { name: string }>(people: Person[], query: string): Person[] {
  const search = readSearch(query);
  return search?.by === 'phone' ? [] : people.filter(({ name }) => meetsSearch(search, nameKeys(name)));
}
