import type { CentreDetails } from '@/domain/map/centre';
import { placeKey } from '@/domain/map/placeKey';

import type { Column } from './columns';
import { BadCell, readRow } from './readRow';
import { readTable, type TableRow } from './readTable';

/** Android gives an app 6 MB of storage in all, and every phone keeps the whole list. */
export const LIMITS = { megabytes: 3, centres: 10_000 } as const;
const LONGEST_ID = 100;
const OPTIONAL_FIELDS: { column: Column; field: keyof CentreDetails }[] = [
  { column: 'type', field: 'type' },
  { column: 'country', field: 'countryCode' },
  { column: 'phone', field: 'phone' },
  { column: 'hours', field: 'hours' },
];

export interface ListedCentre {
  line: number;
  fileId: string | null;
  details: CentreDetails;
  /** The fields of `details` that hold defaults, because the file has no column for them. */
  absentFields: (keyof CentreDetails)[];
}

interface CentreList {
  centres: ListedCentre[];
  /** One for each bad row, with its line and cause. */
  faults: string[];
  ignoredColumns: string[];
}

export type Progress = (done: number, total: number) => void;

function parseCentre(
  { line, cells, fault }: TableRow,
  absentFields: ListedCentre['absentFields'],
): ListedCentre | string {
  if (fault) return fault;
  if ((cells.id ?? '').length > LONGEST_ID) return `id is longer than ${LONGEST_ID} characters`;
  try {
    // A spreadsheet may save the same number as 007, 7 or 7,00.
    return {
      line,
      fileId: cells.id?.toUpperCase().replace(/^0*(\d+)([.,]0+)?$/, '$1') ?? null,
      details: readRow(cells),
      absentFields,
    };
  } catch (error) {
    if (error instanceof BadCell) return error.message;
    throw error;
  }
}

/** Throws when the file as a whole cannot be read. */
export function readCentreList(bytes: Uint8Array, progress?: Progress): CentreList {
  const { rows, columns, ignored } = readTable(bytes);
  if (rows.length === 0) throw new Error('The file has no centres under its header.');
  if (rows.length > LIMITS.centres)
    throw new Error(`The file has ${rows.length} centres. The limit is ${LIMITS.centres}.`);

  const absentFields = OPTIONAL_FIELDS.filter(({ column }) => !columns.includes(column)).map(
    ({ field }) => field,
  );
  const list: CentreList = { centres: [], faults: [], ignoredColumns: ignored };
  const byId = new Map<string | null, ListedCentre>();
  const byPlace = new Map<string, ListedCentre>();
  const add = (centre: ListedCentre): string | undefined => {
    const key = placeKey(centre.details);
    const sameId = centre.fileId && byId.get(centre.fileId);
    if (sameId) return `id "${centre.fileId}" is also on line ${sameId.line}`;
    const twin = byPlace.get(key);
    if (twin && !(twin.fileId && centre.fileId)) return `the same name and address as on line ${twin.line}`;
    byId.set(centre.fileId, centre);
    byPlace.set(key, centre);
    list.centres.push(centre);
  };

  rows.forEach((row, index) => {
    const centre = parseCentre(row, absentFields);
    const fault = typeof centre === 'string' ? centre : add(centre);
    if (fault) list.faults.push(`Line ${row.line}: ${fault}`);
    progress?.(index + 1, rows.length);
  });
  return list;
}
