import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';

import { db } from '../../functions/src/common/firebase';
import { DeliveryTimeoutError } from '../../functions/src/delivery/senders';
import { codeIn, otherCode } from '../support/inbox';
import { freshPhone, makeAccount } from '../support/samples';
import { allIn, emptyDatabase, makeServer, tally, verdictOf } from './support/server';
import { signInSteps } from './support/signIn';

let gatewayDown: boolean;
const server = makeServer({
  sms: async (sms) => {
    if (gatewayDown) throw new Error(`No route for "${sms.text}"`);
    sent.sms.push(sms);
  },
});
const { sent } = server;
const { ask, verify, receive } = signInSteps(server);

let logError: jest.SpyInstance;
let now: number;
let phone: string;
beforeEach(async () => {
  await emptyDatabase();
  sent.sms.length = 0;
  gatewayDown = false;
  logError = jest.spyOn(jest.requireActual('firebase-functions/logger'), 'error').mockImplementation();
  phone = freshPhone();
  // In the past: gRPC checks its deadlines against this clock too.
  now = Date.parse('2024-03-01T09:00:00+03:00');
  jest.spyOn(Date, 'now').mockImplementation(() => now);
});
afterEach(() => jest.restoreAllMocks());

async function setEveryCounter(count: number) {
  for (const { ref } of (await db().collection('counters').get()).docs) await ref.update({ count });
}

test('a code goes to the number as it was typed, in the person’s language, and neither is stored', async () => {
  await ask('8 (912) 345-67-89', {}, { locale: 'ru' });
  expect(sent.sms).toEqual([{ to: '+79123456789', text: expect.stringMatching(/^\d{6} — код для входа/) }]);
  // A longer Cyrillic text is billed as two messages.
  expect(sent.sms[0].text.length).toBeLessThanOrEqual(70);
  expect(JSON.stringify(await allIn('signInCodes'))).not.toMatch(
    new RegExp(`\\b${codeIn(sent.sms[0])}\\b|9123456789`),
  );
  expect([await allIn('users'), await allIn('consents')]).toEqual([[], []]);
});

test.each([
  [{ consent: false }, { reason: 'consentMissing' }],
  [{ consentVersion: 0 }, { reason: 'consentOutdated' }],
  [{ phone: '8 495 123-45-67' }, { fields: { phone: 'phoneNotMobile' } }],
  [{ phone: '+7 912 345-67-8' }, { fields: { phone: 'phoneShort' } }],
  [{ phone: 79123456789 }, { reason: 'invalidInput' }],
])('nothing is sent for %j', async (fault, details) => {
  await expect(ask(phone, {}, fault)).rejects.toMatchObject({ details });
  expect(sent.sms).toEqual([]);
});

test.each([
  [5 * MINUTE - 1, 'accepted'],
  [5 * MINUTE, 'codeExpired'],
])('a code that is %i ms old is %s', async (age, verdict) => {
  const code = await receive(phone);
  now += age;
  expect(await verdictOf(verify(phone, code))).toBe(verdict);
});

test('a code works once and for its own phone, but the device whose reply was lost may repeat it', async () => {
  const code = await receive(phone);
  expect(await verdictOf(verify(freshPhone(), code))).toBe('codeExpired');
  const first = await verify(phone, code, {}, 'same-device');
  expect(await verdictOf(verify(phone, code))).toBe('codeExpired');
  expect(await verdictOf(verify(phone, otherCode(code), {}, 'same-device'))).toBe('codeExpired');
  expect((await verify(phone, code, {}, 'same-device')).user).toEqual(first.user);
  expect(await allIn('consents')).toHaveLength(1);
});

test('of four devices with the right code at once, one gets in', async () => {
  const code = await receive(phone);
  expect(await tally([1, 2, 3, 4].map(() => verify(phone, code)))).toEqual({ accepted: 1, codeExpired: 3 });
});

