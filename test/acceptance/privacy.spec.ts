import { sampleSettings } from '../../dev/settings';
import { erasePhone } from '../../functions/src/privacy/erasePhone';
import { textsStoredIn } from '../support/chat';
import { bubble, composer, openSupportChat, write } from '../support/chatScreens';
import { storeAttestedConsent } from '../support/consent';
import { documentsWith } from '../support/database';
import { expect, test } from '../support/phone';
import { agreeAndSubmit, fillApplicant, openRequestForm } from '../support/registration';
import { makeAccount } from '../support/samples';
import { answer, openProfile } from '../support/signIn';

test('after sign-out the next person sees nothing of the first, and sends nothing in their name', async ({
  openPhone,
}) => {
  const account = await makeAccount({ fullName: 'Зоя Уникальная' });
  const phone = await openPhone({ account });
  const { page, button, tab, text } = phone;
  const site = page.frameLocator('iframe');
  await button(/^Login/).click();
  await site.getByRole('link', { name: 'Log in' }).click();
  await expect(site.getByRole('heading')).toHaveText('Your account');
  await button('Close').click();
  await openSupportChat(phone);
  await write(phone, 'Private and delivered');
  await expect(bubble(phone, 'Private and delivered')).toContainText(/Sent|Read/);
  await phone.setOffline(true);
  await write(phone, 'Private and queued');
  await composer(phone).fill('Private draft');
  await button('Back').click();

  await openProfile(phone);
  await button('Sign out').click();
  await expect(text('Some messages are not sent yet')).toBeVisible();
  await answer(phone, 'Sign out');
  await expect(text('You are a guest')).toBeVisible();
  const first = new RegExp(`Private|Зоя|${account.uid}|${account.phone.slice(1)}`);
  expect(await page.evaluate(() => JSON.stringify(localStorage) + document.body.innerHTML)).not.toMatch(
    first,
  );

  await phone.setOffline(false);
  await tab('Home').click();
  await button(/^Login/).click();
  await expect(site.getByText('Partner login')).toBeVisible();
  await button('Close').click();
  await openSupportChat(phone);
  await write(phone, 'Hello from the next');
  await expect(page.getByRole('article')).toHaveText([/Hello from the next.*(Sent|Read)/]);
  expect(await textsStoredIn(`support-${account.uid}`)).toEqual(['Private and delivered']);
});

test('the history shows a consent that a partner attested for the account’s phone', async ({ openPhone }) => {
  const account = await makeAccount();
  await storeAttestedConsent(account.phone);
  const phone = await openPhone({ account });
  await openProfile(phone);
  await phone.button(/^Consent/).click();
  await phone.tab('History').click();
  await expect(phone.page.getByRole('group', { name: 'First-line registration' })).toContainText(
    'A partner confirmed that you agreed',
  );
});

test('a withdrawal shows in the history, and the person’s other device asks again', async ({ openPhone }) => {
  const account = await makeAccount();
  const [here, other] = await Promise.all([openPhone({ account }), openPhone({ account })]);
  await openSupportChat(other);
  await write(other, 'To be erased');
  await expect(bubble(other, 'To be erased')).toContainText(/Sent|Read/);

  await openProfile(here);
  await here.button(/^Consent/).click();
  await expect(here.text(/^Sever Team LLC/)).toBeVisible();
  await here.tab('History').click();
  await here.button('Withdraw consent').click();
  await answer(here, 'Withdraw');
  await expect(here.text('You have withdrawn consent')).toBeVisible();
  await expect(here.page.getByRole('group', { name: 'All consent' })).toContainText('Withdrawn');
  await expect(here.page.getByRole('group', { name: 'Support chat' })).toContainText(
    /Given.*\d\d:\d\d.*Version 1, in English/,
  );

  await expect(other.button('Agree and write')).toBeVisible();
  await expect(bubble(other, 'To be erased')).toBeHidden();
  await other.button('Agree and write').click();
  await write(other, 'Agreed anew');
  await expect.poll(() => textsStoredIn(`support-${account.uid}`)).toEqual(['Agreed anew']);
});

test('a withdrawal drops the draft and a message in flight, whose late commit is refused', async ({
  openPhone,
}) => {
  const account = await makeAccount();
  const phone = await openPhone({ account });
  const { page, button, tab } = phone;
  await openSupportChat(phone);
  await write(phone, 'First');
  await expect(bubble(phone, 'First')).toContainText('Sent');
  await page.route(/documents:commit/, (route) => route.abort());
  const [stalledCommit] = await Promise.all([
    page.waitForRequest(/documents:commit/),
    write(phone, 'Stalled'),
  ]);
  await composer(phone).fill('Draft');
  await button('Back').click();

  await openProfile(phone);
  await button(/^Consent/).click();
  await tab('History').click();
  await button('Withdraw consent').click();
  await answer(phone, 'Withdraw');
  await expect(phone.text('You have withdrawn consent')).toBeVisible();
  await page.unrouteAll();
  await button('Back').click();
  await tab('Home').click();
  await openSupportChat(phone);
  await expect(composer(phone)).toHaveValue('');
  await write(phone, 'Next');
  await expect(bubble(phone, 'Next')).toContainText('Sent');

  expect((await page.request.fetch(stalledCommit)).status()).toBe(403);
  expect(await textsStoredIn(`support-${account.uid}`)).toEqual(['Next']);
});

test('About names the data operator', async ({ openPhone }) => {
  const phone = await openPhone();
  await openProfile(phone);
  await phone.button(phone.t('accounts.about.title')).click();
  await expect(phone.text(sampleSettings.team.operatorEmail)).toBeVisible();
});

test('a guest’s deletion fails whole while offline, and then removes their data', async ({ openPhone }) => {
  const phone = await openPhone();
  const { button, text } = phone;
  await openRequestForm(phone);
  const number = await fillApplicant(phone);
  await agreeAndSubmit(phone);
  await button('Done').click();
  await openProfile(phone);
  await button('Delete my account and data').click();
  await expect(text('Your requests and suggested offices')).toBeVisible();

  for (const offline of [true, false]) {
    await phone.setOffline(offline);
    await button('Delete my account and data').click();
    await answer(phone, 'Delete');
    await expect(text(offline ? /^No connection/ : 'Your data is deleted')).toBeVisible();
    expect(await documentsWith('registrationRequests', 'phone', number)).toHaveLength(offline ? 1 : 0);
    expect((await phone.stored('session')).uid).toEqual(offline ? expect.any(String) : null);
  }
  await expect(text('You are a guest')).toBeVisible();
});

test('an account deleted elsewhere leaves an open device at once, and an offline one at its next start', async ({
  openPhone,
}) => {
  const account = await makeAccount();
  const [open, away] = await Promise.all([openPhone({ account }), openPhone({ account, offline: true })]);
  await openProfile(open);
  await open.button('Edit profile').click();
  await open.field('Email').fill('private@example.com');
  await erasePhone(sampleSettings.team, account.phone);
  await expect(open.text('Your session has ended. Sign in again.')).toBeVisible();
  await expect(open.text('You are a guest')).toBeVisible();
  expect(await open.stored('drafts')).toEqual({});

  await away.page.goto('about:blank');
  await away.setOffline(false);
  await away.page.goBack();
  await expect.poll(() => away.stored('session')).toEqual({ uid: null, user: null });
});
