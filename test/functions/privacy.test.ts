import { randomUUID } from 'node:crypto';

import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { storeChat } from '../../dev/seed/businessChats';
import { storeThread } from '../../dev/seed/supportChats';
import { sampleSettings } from '../../dev/settings';
import { chatKeeper } from '../../functions/src/chat/personalData';
import { auth, db } from '../../functions/src/common/firebase';
import { erasePhone } from '../../functions/src/privacy/erasePhone';
import { storeTombstone, textsStoredIn } from '../support/chat';
import { storeRequest } from '../support/console';
import { documentsWith } from '../support/database';
import { envelope, freshPhone, makeAccount, requestInput } from '../support/samples';
import { makeInvitation } from '../support/team';
import { allIn, emptyDatabase, makeServer, verdictOf } from './support/server';
import { signInSteps } from './support/signIn';

const server = makeServer();
const { call } = server;
const { signIn } = signInSteps(server);
const CONFIRMED = { confirmed: true };
const ZOYA = { fullName: 'Зоя Уникальная', email: 'zoya@profile.example', partnerId: 'ZOYA-1' };

beforeEach(emptyDatabase);

/** Every path and field of every collection, those under deleted documents included. */
async function everything(parent: Firestore | DocumentReference = db()): Promise<string[]> {
  const documents = await Promise.all((await parent.listCollections()).map((one) => one.listDocuments()));
  const lines = documents
    .flat()
    .map(async (one) => [
      `${one.path} ${JSON.stringify((await one.get()).data())}`,
      ...(await everything(one)),
    ]);
  return (await Promise.all(lines)).flat();
}

const tracesOf = async (...marks: string[]) =>
  (await everything()).filter((line) =>
    marks.some((mark) => line.toLowerCase().includes(mark.toLowerCase())),
  );

const inAuth = async (uid: string) => (await auth().getUsers([{ uid }])).users.length > 0;
const makeAuthGuest = async () => ({ uid: (await auth().createUser({})).uid });
const makeAgent = () => makeAccount({ role: 'support', fullName: 'Ольга Белова' });

/** Does all that a guest can, has support answer, and gives the personal data that this left. */
async function leaveTraces(person, agent, phone = freshPhone()) {
  const deviceId = randomUUID();
  const applicant = {
    applicantName: 'Заявкина',
    phone,
    email: 'zoya@request.example',
    city: 'Урюпинск',
    deviceId,
  };
  const office = { name: 'Кабинет Зои', address: 'Тихая улица, 9' };
  const answer = { note: 'Ждём вас в пятницу', link: 'https://company.example/join/zoya' };
  await call('submitRequest', person, requestInput(applicant));
  const { id } = await call('submitRequest', person, requestInput({ ...applicant, kind: 'selfLink' }));
  await call('decideRequest', agent, { id, verdict: 'processed', ...answer });
  await call(
    'submitOffice',
    person,
    envelope({ ...office, deviceId, type: 'office', pin: { lat: 55.8, lng: 49.1 } }),
  );
  const threadId = await storeThread(person, [
    [person.uid, 'Мой вопрос', 9],
    [agent.uid, 'Наш ответ', 8],
  ]);
  await storeTombstone(threadId, person.uid);
  await storeTombstone(threadId, agent.uid);

  const marks = [...Object.values({ ...applicant, ...office, ...answer }), 'Мой вопрос', 'Наш ответ'];
  const stored = (await everything()).join();
  expect(marks.filter((mark) => !stored.includes(mark))).toEqual([]);
  return marks;
}

/** Gives the partner a sponsor, two candidates, a partner of her own and two business chats. */
async function buildTeam(partner, agent) {
  const [sponsor, junior] = [await makeAccount(), await makeAccount()];
  await call('joinFirstLine', partner, { code: (await makeInvitation(sponsor)).code });
  const { code } = await makeInvitation(partner);
  await call('joinFirstLine', junior, { code });
  await call('redeemInvitation', await makeAuthGuest(), requestInput({ code }));
  const { id } = await call('registerToFirstLine', partner, requestInput());
  await call('decideRequest', agent, { id, verdict: 'processed' });
  await storeChat(
    'hers',
    'Семинар',
    [partner, sponsor, junior],
    [
      [sponsor.uid, 'Чужие слова', 3],
      [partner.uid, 'Мои слова', 2],
    ],
  );
  await storeChat('theirs', 'Планёрка', [sponsor, partner], [[partner.uid, 'Мои слова', 1]]);
  await storeTombstone('theirs', partner.uid);
}

