import { randomUUID } from 'node:crypto';

import { storeChat } from '../../dev/seed/businessChats';
import { storeThread } from '../../dev/seed/supportChats';
import { chatAt } from '../../functions/src/chat/documents';
import { businessChatKeeper } from '../../functions/src/businessChats/personalData';
import { db } from '../../functions/src/common/firebase';
import { everythingInChats, makeTeam, storedChat, textsStoredIn } from '../support/chat';
import { makeAccount } from '../support/samples';
import { allIn, emptyDatabase, makeGuest, makeServer, verdictOf } from './support/server';

const { call, functions } = makeServer();
const fire = (name: string, event: object) => (functions[name] as { run }).run(event);
const idsOf = (people: readonly { uid: string }[]) => people.map(({ uid }) => uid);
const create = (owner, members, key: string = randomUUID()) =>
  call('createChat', owner, { key, title: 'Team', memberIds: idsOf(members) });

beforeEach(emptyDatabase);

test('a repeated request makes one chat, with each member once and the owner first', async () => {
  const [anna, igor] = await makeTeam('Igor');
  expect(await create(anna, [igor, anna, igor], 'key')).toEqual(
    await create(anna, [igor, anna, igor], 'key'),
  );
  expect(await allIn('chats')).toMatchObject([
    { ownerId: anna.uid, memberIds: idsOf([anna, igor]), names: { [igor.uid]: 'Igor' } },
  ]);
});

test('the picker lists the first line and fellow members, by name alone', async () => {
  const [anna, igor, darya] = await makeTeam('Igor', 'Darya');
  await create(anna, [igor]);
  const contacts = await call('listChatContacts', anna, {});
  expect(contacts).toHaveLength(2);
  expect(contacts).toContainEqual({ uid: darya.uid, name: 'Darya', inFirstLine: true });
  expect(await call('listChatContacts', igor, {})).toEqual([
    { uid: anna.uid, name: anna.fullName, inFirstLine: false },
  ]);
});

test('typing a leader’s partner ID gives no way to her team', async () => {
  const [anna, igor] = await makeTeam('Igor');
  const impostor = await makeAccount({ partnerId: anna.partnerId });
  expect(await call('listChatContacts', impostor, {})).toEqual([]);
  expect(await verdictOf(create(impostor, [igor]))).toBe('notYourContact');
});

test('no chat is made by a guest, alone, with a stranger or with someone who has blocked its owner', async () => {
  const [anna, igor, darya] = await makeTeam('Igor', 'Darya');
  await db()
    .doc(`users/${darya.uid}`)
    .update({ blockedIds: [anna.uid] });
  expect(await verdictOf(create(makeGuest(), [igor]))).toBe('signInRequired');
  expect(await verdictOf(create(anna, [anna]))).toBe('tooFewMembers');
  expect(await verdictOf(create(anna, [igor, await makeAccount()]))).toBe('notYourContact');
  await expect(create(anna, [igor, darya])).rejects.toMatchObject({
    details: { reason: 'memberUnavailable', values: { name: 'Darya' } },
  });
  expect(await allIn('chats')).toEqual([]);
});

test.each([[['a/b']], [[7]], [[null]], ['["one"]'], [null]])(
  'members given as %j are refused',
  async (memberIds) => {
    expect(
      await verdictOf(call('createChat', await makeAccount(), { key: 'key', title: 'Team', memberIds })),
    ).toBe('invalidInput');
  },
);

test('a chat holds 200 members and no more', async () => {
  const [anna, igor] = await makeTeam('Igor');
  const crowd = Array.from({ length: 199 }, (_, index) => ({ uid: `member${index}`, fullName: 'Member' }));
  const batch = db().batch();
  for (const { uid, fullName } of crowd) batch.set(db().doc(`users/${uid}`), { fullName, blockedIds: [] });
  await batch.commit();
  await storeChat('earlier', 'Earlier', [anna, ...crowd]);

  expect(await verdictOf(create(anna, [...crowd, igor]))).toBe('tooManyMembers');
  const { chatId } = await create(anna, crowd);
  expect(await verdictOf(call('addChatMembers', anna, { chatId, memberIds: [igor.uid] }))).toBe(
    'tooManyMembers',
  );
  expect((await storedChat(chatId)).memberIds).toHaveLength(200);
});

