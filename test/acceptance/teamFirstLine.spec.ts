import { APP_URL } from '../../dev/settings';
import { bubble, write } from '../support/chatScreens';
import { scrollTo } from '../support/console';
import { openConsole, searchQueue } from '../support/consoleScreens';
import { documentsWith } from '../support/database';
import { expect, type Phone, test } from '../support/phone';
import { agreeAndSubmit, fillApplicant } from '../support/registration';
import { makeAccount } from '../support/samples';
import { answer, askForCode, codeField } from '../support/signIn';
import { makeInvitation, makeTie } from '../support/team';
import { cardOf, openTeam, takeSharedLink } from '../support/teamScreens';

const count = ({ page }: Phone, name: string) => page.getByRole('switch', { name, exact: true });

test('check 6: without a partner ID, Register to first line leads to Profile first', async ({
  openPhone,
}) => {
  const phone = await openPhone({ account: await makeAccount({ partnerId: null }) });
  const { page, button, field, tab } = phone;
  await openTeam(phone);
  await button('Generate link').click();
  await expect(page.getByRole('dialog')).toContainText('Add your partner ID in Profile');
  await answer(phone, 'Cancel');
  await tab('First line').click();
  await button('Register to first line').click();
  await expect(page.getByRole('dialog')).toContainText('Add your partner ID in Profile');
  await expect(field('Full name')).toHaveCount(0);

  await answer(phone, 'Open Profile');
  await field('Partner ID').fill('7005555');
  await button('Save').click();
  await button('Register to first line').click();
  await expect(page.getByRole('checkbox')).toHaveAccessibleName(/the candidate has read the consent/);
  const number = await fillApplicant(phone);
  await agreeAndSubmit(phone);
  await button('Done').click();
  await expect(phone.button('Мария Соколова')).toContainText('Added by youPending');
  expect(await documentsWith('registrationRequests', 'phone', number)).toMatchObject([
    { kind: 'firstLine', sponsorPartnerId: '7005555', consentAttested: true },
  ]);
});

test('from nothing: invited, registered on the page, processed, signed in, confirmed and in a chat', async ({
  openPhone,
}) => {
  const leader = await openPhone({ account: await makeAccount() });
  await openTeam(leader);
  await leader.button('Generate link').click();
  const { url, code } = await takeSharedLink(leader);

  const candidate = await openPhone();
  await candidate.page.goto(url);
  const number = await fillApplicant(candidate);
  await agreeAndSubmit(candidate);
  await expect(candidate.text('Request sent')).toBeVisible();
  await expect(cardOf(leader, code)).toContainText('1/20 uses');
  await leader.tab('First line').click();
  const row = leader.button('Мария Соколова');
  await expect(row).toContainText(`By invitation “${code}”Pending`);

  const agent = await openPhone({ account: await makeAccount({ role: 'support' }) });
  await openConsole(agent);
  await searchQueue(agent, number);
  await expect(
    agent.page.getByRole('radio', { name: agent.t('console.queue.shelves.all'), exact: true }),
  ).toBeVisible();
  await agent.button('Mark processed').click();
  await answer(agent, 'Mark processed');
  await expect(row).toContainText('Registered');

  await candidate.page.goto(APP_URL);
  await openTeam(candidate);
  await expect(candidate.text('Sign in to use team tools')).toBeVisible();
  await candidate.button('Sign in').click();
  await codeField(candidate).fill(await askForCode(candidate, number));
  await candidate.field('Full name').fill('Мария Соколова');
  await candidate.button('Continue').click();
  await expect(cardOf(candidate, 'Is this your sponsor?')).toContainText('Анна Северова');
  await candidate.button('Confirm').click();
  await expect(row).toContainText('In the app');
  await expect(count(leader, 'In the app: 1')).toBeVisible();
  await candidate.tab('First line').click();
  await expect(cardOf(candidate, 'Your sponsor')).toContainText('Анна Северова');

  await leader.tab('Chats').click();
  await leader.button('New chat').click();
  await leader.field('Chat title').fill('First steps');
  await leader.page.getByRole('checkbox', { name: 'Мария Соколова' }).check();
  await leader.button('Create chat').click();
  await write(leader, 'Welcome to the team!');
  await expect(candidate.tab('My Team, 1 new')).toBeVisible();
  await candidate.tab('Chats 1').click();
  await candidate.button('First steps').click();
  await expect(bubble(candidate, 'Welcome to the team!')).toBeVisible();
});

test('a link that reaches a partner’s running app offers to join, and the sponsor can be removed', async ({
  openPhone,
}) => {
  const [leader, account] = await Promise.all([makeAccount(), makeAccount({ fullName: 'Игорь Лебедев' })]);
  const { code, uses } = await makeInvitation(leader);
  const phone = await openPhone({ account });
  await openTeam(phone, 'firstLine');
  // In a browser, expo-linking reports the page's address at each window message.
  await phone.page.evaluate(`history.replaceState(null, '', '/invite/${code}'); postMessage('link')`);
  await phone.button('Join the first line').click();
  await phone.button('Open My Team').click();
  await expect(cardOf(phone, 'Your sponsor')).toContainText(`ID ${leader.partnerId}`);
  expect(await uses()).toBe(1);

  await phone.button('Remove sponsor').click();
  await answer(phone, 'Leave');
  await expect(cardOf(phone, 'Your sponsor')).toHaveCount(0);
  expect(await documentsWith('firstLine', 'sponsorUid', leader.uid)).toEqual([]);
});

test('counts, search, filter, scrolling and removal reach past the first page of a first line', async ({
  openPhone,
}) => {
  const account = await makeAccount();
  await makeTie(account, { name: 'Мария Фёдорова', status: 'pending' });
  await Promise.all(Array.from({ length: 59 }, () => makeTie(account)));
  const phone = await openPhone({ account });
  const oldest = phone.button('Мария Фёдорова');
  const search = phone.page.getByRole('searchbox');
  await openTeam(phone, 'firstLine');
  await expect(count(phone, 'Registered: 59')).toBeVisible();

  for (const typed of ['мария федо', 'atljhjdf']) {
    await search.pressSequentially(typed);
    await expect(oldest).toBeVisible();
    await expect(phone.button('Мария Соколова')).toHaveCount(0);
    await search.fill('Зоя');
    await phone.button('Show everyone').click();
  }
  await count(phone, 'Pending: 1').click();
  await expect(oldest).toBeVisible();
  await count(phone, 'Pending: 1').click();
  await expect(oldest).toHaveCount(0);
  await scrollTo(phone, oldest);
  await phone.button('Мария Соколова').last().click();
  await phone.button('Remove from first line').click();
  await answer(phone, 'Remove');
  await expect(count(phone, 'Registered: 58')).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
});