describe('deletion', () => {
  test('leaves nothing of a guest, and all of another person', async () => {
    const [guest, other, agent] = [await makeAuthGuest(), await makeAuthGuest(), await makeAgent()];
    const marks = await leaveTraces(guest, agent);
    await call('submitRequest', other, requestInput());
    const others = await tracesOf(other.uid);

    await call('deleteAccount', guest, CONFIRMED);
    expect(await tracesOf(guest.uid, ...marks)).toEqual([]);
    expect(await inAuth(guest.uid)).toBe(false);
    expect(await tracesOf(other.uid)).toEqual(others);
  });

  test('leaves nothing of a partner, after a crash and when repeated, and keeps what is other people’s', async () => {
    const [zoya, agent] = [await makeAccount(ZOYA), await makeAgent()];
    await signIn(zoya.phone);
    const marks = await leaveTraces(zoya, agent, zoya.phone);
    await buildTeam(zoya, agent);

    jest.spyOn(chatKeeper, 'deleteAccount').mockRejectedValueOnce(new Error('Crash'));
    await expect(call('deleteAccount', zoya, CONFIRMED)).rejects.toThrow('Crash');
    await call('deleteAccount', zoya, CONFIRMED);
    await call('deleteAccount', zoya, CONFIRMED);

    expect(await tracesOf(zoya.uid, ZOYA.fullName, ZOYA.email, 'Мои слова', ...marks)).toEqual([]);
    expect([await inAuth(zoya.uid), await allIn('signInCodes')]).toEqual([false, []]);
    // The company registers her candidates under this ID, so their requests keep it.
    expect(await tracesOf(ZOYA.partnerId)).toEqual(
      Array(2).fill(expect.stringMatching(/^registrationRequests.*Мария Соколова/)),
    );
    expect(await textsStoredIn('hers')).toEqual(['Чужие слова']);
  });

  test('leaves nothing of an agent in what they handled', async () => {
    const [guest, agent] = [await makeAuthGuest(), await makeAgent()];
    await leaveTraces(guest, agent);
    const [office] = await allIn('officeSubmissions');
    await call('decideOffice', agent, { id: office.id, verdict: 'approved' });
    await call('publishPost', agent, { id: 'post', title: 'Видео', text: 'Новый урок', project: false });
    await call('saveReply', agent, { id: 'reply', title: 'Привет', text: 'Здравствуйте' });
    await call('saveLink', agent, {
      key: 'login',
      value: 'https://company.example',
      label_ru: 'Вход',
      label_en: 'Login',
    });

    await call('deleteAccount', agent, CONFIRMED);
    expect(await tracesOf(agent.uid, agent.fullName, agent.phone)).toEqual([]);
    expect(await textsStoredIn(`support-${guest.uid}`)).toEqual(['Мой вопрос', 'Наш ответ']);
  });

  test('needs a session and a confirmation', async () => {
    const partner = await makeAccount();
    expect(await verdictOf(call('deleteAccount', {}, CONFIRMED))).toBe('noSession');
    expect(await verdictOf(call('deleteAccount', partner, {}))).toBe('invalidInput');
    expect(await inAuth(partner.uid)).toBe(true);
  });

  test('by phone deletes a guest’s support thread, consents and Auth user', async () => {
    const guest = await makeAuthGuest();
    const phone = freshPhone();
    const personalValues = await leaveTraces(guest, await makeAgent(), phone);
    await call('eraseByPhone', await makeAgent(), { phone });
    expect(await tracesOf(guest.uid, ...personalValues)).toEqual([]);
    expect(await inAuth(guest.uid)).toBe(false);
  });

  test('of an account keeps a guest who submitted that account’s phone', async () => {
    const [guest, account] = [await makeAuthGuest(), await makeAccount()];
    await call('submitRequest', guest, requestInput({ phone: account.phone }));
    await call('deleteAccount', account, CONFIRMED);
    expect(await inAuth(guest.uid)).toBe(true);
  });

  test('by phone keeps a guest who also submitted a different phone', async () => {
    const guest = await makeAuthGuest();
    const [ownRequest, relativeRequest] = [requestInput(), requestInput()];
    await call('submitRequest', guest, ownRequest);
    await call('submitRequest', guest, relativeRequest);
    await call('eraseByPhone', await makeAgent(), { phone: relativeRequest.phone });
    expect(await allIn('registrationRequests')).toMatchObject([{ id: ownRequest.key }]);
  });

  test('by phone leaves nothing of a candidate who never had the app', async () => {
    const request = requestInput({ applicantName: 'Заявкина' });
    await call('registerToFirstLine', await makeAccount(), request);
    await erasePhone(sampleSettings.team, request.phone);
    expect(await tracesOf(request.phone, 'Заявкина')).toEqual([]);
  });
});

