import { distanceKm, type Point } from './point';

export interface Camera extends Point {
  zoom: number;
  /** The point is centred in what is left above this much of the map's foot. */
  covered?: number;
  /** The map jumps there, and does not glide. */
  atOnce?: boolean;
}

export const ZOOM = { least: 1, town: 11, street: 15, most: 17.9 } as const;
/** European Russia and the Urals. */
export const OVERVIEW: Camera = { lat: 54, lng: 46, zoom: 2.6 };

/** How far from the middle of a phone's map its edge is, at zoom 0 in Russia's latitudes. */
const REACH_KM = 5000;

const GLIDE_MS = 500;

export const travelTime = ({ atOnce }: Camera): number => (atOnce ? 0 : GLIDE_MS);

export const lookAt = ({ lat, lng }: Point, zoom: number): Camera => ({ lat, lng, zoom });

/** Centred on one point, from far enough to show the other too. */
export function lookAround(middle: Point, other: Point = middle): Camera {
  const zoom = Math.log2(REACH_KM / distanceKm(middle, other));
  return lookAt(middle, Math.max(ZOOM.least, Math.min(ZOOM.street, zoom)));
}
