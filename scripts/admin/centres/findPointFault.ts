import type { City } from '@/domain/cities/cities';
import { CONFIDENCE, findTownMentions } from '@/domain/cities/townMentions';
import { countryName } from '@/domain/countries';
import { distanceKm, isPoint, type Point, tidyPoint } from '@/domain/map/point';
import { findNearestTown, isNearCountry } from '@/domain/map/towns';

const TOWN_RADIUS_KM = 50;
const MAX_DISTANCE_KM = 300;
const MAJOR_CITY = { minPopulation: 500_000, radiusKm: 15 } as const;

const formatDegrees = ({ lat, lng }: Point): string => `${lat}, ${lng}`;
const isInTown = (town: City, point: Point): boolean => distanceKm(town, point) <= TOWN_RADIUS_KM;
const isMajorRussianCity = ({ country, population }: City): boolean =>
  country === 'RU' && population >= MAJOR_CITY.minPopulation;

/** The values that become `degrees` through a wrong sign, a shifted decimal separator or a lost integer digit. */
function listCorrections(degrees: number): number[] {
  const text = Math.abs(degrees).toFixed(6);
  const corrections = [-degrees, degrees * 10, degrees / 10];
  for (let index = 0; index <= text.indexOf('.'); index += 1) {
    for (const digit of '0123456789')
      corrections.push(Math.sign(degrees) * Number(text.slice(0, index) + digit + text.slice(index)));
  }
  return corrections;
}

function findCorrection(town: City, { lat, lng }: Point): Point | undefined {
  return [
    ...listCorrections(lat).map((corrected) => ({ lat: corrected, lng })),
    ...listCorrections(lng).map((corrected) => ({ lat, lng: corrected })),
    { lat: -lat, lng: -lng },
  ].find((point) => isPoint(point) && isInTown(town, point));
}

/** Distance alone is no evidence of an error, because an unlisted village can have the name of `town`. */
function findEvidence(town: City, confidence: number, point: Point, country?: string): string | undefined {
  const correction = findCorrection(town, point);
  if (correction) return `probably a typo for ${formatDegrees(tidyPoint(correction))}`;
  if (confidence < CONFIDENCE.delimited) return undefined;
  if (country && country !== town.country) return undefined;
  if (country && !isNearCountry(point, country)) return `outside ${countryName(country, 'en')}`;
  if (!isMajorRussianCity(town)) return undefined;

  const nearest = findNearestTown(point);
  if (nearest && isMajorRussianCity(nearest) && distanceKm(nearest, point) <= MAJOR_CITY.radiusKm)
    return `in ${nearest.name.en}`;
  return confidence === CONFIDENCE.marked ? 'not in any town of that name' : undefined;
}

/** Why `point` cannot be the location of `address`, or undefined. `country` is the row's country cell, if any. */
export function findPointFault(address: string, point: Point, country?: string): string | undefined {
  const candidates = findTownMentions(address).flatMap(({ towns, confidence }) =>
    towns.map(({ item }) => ({ town: item, confidence })),
  );
  const minDistanceKm = Math.min(...candidates.map(({ town }) => distanceKm(town, point)));
  if (minDistanceKm <= TOWN_RADIUS_KM) return undefined;

  for (const { town, confidence } of candidates) {
    const location = `${town.name.en} is at ${formatDegrees(town)}`;
    if (isInTown(town, { lat: point.lng, lng: point.lat }))
      return `Latitude and longitude are swapped: ${location}`;
    const evidence = minDistanceKm > MAX_DISTANCE_KM && findEvidence(town, confidence, point, country);
    if (evidence) {
      return (
        `${location}, but the point ${formatDegrees(point)} is ${Math.round(distanceKm(town, point))} km away, ${evidence}. ` +
        'Correct the coordinates. If this is another settlement of that name, write "пос.", "с." or "village" before it'
      );
    }
  }
  return undefined;
}
