import { randomUUID } from 'node:crypto';

import { supportThreadId } from '@/domain/chat/chat';
import { MINUTE } from '@/domain/time';

import { type SampleLine, storeLines, storeThread } from '../../dev/seed/supportChats';
import { markersOf } from '../../functions/src/chat/documents';
import { chatKeeper } from '../../functions/src/chat/personalData';
import { db } from '../../functions/src/common/firebase';
import { consentKeeper } from '../../functions/src/consent/personalData';
import { storedChat, textsStoredIn } from '../support/chat';
import {
  bubble,
  composer,
  findThread,
  openInbox,
  openSupportChat,
  press,
  write,
} from '../support/chatScreens';
import { expect, type Phone, test } from '../support/phone';
import { makeAccount } from '../support/samples';
import { signIn } from '../support/signIn';

const sentBy = async (phone: Phone) => textsStoredIn(supportThreadId((await phone.stored('session')).uid));

/** Writes land, but no reply that would tell the device so comes back. */
async function loseReplies({ page }: Phone) {
  const written = new Set<string>();
  await page.route(/documents:(commit|batchGet)/, async (route) => {
    const { documents, writes } = route.request().postDataJSON();
    if (documents) return written.has(documents[0]) ? route.abort() : route.fallback();
    written.add(writes[0].update?.name);
    await route.fetch();
    await route.abort();
  });
}

test('check 11: a message written in airplane mode shows "sending", then "sent", once', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await openSupportChat(phone, { agree: false });
  await expect(phone.button('Agree and write')).toBeVisible();
  await expect(composer(phone)).toBeHidden();
  await press(phone, 'Agree and write');
  await write(phone, 'Hello');
  await expect(bubble(phone, 'Hello')).toContainText('Sent');

  await phone.setOffline(true);
  await write(phone, 'From the plane');
  await expect(bubble(phone, 'From the plane')).toContainText('Sending');
  await phone.setOffline(false);
  await expect(bubble(phone, 'From the plane')).toContainText('Sent');
  expect(await sentBy(phone)).toEqual(['Hello', 'From the plane']);
});

test('check 11: a new guest’s first messages and draft outlast a restart offline, and drain from Home', async ({
  openPhone,
}) => {
  const phone = await openPhone({ offline: true });
  await openSupportChat(phone);
  for (const text of ['One', 'Two', 'Three']) await write(phone, text);
  await composer(phone).fill('Half a thou');

  await phone.page.reload();
  await openSupportChat(phone, { agree: false });
  await expect(bubble(phone, 'Sending')).toHaveCount(3);
  await expect(composer(phone)).toHaveValue('Half a thou');
  await press(phone, 'Back');
  await phone.setOffline(false);
  await expect.poll(() => phone.stored('outbox')).toEqual({ messages: [] });
  expect(await sentBy(phone)).toEqual(['One', 'Two', 'Three']);
});

test('a message whose reply is lost is stored once and shows as sent', async ({ openPhone }) => {
  const account = await makeAccount();
  await storeThread(account, []);
  const phone = await openPhone({ account });
  await loseReplies(phone);
  await openSupportChat(phone);
  await write(phone, 'First');
  await write(phone, 'Second');
  await expect(bubble(phone, 'Second')).toContainText('Sent');
  expect(await sentBy(phone)).toEqual(['First', 'Second']);
  expect(await phone.stored('outbox')).toEqual({ messages: [] });
  await phone.page.unrouteAll({ behavior: 'wait' });
});

test('a first attempt commits without a read, and a retry reads before it commits', async ({ openPhone }) => {
  const phone = await openPhone();
  await openSupportChat(phone);
  await write(phone, 'Opens the thread');
  await expect(bubble(phone, 'Opens the thread')).toContainText('Sent');

  const methods: string[] = [];
  await phone.page.route(/documents:(commit|batchGet)/, (route) => {
    methods.push(route.request().url().includes(':commit') ? 'commit' : 'read');
    return route.abort();
  });
  await write(phone, 'During an outage');
  // The SDK makes each request twice.
  await expect.poll(() => methods.slice(0, 4)).toEqual(['commit', 'commit', 'read', 'read']);
});

test('a guest’s message that is retried after sign-in is in the account’s thread once, as their own', async ({
  openPhone,
}) => {
  const account = await makeAccount();
  await storeThread(account, [[account.uid, 'Last week', 10_000]]);
  const phone = await openPhone();
  await openSupportChat(phone);
  await write(phone, 'As a guest');
  await expect(bubble(phone, 'As a guest')).toContainText('Sent');
  await phone.setOffline(true);
  await write(phone, 'Unconfirmed');
  await write(phone, 'Still queued');
  await press(phone, 'Back');
  await loseReplies(phone);
  await phone.setOffline(false);
  await expect.poll(() => sentBy(phone)).toContain('Unconfirmed');

  await signIn(phone, account.phone);
  await expect(phone.text(account.fullName)).toBeVisible();
  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.tab('Home').click();
  await openSupportChat(phone, { agree: false });
  await expect(bubble(phone, 'Sent')).toHaveCount(4);
  expect(await textsStoredIn(supportThreadId(account.uid))).toEqual([
    'Last week',
    'As a guest',
    'Unconfirmed',
    'Still queued',
  ]);
});

test('after ten minutes a message fails, and can be retried or deleted', async ({ openPhone }) => {
  const phone = await openPhone({ offline: true, prepare: (page) => page.clock.install() });
  await openSupportChat(phone);
  await write(phone, 'Keep this');
  await phone.page.clock.fastForward(10 * MINUTE);
  await expect(bubble(phone, 'Keep this')).toContainText('Not sent');
  await phone.setOffline(false);
  await press(phone, 'Retry');
  await expect(bubble(phone, 'Keep this')).toContainText('Sent');

  await phone.setOffline(true);
  await write(phone, 'Drop this');
  await phone.page.clock.fastForward(10 * MINUTE);
  await press(phone, 'Delete');
  await expect(phone.text('Delete this message?')).toBeVisible();
  await press(phone, 'Delete');
  await expect(bubble(phone, 'Drop this')).toBeHidden();
  expect(await sentBy(phone)).toEqual(['Keep this']);
});

test('consent withdrawn on another device is asked for again, and the message is kept', async ({
  openPhone,
}) => {
  const account = await makeAccount();
  const phone = await openPhone({ account });
  await openSupportChat(phone);
  await write(phone, 'Before');
  await expect(bubble(phone, 'Before')).toContainText('Sent');
  await phone.setOffline(true);
  await phone.page.reload();
  await openSupportChat(phone, { agree: false });
  await write(phone, 'After');
  await consentKeeper.withdrawConsent(account.uid);
  await chatKeeper.withdrawConsent(account.uid);
  await phone.setOffline(false);
  await expect(bubble(phone, 'After')).toContainText('Not sent');
  await press(phone, 'Agree and write');
  await press(phone, 'Retry');
  await expect(bubble(phone, 'After')).toContainText('Sent');
});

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
  await expect(async () => {
    await page.mouse.wheel(0, -800);
    await expect(bubble(phone, 'Line 0.')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 30_000 });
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
  await phone.page.mouse.move(100, 300);
  await expect(async () => {
    await phone.page.mouse.wheel(0, -800);
    await expect(bubble(phone, 'Old 0.')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 30_000 });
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
