import { randomUUID } from 'node:crypto';

import { supportThreadId } from '@/domain/chat/chat';
import { DAY } from '@/domain/time';

import { type SampleLine, storeLines, storeThread } from '../../dev/seed/supportChats';
import { markersOf } from '../../functions/src/chat/documents';
import { db } from '../../functions/src/common/firebase';
import { storedChat } from '../support/chat';
import {
  bubble,
  composer,
  findThread,
  openInbox,
  openSupportChat,
  press,
  scrollBackTo,
  write,
} from '../support/chatScreens';
import { expect, test } from '../support/phone';
import { makeAccount } from '../support/samples';

test('a long chat opens at its end and pages back; links open, text copies, and length is counted', async ({
  openPhone,
}) => {
  const account = await makeAccount();
  const lines = Array.from({ length: 34 }, (_, index): SampleLine => [
    account.uid,
    `Line ${index}.`,
    100 - index,
  ]);
  const last = '<b>See</b> company.example.com or https://company.example/login.';
  const chatId = await storeThread(account, [...lines, [account.uid, last, 1]]);
  const phone = await openPhone({ account });
  const { page } = phone;
  await openSupportChat(phone);
  await expect(bubble(phone, last)).toBeInViewport({ ratio: 1 });

  // As when the keyboard opens.
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(bubble(phone, last)).toBeInViewport({ ratio: 1 });

  await page.mouse.move(100, 300);
  await page.mouse.wheel(0, -5000);
  await expect(bubble(phone, 'Line 4.')).toBeAttached();
  await storeLines(chatId, [['agent', 'Meanwhile', 0]]);
  await expect
    .poll(async () => (await markersOf(chatId).doc(account.uid).get()).get('readAt').toMillis())
    .toBe((await storedChat(chatId)).lastMessage.sentAt);
  await expect(bubble(phone, 'Line 6.')).toBeInViewport({ ratio: 1 });
  await scrollBackTo(phone, 'Line 0.');
  await write(phone, 'Back at the end');
  await expect(bubble(phone, 'Back at the end')).toBeInViewport({ ratio: 1 });

  const [opened] = await Promise.all([
    phone.context.waitForEvent('page'),
    page.getByRole('link', { name: '/login' }).click(),
  ]);
  await expect(opened).toHaveURL(/\/login$/);
  await opened.close();
  await bubble(phone, last).click({ position: { x: 5, y: 20 } });
  await press(phone, 'Copy text');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(last);

  await composer(phone).fill('я'.repeat(2003));
  await expect(phone.text('Too long by 3 characters')).toBeVisible();
  await expect(phone.button(/^Send$/)).toBeDisabled();
  await composer(phone).fill(` ${'я'.repeat(1998)}🙂\n`);
  await expect(phone.text('2000 / 2000')).toBeVisible();
  await press(phone, 'Send');
  await expect(bubble(phone, 'я🙂')).toContainText('Sent');
});

test('an open chat follows more than a page of new messages, and still pages back', async ({ openPhone }) => {
  const account = await makeAccount();
  const oldLines = Array.from({ length: 34 }, (_, index): SampleLine => [
    account.uid,
    `Old ${index}. ${'A longer line. '.repeat(index % 5)}`,
    100 - index,
  ]);
  const chatId = await storeThread(account, oldLines);
  const phone = await openPhone({ account });
  await openSupportChat(phone);
  await expect(bubble(phone, 'Old 33.')).toBeInViewport({ ratio: 1 });

  for (let index = 0; index < 32; index += 1) {
    await storeLines(chatId, [['agent', `New ${index}.`, 0]]);
    await expect(bubble(phone, `New ${index}.`)).toBeInViewport({ ratio: 1 });
  }
  await scrollBackTo(phone, 'Old 0.');
});

