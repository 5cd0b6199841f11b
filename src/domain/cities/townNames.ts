import type { Named } from '../nameSearch';
import { type City, getCityIndex } from './cityIndex';

interface TownName {
  town: Named<City>;
  nameWords: string[];
}

const MIN_DISTINCTIVE_LENGTH = 4;

let namesByWord: Map<string, TownName[]> | undefined;

function buildNamesByWord(): Map<string, TownName[]> {
  const index = new Map<string, TownName[]>();
  for (const town of getCityIndex()) {
    for (const name of town.names) {
      const nameWords = name.split(' ');
      for (const word of nameWords) index.set(word, [...(index.get(word) ?? []), { town, nameWords }]);
    }
  }
  return index;
}

function isAbbreviation(words: string[], nameWords: string[]): boolean {
  // In "Петропавловск К. Маркса" the initial belongs to the street.
  if (words.length === 2 && words[1]?.length === 1) return false;
  return (
    words.length === nameWords.length &&
    words.every((word, index) => nameWords[index]?.startsWith(word)) &&
    words.some((word, index) => word === nameWords[index] && word.length >= MIN_DISTINCTIVE_LENGTH)
  );
}

/** The towns whose name is `words`, in full or abbreviated as in "Н. Новгород". Largest first. */
export function findTownsByName(words: string[]): Named<City>[] {
  const index = (namesByWord ??= buildNamesByWord());
  const candidates = words.flatMap((word) => index.get(word) ?? []);
  const exact = candidates.filter(({ nameWords }) => nameWords.join() === words.join());
  const matches =
    exact.length > 0 ? exact : candidates.filter(({ nameWords }) => isAbbreviation(words, nameWords));
  return [...new Set(matches.map(({ town }) => town))];
}
