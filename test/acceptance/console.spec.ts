import { randomUUID } from 'node:crypto';

import { setRole } from '../../functions/src/accounts/setRole';
import { findRequest } from '../../functions/src/console/findRequest';
import { freshSurname, makeAgent, scrollTo, storeRequest } from '../support/console';
import { openConsole, searchQueue } from '../support/consoleScreens';
import { inboxOf } from '../support/inbox';
import { expect, type Phone, test } from '../support/phone';
import { agreeAndSubmit, fillApplicant, openRequestForm } from '../support/registration';
import { makeAccount } from '../support/samples';

const freshEmail = () => `${randomUUID()}@mail.example`;
const inSheet = ({ page }: Phone, name: string) => page.getByRole('dialog').getByRole('button', { name });
const cards = ({ page }: Phone) => page.getByRole('group');

async function findInQueue(agent: Phone, typed: string, name: string) {
  await searchQueue(agent, typed);
  await expect(cards(agent)).toContainText([name]);
  await expect(cards(agent)).toHaveCount(1);
}

test('a guest asks for a link, support answers, and the link arrives in the app and by mail', async ({
  openPhone,
}) => {
  const [guest, agent] = await Promise.all([
    openPhone({ locale: 'ru' }),
    openPhone({ account: await makeAgent() }),
  ]);
  const [name, email] = [`<b>Мария</b> ${freshSurname()}`, freshEmail()];
  await openRequestForm(guest, 'selfLink');
  const phone = await fillApplicant(guest, { name, email });
  await agreeAndSubmit(guest);
  await expect(guest.text('Заявка отправлена')).toBeVisible();
  await guest.button('Мои заявки').click();

  await openConsole(agent);
  await findInQueue(agent, phone.replace(/^\+7(\d{3})/, '8 ($1) '), name);
  await agent.button('Mark processed').click();
  await inSheet(agent, 'Mark processed').click();
  await expect(agent.text('Fill in this field')).toBeVisible();
  await agent.field('Registration link').fill('https://company.example/join/77');
  await inSheet(agent, 'Link is ready').click();
  await inSheet(agent, 'Mark processed').click();
  await expect(agent.page.getByRole('dialog')).toBeHidden();
  await expect(agent.page.getByRole('status')).toContainText('Request processed');

  await expect(guest.text('Ссылка готова. Откройте её и заполните анкету.')).toBeVisible();
  await guest.button('Открыть мою ссылку').click();
  await expect(guest.page.locator('iframe')).toHaveAttribute('src', /company\.example\/join\/77$/);
  const [mail, ...more] = await inboxOf(email);
  expect(more).toEqual([]);
  expect(mail.text).toContain(`Здравствуйте, ${name}!`);
  expect(mail.text).toContain('https://company.example/join/77');
});

test('the slower of two agents learns who decided first', async ({ openPhone }) => {
  const { id, phone, applicantName } = await storeRequest();
  const [olga, boris] = await Promise.all(
    ['Ольга Белова', 'Борис Лапин'].map(async (name) => {
      const agent = await openPhone({ account: await makeAgent(name) });
      await openConsole(agent);
      await findInQueue(agent, phone, applicantName);
      return agent;
    }),
  );
  await boris.button('Mark processed').click();
  await olga.text(applicantName).click();
  await expect(olga.text('A guest, from the app')).toBeVisible();
  await olga.button('Reject').click();
  await olga.field('Reason').fill('Already a partner');
  await inSheet(olga, 'Close').click();
  await olga.button('Reject').click();
  await expect(olga.field('Reason')).toHaveValue('Already a partner');
  await inSheet(olga, 'Reject').click();
  await expect(olga.page.getByRole('searchbox')).toBeVisible();
  await expect(cards(olga)).toHaveText([/Rejected/]);

  await inSheet(boris, 'Mark processed').click();
  await expect(boris.text('Already rejected by Ольга Белова')).toBeVisible();
  expect(await findRequest(id)).toMatchObject({ status: 'rejected', note: 'Already a partner' });
});