test('of 20 guesses at once five are judged, and the right code is then too late', async () => {
  const code = await receive(phone);
  const guesses = Array.from({ length: 20 }, (_, index) => verify(phone, otherCode(code, index + 1)));
  expect(await tally(guesses)).toEqual({ codeWrong: 4, codeOverTried: 16 });
  expect(await verdictOf(verify(phone, code))).toBe('codeOverTried');
  expect(await verdictOf(ask(phone))).toBe('resendTooSoon');
}, 120_000);

test('asking again within a minute sends nothing, and after it voids the first code', async () => {
  const first = await receive(phone);
  now += 20 * SECOND;
  expect(await ask(phone)).toEqual({ resendInSeconds: 40 });
  expect(sent.sms).toHaveLength(1);
  now += 40 * SECOND;
  const second = await receive(phone);
  await expect(verify(phone, first)).rejects.toMatchObject({
    details: { reason: 'codeWrong', values: { left: 4 } },
  });
  expect(await verdictOf(verify(phone, second))).toBe('accepted');
});

test('four requests at once send one SMS', async () => {
  await tally([1, 2, 3, 4].map(() => ask(phone)));
  expect(sent.sms).toHaveLength(1);
});

test('resends give no more than 15 guesses a day', async () => {
  let code = '';
  for (let guess = 0; guess < 15; guess += 1) {
    now += MINUTE;
    if (guess % 4 === 0) code = await receive(phone);
    expect(await verdictOf(verify(phone, otherCode(code)))).toBe('codeWrong');
  }
  expect(await tally([verify(phone, code), ask(phone)])).toEqual({ phoneDailyLimit: 2 });
  now += DAY;
  expect(await verdictOf(verify(phone, await receive(phone)))).toBe('accepted');
});

test('a phone gets ten random codes a day', async () => {
  for (let count = 0; count < 10; count += 1, now += MINUTE) await ask(phone);
  expect(await verdictOf(ask(phone))).toBe('phoneDailyLimit');
  expect(new Set(sent.sms.map(codeIn)).size).toBeGreaterThan(8);
});

test('an address gets 200 codes a day, whatever it claims to be', async () => {
  await ask(phone, { address: '192.0.2.1' });
  await setEveryCounter(199);
  expect(await verdictOf(ask(freshPhone(), { address: '192.0.2.1' }))).toBe('accepted');
  expect(await verdictOf(ask(freshPhone(), { address: '192.0.2.9, 192.0.2.1' }))).toBe('addressDailyLimit');
  expect(await verdictOf(ask(freshPhone(), { address: '192.0.2.2' }))).toBe('accepted');
});

test('300 codes an hour go to new phones, and an account still gets its own', async () => {
  await ask(phone);
  await setEveryCounter(299);
  expect(await verdictOf(ask(freshPhone()))).toBe('accepted');
  expect(await verdictOf(ask(freshPhone()))).toBe('signInBusy');
  expect(await verdictOf(ask((await makeAccount()).phone))).toBe('accepted');
  now += HOUR;
  expect(await verdictOf(ask(freshPhone()))).toBe('accepted');
});

test('an SMS outage is refused and logged without the code, and costs the phone no wait and no codes', async () => {
  gatewayDown = true;
  for (let count = 0; count < 11; count += 1) expect(await verdictOf(ask(phone))).toBe('smsUnavailable');
  gatewayDown = false;
  const logged = JSON.stringify(logError.mock.calls);
  expect(logged).toContain('No route');
  expect(logged).not.toMatch(/\d{6}/);
  expect(await verdictOf(verify(phone, await receive(phone)))).toBe('accepted');
});

test('a resend that fails leaves the earlier code working', async () => {
  const code = await receive(phone);
  now += MINUTE;
  gatewayDown = true;
  expect(await verdictOf(ask(phone))).toBe('smsUnavailable');
  expect(await verdictOf(verify(phone, code))).toBe('accepted');
});

test('a code is accepted when the gateway delivers it after the request timed out', async () => {
  let deliveredCode = '';
  const slowServer = makeServer({
    sms: async (sms) => {
      deliveredCode = codeIn(sms);
      throw new DeliveryTimeoutError();
    },
  });
  await signInSteps(slowServer).ask(phone);
  expect(await verdictOf(verify(phone, deliveredCode))).toBe('accepted');
});
