import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parse } from 'papaparse';

import { auth } from '../../functions/src/common/firebase';
import { findUser } from '../../functions/src/console/findPerson';
import { storeRequest } from '../support/console';
import { freshPhone, makeAccount, requestInput } from '../support/samples';
import { allIn, emptyDatabase, makeGuest, makeServer } from './support/server';

const folder = mkdtempSync(join(tmpdir(), 'zveno-admin-'));

/** Runs against this file's own project on the emulators, as if typed in `folder`. */
const admin = (args: string[], environment = {}) =>
  new Promise<{ failed: boolean; output: string }>((resolve) => {
    const env = { ...process.env, INIT_CWD: folder, ...environment };
    execFile(
      process.execPath,
      ['--import', 'tsx', 'scripts/admin/index.ts', ...args],
      { env },
      (error, out, err) => resolve({ failed: Boolean(error), output: out + err }),
    );
  });

const rowsOf = (file: string) =>
  parse<Record<string, string>>(readFileSync(join(folder, file), 'utf8'), {
    header: true,
    delimiter: ';',
    skipEmptyLines: true,
  }).data;

beforeEach(emptyDatabase);
afterAll(() => rmSync(folder, { recursive: true }));

test('grants the role to a phone that has not signed in, lists it and revokes it', async () => {
  const phone = freshPhone();
  const roles = async () => {
    const { uid, customClaims } = await auth().getUserByPhoneNumber(phone);
    return [customClaims?.role, (await findUser(uid))?.role];
  };
  await admin(['grant-support', '8', phone.slice(2, 5), phone.slice(5)]);
  expect(await roles()).toEqual(['support', 'support']);
  expect((await admin(['list-support'])).output.replaceAll(' ', '')).toContain(phone);
  await admin(['revoke-support', phone]);
  expect(await roles()).toEqual(['partner', 'partner']);
});

test.each([
  [['grant-support', '8 912 345'], {}, 'missing a digit'],
  [['revoke-support', '+79120000000'], {}, 'No account has the phone'],
  [['set-links', '--video', 'http://video.example'], {}, 'must start with https'],
  [['list-support'], { GCLOUD_PROJECT: '' }, 'Say where to act'],
])('%j fails and names the cause', async (args, environment, cause) => {
  expect(await admin(args, environment)).toEqual({ failed: true, output: expect.stringContaining(cause) });
});

test('settings fill the missing links, and only an option replaces one', async () => {
  const settings = { ZVENO_LINK_VIDEO: 'https://video.example/first', ZVENO_TOLL_FREE: '8 800 555-35-35' };
  await admin(['set-links', '--video', 'video.example/chosen'], settings);
  await admin(['set-links', '--toll-free', '8 800 100-00-00'], settings);
  expect(await allIn('links')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ key: 'tollFree', value: '+78001000000' }),
      {
        id: 'video',
        key: 'video',
        value: 'https://video.example/chosen',
        label_ru: 'Видеоканал',
        label_en: 'Video channel',
      },
    ]),
  );
});

test('exports requests oldest first, and replaces no file', async () => {
  await storeRequest({ applicantName: '=Сумма(A1)', hoursAgo: 1 });
  await storeRequest({ applicantName: 'Пётр Ёлкин', phone: '+79123456789', hoursAgo: 2 });
  await storeRequest({ status: 'withdrawn' });
  await admin(['export-requests', '--status', 'pending']);
  expect(await admin(['export-requests'])).toEqual({
    failed: true,
    output: expect.stringContaining('already exists'),
  });
  expect(rowsOf('requests.csv')).toMatchObject([
    { Name: 'Пётр Ёлкин', Phone: '="+79123456789"', City: 'Казань' },
    { Name: "'=Сумма(A1)" },
  ]);
});

test('exports a person’s consents, and none of a partner who filled a form in for them', async () => {
  const { call } = makeServer();
  const [phone, guest, partner] = [freshPhone(), makeGuest(), await makeAccount()];
  const contact = (purpose) => ({ key: randomUUID(), purpose, consentVersion: 1, locale: 'ru', agreedAt: 0 });
  await call('submitRequest', guest, requestInput({ phone }));
  await call('recordContactConsent', guest, contact('supportCall'));
  await call('submitRequest', partner, requestInput({ phone, kind: 'selfLink' }));
  await call('recordContactConsent', partner, contact('supportChat'));
  await admin(['export-consents', phone]);
  expect(rowsOf('consents.csv').map(({ Purpose }) => Purpose)).toEqual([
    'register',
    'supportCall',
    'selfLink',
  ]);
});
