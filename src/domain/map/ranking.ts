import type { Place } from './centre';
import { distanceKm, type Point } from './point';

const HOME_COUNTRY = 'RU';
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

/** Russia first, then by name. A collator on Hermes would cross into native code for each comparison. */
export function byName(places: Place[]): Place[] {
  const sorted = (atHome: boolean): Place[] =>
    places
      .filter(({ countryCode }) => (countryCode === HOME_COUNTRY) === atHome)
      .sort((one, other) => (one.name < other.name ? -1 : Number(one.name !== other.name)));
  return sorted(true).concat(sorted(false));
}
