import { randomUUID } from 'node:crypto';

import { supportThreadId } from '@/domain/chat/chat';

import { storeChat } from '../../dev/seed/businessChats';
import { chatAt } from '../../functions/src/chat/documents';
import { unnaming } from '../../functions/src/chat/names';
import { db } from '../../functions/src/common/firebase';
import { makeTeam, textsStoredIn } from '../support/chat';
import { bubble, openChats, press, write } from '../support/chatScreens';
import { documentsWith } from '../support/database';
import { expect, test } from '../support/phone';

test('check 7: both members get the message, and only the owner manages the chat', async ({ openPhone }) => {
  const team = await makeTeam('Igor Lebedev', 'Darya Kim');
  const [anna, igor, darya] = await Promise.all(team.map((account) => openPhone({ account })));
  await Promise.all([anna, igor].map(openChats));
  await press(anna, 'New chat');
  await anna.field('Chat title').fill('  Kazan   team ');
  await expect(anna.button('Create chat')).toBeDisabled();
  await anna.page.getByRole('checkbox', { name: 'Whole first line' }).check();
  await anna.button('Create chat').dblclick();
  await igor.button('Kazan team').click();
  await write(anna, 'We meet on Thursday');

  await expect(bubble(igor, 'We meet on Thursday')).toContainText(team[0].fullName);
  await expect(bubble(anna, 'We meet on Thursday')).toContainText('Read');
  await expect(darya.tab('My Team, 1 new')).toBeVisible();
  await openChats(darya);
  await darya.button('We meet on Thursday').click();
  await expect(bubble(darya, 'We meet on Thursday')).toBeVisible();

  await press(igor, 'About this chat');
  await expect(igor.button('Leave chat')).toBeVisible();
  await expect(igor.button(/Delete chat|Rename|Add members/)).toHaveCount(0);

  await press(anna, 'About this chat');
  await press(anna, 'Rename');
  await anna.field('Chat title').fill('Volga team');
  await press(anna, 'Save');
  await expect(darya.page.getByRole('heading', { name: 'Volga team' })).toBeVisible();

  await anna.button('Darya Kim').click();
  await press(anna, 'Remove from chat');
  await press(anna, 'Remove');
  await expect(darya.text('You are no longer a member of this chat')).toBeVisible();
  await expect(darya.text('No chats yet')).toBeVisible();

  const chats = await documentsWith('chats', 'ownerId', team[0].uid);
  expect(chats).toHaveLength(1);
  await press(anna, 'Delete chat');
  await press(anna, 'Delete');
  await expect(igor.text('This chat has been deleted')).toBeVisible();
  await expect(igor.text('No chats yet')).toBeVisible();
  await expect.poll(() => textsStoredIn(String(chats[0].id))).toEqual([]);
});

test('a member reports a message, blocks its author, sees a new name and leaves', async ({ openPhone }) => {
  const [anna, igor] = await makeTeam('Igor Lebedev');
  const chatId = await storeChat(randomUUID(), 'Seminar', [anna, igor], [[anna.uid, 'Buy my course', 5]]);
  const phone = await openPhone({ account: igor });
  await openChats(phone);
  await phone.button('Seminar').click();
  await db().doc(`users/${anna.uid}`).update({ fullName: 'Anna Orlova' });
  await bubble(phone, 'Anna Orlova').click();
  await press(phone, 'Report');
  await press(phone, 'Agree and write');
  await expect
    .poll(() => textsStoredIn(supportThreadId(igor.uid)))
    .toEqual([expect.stringMatching(/Seminar.*Anna Orlova.*\n\nBuy my course$/)]);

  await bubble(phone, 'Buy my course').click();
  await press(phone, 'Block');
  await expect(phone.text('Block this person?')).toBeVisible();
  await press(phone, 'Block');
  await expect(bubble(phone, 'Buy my course')).toBeHidden();
  await bubble(phone, 'Message from a blocked person').click();
  await press(phone, 'Unblock');
  await expect(bubble(phone, 'Buy my course')).toBeVisible();

  await press(phone, 'About this chat');
  await press(phone, 'Leave chat');
  await press(phone, 'Leave');
  await expect(phone.text('No chats yet')).toBeVisible();
  expect((await db().doc(`chats/${chatId}`).get()).get('memberIds')).toEqual([anna.uid]);
});

test('the last member still reads the chat, and can add someone found by name', async ({ openPhone }) => {
  const [anna] = await makeTeam('Пётр Орлов', 'Дарья Ким');
  await storeChat(randomUUID(), 'Seminar', [anna], [[anna.uid, 'Anyone here?', 5]]);
  const phone = await openPhone({ account: anna });
  await openChats(phone);
  await phone.button('Seminar').click();
  await expect(bubble(phone, 'Anyone here?')).toBeVisible();
  await press(phone, 'Manage the chat');
  await press(phone, 'Add members');
  await phone.page.getByRole('searchbox').pressSequentially('петр');
  await phone.page.getByRole('checkbox').check();
  await press(phone, 'Add to chat');
  await expect(phone.button('Пётр Орлов')).toBeVisible();
});

test('a deleted account’s message leaves an open chat even if the listener misses its deletion', async ({
  openPhone,
}) => {
  const [anna, igor] = await makeTeam('Igor Lebedev');
  const chatId = await storeChat(randomUUID(), 'Seminar', [anna, igor], [[igor.uid, 'From Igor', 60]]);
  const phone = await openPhone({ account: anna });
  await openChats(phone);
  await phone.button('Seminar').click();
  await expect(bubble(phone, 'From Igor')).toBeVisible();

  // Only the name is removed, so the listener reports no deletion, as it would for a message past its limit.
  await chatAt(chatId).update(unnaming(igor.uid));

  await expect(bubble(phone, 'From Igor')).toBeHidden();
});
