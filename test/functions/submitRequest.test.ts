import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { ATTEMPTS_AN_HOUR_PER_ADDRESS } from '@/domain/submissions';
import { HOUR } from '@/domain/time';

import { allowAttempt } from '../../functions/src/common/counters';
import { db } from '../../functions/src/common/firebase';
import typed from '../fixtures/typed-inputs.json';
import { freshPhone, makeAccount, requestInput } from '../support/samples';
import { allIn, emptyDatabase, makeGuest, makeServer, tally, verdictOf } from './support/server';

const { call } = makeServer();
const submit = (visitor, overrides = {}) => call('submitRequest', visitor, requestInput(overrides));
const times = (count, make) => Array.from({ length: count }, make) as Promise<unknown>[];
const requests = () => allIn('registrationRequests');
const at = (moment: string) =>
  jest.spyOn(Timestamp, 'now').mockReturnValue(Timestamp.fromDate(new Date(moment)));

beforeEach(emptyDatabase);
afterEach(() => jest.restoreAllMocks());

test('stores the request with the server’s consent stamp, and the consent beside it', async () => {
  const guest = makeGuest();
  const before = Date.now();
  const { id } = await submit(guest, {
    kind: 'selfLink',
    locale: 'ru',
    consentAt: 1,
    status: 'processed',
    sponsorUid: 'x',
  });

  const [request] = await requests();
  expect(request).toMatchObject({
    id,
    kind: 'selfLink',
    status: 'pending',
    submittedBy: guest.uid,
    sponsorUid: null,
  });
  expect(request.consentAt).toBeGreaterThanOrEqual(before);
  expect(await allIn('consents')).toMatchObject([
    {
      subject: guest.uid,
      action: 'grant',
      purpose: 'selfLink',
      version: 1,
      locale: 'ru',
      recordId: id,
      at: request.consentAt,
    },
  ]);
  expect(await allIn('consentStates')).toMatchObject([{ id: guest.uid, purposes: { selfLink: 1 } }]);
});

describe('races', () => {
  test('30 submissions at once from one guest store exactly 5', async () => {
    const guest = makeGuest();
    const deviceId = randomUUID();
    expect(await tally(times(30, () => submit(guest, { deviceId })))).toEqual({
      accepted: 5,
      dailyLimit: 25,
    });
    expect(await requests()).toHaveLength(5);
    expect(await allIn('consents')).toHaveLength(5);
  });

  test('20 duplicates at once store 1', async () => {
    const phone = freshPhone();
    expect(await tally(times(20, () => submit(makeGuest(), { phone })))).toEqual({
      accepted: 1,
      duplicateRequest: 19,
    });
    expect(await requests()).toHaveLength(1);
  });

  test('one key sent 10 times stores 1 and counts once', async () => {
    const guest = makeGuest();
    const input = requestInput();
    expect(await tally(times(10, () => submit(guest, input)))).toEqual({ accepted: 10 });
    expect(await requests()).toHaveLength(1);
    expect(await allIn('consents')).toHaveLength(1);
    expect((await allIn('counters')).map(({ count }) => count)).toEqual([1, 1]);
  });
});

describe('the daily limit', () => {
  const useUp = async (next: () => Promise<unknown>, count = 5) => {
    for (let sent = 0; sent < count; sent += 1) await next();
  };

  test('follows the device across sessions, and the session across devices', async () => {
    const guest = makeGuest();
    const deviceId = randomUUID();
    await useUp(() => submit(guest, { deviceId }));
    expect(await verdictOf(submit(makeGuest(), { deviceId }))).toBe('dailyLimit');
    expect(await verdictOf(submit(guest))).toBe('dailyLimit');
    expect(await requests()).toHaveLength(5);
  });

  test('starts again at the team’s midnight', async () => {
    const guest = makeGuest();
    at('2027-03-01T20:59:59Z');
    await useUp(() => submit(guest));
    expect(await verdictOf(submit(guest))).toBe('dailyLimit');
    at('2027-03-01T21:00:00Z');
    expect(await verdictOf(submit(guest))).toBe('accepted');
  });

  test('is not spent by a refusal, and does not refuse a retry of the fifth', async () => {
    const guest = makeGuest();
    const phone = freshPhone();
    await submit(guest, { phone });
    expect(await verdictOf(submit(guest, { phone }))).toBe('duplicateRequest');
    await useUp(() => submit(guest), 3);
    const fifth = requestInput();
    expect(await verdictOf(submit(guest, fifth))).toBe('accepted');
    expect(await verdictOf(submit(guest, fifth))).toBe('accepted');
  });

  test('is 100 for a partner', async () => {
    const partner = await makeAccount();
    await useUp(() => submit(partner), 100);
    expect(await verdictOf(submit(partner))).toBe('dailyLimit');
  });

  test('slows invented devices by the last forwarded address, which the caller cannot choose', async () => {
    await allowAttempt('submit', '203.0.113.7', 1);
    const [counter] = await db().collection('counters').listDocuments();
    await counter.update({ count: ATTEMPTS_AN_HOUR_PER_ADDRESS });
    expect(await verdictOf(submit({ ...makeGuest(), address: '198.51.100.1, 203.0.113.7' }))).toBe(
      'tooManyAttempts',
    );
    expect(await verdictOf(submit({ ...makeGuest(), address: '203.0.113.7, 198.51.100.1' }))).toBe(
      'accepted',
    );
  });
});

