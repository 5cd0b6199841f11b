import { isPoint, tidyPoint } from '@/domain/map/point';
import type { Proposal } from '@/domain/offices/pin';
import { SECOND } from '@/domain/time';

const PATIENCE = 4 * SECOND;
/** Nominatim ranks a street 26 or 27, and a building 28 or more. */
const BUILDING_RANK = 28;

const INDOORS =
  /(?<![\p{L}\d])(?:(?:офис|оф|квартира|кв|кабинет|каб|помещение|пом|этаж|эт|подъезд|павильон|office|suite|floor|room|apt)[.\s№#]*\d[^\s,]*|(?<=,\s*)\d+(?:-?й)?\s*(?:этаж|эт\.|подъезд)(?!\s*\d))/giu;

/** Nominatim finds "29 к2" but not "д. 29, корпус 2, офис 5". */
export function shortenAddress(address: string): string {
  return address
    .replace(INDOORS, '')
    .replace(/(?<![\p{L}\d])(?:дом|д)\.?\s*(?=\d)/giu, '')
    .replace(/(?<![\p{L}\d])(?:город\s|гор\.|г\.|г\s)\s*/giu, '')
    .replace(/[,\s]*(?<!\p{L})(?:корпус|корп|к)\.?\s*(?=\d)/giu, ' к')
    .replace(/[,\s]*(?<!\p{L})(?:строение|стр)\.?\s*(?=\d)/giu, ' с')
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean)
    .join(', ');
}

interface Match {
  lat: string;
  lon: string;
  place_rank: number;
}

/** Null for no match. Rejects when the server fails or stays silent. */
export async function askNominatim(
  server: string,
  contact: string,
  address: string,
): Promise<Proposal | null> {
  const query = new URLSearchParams({
    q: shortenAddress(address),
    format: 'jsonv2',
    limit: '1',
    addressdetails: '1',
  });
  const reply = await fetch(`${server.replace(/(\/search)?\/*$/, '')}/search?${query}`, {
    headers: { 'user-agent': `Zveno (${encodeURI(contact)})` },
    signal: AbortSignal.timeout(PATIENCE),
  });
  if (!reply.ok) throw new Error(`Status ${reply.status}`);
  const [match] = (await reply.json()) as Match[];
  if (!match) return null;
  const point = { lat: parseFloat(match.lat), lng: parseFloat(match.lon) };
  if (!isPoint(point)) throw new Error('The match has no coordinates');
  return { ...tidyPoint(point), exact: match.place_rank >= BUILDING_RANK, source: 'openStreetMap' };
}
