import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { Command } from 'commander';

import { describeImport } from './centres/describeImport';
import { LIMITS, type Progress, readCentreList } from './centres/readCentreList';
import { storeCentreList } from './centres/storeCentreList';
import { connect } from './connect';

const MOST_BYTES = LIMITS.megabytes * 1024 * 1024;
const PROGRESS_STEP = 500;

const FILE_HELP = `
The file is CSV in UTF-8 or Windows-1251, of at most ${LIMITS.megabytes} MB and ${LIMITS.centres} centres.
Its columns may come in any order, headed in English or Russian:
  needed    name, address, and latitude with longitude or one coordinates column
            (название, адрес, широта, долгота, координаты)
  optional  id, type, country, city, phone, hours
            (код, тип, страна, город, телефон, часы работы)
With no type a centre is regional. With no country it takes that of the nearest town,
and its phone must be Russian or start with + and the country code.
A stored centre keeps its type, country, phone or hours if the file has no such column.`;

const progressOf =
  (verb: string): Progress =>
  (done, total) => {
    if (done === total || done % PROGRESS_STEP === 0) console.error(`${verb} ${done} of ${total}`);
  };

export const importCentres = new Command('import-centres')
  .description('add and update centres from the company’s list')
  .argument('<file>', 'a CSV file, as Excel or Google Sheets saves it')
  .option('--dry-run', 'check the file and print each centre as a line of JSON; needs no server')
  .addHelpText('after', FILE_HELP)
  .action(async (file: string, { dryRun }: { dryRun?: boolean }, command: Command) => {
    const bytes = await buffer(createReadStream(file, { end: MOST_BYTES }));
    if (bytes.length > MOST_BYTES)
      throw new Error(`The file is larger than the limit of ${LIMITS.megabytes} MB.`);
    const { centres, faults, ignoredColumns } = readCentreList(bytes, progressOf('Checked'));
    if (ignoredColumns.length > 0) console.error(`Ignored columns: ${ignoredColumns.join(', ')}`);
    if (faults.length > 0) throw new Error(['Nothing was written. Fix these rows:', ...faults].join('\n'));

    if (dryRun)
      return console.log(
        centres.map(({ fileId, details }) => JSON.stringify({ id: fileId, ...details })).join('\n'),
      );
    connect(command);
    console.log(describeImport(await storeCentreList(centres, progressOf('Written'))));
  });
