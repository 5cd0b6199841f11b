import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { describeImport } from '../../scripts/admin/centres/describeImport';
import { readCentreList } from '../../scripts/admin/centres/readCentreList';
import { storeCentreList } from '../../scripts/admin/centres/storeCentreList';
import { documentsWith } from '../support/database';
import { envelope, makeAccount } from '../support/samples';
import { allIn, emptyDatabase, makeGuest, makeServer } from './support/server';

const { call } = makeServer();
const [NORTH, SOUTH, WEST] = ['Север', 'Юг', 'Запад'].map((name) => `${name};Казань, Мира 1;55,7;49,1`);
const csv = (rows: string[]) => ['name;address;lat;lng;id', ...rows].join('\n');
const load = async (...rows: string[]) =>
  describeImport(await storeCentreList(readCentreList(Buffer.from(csv(rows))).centres));
const names = async () =>
  (await documentsWith('centres', 'status', 'approved')).map(({ name }) => name).sort();

function runCommand(content: string, ...flags: string[]) {
  const folder = mkdtempSync(join(tmpdir(), 'centres-'));
  const file = join(folder, 'list.csv');
  writeFileSync(file, content);
  const run = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/admin/index.ts', 'import-centres', file, ...flags],
    { encoding: 'utf8', env: process.env },
  );
  rmSync(folder, { recursive: true });
  return run;
}

beforeEach(emptyDatabase);

test('the command imports two centres at one point, and a second run changes nothing', async () => {
  expect(runCommand(csv([NORTH, SOUTH]))).toMatchObject({
    status: 0,
    stdout: '2 added, 0 updated, 0 unchanged, 0 left alone.\n',
    stderr: expect.stringContaining('Written 2 of 2'),
  });
  const before = await allIn('centres');
  expect(await load(SOUTH, NORTH)).toBe('0 added, 0 updated, 2 unchanged, 0 left alone.');
  expect(await allIn('centres')).toEqual(before);
});

test('a dry run, a bad row and an oversized file write nothing', async () => {
  expect(JSON.parse(runCommand(csv([NORTH]), '--dry-run').stdout)).toMatchObject({
    id: null,
    name: 'Север',
    lat: 55.7,
  });
  expect(runCommand(csv([NORTH, 'Юг;Казань;;49']))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Line 3: latitude is empty'),
  });
  expect(runCommand('a'.repeat(3 * 1024 * 1024 + 1))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('limit of 3 MB'),
  });
  expect(await allIn('centres')).toEqual([]);
});

test('a centre is known by name and address, and by its id once the file has one', async () => {
  await load(NORTH);
  for (const row of ['СЕВЕР;Казань,  Мира, 1;55.8;49.1', `${NORTH};7`, 'Полюс;Казань, Новая 2;55.9;49.1;7']) {
    expect(await load(row)).toBe('0 added, 1 updated, 0 unchanged, 0 left alone.');
  }
  await load(`${NORTH};8`);
  expect(await names()).toEqual(['Полюс', 'Север']);
});

test.each([
  ['with', ';'],
  ['without', null],
])(
  '%s ids, what support changed and what the file lacks is reported and left alone',
  async (_, separator) => {
    const rows = [NORTH, SOUTH, WEST].map((row, index) => (separator ? row + separator + index : row));
    await load(...rows);
    const agent = await makeAccount({ role: 'support' });
    const [north] = await documentsWith('centres', 'name', 'Север');
    await call('saveCentre', agent, { ...north, name: 'Полюс', pin: { lat: 55, lng: 49 } });
    await call('removeCentre', agent, (await documentsWith('centres', 'name', 'Юг'))[0]);

    expect((await load(rows[0], rows[1])).split('\n')).toEqual([
      'Left alone, edited by support, line 2: Север (Казань, Мира 1)',
      'Left alone, removed by support, line 3: Юг (Казань, Мира 1)',
      'Left alone, not in the file: Запад (Казань, Мира 1)',
      '0 added, 0 updated, 0 unchanged, 3 left alone.',
    ]);
    expect(await names()).toEqual(['Запад', 'Полюс']);
  },
);

test('a removed centre stays removed after its id changes and then its name', async () => {
  await load(`${NORTH};1`, `${SOUTH};2`);
  const agent = await makeAccount({ role: 'support' });
  await call('removeCentre', agent, (await documentsWith('centres', 'name', 'Юг'))[0]);
  await load(`${NORTH};RC-1`, `${SOUTH};RC-2`);
  await load(`${NORTH};RC-1`, `${WEST};RC-2`);
  expect(await names()).toEqual(['Север']);
});

test('an update keeps the stored values of the columns that the file lacks', async () => {
  const fullFile = `name;address;lat;lng;type;phone;hours\n${NORTH};офис;89000001001;10–19`;
  await storeCentreList(readCentreList(Buffer.from(fullFile)).centres);
  await load('Север;Казань, Мира 1;55,8;49,1');
  expect(await allIn('centres')).toMatchObject([
    { lat: 55.8, type: 'office', phone: '+79000001001', hours: '10–19' },
  ]);
});

test.each([
  { edited: true, expectedLatitude: 55.79 },
  { edited: false, expectedLatitude: 55.7 },
])(
  'an approved office is left alone only if support edited it (edited: $edited)',
  async ({ edited, expectedLatitude }) => {
    const agent = await makeAccount({ role: 'support' });
    const office = {
      name: 'Север',
      type: 'office',
      address: 'Казань, Мира 1',
      pin: { lat: 55.79, lng: 49.12 },
    };
    const { id } = await call('submitOffice', makeGuest(), { ...office, ...envelope() });
    if (edited)
      await call('editOffice', agent, { ...office, id, countryCode: 'RU', phone: null, hours: '10–19' });
    await call('decideOffice', agent, { id, verdict: 'approved', note: null });
    await load(NORTH);
    expect(await allIn('centres')).toMatchObject([{ lat: expectedLatitude }]);
  },
);

test('a list longer than one batch is stored whole', async () => {
  await load(...Array.from({ length: 501 }, (_, index) => `${index} ${NORTH}`));
  expect(new Set(await names()).size).toBe(501);
});
