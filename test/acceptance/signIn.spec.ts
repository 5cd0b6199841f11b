import { Timestamp } from 'firebase-admin/firestore';

import { MINUTE } from '@/domain/time';

import { storeThread } from '../../dev/seed/supportChats';
import { codeRecordOf } from '../../functions/src/accounts/codeRecord';
import { setRole } from '../../functions/src/accounts/setRole';
import { textsStoredIn } from '../support/chat';
import { bubble, openSupportChat, write } from '../support/chatScreens';
import { documentsWith } from '../support/database';
import { inboxOf, otherCode } from '../support/inbox';
import { expect, test } from '../support/phone';
import { agreeAndSubmit, fillApplicant, openRequestForm } from '../support/registration';
import { freshPhone, makeAccount } from '../support/samples';
import { askForCode, codeField, openProfile, openSignIn, signIn } from '../support/signIn';

test('a newcomer signs in, fills in the profile, and is still signed in after an offline restart', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page, button, field, text } = phone;
  const number = freshPhone();
  await openSignIn(phone);
  await field('Phone').fill('8 495 123-45-67');
  await field('Phone').blur();
  await expect(text('Enter a mobile number: the code comes by SMS')).toBeVisible();
  await expect(button('Send code')).toBeDisabled();
  await askForCode(phone, freshPhone());
  await button('Change number').click();
  await askForCode(phone, number);
  await expect(page.getByLabel('Latest SMS')).toContainText((await inboxOf(number))[0].text);
  await button('Fill in').click();
  await field('Full name').fill('  Мария   Соколова ');
  await button('Continue').click();

  await button('Edit profile').click();
  await field('Email').fill(' maria@example.com ');
  await field('Partner ID').fill('№ 700 1234');
  await button('Save').click();
  await page.getByRole('radio', { name: 'Русский' }).click();
  const profile = {
    fullName: 'Мария Соколова',
    email: 'maria@example.com',
    partnerId: '7001234',
    locale: 'ru',
  };
  await expect.poll(() => documentsWith('users', 'phone', number)).toMatchObject([profile]);

  await phone.setOffline(true);
  await page.reload();
  await phone.tab('Профиль').click();
  await expect(text('7001234')).toBeVisible();
});

test('a wrong, over-tried and expired code each say so, and a lost reply can be retried', async ({
  openPhone,
}) => {
  const account = await makeAccount();
  const phone = await openPhone({ prepare: (fresh) => fresh.clock.install() });
  const { page, button, text } = phone;
  await openSignIn(phone);
  const code = await askForCode(phone, account.phone);
  await expect(button(/^New code in \d+ s$/)).toBeDisabled();
  for (const left of [4, 3, 2, 1, 0]) {
    await codeField(phone).fill(otherCode(code));
    await expect(text(left ? `Wrong code. Tries left: ${left}.` : /^Too many wrong tries/)).toBeVisible();
  }
  const longAgo = Timestamp.fromMillis(Date.now() - 5 * MINUTE);
  await codeRecordOf(account.phone).update({ askedAt: longAgo, 'code.sentAt': longAgo });
  await codeField(phone).fill(code);
  await expect(text(/^This code has expired/)).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 5 * MINUTE);
  await button('Send a new code').click();
  await expect(text('A new code is on its way')).toBeVisible();
  await page.route('**/verifySignInCode', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await codeField(phone).fill((await inboxOf(account.phone))[0].text);
  await expect(text(/^The server did not answer/)).toBeVisible();
  expect(await phone.stored('session')).toBeUndefined();
  await button('Sign in').click();
  await expect(text(account.fullName)).toBeVisible();
});

test('a guest with a thread signs in to an account with one and loses nothing, though the app dies mid-move', async ({
  openPhone,
}) => {
  const account = await makeAccount();
  const thread = await storeThread(account, [[account.uid, 'From my old phone', 60]]);
  const phone = await openPhone();
  const { page, button, text } = phone;
  await openRequestForm(phone);
  await fillApplicant(phone);
  await agreeAndSubmit(phone);
  await button('Done').click();
  await openSupportChat(phone);
  await write(phone, 'As a guest');
  await expect(bubble(phone, 'As a guest')).toContainText(/Sent|Read/);
  await button('Back').click();

  await page.route('**/adoptGuestData', (route) => route.abort());
  await signIn(phone, account.phone);
  await expect(text(account.fullName)).toBeVisible();
  await page.reload();
  await page.unroute('**/adoptGuestData');
  await openSupportChat(phone, { agree: false });
  await write(phone, 'Signed in');
  for (const own of ['From my old phone', 'As a guest', 'Signed in'])
    await expect(bubble(phone, own)).toContainText(/Sent|Read/);
  expect(await textsStoredIn(thread)).toEqual(['From my old phone', 'As a guest', 'Signed in']);
  expect(await documentsWith('registrationRequests', 'submittedBy', account.uid)).toHaveLength(1);
});

test('a promotion and a demotion reach an open app, and its token, with no new sign-in', async ({
  openPhone,
}) => {
  const account = await makeAccount();
  const phone = await openPhone({ account });
  const claimedRole = async () => {
    const kept = await phone.page.evaluate(() =>
      Object.values(localStorage).find((value) => value.includes('accessToken')),
    );
    const [, payload] = JSON.parse(kept).stsTokenManager.accessToken.split('.');
    return JSON.parse(Buffer.from(payload, 'base64url').toString()).role;
  };
  await openProfile(phone);
  await expect(phone.text('Partner')).toBeVisible();

  for (const role of ['support', 'partner'] as const) {
    await setRole(account.uid, role);
    await expect(phone.button('Requests, chats, news and links')).toBeVisible({
      visible: role === 'support',
    });
    expect(await claimedRole()).toBe(role);
  }
});

test('a message that a guest could not send goes out in the account’s name after signing in', async ({
  openPhone,
}) => {
  const account = await makeAccount();
  const phone = await openPhone();
  await phone.page.route('**/openSupportThread', (route) => route.abort());
  await openSupportChat(phone);
  await write(phone, 'Still queued');
  await expect.poll(async () => (await phone.stored('consent')).unsent).toEqual([]);
  await phone.button('Back').click();
  await signIn(phone, account.phone);
  await expect.poll(() => documentsWith('consents', 'subject', account.uid)).toHaveLength(2);

  await phone.page.unroute('**/openSupportThread');
  await phone.page.reload();
  await expect
    .poll(() => documentsWith(`chats/support-${account.uid}/messages`, 'senderId', account.uid))
    .toMatchObject([{ text: 'Still queued' }]);
});
