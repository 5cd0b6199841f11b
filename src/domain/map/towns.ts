import { type City, getCityIndex } from '../cities/cityIndex';
import { resolveNamesakes } from '../cities/namesakes';
import { distanceKm, type Point } from './point';
import { nearestTo } from './ranking';

/** Covers the gaps between listed towns in thinly populated border areas. */
const COUNTRY_MARGIN_KM = 500;

/** The listed town that `address` names. Of namesakes, the one in its region or country, or the largest. */
export function townIn(address: string): City | null {
  return resolveNamesakes(address)[0] ?? null;
}

export function findNearestTown(point: Point): City | undefined {
  return nearestTo(
    getCityIndex().map(({ item }) => item),
    point,
  );
}

/** The country of the nearest listed town, which near a border may be the neighbour. */
export function countryAt(point: Point): string {
  return findNearestTown(point)?.country ?? '';
}

/** Whether `point` may be in `country`, judging by the listed towns. */
export function isNearCountry(point: Point, country: string): boolean {
  return (
    getCityIndex().some(
      ({ item }) => item.country === country && distanceKm(item, point) <= COUNTRY_MARGIN_KM,
    ) || countryAt(point) === country
  );
}
