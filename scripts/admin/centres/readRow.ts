import { checkInput } from '@/domain/checkInput';
import { findCountry } from '@/domain/countries';
import { countryField } from '@/domain/fields';
import { type CentreDetails, type CentreType, detailsOf } from '@/domain/map/centre';
import { type Point, readDegrees, readPoint } from '@/domain/map/point';
import { countryAt, isNearCountry } from '@/domain/map/towns';
import { centreSchema } from '@/domain/offices/contracts';
import { readPhone } from '@/domain/phone';
import { foldForSearch } from '@/domain/text';
import { faultText } from '@/i18n/failureText';
import { textsIn } from '@/i18n/texts';

import type { Cells, Column } from './columns';
import { findPointFault } from './findPointFault';

/** The first match applies, so the noun decides: "Региональное представительство" is a representative office. */
const TYPE_PATTERNS: { type: CentreType; pattern: RegExp }[] = [
  { type: 'representative', pattern: /(^| )(representative|представител)/ },
  { type: 'office', pattern: /(^| )(office|офис)$/ },
  {
    type: 'regional',
    pattern: /^(regional|региональн\S+|рц)$|^((regional|региональн).* )?(центр|centre|center)$/,
  },
];
/** A failed formula (#Н/Д, #REF!, #ИМЯ?, Err:502) or a value too wide for its column (####). */
const SPREADSHEET_ERROR = /^(#(Н\/Д|N\/A|[\p{Lu}_/]+0?[!?]|#{2,})|(Err|Ошибка):\d{3})$/u;
/** A phone number with "+", the exit code 00, or Russia's 7 or 8 before ten digits. */
const PREFIXED_PHONE = /^(\+|00|[78]\d{10}$)/;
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

function parsePoint(cells: Cells, address: string, country: string | undefined): Point {
  const point = cells.coordinates
    ? readPoint(cells.coordinates)
    : { lat: degreesIn(cells, 'latitude'), lng: degreesIn(cells, 'longitude') };
  const column = cells.coordinates ? 'coordinates' : 'latitude';
  if (!point) throw new BadCell(cells, column, textsIn('en')('fieldFaults.pointInvalid'));
  if (point.lat === 0 && point.lng === 0) throw new BadCell(cells, column, 'The point 0, 0 is in the ocean');
  const fault = findPointFault(address, point, country);
  if (fault) throw new BadCell(cells, 'address', fault);
  return point;
}

function addressIn({ city, address = '' }: Cells): string {
  if (!city) return address;
  const town = foldForSearch(city).replace(/^(г|город) /, '');
  return ` ${foldForSearch(address)} `.includes(` ${town} `) ? address : `${city}, ${address}`;
}

function parseType(cells: Cells): CentreType {
  const text = foldForSearch(cells.type ?? 'regional');
  const type = TYPE_PATTERNS.find(({ pattern }) => pattern.test(text))?.type;
  if (!type)
    throw new BadCell(
      cells,
      'type',
      'Write regional, office or representative (региональный центр, офис, представительство)',
    );
  return type;
}

function parseCountry(cells: Cells): string | undefined {
  if (!cells.country) return undefined;
  const code = cells.country.toUpperCase();
  const found =
    /^[A-Z]{2}$/.test(code) && countryField().isValidSync(code)
      ? code
      : (findCountry(cells.country) ??
        findCountry(cells.country.replace(/^(республика|респ\.?|republic of) /i, '')));
  if (!found)
    throw new BadCell(cells, 'country', 'Write its name in Russian or English, or its two-letter code');
  return found;
}

/** A country inferred from `point` is unreliable near a border, so the number must be Russian or international. */
function parsePhoneWithoutCountry(cells: Cells, point: Point): string | undefined {
  if (!cells.phone) return undefined;
  const advice =
    'For a number outside Russia, fill in the country column or start with + and the country code';
  const reading = readPhone(cells.phone, 'RU');
  if (reading.fault)
    throw new BadCell(cells, 'phone', `${faultText(reading.fault, textsIn('en'))}. ${advice}`);
  // A foreign national number, such as (812) 555-0104 in the US, can also be a valid Russian one.
  if (!PREFIXED_PHONE.test(cells.phone.replace(/[^\d+]/g, '')) && !isNearCountry(point, 'RU'))
    throw new BadCell(cells, 'phone', advice);
  return reading.value;
}

function rejectSpreadsheetErrors(cells: Cells): void {
  const column = (Object.keys(cells) as Column[]).find((key) => SPREADSHEET_ERROR.test(cells[key] ?? ''));
  if (column)
    throw new BadCell(cells, column, 'This is a spreadsheet error. Fix the formula or type the value');
}

/** The centre that a row describes, by the same rules as support's form. Throws a `BadCell`. */
export function readRow(cells: Cells): CentreDetails {
  rejectSpreadsheetErrors(cells);
  // A total or a footnote under the table ends here.
  if (!cells.address) throw new BadCell(cells, 'address');
  const address = addressIn(cells);
  const country = parseCountry(cells);
  const pin = parsePoint(cells, address, country);
  const { input, faults } = checkInput(centreSchema, {
    ...cells,
    address,
    pin,
    type: parseType(cells),
    countryCode: country ?? countryAt(pin),
    phone: country ? cells.phone : parsePhoneWithoutCountry(cells, pin),
  });
  if (input) return detailsOf({ ...input, ...input.pin });
  const [column, fault] = Object.entries(faults)[0] as [Column, string];
  throw new BadCell(cells, column, faultText(fault, textsIn('en')));
}
