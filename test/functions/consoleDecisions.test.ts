import { logger } from 'firebase-functions/logger';

import { DAY } from '@/domain/time';

import { sampleSettings } from '../../dev/settings';
import { findRequest, requestAt } from '../../functions/src/console/findRequest';
import { requestKeeper } from '../../functions/src/requests/personalData';
import { makeAgent, storeRequest } from '../support/console';
import { makeServer, tally, verdictOf } from './support/server';

const EMAIL = 'maria@mail.example';
const LINK = 'https://company.example/join/1';
const mail = jest.fn(async (letter) => void sent.mail.push(letter));
const { call, sent } = makeServer({ mail });
let olga, boris;

beforeAll(async () => {
  [olga, boris] = await Promise.all([makeAgent('Ольга Белова'), makeAgent('Борис Лапин')]);
});
beforeEach(() => {
  Object.assign(sent, { mail: [], sms: [] });
});

const decide = (agent, id, more = {}) => call('decideRequest', agent, { id, verdict: 'processed', ...more });

test('a decision is mailed in the applicant’s language, and the request does not name the agent', async () => {
  const { id } = await storeRequest({ kind: 'selfLink', email: EMAIL });
  expect(await decide(olga, id, { link: ' company.example/join/1 ', note: 'Действует 7 дней' })).toEqual({
    delivery: 'sent',
  });

  expect(sent).toEqual({
    sms: [],
    mail: [
      { to: EMAIL, subject: 'Ваша ссылка для регистрации', text: expect.stringContaining(`\n${LINK}\n`) },
    ],
  });
  expect(sent.mail[0].text).toContain('Действует 7 дней');
  const request = await findRequest(id);
  expect(request).toMatchObject({ status: 'processed', link: LINK, delivery: { state: 'sent' } });
  expect(request?.expireAt).toBeGreaterThan(Date.now() + 364 * DAY);
  expect(JSON.stringify(request)).not.toMatch(new RegExp(`${olga.uid}|Белова`));
});

test('with no email, a link goes by SMS and any other answer stays in the app', async () => {
  const asking = await storeRequest({ kind: 'selfLink', locale: 'en' });
  await decide(olga, asking.id, { link: LINK });
  const refused = await storeRequest({ kind: 'selfLink' });
  expect(await decide(olga, refused.id, { verdict: 'rejected', note: 'No' })).toEqual({ delivery: null });
  expect(sent).toEqual({
    mail: [],
    sms: [{ to: asking.phone, text: `Sever. Your registration link: ${LINK}` }],
  });
});

test.each([
  ['selfLink', {}, { link: 'required' }],
  ['selfLink', { link: 'http://company.example' }, { link: 'urlNotHttps' }],
  ['selfLink', { verdict: 'rejected', note: 'No', link: LINK }, { link: 'invalid' }],
  ['register', { link: LINK }, { link: 'invalid' }],
  ['register', { verdict: 'rejected', note: ' \n' }, { note: 'required' }],
  ['register', { note: 'я'.repeat(1001) }, { note: 'tooLong' }],
  ['register', { verdict: 'pending' }, { verdict: 'invalid' }],
] as const)('a %s request refuses a faulty answer (%#)', async (kind, answer, fields) => {
  const { id } = await storeRequest({ kind, email: EMAIL });
  await expect(decide(olga, id, answer)).rejects.toMatchObject({
    details: { reason: 'invalidInput', fields },
  });
  expect(await findRequest(id)).toMatchObject({ status: 'pending' });
  expect(sent.mail).toEqual([]);
});

test('two agents at once give one decision and one mail', async () => {
  const { id } = await storeRequest({ email: EMAIL });
  expect(await tally([decide(olga, id), decide(boris, id)])).toEqual({ accepted: 1, alreadyProcessed: 1 });
  expect(sent.mail).toHaveLength(1);
});