describe('a duplicate', () => {
  const phone = '+79123456789';

  test('is found in any spelling of the phone, but only of the same kind', async () => {
    await submit(makeGuest(), { phone });
    expect(await verdictOf(submit(makeGuest(), { phone: '8 (912) 345-67-89' }))).toBe('duplicateRequest');
    expect(await verdictOf(submit(makeGuest(), { phone, kind: 'selfLink' }))).toBe('accepted');
  });

  test.each([
    [{ createdAt: Timestamp.fromMillis(Date.now() - 23 * HOUR) }, 'duplicateRequest'],
    [{ createdAt: Timestamp.fromMillis(Date.now() - 25 * HOUR) }, 'accepted'],
    [{ status: 'withdrawn' }, 'accepted'],
    [{ status: 'rejected' }, 'accepted'],
  ])('of a request with %j is %s', async (change, verdict) => {
    const { id } = await submit(makeGuest(), { phone });
    await db().doc(`registrationRequests/${id}`).update(change);
    expect(await verdictOf(submit(makeGuest(), { phone }))).toBe(verdict);
  });
});

test('another person’s key neither reveals nor replaces their request', async () => {
  const input = requestInput();
  await submit(makeGuest(), input);
  expect(await verdictOf(submit(makeGuest(), { ...input, applicantName: 'Иван' }))).toBe(
    'idempotencyKeyConflict',
  );
  expect(await requests()).toMatchObject([{ applicantName: 'Мария Соколова' }]);
});

test.each([
  ['no consent', { consent: false }, 'consentMissing'],
  ['consent as text', { consent: 'true' }, 'consentMissing'],
  ['consent left out', { consent: null }, 'consentMissing'],
  ['another consent text', { consentVersion: 0 }, 'consentOutdated'],
  ['a first-line kind', { kind: 'firstLine' }, 'invalidInput'],
  ['a number for a phone', { phone: 79123456789 }, 'invalidInput'],
  ['a list for a name', { applicantName: ['Иван'] }, 'invalidInput'],
  ['an object for an email', { email: { toString: 1 } }, 'invalidInput'],
  ['an unknown country', { country: 'XX' }, 'invalidInput'],
  ['a path for a key', { key: 'a/b' }, 'invalidInput'],
  ['a name of 101 letters', { applicantName: 'я'.repeat(101) }, 'invalidInput'],
  ['a megabyte of city', { city: 'я'.repeat(1_000_000) }, 'inputTooLarge'],
])('refuses %s and stores nothing', async (_, overrides, reason) => {
  expect(await verdictOf(submit(makeGuest(), overrides))).toBe(reason);
  expect(await db().listCollections()).toEqual([]);
});

test('names each refused field and its cause', async () => {
  await expect(
    submit(makeGuest(), { phone: '8 912 345 67 8', email: 'ivan@example,com', city: '' }),
  ).rejects.toMatchObject({
    details: { fields: { phone: 'phoneShort', email: 'emailComma', city: 'required' } },
  });
});

test('needs a session', async () => {
  expect(await verdictOf(submit({}))).toBe('noSession');
});

test.each([
  ...typed.phones.map(({ country, ...row }) => ({ ...row, field: 'phone', more: { country } })),
  ...typed.emails.map((row) => ({ ...row, field: 'email', more: {} })),
  ...typed.names.map((row) => ({ ...row, field: 'applicantName', more: {} })),
])('$field typed as $typed is stored as $stored', async ({ field, typed: text, stored, more }) => {
  const verdict = await verdictOf(submit(makeGuest(), { [field]: text, ...more }));
  expect(verdict).toBe(stored ? 'accepted' : 'invalidInput');
  expect((await requests()).map((request) => request[field])).toEqual(stored ? [stored] : []);
});
