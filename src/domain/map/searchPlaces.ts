import { searchCities } from '../cities/cities';
import { foldForSearch, inOtherLayout } from '../text';
import type { Place } from './centre';

/** Words that one person writes in an address and another leaves out. */
const FILLERS = new Set(['г', 'город', 'ул', 'улица', 'д', 'дом']);

const folded = new WeakMap<Place, string>();

function wordsOf(place: Place): string {
  const words = folded.get(place) ?? ` ${foldForSearch(`${place.name} ${place.address}`)}`;
  folded.set(place, words);
  return words;
}

function matching(places: Place[], typed: string): Place[] {
  const words = foldForSearch(typed).split(' ');
  const telling = words.filter((word) => !FILLERS.has(word));
  const starts = (telling.length > 0 ? telling : words).map((word) => ` ${word}`);
  return places.filter((place) => starts.every((start) => wordsOf(place).includes(start)));
}

function* readingsOf(typed: string): Generator<string> {
  yield typed;
  if (foldForSearch(inOtherLayout(typed))) yield inOtherLayout(typed);
  yield* Object.values(searchCities(typed, 1)[0]?.name ?? {});
}

/** By the starts of words in the name or address. Forgives the wrong layout, and a town's other names. */
export function searchPlaces(places: Place[], typed: string): Place[] {
  if (!foldForSearch(typed)) return places;
  for (const reading of readingsOf(typed)) {
    const found = matching(places, reading);
    if (found.length > 0) return found;
  }
  return [];
}