test('the queue is searched by name, filtered, and paged oldest first', async ({ openPhone }) => {
  const surname = freshSurname();
  const store = (name: string, hoursAgo: number, more = {}) =>
    storeRequest({ applicantName: `${name} ${surname}`, hoursAgo, ...more });
  await Promise.all([
    store('Пётр', 0.15),
    ...Array.from({ length: 30 }, () => store('Анна', 0.1)),
    store('Яна', 0.05, { kind: 'selfLink' }),
    store('Олег', 0, { status: 'withdrawn' }),
  ]);
  const agent = await openPhone({ account: await makeAgent() });
  const choose = (name: string) => agent.page.getByRole('radio', { name, exact: true }).click();
  await openConsole(agent);
  await findInQueue(agent, `${surname.slice(0, 7).toLowerCase()} петр`, `Пётр ${surname}`);

  await searchQueue(agent, surname);
  await choose('Withdrawn');
  await expect(cards(agent)).toHaveText([/^Олег/]);
  await choose('Pending');
  await choose('Self-registration link');
  await expect(cards(agent)).toHaveText([/^Яна/]);
  await choose('All kinds');
  await expect(agent.text(`Пётр ${surname}`)).toBeInViewport();
  await scrollTo(agent, agent.text(`Яна ${surname}`));
  await expect(agent.text(`Пётр ${surname}`)).not.toBeInViewport();
});

test('a request shows its people and history, is sent again, and is erased on demand', async ({
  openPhone,
}) => {
  const { uid } = await makeAccount({ fullName: 'Игорь Лебедев' });
  const email = freshEmail();
  const request = await storeRequest({
    email,
    status: 'processed',
    answer: 'failed',
    submittedBy: uid,
    city: 'Тверь',
  });
  const earlier = await storeRequest({ phone: request.phone, status: 'withdrawn', hoursAgo: 50 });
  const agent = await openPhone({ account: await makeAgent() });
  const { page, button, text } = agent;
  const card = (name: string) => page.getByRole('group', { name });
  await openConsole(agent);
  await searchQueue(agent, request.phone);
  await button('Тверь').click();

  await expect(card('Who sent it')).toContainText('Игорь Лебедев');
  await expect(card('Other requests from this phone')).toContainText('Withdrawn');
  await expect(card('Consent evidence')).toContainText('Text version 1, in Russian');
  await button('Copy: Phone').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(request.phone);
  await button('Call: Phone').click();
  await expect(text(`tel:${request.phone}`)).toBeVisible();
  await button('Done').click();

  await button('Send again').click();
  await expect(text('Email sent')).toBeVisible();
  expect(await inboxOf(email)).toHaveLength(1);

  await button('Erase a person’s data').click();
  await button(/^Erase$/).click();
  await expect(page.getByRole('dialog')).toContainText('Requests: Мария Соколова');
  await button('Erase for good').click();
  await expect(text('Nothing found')).toBeVisible();
  expect([await findRequest(request.id), await findRequest(earlier.id)]).toEqual([null, null]);
});

test('an answer that did not arrive is listed until it is told by phone', async ({ openPhone }) => {
  const { applicantName: name } = await storeRequest({
    applicantName: freshSurname(),
    email: freshEmail(),
    status: 'processed',
    answer: 'failed',
    hoursAgo: 500,
  });
  const agent = await openPhone({ account: await makeAgent() });
  const card = agent.page.getByRole('group', { name });
  await openConsole(agent);
  await agent.page.getByRole('radio', { name: /^Not delivered \d/ }).click();
  await card.getByRole('button', { name: 'Told by phone' }).click();
  await agent.button('Yes, they know').click();
  await expect(card).toBeHidden();
});

test('an open console closes when the role is revoked', async ({ openPhone }) => {
  const account = await makeAgent();
  const agent = await openPhone({ account });
  await openConsole(agent);
  await expect(agent.tab(/^Requests/)).toHaveText(/\d/);
  await setRole(account.uid, 'partner');
  await expect(agent.text('For support only')).toBeVisible();
  await expect(cards(agent)).toHaveCount(0);
  await agent.button('Back').click();
  await expect(agent.button('Support chat')).toBeVisible();
  await expect(agent.button('Support console')).toBeHidden();
});