test('a message sent after paging back is there when the chat is reopened offline', async ({ openPhone }) => {
  const account = await makeAccount();
  await storeThread(
    account,
    Array.from({ length: 34 }, (_, index): SampleLine => [account.uid, `Old ${index}.`, 100 - index]),
  );
  const phone = await openPhone({ account });
  await openSupportChat(phone);
  await scrollBackTo(phone, 'Old 0.');
  await write(phone, 'After paging');
  await expect(bubble(phone, 'After paging')).toContainText('Sent');
  await storeLines(supportThreadId(account.uid), [['agent', 'Reply', 0]]);
  await expect(bubble(phone, 'Reply')).toBeVisible();
  await press(phone, 'Back');

  await phone.setOffline(true);
  await openSupportChat(phone, { agree: false });

  await expect(bubble(phone, 'After paging')).toBeVisible();
});

test('after midnight, the next message turns an open chat’s Today into Yesterday', async ({ openPhone }) => {
  const account = await makeAccount();
  const chatId = await storeThread(account, [['agent', 'Before', 0]]);
  const phone = await openPhone({ account, prepare: (page) => page.clock.install() });
  await openSupportChat(phone, { agree: false });
  await expect(bubble(phone, 'Before')).toBeVisible();

  await phone.page.clock.setSystemTime((await storedChat(chatId)).lastMessage.sentAt + DAY);
  await storeLines(chatId, [[account.uid, 'After', 0]]);
  await expect(phone.text('Yesterday')).toBeVisible();
});

test('support reads, answers with a saved reply and resolves; a new message reopens the thread', async ({
  openPhone,
}) => {
  const tag = randomUUID().slice(0, 8);
  const question = `When do I get my ID? ${tag}`;
  const guest = await openPhone();
  await openSupportChat(guest);
  await write(guest, question);
  const agent = await openPhone({ account: await makeAccount({ role: 'support', fullName: 'Olga Belova' }) });
  await openInbox(agent);
  await expect(bubble(guest, question)).toContainText('Sent');
  const thread = db().doc(`chats/${supportThreadId((await guest.stored('session')).uid)}`);
  const status = async () => (await thread.get()).get('status');
  await expect.poll(status).toBe('waiting');
  // On the emulator, the agent's listener could miss the creation of the guest's read marker.
  const { uid } = await guest.stored('session');
  await markersOf(thread.id)
    .doc(uid)
    .set({ uid, readAt: new Date(0) });

  const row = await findThread(agent, question);
  await expect(row).toContainText(/Guest \w{4}.*1(just now|\d min)/);
  await row.click();
  await expect(bubble(guest, question)).toContainText('Read');
  await press(guest, 'Back');

  await press(agent, 'Saved replies');
  await press(agent, 'New reply');
  await agent.field('Short name').fill(`Timing ${tag}`);
  await agent.field('Reply text').fill('Within the hour.');
  await press(agent, 'Save');
  await agent.page.getByRole('searchbox').fill(tag);
  await agent.button(new RegExp(`^Timing ${tag}`)).click();
  await expect(composer(agent)).toHaveValue('Within the hour.');
  await press(agent, 'Send');

  await guest.button('New reply').click();
  await expect(bubble(guest, 'Within the hour.')).toContainText('Olga · Support');
  await expect(bubble(agent, 'Within the hour.')).toContainText('Read');
  await expect.poll(async () => (await guest.stored('glance')).supportUnread).toBe(0);

  await press(agent, 'Saved replies');
  await agent.page.getByRole('searchbox').fill(tag);
  await press(agent, `Edit “Timing ${tag}”`);
  await press(agent, 'Delete');
  await expect(agent.text('Delete this reply?')).toBeVisible();
  await press(agent, 'Delete');
  await expect(agent.text('Nothing found')).toBeVisible();
  await press(agent, 'Close');

  await press(agent, 'Resolve');
  await agent.page.getByRole('radio', { name: 'Resolved' }).click();
  await expect(agent.button('You: Within the hour.')).toBeVisible();
  await write(guest, 'One more thing');
  await expect(agent.button('You: Within the hour.')).toBeHidden();
  expect(await status()).toBe('waiting');
});
