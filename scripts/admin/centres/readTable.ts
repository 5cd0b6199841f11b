import { isUtf8 } from 'node:buffer';

import Papa from 'papaparse';

import { cleanLine } from '@/domain/text';

import { type Cells, type Column, columnOf, missingColumns } from './columns';

export interface TableRow {
  /** The line of the file on which the row starts. */
  line: number;
  cells: Cells;
  /** Why its cells cannot be trusted. */
  fault?: string;
}

interface Row {
  line: number;
  values: string[];
  misquoted: boolean;
}

const DELIMITERS = [',', ';', '\t'];
const MOST_ROWS_ABOVE_HEADER = 30;
/** What people write in a cell to say that it is empty. */
const NO_VALUE = /^(\p{Pd}*|нет|н\/д|n\/a)$/iu;

function decodeText(bytes: Uint8Array): string {
  // UTF-16 text and workbooks contain NUL bytes, and CSV in the two supported encodings does not.
  if (bytes.includes(0))
    throw new Error(
      'This is a workbook, a UTF-16 file or other binary data, not CSV in UTF-8 or Windows-1251. Save the sheet as "CSV UTF-8".',
    );
  return new TextDecoder(isUtf8(bytes) ? 'utf-8' : 'windows-1251').decode(bytes);
}

function parse(text: string, delimiter: string, preview?: number): Row[] {
  const rows: Row[] = [];
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    preview,
    newline: '\n',
    step: ({ data, errors }) => {
      rows.push({ line, values: data.map(cleanLine), misquoted: errors.length > 0 });
      line += data.join('').split('\n').length;
    },
  });
  return rows;
}

/** The row, under whichever delimiter, that names the most columns. A title above it would mislead a guess. */
function findHeader(text: string): Row & { delimiter: string; columns: (Column | undefined)[] } {
  const [header] = DELIMITERS.flatMap((delimiter) =>
    parse(text, delimiter, MOST_ROWS_ABOVE_HEADER).map((row) => ({
      ...row,
      delimiter,
      columns: row.values.map(columnOf),
    })),
  ).sort((one, other) => other.columns.filter(Boolean).length - one.columns.filter(Boolean).length);
  if (!header?.columns.some(Boolean)) {
    throw new Error(
      'No header found. The file must be CSV with the columns name, address, latitude and longitude (название, адрес, широта, долгота), set apart by commas or semicolons.',
    );
  }
  const { line, columns } = header;
  const missing = missingColumns(columns);
  if (missing.length > 0)
    throw new Error(`Line ${line}: the header has no column for ${missing.join(', ')}.`);
  const doubled = columns.find((column, index) => column && columns.indexOf(column) !== index);
  if (doubled) throw new Error(`Line ${line}: the header has two columns for ${doubled}.`);
  return header;
}

/** The filled rows under a CSV file's header, its recognised columns, and its other headings. */
export function readTable(bytes: Uint8Array): { rows: TableRow[]; columns: Column[]; ignored: string[] } {
  const text = decodeText(bytes).replace(/\r*\n|\r/g, '\n');
  const { line: headerLine, values: headings, columns, delimiter } = findHeader(text);

  const toTableRow = ({ line, values, misquoted }: Row): TableRow => {
    if (misquoted)
      return { line, cells: {}, fault: 'a quotation mark is not closed, or not doubled inside a cell' };
    if (values.slice(columns.length).some(Boolean)) {
      return {
        line,
        cells: {},
        fault: `more cells than the header has; a value that holds ${JSON.stringify(delimiter)} needs quotation marks`,
      };
    }
    const filled = values.flatMap((value, index) =>
      columns[index] && !NO_VALUE.test(value) ? [[columns[index], value]] : [],
    );
    return { line, cells: Object.fromEntries(filled) };
  };
  return {
    rows: parse(text, delimiter)
      .filter(({ line, values }) => line > headerLine && values.join() !== headings.join())
      .map(toTableRow)
      .filter(({ cells, fault }) => fault || Object.keys(cells).length > 0),
    columns: columns.filter((column) => column !== undefined),
    ignored: headings.filter((heading, index) => heading && !columns[index]),
  };
}
