import { supportThreadId } from '@/domain/chat/chat';
import { SECOND } from '@/domain/time';

import { storeThread } from '../../dev/seed/supportChats';
import { textsStoredIn } from '../support/chat';
import { bubble, openSupportChat, press, write } from '../support/chatScreens';
import { makeAgent, storeRequest } from '../support/console';
import { openConsole, searchQueue } from '../support/consoleScreens';
import { documentsWith } from '../support/database';
import { startFaultProxy } from '../support/faultProxy';
import { inboxOf } from '../support/inbox';
import { expect, type Phone, test } from '../support/phone';
import { agreeAndSubmit, fillApplicant, openRequestForm } from '../support/registration';
import { freshPhone, makeAccount } from '../support/samples';
import { answer, openProfile, openSignIn } from '../support/signIn';
import { openTeam, takeSharedLink } from '../support/teamScreens';

const SERVER_ERROR = /^The server did not answer/;

let proxy: Awaited<ReturnType<typeof startFaultProxy>>;
test.beforeEach(async () => {
  proxy = await startFaultProxy();
});
test.afterEach(() => proxy.close());

const installClock = (page) => page.clock.install();

/** Advances the page's clock until `text` appears, so that a test does not wait out a real timeout. */
async function advanceClockUntilVisible({ page, text }: Phone, expectedText: string | RegExp) {
  await expect(async () => {
    await page.clock.fastForward(10 * SECOND);
    await expect(text(expectedText)).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 30 * SECOND });
}

test.describe('when responses are dropped', () => {
  test('a resubmitted request is stored once', async ({ openPhone }) => {
    const phone = await openPhone({ proxyUrl: proxy.url, account: await makeAccount() });
    await openRequestForm(phone);
    const phoneNumber = await fillApplicant(phone);
    proxy.setFault('dropResponses');
    await agreeAndSubmit(phone);
    await expect(phone.text(SERVER_ERROR)).toBeVisible();
    expect(await documentsWith('registrationRequests', 'phone', phoneNumber)).toHaveLength(1);

    proxy.setFault('none');
    await press(phone, 'Submit');

    await expect(phone.text('Request sent')).toBeVisible();
    expect(await documentsWith('registrationRequests', 'phone', phoneNumber)).toHaveLength(1);
  });

  test('a repeated "Generate link" creates one invitation', async ({ openPhone }) => {
    const account = await makeAccount();
    const phone = await openPhone({ proxyUrl: proxy.url, account });
    await openTeam(phone);
    await expect(phone.text('No invitations yet')).toBeVisible();
    proxy.setFault('dropResponses');
    await press(phone, 'Generate link');
    await expect(phone.text(SERVER_ERROR)).toBeVisible();

    proxy.setFault('none');
    await press(phone, 'Generate link');

    const { code } = await takeSharedLink(phone);
    expect(await documentsWith('invitations', 'ownerId', account.uid)).toMatchObject([{ code }]);
  });

  test('a repeated decision sends one email', async ({ openPhone }) => {
    const email = `${freshPhone()}@mail.example`;
    const request = await storeRequest({ email });
    const agent = await openPhone({ proxyUrl: proxy.url, account: await makeAgent() });
    await openConsole(agent);
    await searchQueue(agent, request.phone);
    await expect(agent.page.getByRole('radio', { name: 'All', exact: true })).toBeVisible();
    await press(agent, 'Mark processed');
    proxy.setFault('dropResponses');
    await answer(agent, 'Mark processed');
    await expect(agent.text(SERVER_ERROR)).toBeVisible();

    proxy.setFault('none');
    await answer(agent, 'Mark processed');

    await expect(agent.page.getByRole('dialog')).toBeHidden();
    expect(await inboxOf(email)).toHaveLength(1);
  });
});

test.describe('when responses are delayed', () => {
  test('a double tap on Submit stores one request', async ({ openPhone }) => {
    const phone = await openPhone({ proxyUrl: proxy.url });
    await openRequestForm(phone);
    const phoneNumber = await fillApplicant(phone);
    await phone.page.getByRole('checkbox').check();
    proxy.setFault('delayResponses');

    await phone.button(/^Submit$/).dblclick();

    await expect(phone.text('Request sent')).toBeVisible();
    expect(await documentsWith('registrationRequests', 'phone', phoneNumber)).toHaveLength(1);
  });

  test('a double tap on "Generate link" creates one invitation', async ({ openPhone }) => {
    const account = await makeAccount();
    const phone = await openPhone({ proxyUrl: proxy.url, account });
    await openTeam(phone);
    proxy.setFault('delayResponses');

    await phone.button('Generate link').dblclick();

    const { code } = await takeSharedLink(phone);
    expect(await documentsWith('invitations', 'ownerId', account.uid)).toMatchObject([{ code }]);
  });
});

test.describe('when the network is up and Firebase never responds', () => {
  test('the registration form times out and keeps its values', async ({ openPhone }) => {
    proxy.setFault('neverRespond');
    const phone = await openPhone({ proxyUrl: proxy.url, prepare: installClock });
    await openRequestForm(phone);
    const phoneNumber = await fillApplicant(phone);

    await agreeAndSubmit(phone);

    await advanceClockUntilVisible(phone, SERVER_ERROR);
    await expect(phone.field('Phone')).toHaveValue(phoneNumber);
  });

  test('sign-in times out and can be retried', async ({ openPhone }) => {
    proxy.setFault('neverRespond');
    const phone = await openPhone({ proxyUrl: proxy.url, prepare: installClock });
    await openSignIn(phone);
    await phone.field('Phone').fill(freshPhone());
    await phone.page.getByRole('checkbox').check();
    await press(phone, 'Send code');
    await advanceClockUntilVisible(phone, SERVER_ERROR);

    proxy.setFault('none');
    await press(phone, 'Send code');

    await expect(phone.text('Enter the code')).toBeVisible();
  });

  test('a list stops loading and recovers on Retry', async ({ openPhone }) => {
    proxy.setFault('neverRespond');
    const phone = await openPhone({
      proxyUrl: proxy.url,
      account: await makeAccount(),
      prepare: installClock,
    });
    await openProfile(phone);
    await phone.button('My Requests').click();
    await advanceClockUntilVisible(phone, 'No connection');

    await press(phone, 'Retry');
    proxy.setFault('none');
    proxy.resetConnections();

    await expect(phone.text('No requests yet')).toBeVisible();
  });
});

test('messages sent across a connection reset and an app restart are stored once, in order', async ({
  openPhone,
}) => {
  const account = await makeAccount();
  await storeThread(account, []);
  const phone = await openPhone({ proxyUrl: proxy.url, account });
  await openSupportChat(phone);
  await write(phone, 'One');
  await expect(bubble(phone, 'One')).toContainText('Sent');
  proxy.setFault('delayResponses');
  await write(phone, 'Two');
  await write(phone, 'Three');
  await expect.poll(() => textsStoredIn(supportThreadId(account.uid))).toContain('Two');

  proxy.setFault('refuseConnections');
  proxy.resetConnections();
  await write(phone, 'Four');
  await phone.page.reload();
  proxy.setFault('none');

  await expect.poll(() => phone.stored('outbox')).toMatchObject({ messages: [] });
  expect(await textsStoredIn(supportThreadId(account.uid))).toEqual(['One', 'Two', 'Three', 'Four']);
});