test('the owner alone changes members, adds no stranger and keeps at least one', async () => {
  const [anna, igor, darya] = await makeTeam('Igor', 'Darya');
  const stranger = await makeAccount({ role: 'support' });
  const { chatId } = await create(anna, [igor]);
  const add = (caller, { uid }) => verdictOf(call('addChatMembers', caller, { chatId, memberIds: [uid] }));
  const remove = (caller, { uid }) => verdictOf(call('removeChatMember', caller, { chatId, memberId: uid }));

  expect([
    await add(anna, darya),
    await add(anna, darya),
    await add(anna, stranger),
    await add(igor, darya),
  ]).toEqual(['accepted', 'accepted', 'notYourContact', 'forbidden']);
  expect([await remove(igor, darya), await remove(stranger, darya), await remove(anna, anna)]).toEqual([
    'forbidden',
    'notFound',
    'forbidden',
  ]);
  expect([await remove(anna, igor), await remove(anna, igor), await remove(anna, darya)]).toEqual([
    'accepted',
    'accepted',
    'tooFewMembers',
  ]);
  expect((await storedChat(chatId)).memberIds).toEqual(idsOf([anna, darya]));
});

test('an owner who leaves hands the chat to the longest-standing member, and no one leaves a support thread', async () => {
  const [anna, igor, darya] = await makeTeam('Igor', 'Darya');
  const { chatId } = await create(anna, [darya]);
  await call('addChatMembers', anna, { chatId, memberIds: [igor.uid] });
  const threadId = await storeThread(anna, []);
  for (const id of [chatId, chatId, threadId]) await call('leaveChat', anna, { chatId: id });
  expect(await storedChat(chatId)).toMatchObject({ ownerId: darya.uid, memberIds: idsOf([darya, igor]) });
  expect((await storedChat(threadId)).memberIds).toEqual([anna.uid]);
});

test('deleting a chat removes its messages and markers, and deleting a thread that is on the move does not', async () => {
  const [anna, igor] = await makeTeam('Igor');
  const remove = async (chatId: string) => {
    const data = await chatAt(chatId).get();
    await data.ref.delete();
    await fire('emptyDeletedChat', { params: { chatId }, data });
    return chatId;
  };
  await remove(await storeChat('team', 'Team', [anna, igor], [[igor.uid, 'Hello', 1]]));
  expect(await everythingInChats()).toBe('[]');
  expect(await textsStoredIn(await remove(await storeThread(igor, [[igor.uid, 'Help', 1]])))).toEqual([
    'Help',
  ]);
});

test('a deleted account leaves no message or name in any chat, past or present', async () => {
  const [anna, igor, darya] = await makeTeam('Igor', 'Darya');
  await storeChat(
    'owned',
    'Owned',
    [anna, igor],
    [
      [igor.uid, 'Stays', 2],
      [anna.uid, 'Goes', 1],
    ],
  );
  await storeChat('left', 'Left', [darya, igor, anna], [[anna.uid, 'Goes', 1]]);
  await storeChat('alone', 'Alone', [anna], [[igor.uid, 'Goes', 1]]);
  await call('leaveChat', anna, { chatId: 'left' });
  await businessChatKeeper.deleteAccount?.(anna.uid);

  expect(await allIn('chats')).toMatchObject([
    { id: 'left', ownerId: darya.uid, lastMessage: null },
    { id: 'owned', ownerId: igor.uid, memberIds: [igor.uid], lastMessage: { text: 'Stays' } },
  ]);
  expect(await everythingInChats()).not.toMatch(new RegExp(`${anna.uid}|${anna.fullName}|Goes`));
});

test('a new name follows into chats and threads, also when an older event comes late', async () => {
  const [anna, igor] = await makeTeam('Igor');
  const chatIds = [
    await storeChat('team', 'Team', [igor, anna]),
    await storeThread(anna, []),
    await storeThread(igor, [[anna.uid, 'Answer', 1]]),
  ];
  const profile = db().doc(`users/${anna.uid}`);
  const before = await profile.get();
  await profile.update({ fullName: 'Аня Орлова' });
  const after = await profile.get();
  await profile.update({ fullName: 'Анна Орлова' });
  await fire('followNamesIntoChats', { params: { uid: anna.uid }, data: { before, after } });

  const chats = await Promise.all(chatIds.map(storedChat));
  expect(chats.map(({ names }) => names[anna.uid])).toEqual(['Анна Орлова', 'Анна Орлова', 'Анна']);
});