test('withdrawal erases a person’s own data, is recorded once, and keeps the account and requests for others', async () => {
  const [zoya, agent] = [await makeAccount(ZOYA), await makeAgent()];
  const marks = await leaveTraces(zoya, agent);
  await buildTeam(zoya, agent);
  await call('withdrawConsent', zoya, { locale: 'ru' });
  await call('withdrawConsent', zoya, { locale: 'ru' });

  expect(await tracesOf(...marks)).toEqual([]);
  const requests = await documentsWith('registrationRequests', 'submittedBy', zoya.uid);
  expect(requests.map(({ kind, status, applicantName }) => [kind, status, applicantName]).sort()).toEqual([
    ['firstLine', 'processed', 'Мария Соколова'],
    ['register', 'withdrawn', ''],
    ['selfLink', 'processed', ''],
  ]);
  expect(await allIn('officeSubmissions')).toMatchObject([{ status: 'withdrawn' }]);
  expect(await documentsWith('consents', 'action', 'withdraw')).toMatchObject([
    { subject: zoya.uid, version: 1 },
  ]);
  expect(await documentsWith('users', 'phone', zoya.phone)).toMatchObject([ZOYA]);
  expect(await verdictOf(call('openSupportThread', zoya, { consentVersion: 1 }))).toBe('chatConsentMissing');
});

test('withdrawal erases a request that the account’s phone sent from the web page', async () => {
  const account = await makeAccount();
  await storeRequest({ phone: account.phone, submittedBy: null });
  await call('withdrawConsent', account, { locale: 'ru' });
  expect(await allIn('registrationRequests')).toMatchObject([
    { status: 'withdrawn', applicantName: '', phone: '' },
  ]);
});

test('withdrawal erases the request that a sponsor made for the account’s phone, and is recorded', async () => {
  const [sponsor, phone] = [await makeAccount(), freshPhone()];
  await call('registerToFirstLine', sponsor, requestInput({ phone }));
  const candidate = await makeAccount({ phone });

  await call('withdrawConsent', candidate, { locale: 'ru' });

  expect(await allIn('registrationRequests')).toMatchObject([
    { status: 'withdrawn', applicantName: '', phone: '' },
  ]);
  expect(await documentsWith('consents', 'action', 'withdraw')).toMatchObject([{ subject: candidate.uid }]);
});

test.each([
  ['withdrawConsent', { locale: 'ru' }],
  ['deleteAccount', CONFIRMED],
])('%s removes an invited guest from the sponsor’s first line', async (callableName, input) => {
  const guest = await makeAuthGuest();
  const { code } = await makeInvitation(await makeAccount());
  const request = requestInput({ code, applicantName: 'Заявкина' });
  await call('redeemInvitation', guest, request);
  const before = await db().doc(`registrationRequests/${request.key}`).get();

  await call(callableName, guest, input);
  await (server.functions.followChangedRequest as { run }).run({
    params: { id: request.key },
    data: { before },
  });

  expect(await tracesOf(request.phone, 'Заявкина')).toEqual([]);
});

describe('signing in', () => {
  test('moves all that a guest had once the device holds the account, after a crash too', async () => {
    const [guest, zoya] = [await makeAuthGuest(), await makeAccount(ZOYA)];
    await leaveTraces(guest, await makeAgent());
    await storeThread(zoya, [[zoya.uid, 'Давний вопрос', 60]]);
    await signIn(zoya.phone, guest);
    expect(await documentsWith('registrationRequests', 'submittedBy', guest.uid)).toHaveLength(2);

    jest.spyOn(chatKeeper, 'moveToAccount').mockRejectedValueOnce(new Error('Crash'));
    await expect(call('adoptGuestData', zoya, {})).rejects.toThrow('Crash');
    await Promise.all([call('adoptGuestData', zoya, {}), call('adoptGuestData', zoya, {})]);

    expect([await tracesOf(guest.uid), await inAuth(guest.uid)]).toEqual([[], false]);
    expect(await textsStoredIn(`support-${zoya.uid}`)).toEqual(['Давний вопрос', 'Мой вопрос', 'Наш ответ']);
    expect(await documentsWith('registrationRequests', 'submittedBy', zoya.uid)).toHaveLength(2);
    expect(await documentsWith('officeSubmissions', 'submittedBy', zoya.uid)).toHaveLength(1);
    expect(await documentsWith('consents', 'subject', zoya.uid)).toHaveLength(6);
  });

  test('takes nothing from another account', async () => {
    const [first, second] = [await makeAccount(), await makeAccount()];
    await call('submitRequest', first, requestInput());
    await signIn(second.phone, first);
    await call('adoptGuestData', second, {});
    expect(await allIn('registrationRequests')).toMatchObject([{ submittedBy: first.uid }]);
  });

  test('and deleting before the move has run erases the guest’s data too', async () => {
    const [guest, zoya] = [await makeAuthGuest(), await makeAccount(ZOYA)];
    const marks = await leaveTraces(guest, await makeAgent());
    await signIn(zoya.phone, guest);
    await call('deleteAccount', zoya, CONFIRMED);
    expect(await tracesOf(guest.uid, zoya.uid, ...marks)).toEqual([]);
  });
});
