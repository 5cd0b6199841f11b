import { supportThreadId } from '@/domain/chat/chat';
import { MINUTE } from '@/domain/time';

import { storeThread } from '../../dev/seed/supportChats';
import { messagesOf } from '../../functions/src/chat/documents';
import { chatKeeper } from '../../functions/src/chat/personalData';
import { consentKeeper } from '../../functions/src/consent/personalData';
import { textsStoredIn } from '../support/chat';
import { bubble, composer, openSupportChat, press, write } from '../support/chatScreens';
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
  await expect.poll(() => phone.stored('outbox')).toMatchObject({ messages: [] });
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
  expect(await phone.stored('outbox')).toMatchObject({ messages: [] });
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

test('a commit that stalls past its message’s failure is refused after the next message, and Retry still works', async ({
  openPhone,
}) => {
  const phone = await openPhone({ prepare: (page) => page.clock.install() });
  const { page } = phone;
  await openSupportChat(phone);
  await write(phone, 'First');
  await expect(bubble(phone, 'First')).toContainText('Sent');

  await page.route(/documents:(commit|batchGet)/, (route) => route.abort());
  const [stalledCommit] = await Promise.all([
    page.waitForRequest(/documents:commit/),
    write(phone, 'Stalled'),
  ]);
  await page.clock.fastForward(10 * MINUTE);
  await expect(bubble(phone, 'Stalled')).toContainText('Not sent');
  await page.unrouteAll();
  await page.reload();
  await openSupportChat(phone, { agree: false });
  await write(phone, 'Next');
  await expect(bubble(phone, 'Next')).toContainText('Sent');

  expect((await page.request.fetch(stalledCommit)).status()).toBe(403);
  expect(await sentBy(phone)).toEqual(['First', 'Next']);

  await press(phone, 'Retry');
  await expect(bubble(phone, 'Stalled')).toContainText('Sent');
  expect(await sentBy(phone)).toEqual(['First', 'Next', 'Stalled']);
});

test('a new guest’s message is sent after their first one failed', async ({ openPhone }) => {
  const phone = await openPhone({ offline: true, prepare: (page) => page.clock.install() });
  await openSupportChat(phone);
  await write(phone, 'Failed');
  await phone.page.clock.fastForward(10 * MINUTE);
  await expect(bubble(phone, 'Failed')).toContainText('Not sent');

  await phone.setOffline(false);
  await write(phone, 'Next');

  await expect(bubble(phone, 'Next')).toContainText('Sent');
  expect(await sentBy(phone)).toEqual(['Next']);
});

test('a message whose id another sender has taken is kept as failed', async ({ openPhone }) => {
  const account = await makeAccount();
  const chatId = await storeThread(account, []);
  const phone = await openPhone({ account, offline: true });
  await openSupportChat(phone);
  await write(phone, 'Mine');
  const [{ clientId }] = (await phone.stored('outbox')).messages;
  await messagesOf(chatId)
    .doc(clientId)
    .set({ senderId: 'agent', fromSupport: true, text: 'Theirs', sentAt: new Date() });

  await phone.setOffline(false);

  await expect(bubble(phone, 'Mine')).toContainText('Not sent');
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
