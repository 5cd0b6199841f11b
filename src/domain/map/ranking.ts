import { foldForSearch } from '../text';
import type { Centre, Place } from './centre';
import { distanceKm, type Point } from './point';

const HOME_COUNTRY = 'RU';
const SORT_KEY_DIGITS = 8;
const KM_IN_A_DEGREE = 111;
/** A centre this close to a suggested office may be the same one. */
export const CLOSE_BY_KM = 2;

export function nearestFirst(places: Place[], origin: Point): Place[] {
  return places
    .map((place) => ({ place, km: distanceKm(origin, place) }))
    .sort((one, other) => one.km - other.km)
    .map(({ place }) => place);
}

export function nearestTo<Item extends Point>(items: Item[], origin: Point): Item | undefined {
  let nearest: { item?: Item; km: number } = { km: Infinity };
  for (const item of items) {
    if (Math.abs(item.lat - origin.lat) * KM_IN_A_DEGREE > nearest.km) continue;
    const km = distanceKm(origin, item);
    if (km < nearest.km) nearest = { item, km };
  }
  return nearest.item;
}

export function closeBy(places: Place[], point: Point): Place[] {
  return nearestFirst(
    places.filter((place) => distanceKm(point, place) <= CLOSE_BY_KM),
    point,
  );
}

const sortKeyCache = new WeakMap<Centre, string>();

/** Ignores case, punctuation and accents, and pads numbers so that they compare by value. */
function buildSortKey({ name, countryCode }: Centre): string {
  // Folding would merge "й" into "и". This replacement sorts after every "и" and before "к".
  const folded = foldForSearch(name.replace(/й/gi, 'иѣ'));
  const group = countryCode === HOME_COUNTRY ? 0 : 1;
  return `${group}${folded.replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGITS, '0'))}`;
}

/** Russia first, then by name. A collator on Hermes would cross into native code for each comparison. */
export function sortByName(centres: Centre[]): Centre[] {
  return centres
    .map((centre) => {
      const key = sortKeyCache.get(centre) ?? buildSortKey(centre);
      sortKeyCache.set(centre, key);
      return { centre, key };
    })
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key !== second.key)))
    .map(({ centre }) => centre);
}