test('the second agent is told who decided and how', async () => {
  const { id } = await storeRequest();
  await decide(olga, id, { verdict: 'rejected', note: 'Дубль' });
  await expect(decide(boris, id)).rejects.toThrow('Already rejected by Ольга Белова');
  expect(await findRequest(id)).toMatchObject({ status: 'rejected', note: 'Дубль' });
});

test('a withdrawn or missing request is not decided', async () => {
  const { id } = await storeRequest({ status: 'withdrawn' });
  expect(await tally([decide(olga, id), decide(olga, 'none')])).toEqual({ alreadyWithdrawn: 1, notFound: 1 });
});

test('a retry after a lost reply sends nothing more, and a changed one is refused', async () => {
  const { id } = await storeRequest({ email: EMAIL });
  await decide(olga, id, { note: 'Готово' });
  expect(await decide(olga, id, { note: 'Готово' })).toEqual({ delivery: 'sent' });
  expect(await verdictOf(decide(olga, id, { note: 'Другое' }))).toBe('alreadyProcessed');
  expect(sent.mail).toHaveLength(1);
});

test('a mail outage loses no decision, and two agents sending again give one mail', async () => {
  const { id } = await storeRequest({ email: EMAIL });
  const warn = jest.spyOn(logger, 'warn').mockImplementation();
  mail.mockRejectedValueOnce(new Error(`No route to ${EMAIL}`));
  expect(await decide(olga, id)).toEqual({
    delivery: 'failed',
  });
  expect(await findRequest(id)).toMatchObject({
    status: 'processed',
    delivery: { state: 'failed', attempt: 1 },
  });
  const logged = JSON.stringify(warn.mock.calls);
  expect([logged.includes(id), logged.includes(EMAIL)]).toEqual([true, false]);

  await Promise.all([olga, boris].map((agent) => call('resendAnswer', agent, { id, afterAttempt: 1 })));
  expect(sent.mail).toHaveLength(1);
  expect(await findRequest(id)).toMatchObject({ delivery: { state: 'sent', attempt: 2 } });
});

test.each([
  ['failed', 'told'],
  ['sending', 'told'],
  ['sent', 'sent'],
] as const)('a %s answer that is told by phone becomes %s', async (answer, state) => {
  const { id } = await storeRequest({ email: EMAIL, status: 'processed', answer });
  await call('markAnswerTold', olga, { id });
  expect(await findRequest(id)).toMatchObject({ delivery: { state } });
});

test('nothing is sent again once consent is withdrawn', async () => {
  const { id } = await storeRequest({
    email: EMAIL,
    status: 'processed',
    answer: 'failed',
    submittedBy: 'leaver',
  });
  await requestKeeper(sampleSettings.team).withdrawConsent?.('leaver');
  expect(await verdictOf(call('resendAnswer', olga, { id, afterAttempt: 1 }))).toBe('nothingToSend');
  expect(sent).toEqual({ mail: [], sms: [] });
});

test('a request erased while its mail is on the way stays erased', async () => {
  const { id } = await storeRequest({ email: EMAIL });
  mail.mockImplementationOnce(async () => void (await requestAt(id).delete()));
  await decide(olga, id);
  expect(await findRequest(id)).toBeNull();
});

test.each([
  ['<b>Анна</b> & <a href="x">Ко</a>', '<b>Анна</b> & <a href="x">Ко</a>'],
  ['Анна\r\nBcc: other@mail.example', 'Анна Bcc: other@mail.example'],
  ['$t(common.save) {{name}} $& $1', '$t(common.save) {{name}} $& $1'],
])('the name %j stays one line of text, and out of the headers', async (applicantName, shown) => {
  const { id } = await storeRequest({ applicantName, email: EMAIL, locale: 'en' });
  await decide(olga, id);
  expect(sent.mail).toEqual([
    {
      to: EMAIL,
      subject: 'Your request has been processed',
      text: expect.stringContaining(`Hello, ${shown}!\n`),
    },
  ]);
});
