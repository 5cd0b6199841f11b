import { randomUUID } from 'node:crypto';

import { allIn, emptyDatabase, makeGuest, makeServer, verdictOf } from './support/server';

const { call } = makeServer();
const entry = (overrides = {}) => ({
  key: randomUUID(),
  purpose: 'supportCall',
  consentVersion: 1,
  locale: 'ru',
  agreedAt: 1000,
  ...overrides,
});

beforeEach(emptyDatabase);

test('records the server’s time beside the device’s, once however often it is sent', async () => {
  const guest = makeGuest();
  const logged = entry();
  const before = Date.now();
  await call('recordContactConsent', guest, logged);
  await call('recordContactConsent', guest, logged);

  const events = await allIn('consents');
  expect(events).toMatchObject([
    { subject: guest.uid, purpose: 'supportCall', locale: 'ru', agreedOnDeviceAt: 1000 },
  ]);
  expect(events[0].at).toBeGreaterThanOrEqual(before);
});

test('adds each purpose to the person’s state', async () => {
  const guest = makeGuest();
  await call('recordContactConsent', guest, entry());
  await call('recordContactConsent', guest, entry({ purpose: 'supportChat' }));
  expect(await allIn('consentStates')).toMatchObject([{ purposes: { supportCall: 1, supportChat: 1 } }]);
});

test.each([{ purpose: 'register' }, { consentVersion: 2 }, { agreedAt: 1e18 }, { agreedAt: '1000' }])(
  'refuses %j',
  async (fault) => {
    expect(await verdictOf(call('recordContactConsent', makeGuest(), entry(fault)))).toBe('invalidInput');
    expect(await allIn('consents')).toEqual([]);
  },
);
