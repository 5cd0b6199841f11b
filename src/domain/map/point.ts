import { cleanLine } from '../text';

export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;
const MOST_DEGREES = { lat: 90, lng: 180 } as const;
/** About 10 cm. */
const DECIMALS = 6;

/** By the haversine formula. */
export function distanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

const fits = (degrees: unknown, axis: keyof Point): boolean =>
  typeof degrees === 'number' && Math.abs(degrees) <= MOST_DEGREES[axis];
const rounded = (degrees: number): number => Number(degrees.toFixed(DECIMALS)) || 0;

export function isPoint(value: unknown): value is Point {
  const { lat, lng } = (value ?? {}) as Partial<Point>;
  return fits(lat, 'lat') && fits(lng, 'lng');
}

/** The bare point as it is stored. A map dragged around the globe reports longitudes past 180°. */
export function tidyPoint({ lat, lng }: Point): Point {
  return { lat: rounded(lat), lng: rounded(fits(lng, 'lng') ? lng : lng - 360 * Math.round(lng / 360)) };
}

/** Latitude first, as every maps app reads it from text. */
export function formatPoint({ lat, lng }: Point, separator: string = ', '): string {
  return [lat, lng].map((degrees) => degrees.toFixed(DECIMALS)).join(separator);
}

/** Decimal degrees with a point or a comma, or null. */
export function readDegrees(typed: string, axis: keyof Point): number | null {
  const text = cleanLine(typed)
    .normalize('NFKC')
    .replace(/[\p{Pd}−]/u, '-')
    .replace(/ ?°$/, '');
  const degrees = /^[+-]?\d+([.,]\d+)?(e[+-]\d+)?$/i.test(text) ? Number(text.replace(',', '.')) : NaN;
  return fits(degrees, axis) ? rounded(degrees) : null;
}

/** A pair copied from a maps app or a spreadsheet, latitude first, or null. */
export function readPoint(typed: string): Point | null {
  const text = cleanLine(typed.replace(/[()[\]]/g, ''));
  // A lone "55,79" is one number with a decimal comma, so a bare comma separates only numbers with points.
  const halves = text.split(text.includes('.') ? / ?[,;] ?| / : / ?; ?| ?, | /);
  const lat = readDegrees(halves[0] ?? '', 'lat');
  const lng = readDegrees(halves[1] ?? '', 'lng');
  return halves.length === 2 && lat !== null && lng !== null ? { lat, lng } : null;
}
