import { checkInput } from '@/domain/checkInput';
import { countryName, searchCountries } from '@/domain/countries';
import { countryField } from '@/domain/fields';
import { LOCALES } from '@/domain/locale';
import { CENTRE_TYPES, type CentreDetails, type CentreType, detailsOf } from '@/domain/map/centre';
import { distanceKm, type Point, readDegrees, readPoint } from '@/domain/map/point';
import { countryAt, townIn } from '@/domain/map/towns';
import { centreSchema } from '@/domain/offices/contracts';
import { foldForSearch } from '@/domain/text';
import { faultText } from '@/i18n/failureText';
import { textsIn } from '@/i18n/texts';

import type { Cells, Column } from './columns';

const TYPE_WORDS: Record<CentreType, RegExp> = {
  regional: /^(regional|региональн|рц$|центр$|cent(re|er)$)/,
  office: /^(office|офис)$/,
  representative: /^(representative|представител)/,
};
const IN_TOWN_KM = 50;
const LONGEST_QUOTE = 60;

export class BadCell extends Error {
  constructor(cells: Cells, column: Column, cause?: string) {
    const value = cells[column];
    super(value ? `${column} "${value.slice(0, LONGEST_QUOTE)}": ${cause}` : `${column} is empty`);
  }
}

function degreesIn(cells: Cells, column: 'latitude' | 'longitude'): number {
  const [axis, most] = column === 'latitude' ? (['lat', 90] as const) : (['lng', 180] as const);
  const degrees = readDegrees(cells[column] ?? '', axis);
  if (degrees === null)
    throw new BadCell(cells, column, `Write decimal degrees from -${most} to ${most}, like 55.7963`);
  return degrees;
}

function pointIn(cells: Cells, address: string): Point {
  const point = cells.coordinates
    ? readPoint(cells.coordinates)
    : { lat: degreesIn(cells, 'latitude'), lng: degreesIn(cells, 'longitude') };
  const column = cells.coordinates ? 'coordinates' : 'latitude';
  if (!point) throw new BadCell(cells, column, textsIn('en')('fieldFaults.pointInvalid'));
  if (point.lat === 0 && point.lng === 0) throw new BadCell(cells, column, 'The point 0, 0 is in the ocean');
  const town = townIn(address);
  if (
    town &&
    distanceKm(town, point) > IN_TOWN_KM &&
    distanceKm(town, { lat: point.lng, lng: point.lat }) < IN_TOWN_KM
  ) {
    throw new BadCell(
      cells,
      column,
      `Latitude and longitude are swapped: ${town.name.en} is at ${town.lat}, ${town.lng}`,
    );
  }
  return point;
}

function addressIn({ city, address = '' }: Cells): string {
  if (!city) return address;
  const town = foldForSearch(city).replace(/^(г|город) /, '');
  return ` ${foldForSearch(address)} `.includes(` ${town} `) ? address : `${city}, ${address}`;
}

function typeIn(cells: Cells): CentreType {
  const type = CENTRE_TYPES.find((one) => TYPE_WORDS[one].test(foldForSearch(cells.type ?? 'regional')));
  if (!type)
    throw new BadCell(
      cells,
      'type',
      'Write regional, office or representative (региональный центр, офис, представительство)',
    );
  return type;
}

/** The start of a name will do only if it fits one country. */
function countryCalled(name: string): string | undefined {
  const codes = searchCountries(name, 'ru');
  const isCalledSo = (code: string): boolean =>
    LOCALES.some((locale) => foldForSearch(countryName(code, locale)) === foldForSearch(name));
  return codes.length === 1 ? codes[0] : codes.find(isCalledSo);
}

function countryIn(cells: Cells, point: Point): string {
  if (!cells.country) return countryAt(point);
  const code = cells.country.toUpperCase();
  const found =
    /^[A-Z]{2}$/.test(code) && countryField().isValidSync(code)
      ? code
      : (countryCalled(cells.country) ?? countryCalled(cells.country.replace(/^республика /i, '')));
  if (!found)
    throw new BadCell(cells, 'country', 'Write its name in Russian or English, or its two-letter code');
  return found;
}

/** The centre that a row describes, by the same rules as support's form. Throws a `BadCell`. */
export function readRow(cells: Cells): CentreDetails {
  // A total or a footnote under the table ends here.
  if (!cells.address) throw new BadCell(cells, 'address');
  const address = addressIn(cells);
  const pin = pointIn(cells, address);
  const { input, faults } = checkInput(centreSchema, {
    ...cells,
    address,
    pin,
    type: typeIn(cells),
    countryCode: countryIn(cells, pin),
  });
  if (input) return detailsOf({ ...input, ...input.pin });
  const [column, fault] = Object.entries(faults)[0] as [Column, string];
  throw new BadCell(cells, column, faultText(fault, textsIn('en')));
}
