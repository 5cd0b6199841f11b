import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { sampleSettings } from '../../dev/settings';
import { answerVisit } from '../../functions/src/pages/answerVisit';
import { freshPhone, makeAccount } from '../support/samples';
import { makeInvitation, SPOILERS } from '../support/team';
import { allIn, emptyDatabase } from './support/server';

const VISITOR = {
  chosenLanguage: undefined,
  languages: ['en-US'],
  deviceId: 'browser',
  address: null,
  posted: null,
};
const visit = (path, more = {}, settings = sampleSettings) =>
  answerVisit(settings, { ...VISITOR, path, ...more }) as Promise<{
    status: number;
    body: string;
    seeOther?: string;
  }>;
const form = (overrides = {}) => ({
  key: randomUUID(),
  consentVersion: '1',
  consent: 'yes',
  applicantName: 'Мария Соколова',
  phone: freshPhone(),
  email: '',
  country: 'RU',
  city: 'Казань',
  ...overrides,
});
const requests = () => allIn('registrationRequests');

let leader, invitation, path;
beforeEach(async () => {
  await emptyDatabase();
  leader = await makeAccount();
  invitation = await makeInvitation(leader, { label: 'Private label' });
  path = `/invite/${invitation.code}`;
});

describe('opening the page', () => {
  test.each([
    [{}, 'Анна Северова invites you to the team'],
    [{ languages: ['kk-KZ'] }, 'Анна Северова приглашает вас в команду'],
    [{ chosenLanguage: 'ru' }, 'Анна Северова приглашает вас в команду'],
    [{ languages: [] }, 'Анна Северова приглашает вас в команду'],
  ])(
    'for %j has a preview, no script, nothing private, weighs under 30 kB and counts nothing',
    async (visitor, title) => {
      const { status, body } = await visit(path.toLowerCase(), visitor);
      expect(status).toBe(200);
      expect(body).toContain(`<meta property="og:title" content="${title}"`);
      expect(body).toContain(`href="zveno://invite/${invitation.code}"`);
      expect(body).not.toMatch(
        new RegExp(`<script|\\schecked|Private label|${leader.phone.slice(1)}|${leader.uid}`),
      );
      expect(Buffer.byteLength(body)).toBeLessThan(30_000);
      expect(await invitation.uses()).toBe(0);
      expect(await allIn('counters')).toEqual([]);
    },
  );

  test.each(Object.entries(SPOILERS))(
    'a %s one says so, names no one and offers the plain form',
    async (_, spoiler) => {
      await invitation.stored.update(spoiler);
      const { status, body } = await visit(path);
      expect(status).toBe(404);
      expect(body).toMatch(/<h1>Invitation expired<\/h1>.*pages\/\?lang=en"\s*>Register anyway/);
      expect(body).not.toContain(leader.fullName);
    },
  );

  test('markup in a name, and in what was typed, stays text', async () => {
    const markup = `"><img src=x onerror='alert(1)'> $t(common.appName) {{team}}`;
    const { code } = await makeInvitation(await makeAccount({ fullName: markup }));
    const posted = form({ applicantName: markup, phone: markup, key: markup, country: markup });
    const { body } = await visit(`/invite/${code}`, { posted });
    expect(body).not.toContain('<img');
    expect(body).toContain(
      '<h1>&quot;&gt;&lt;img src=x onerror=&#39;alert(1)&#39;&gt; $t(common.appName) {{team}} invites',
    );
  });
});

describe('posting the form', () => {
  test('stores the request as the app would, with the phone as the consent’s subject', async () => {
    const posted = form({
      phone: '8 (912) 345-67-89',
      email: ' Maria@Example.com ',
      sponsorPartnerId: '999',
    });
    expect((await visit(path, { posted, chosenLanguage: 'ru' })).seeOther).toMatch(/\/pages\/sent\?lang=ru$/);
    expect(await requests()).toMatchObject([
      {
        phone: '+79123456789',
        email: 'maria@example.com',
        sponsorPartnerId: leader.partnerId,
        submittedBy: null,
        locale: 'ru',
      },
    ]);
    expect(await allIn('consents')).toMatchObject([
      { subject: '+79123456789', attestedBy: null, version: 1 },
    ]);
  });

  test.each(['browser', null])(
    'with the cookie %s, a resend stores one, and another person after Back stores another',
    async (deviceId) => {
      await invitation.stored.update({ maxUses: 2 });
      const first = form();
      const second = form({ key: first.key });
      for (const posted of [first, first, second, second])
        expect(await visit(path, { posted, deviceId })).toHaveProperty('seeOther');
      expect(await requests()).toHaveLength(2);
      expect(await invitation.uses()).toBe(2);
    },
  );

  test.each([
    [{ phone: '8 912 345' }, 'The number is missing a digit or more'],
    [{ email: 'maria@mailru' }, 'The part after @ needs a dot'],
    [{ consent: undefined }, 'Tick the consent box'],
    [{ consentVersion: '0' }, 'The consent text has changed'],
    [{ email: 'я'.repeat(40_000) }, 'This is too long'],
  ])('names the cause, keeps what was typed and stores nothing (%#)', async (wrong, cause) => {
    const { status, body } = await visit(path, { posted: form({ country: 'KZ', ...wrong }) });
    expect(status).toBe(422);
    expect(body).toContain(cause);
    expect(body).toMatch(/value="Мария Соколова".*value=KZ selected/);
    expect(Buffer.byteLength(body)).toBeLessThan(30_000);
    expect(await requests()).toEqual([]);
  });

  test('a browser gets five requests a day', async () => {
    for (let sent = 0; sent < 5; sent += 1) await visit(path, { posted: form() });
    expect((await visit('/', { posted: form() })).body).toContain('Limit reached, try tomorrow');
    expect(await requests()).toHaveLength(5);
  });

  test('a field of any shape gets a page, never an outage', async () => {
    const fields = fc.dictionary(
      fc.constantFrom(...Object.keys(form()), 'constructor', 'toString'),
      fc.jsonValue(),
    );
    const refused = async (odd) => (await visit(path, { posted: form({ ...odd, city: '' }) })).status === 422;
    await fc.assert(fc.asyncProperty(fields, refused), { seed: 5, numRuns: 40 });
  });
});

test('the store listings’ pages name the operator in both languages', async () => {
  for (const page of ['/consent', '/delete-data/']) {
    for (const chosenLanguage of ['en', 'ru']) {
      const { body } = await visit(page, { chosenLanguage });
      expect(body).toMatch(new RegExp(`<html lang="${chosenLanguage}">.*privacy@team.example`));
      expect(body).not.toContain('{{');
    }
  }
  expect((await visit('//other.example')).body).toMatch(/^(?!.*other\.example).*Page not found/);
});

test('the association files name the app once its signing details are set', async () => {
  const files = (settings) =>
    Promise.all(
      ['apple-app-site-association', 'assetlinks.json'].map(async (name) =>
        JSON.parse((await visit(`/.well-known/${name}`, {}, settings)).body),
      ),
    );
  expect(await files(sampleSettings)).toEqual([{ applinks: { details: [] } }, []]);
  expect(
    await files({
      ...sampleSettings,
      appId: 'org.team.zveno',
      appleTeamId: 'T123',
      androidCertSha256: 'aa:bb, CC:DD',
    }),
  ).toEqual([
    { applinks: { details: [{ appIDs: ['T123.org.team.zveno'], components: [{ '/': '/invite/*' }] }] } },
    [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'org.team.zveno',
          sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
        },
      },
    ],
  ]);
});
