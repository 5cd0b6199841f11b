import { writeFile } from 'node:fs/promises';

import { type Command, Option } from 'commander';
import { unparse } from 'papaparse';

/** Text, a moment, or an E.164 number. */
export type Cell = string | null | { instant: number | null } | { phone: string };
export type Columns<Row> = Record<string, (row: Row) => Cell>;

export interface SheetOptions {
  out: string;
  comma?: boolean;
  timeZone: string;
}

/** Without it Excel reads UTF-8 as the system's old code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** An Excel that expects the other separator starts a cell inside a quoted text, so those places count too. */
const FORMULA_START = /(^|[,;\t\r\n])[\s"]*(?=[=+\-@＝＋－＠])/g;
/** Excel drops leading zeros, rounds long numbers, and reads "12-05" as a date and "1E5" as 100000. */
const ALTERED_BY_EXCEL = /^(0\d+|\d{12,}|\d+([-./:E]\d+)+)$/i;

function writeCell(cell: Cell, timeZone: string): string {
  if (cell === null) return '';
  if (typeof cell === 'string') {
    // ALTERED_BY_EXCEL admits no quote or operator outside the string constant.
    return ALTERED_BY_EXCEL.test(cell) ? `="${cell}"` : cell.replace(FORMULA_START, "$&'");
  }
  if ('instant' in cell)
    return cell.instant === null ? '' : new Date(cell.instant).toLocaleString('sv', { timeZone });
  // A constant is the one form in which Excel shows a plus and digits as they are.
  return /^\+\d+$/.test(cell.phone) ? `="${cell.phone}"` : writeCell(cell.phone, timeZone);
}

export function toCsv<Row>(
  rows: Row[],
  columns: Columns<Row>,
  { comma, timeZone }: Omit<SheetOptions, 'out'>,
): string {
  const data = rows.map((row) => Object.values(columns).map((cellOf) => writeCell(cellOf(row), timeZone)));
  return `${BYTE_ORDER_MARK}${unparse([Object.keys(columns), ...data], { delimiter: comma ? ',' : ';' })}\r\n`;
}

export async function saveSheet<Row>(
  rows: Row[],
  columns: Columns<Row>,
  options: SheetOptions,
): Promise<void> {
  await writeFile(options.out, toCsv(rows, columns, options), { flag: 'wx', mode: 0o600 });
  console.log(`Rows written to ${options.out}: ${rows.length}`);
}

export function withSheetOptions(command: Command, file: string): Command {
  return command
    .option('--out <file>', 'the file to create; an existing one is never replaced', file)
    .option('--comma', 'separate with commas, for an English Excel, and not with semicolons')
    .addOption(
      new Option('--time-zone <zone>', 'the zone of the times')
        .env('ZVENO_TIME_ZONE')
        .default('Europe/Moscow'),
    );
}
