import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { supportThreadId } from '@/domain/chat/chat';
import { MAX_SAVED_REPLIES } from '@/domain/chat/savedReply';
import { CONSENT_VERSION } from '@/domain/consent/consent';

import { storeLines, storeThread } from '../../dev/seed/supportChats';
import { chatAt, markersOf, messagesOf, savedReplies } from '../../functions/src/chat/documents';
import { chatKeeper } from '../../functions/src/chat/personalData';
import { everythingInChats, storedChat, storeTombstone, textsStoredIn } from '../support/chat';
import { makeAccount, requestInput } from '../support/samples';
import { allIn, emptyDatabase, makeGuest, makeServer, verdictOf } from './support/server';

const { call, functions } = makeServer();
const keeper = chatKeeper as Required<typeof chatKeeper>;
const makeAgent = () => makeAccount({ role: 'support', fullName: 'Ольга Белова' });
const fire = async (name: string, chatId: string) =>
  (functions[name] as { run }).run({
    params: { chatId },
    data: { get: (field: string) => ({ sentAt: Timestamp.now() })[field] },
  });
const resolve = async (agent, chatId: string) =>
  call('resolveThread', agent, { chatId, lastMessageId: (await storedChat(chatId)).lastMessage.id });

beforeEach(emptyDatabase);

test('a thread opens only after consent, and opening it again changes nothing', async () => {
  const guest = makeGuest();
  expect(await verdictOf(call('openSupportThread', guest, { consentVersion: CONSENT_VERSION }))).toBe(
    'chatConsentMissing',
  );
  expect(await allIn('chats')).toEqual([]);

  const consent = { purpose: 'supportChat', consentVersion: CONSENT_VERSION, locale: 'ru', agreedAt: 0 };
  await call('recordContactConsent', guest, { ...consent, key: randomUUID() });
  await call('openSupportThread', guest, { consentVersion: CONSENT_VERSION });
  await storeLines(supportThreadId(guest.uid), [[guest.uid, 'Hello', 1]]);
  await call('openSupportThread', guest, { consentVersion: CONSENT_VERSION });
  expect(await allIn('chats')).toMatchObject([{ ownerId: guest.uid, guest: true, status: 'waiting' }]);
});

test('openSupportThread tells a build with an earlier consent version to update', async () => {
  const input = { consentVersion: CONSENT_VERSION - 1 };
  expect(await verdictOf(call('openSupportThread', makeGuest(), input))).toBe('consentOutdated');
});

test('a thread’s summary follows its messages and markers, however often the triggers run', async () => {
  const [guest, agent] = [makeGuest(), await makeAgent()];
  const chatId = await storeThread(guest, [[guest.uid, 'One', 30]]);
  const waitingSince = (await storedChat(chatId)).lastMessage.sentAt;
  await storeLines(chatId, [[guest.uid, 'Two', 20]]);
  await Promise.all([1, 2, 3].map(() => fire('followMessages', chatId)));
  expect(await storedChat(chatId)).toMatchObject({
    status: 'waiting',
    waitingSince,
    unreadBySupport: 2,
    lastMessage: { text: 'Two' },
  });

  await markersOf(chatId)
    .doc(agent.uid)
    .set({ uid: agent.uid, readAt: Timestamp.fromMillis(waitingSince) });
  await fire('followReadMarkers', chatId);
  expect(await storedChat(chatId)).toMatchObject({ status: 'waiting', unreadBySupport: 1 });

  await storeLines(chatId, [[agent.uid, 'Answer', 10]]);
  expect(await storedChat(chatId)).toMatchObject({
    status: 'answered',
    waitingSince: null,
    unreadBySupport: 0,
    unreadByOwner: 1,
    names: { [agent.uid]: 'Ольга' },
  });
});

test('a tombstone leaves a thread’s summary unchanged', async () => {
  const guest = makeGuest();
  const chatId = await storeThread(guest, [[guest.uid, 'Hello', 5]]);
  const expected = await storedChat(chatId);
  const tombstone = await storeTombstone(chatId, (await makeAgent()).uid);
  await (functions.followMessages as { run }).run({ params: { chatId }, data: await tombstone.get() });
  expect(await storedChat(chatId)).toEqual(expected);
});

test('the triggers leave the info chat alone', async () => {
  await chatAt('info').set({ kind: 'info' });
  await fire('followMessages', 'info');
  expect(await allIn('chats')).toEqual([{ id: 'info', kind: 'info' }]);
});

test('resolving covers only what the agent has seen, and a new message or Reopen undoes it', async () => {
  const [guest, agent] = [makeGuest(), await makeAgent()];
  const chatId = await storeThread(guest, [[guest.uid, 'One', 30]]);
  const seen = { chatId, lastMessageId: (await storedChat(chatId)).lastMessage.id };
  await call('resolveThread', agent, seen);
  await fire('followMessages', chatId);
  expect(await storedChat(chatId)).toMatchObject({ status: 'resolved', resolution: { by: agent.uid } });

  await storeLines(chatId, [[guest.uid, 'Two', 20]]);
  expect(await verdictOf(call('resolveThread', agent, seen))).toBe('threadHasNewMessage');
  expect(await storedChat(chatId)).toMatchObject({ status: 'waiting', unreadBySupport: 1 });

  await resolve(agent, chatId);
  await call('reopenThread', agent, { chatId });
  expect(await storedChat(chatId)).toMatchObject({ status: 'waiting', resolution: null });
});

