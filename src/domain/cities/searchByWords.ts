import { getCountryNames } from '../countries';
import type { Named } from '../nameSearch';
import { foldForSearch } from '../text';
import type { City } from './cityIndex';

const CYRILLIC_LETTERS = 'абвгдеёжзийклмнопрстуфхцчшщъыьэюя';
const LATIN_SPELLINGS = 'a,b,v,g,d,e,e,zh,z,i,y,k,l,m,n,o,p,r,s,t,u,f,kh,ts,ch,sh,shch,,y,,e,yu,ya'.split(
  ',',
);

const spellingCache = new WeakMap<City, string[][]>();

function transliterateName(name: string): string {
  return name
    .toLowerCase()
    .replace(/[а-яё]/g, (letter) => LATIN_SPELLINGS[CYRILLIC_LETTERS.indexOf(letter)] ?? letter);
}

/** The words of each of the town's names, the transliterated Russian one included. */
function getSpellings({ item, names }: Named<City>): string[][] {
  const spellings =
    spellingCache.get(item) ?? [...names, transliterateName(item.name.ru)].map((name) => name.split(/[ -]/));
  spellingCache.set(item, spellings);
  return spellings;
}

/** The query words that remain after each of `nameWords` has consumed one of its prefixes. */
function removePrefixes(queryWords: string[], nameWords: string[]): string[] {
  const remaining = [...queryWords];
  for (const nameWord of nameWords) {
    const index = remaining.findIndex((word) => nameWord.startsWith(word));
    if (index >= 0) remaining.splice(index, 1);
  }
  return remaining;
}

function matchesArea({ region, country }: City, queryWords: string[]): boolean {
  const area = ` ${foldForSearch([...Object.values(region ?? {}), ...getCountryNames(country)].join(' '))}`;
  return queryWords.every((word) => area.includes(` ${word}`));
}

/** Towns where each query word is a prefix of a word of the name, region or country, and one is of the name. */
export function searchByWords(towns: Named<City>[], queryWords: string[]): City[] {
  return towns
    .filter((town) =>
      getSpellings(town).some((nameWords) => {
        const remaining = removePrefixes(queryWords, nameWords);
        return remaining.length < queryWords.length && matchesArea(town.item, remaining);
      }),
    )
    .map(({ item }) => item);
}
