import { LONGEST_NAME_KEY } from '../requests/nameKeys';
import { foldForSearch, inOtherLayout } from '../text';

interface NameQuery {
  /** Every match has one of these among its `nameKeys`. Empty when nothing is searched for. */
  keys: string[];
  /** Firestore looks for one word, so the rest are checked on the device. */
  matches: (person: { nameKeys: string[] }) => boolean;
}

const wordsLongestFirst = (text: string): string[] =>
  (foldForSearch(text).match(/\S+/g) ?? [])
    .map((word) => [...word].slice(0, LONGEST_NAME_KEY).join(''))
    .sort((one, other) => other.length - one.length);

/** A search by the starts of a name's words, in any order and in either keyboard layout. */
export function nameQuery(typed: string): NameQuery {
  const readings = [typed, inOtherLayout(typed)].map(wordsLongestFirst).filter((words) => words.length > 0);
  return {
    keys: [...new Set(readings.flatMap((words) => words.slice(0, 1)))],
    matches: ({ nameKeys }) =>
      readings.length === 0 || readings.some((words) => words.every((word) => nameKeys.includes(word))),
  };
}
