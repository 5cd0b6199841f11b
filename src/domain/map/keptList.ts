import { DAY } from '../time';
import type { Centre, CentreType } from './centre';
import { sortByName } from './ranking';

/**
 * Android cannot read back a stored value over 2 MB. A centre's id fixes its chunk, so a change
 * rewrites one chunk, and a save cut short leaves every chunk whole.
 */
export const CHUNK_COUNT = 32;
const KEPT_FOR = 7 * DAY;

type Row = [
  id: string,
  name: string,
  type: CentreType,
  address: string,
  countryCode: string,
  lat: number,
  lng: number,
  phone: string | null,
  hours: string | null,
];

/** A time far ahead means that the clock was changed, so the age is unknown. */
export function isFresh(checkedAt: number | null, now: number): boolean {
  return checkedAt !== null && Math.abs(now - checkedAt) <= KEPT_FOR;
}

export function chunkOf(id: string): number {
  let sum = 0;
  for (let index = 0; index < id.length; index += 1) sum = (sum * 37 + id.charCodeAt(index)) % 65_521;
  return sum % CHUNK_COUNT;
}

/** The text of each of the wanted chunks. */
export function packChunks(centres: Centre[], wanted: number[]): [chunk: number, text: string][] {
  const chunks = new Map<number, Row[]>(wanted.map((chunk) => [chunk, []]));
  for (const { id, name, type, address, countryCode, lat, lng, phone, hours } of centres) {
    chunks.get(chunkOf(id))?.push([id, name, type, address, countryCode, lat, lng, phone, hours]);
  }
  return [...chunks].map(([chunk, rows]) => [chunk, JSON.stringify(rows)]);
}

/** Throws on a chunk that is missing or spoiled. */
export function unpackChunk(text: string | null): Centre[] {
  return (JSON.parse(text ?? '') as Row[]).map((row) => {
    // By index: array destructuring is compiled into a call for each row.
    const { 0: id, 1: name, 2: type, 3: address, 4: countryCode, 5: lat, 6: lng, 7: phone, 8: hours } = row;
    if (typeof name !== 'string' || typeof lng !== 'number') throw new Error('Not a centre');
    return { id, name, type, address, countryCode, lat, lng, phone, hours };
  });
}

/** One character for each centre: the index of its chunk. With it, opening the list needs no sort. */
export function packOrder(centres: Centre[]): string {
  return centres.map(({ id }) => chunkOf(id).toString(CHUNK_COUNT)).join('');
}

/** Interleaves `chunks` by the `order` from `packOrder`. Sorts them if an interrupted save left it inconsistent. */
export function mergeChunks(chunks: Centre[][], order: string): Centre[] {
  const offsets = chunks.map(() => 0);
  const centres: Centre[] = [];
  for (const character of order) {
    const chunkIndex = parseInt(character, CHUNK_COUNT);
    const offset = offsets[chunkIndex] ?? 0;
    const centre = chunks[chunkIndex]?.[offset];
    if (centre) centres.push(centre);
    offsets[chunkIndex] = offset + 1;
  }
  const isConsistent = chunks.every((chunk, index) => chunk.length === offsets[index]);
  return isConsistent ? centres : sortByName(chunks.flat());
}
