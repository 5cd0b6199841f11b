import { randomUUID } from 'node:crypto';

import { storeThread } from '../../dev/seed/supportChats';
import { chatKeeper } from '../../functions/src/chat/personalData';
import { textsStoredIn } from '../support/chat';
import { bubble, findThread, openInbox, press, write } from '../support/chatScreens';
import { makeAgent, storeRequest } from '../support/console';
import { expect, type Phone, test } from '../support/phone';
import { makeAccount } from '../support/samples';

async function openNewThread(agent: Phone, account) {
  const question = randomUUID();
  await storeThread(account, [[account.uid, question, 100_000]]);
  await openInbox(agent);
  await (await findThread(agent, question)).click();
  await expect(bubble(agent, question)).toBeVisible();
}

test('"Their requests" lists a request that the person sent from the web page', async ({ openPhone }) => {
  const account = await makeAccount();
  await storeRequest({ phone: account.phone, submittedBy: null, applicantName: 'Анна Со Страницы' });
  const agent = await openPhone({ account: await makeAgent() });
  await openNewThread(agent, account);

  await press(agent, 'Their requests');

  await expect(agent.text('Анна Со Страницы')).toBeVisible();
});

test('a reply to a thread that was erased stays reachable from the inbox', async ({ openPhone }) => {
  const account = await makeAccount();
  const agent = await openPhone({ account: await makeAgent() });
  await openNewThread(agent, account);
  await agent.setOffline(true);
  await write(agent, 'Late reply');
  await press(agent, 'Back');

  await chatKeeper.withdrawConsent(account.uid);
  await agent.setOffline(false);
  await press(agent, 'Open the chat');

  await expect(agent.page.getByRole('article')).toHaveText([/Late reply.*Not sent/]);
});

test('an agent can queue a reply in a thread that they open offline', async ({ openPhone }) => {
  const account = await makeAccount();
  const question = randomUUID();
  const chatId = await storeThread(account, [[account.uid, question, 100_000]]);
  const agent = await openPhone({ account: await makeAgent() });
  await openInbox(agent);
  const row = await findThread(agent, question);
  await agent.setOffline(true);

  await row.click();
  await write(agent, 'Reply');
  await agent.setOffline(false);

  await expect.poll(() => textsStoredIn(chatId)).toEqual([question, 'Reply']);
});

test('an agent can resolve their own thread', async ({ openPhone }) => {
  const account = await makeAgent();
  const agent = await openPhone({ account });
  await openNewThread(agent, account);

  await press(agent, 'Resolve');

  await expect(agent.text(agent.t('chat.inbox.resolvedToast'))).toBeVisible();
});