test.each(['resolveThread', 'reopenThread', 'saveReply', 'deleteReply'])(
  '%s refuses a partner, with an agent’s old token too',
  async (name) => {
    const partner = await makeAccount();
    const input = { chatId: 'support-one', lastMessageId: 'one', id: 'one', title: 'Hi', text: 'Hi' };
    for (const role of ['partner', 'support'])
      expect(await verdictOf(call(name, { ...partner, role }, input))).toBe('forbidden');
  },
);

test('saved replies have a limit, at which they can still be edited and deleted', async () => {
  const agent = await makeAgent();
  await Promise.all(
    Array.from({ length: MAX_SAVED_REPLIES }, (_, id) => savedReplies().doc(`r${id}`).set({})),
  );
  const save = (id: string) =>
    verdictOf(call('saveReply', agent, { id, title: ' Hi\n there', text: 'One\r\nTwo ' }));
  expect([await save('extra'), await save('r0')]).toEqual(['tooManyReplies', 'accepted']);
  await call('deleteReply', agent, { id: 'r1' });
  await save('extra');
  expect((await savedReplies().doc('extra').get()).data()).toMatchObject({
    title: 'Hi there',
    text: 'One\nTwo',
    updatedBy: agent.uid,
  });
});

test('a guest goes by the name on their request, until that phone is erased', async () => {
  const [guest, request] = [makeGuest(), requestInput()];
  await call('submitRequest', guest, request);
  const chatId = await storeThread(guest, [[guest.uid, 'Hello', 1]]);
  expect((await storedChat(chatId)).names).toEqual({ [guest.uid]: request.applicantName });
  await keeper.eraseByPhone(request.phone);
  expect(await storedChat(chatId)).toMatchObject({ names: { [guest.uid]: '' }, guestPhone: null });
});

test('at sign-in two threads become one, and the guest’s messages keep their ids and become the account’s', async () => {
  const [guest, account, agent] = [makeGuest(), await makeAccount(), await makeAgent()];
  const chatId = await storeThread(account, [
    [account.uid, 'Long ago', 50],
    [account.uid, 'In between', 35],
  ]);
  const guestChatId = await storeThread(guest, [
    [guest.uid, 'As a guest', 40],
    [agent.uid, 'Answer', 30],
    [guest.uid, 'Thanks', 20],
  ]);
  const ids = (await allIn(`chats/${guestChatId}/messages`)).map(({ id }) => id);
  await Promise.all([1, 2].map(() => keeper.moveToAccount(guest.uid, account.uid)));

  const messages = await allIn(`chats/${chatId}/messages`);
  expect(await textsStoredIn(chatId)).toEqual(['Long ago', 'As a guest', 'In between', 'Answer', 'Thanks']);
  expect(messages.map(({ id }) => id)).toEqual(expect.arrayContaining(ids));
  expect(messages.filter(({ senderId }) => senderId === account.uid)).toHaveLength(4);
  expect(await allIn('chats')).toMatchObject([
    {
      status: 'waiting',
      unreadBySupport: 1,
      unreadByOwner: 0,
      names: { [account.uid]: account.fullName, [agent.uid]: 'Ольга' },
    },
  ]);
  expect(await everythingInChats()).not.toContain(guest.uid);
});

test('at sign-in a guest’s tombstone does not overwrite the retried message', async () => {
  const [guest, account] = [makeGuest(), await makeAccount()];
  const chatId = await storeThread(account, [[account.uid, 'Retried', 0]]);
  const { id } = (await storedChat(chatId)).lastMessage;
  const guestChatId = await storeThread(guest, []);
  await messagesOf(guestChatId).doc(id).set({ senderId: guest.uid, fromSupport: false });
  await keeper.moveToAccount(guest.uid, account.uid);
  expect(await textsStoredIn(chatId)).toEqual(['Retried']);
  expect(await everythingInChats()).not.toContain(guest.uid);
});

test('a resolved thread moves to an account that had none, and stays resolved', async () => {
  const [guest, account, agent] = [makeGuest(), await makeAccount(), await makeAgent()];
  await resolve(
    agent,
    await storeThread(guest, [
      [agent.uid, 'Done', 6],
      [guest.uid, 'Thanks', 5],
    ]),
  );
  await keeper.moveToAccount(guest.uid, account.uid);
  expect(await allIn('chats')).toMatchObject([
    { ownerId: account.uid, guest: false, status: 'resolved', namedIds: [account.uid, agent.uid] },
  ]);
});

test.each(['withdrawConsent', 'deleteAccount'] as const)(
  '%s erases the thread, and a late trigger does not bring it back',
  async (step) => {
    const guest = makeGuest();
    const chatId = await storeThread(guest, [
      [guest.uid, 'Hello', 5],
      ['agent', 'Answer', 4],
    ]);
    await keeper[step](guest.uid);
    await fire('followMessages', chatId);
    expect(await everythingInChats()).toBe('[]');
  },
);

test('a deleted agent’s answers stay, with nothing that points to the agent', async () => {
  const [guest, agent] = [makeGuest(), await makeAgent()];
  const chatId = await storeThread(guest, [
    [guest.uid, 'Hello', 5],
    [agent.uid, 'Answer', 4],
  ]);
  await resolve(agent, chatId);
  await call('saveReply', agent, { id: 'one', title: 'Hi', text: 'Hi' });
  await keeper.deleteAccount(agent.uid);
  expect(await textsStoredIn(chatId)).toEqual(['Hello', 'Answer']);
  expect(await everythingInChats()).not.toMatch(new RegExp(`${agent.uid}|Ольга`));
});
