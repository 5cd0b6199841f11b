import { db } from '../../functions/src/common/firebase';
import { documentsWith } from '../support/database';
import { expect, type Phone, test } from '../support/phone';
import { agreeAndSubmit, fillApplicant, openRequestForm } from '../support/registration';
import { freshPhone } from '../support/samples';

const requestsOf = (number: string) => documentsWith('registrationRequests', 'phone', number);

async function sendRequest(phone: Phone, number = freshPhone()) {
  await openRequestForm(phone);
  await fillApplicant(phone, { phone: number });
  await agreeAndSubmit(phone);
  return number;
}

test('check 2: Submit waits for consent, and the request then shows as pending', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page, button, text } = phone;
  await openRequestForm(phone);
  const number = await fillApplicant(phone);
  await expect(button('Submit')).toBeDisabled();

  await page.getByRole('checkbox').check();
  await button('Submit').dblclick();
  await expect(text('Request sent')).toBeVisible();
  await button('My Requests').click();
  await expect(page.getByRole('group', { name: 'Registration' })).toContainText('Pending');

  const requests = await requestsOf(number);
  expect(requests).toMatchObject([{ status: 'pending', consentAt: expect.any(Number) }]);
  expect(await documentsWith('consents', 'recordId', requests[0].id)).toMatchObject([
    { subject: requests[0].submittedBy },
  ]);
});

test('check 3: the sixth request of a day is refused and nothing is stored', async ({ openPhone }) => {
  const phone = await openPhone();
  for (let sent = 0; sent < 5; sent += 1) {
    await sendRequest(phone);
    await phone.button('Done').click();
  }
  const sixth = await sendRequest(phone);
  await expect(phone.text('Limit reached, try tomorrow')).toBeInViewport();
  await expect(phone.field('Phone')).toHaveValue(sixth);
  expect(await requestsOf(sixth)).toEqual([]);
  expect(await documentsWith('consents', 'subject', (await phone.stored('session')).uid)).toHaveLength(5);
});

test('each mistake is named beside its field, and untidy input is stored clean', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page, button, field, text } = phone;
  const digits = freshPhone().slice(-7);
  await openRequestForm(phone, 'selfLink');
  await field('Phone').fill('8 912 345 67 8');
  await field('Email').fill('ivan@example,com');
  await agreeAndSubmit(phone);
  await expect(page.getByRole('alert')).toHaveText([/Fill in/, /missing a digit/, /has a comma/, /Fill in/]);
  await expect(field('Full name')).toBeFocused();

  await field('Full name').fill('  Андреи\u0306   Ким ');
  await field('Phone').fill(`8 029 1${digits.slice(1)}`);
  await field('Email').fill(' Ivan@Example.COM ');
  await button('Country').click();
  await page.getByRole('searchbox').fill('белор');
  await page.getByRole('radio', { name: 'Belarus' }).click();
  await expect(text(/^We read it as \+375 29 1/)).toBeVisible();
  await field('City').fill('гом');
  await page.getByRole('radiogroup').getByRole('radio').first().click();
  await button('Submit').click();

  await expect(text('Request sent')).toBeVisible();
  expect(await requestsOf(`+375291${digits.slice(1)}`)).toMatchObject([
    {
      kind: 'selfLink',
      applicantName: 'Андрей Ким',
      email: 'ivan@example.com',
      country: 'BY',
      city: expect.stringMatching(/^[GH]om/),
    },
  ]);
});

test('offline the form says so, and its draft outlasts a restart without the tick', async ({ openPhone }) => {
  const phone = await openPhone({ offline: true });
  const { page, button, field, text } = phone;
  const number = await sendRequest(phone);
  await expect(page.getByRole('alert')).toContainText('No connection');

  await page.reload();
  await phone.setOffline(false);
  await openRequestForm(phone);
  await expect(field('Phone')).toHaveValue(number);
  await expect(page.getByRole('checkbox')).not.toBeChecked();
  await agreeAndSubmit(phone);
  await expect(text('Request sent')).toBeVisible();

  await button('Done').click();
  await openRequestForm(phone);
  await expect(field('Phone')).toHaveValue('');
});

test('a request whose reply was lost is stored once, even when it is sent again after a restart', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.page.route('**/submitRequest', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  const number = await sendRequest(phone);
  await expect(phone.page.getByRole('alert')).toContainText('The server did not answer');
  expect(await requestsOf(number)).toHaveLength(1);

  await phone.page.reload();
  await openRequestForm(phone);
  await agreeAndSubmit(phone);
  await expect(phone.text('Request sent')).toBeVisible();
  expect(await requestsOf(number)).toHaveLength(1);
});

test('a duplicate leads to My Requests, where the first can be withdrawn after a question', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page, button, text } = phone;
  const number = await sendRequest(phone);
  await button('Done').click();
  await sendRequest(phone, number);
  await expect(text('A request with this phone is already pending')).toBeVisible();
  await button('My Requests').click();

  await button('Withdraw').click();
  await button('Cancel').click();
  expect(await requestsOf(number)).toMatchObject([{ status: 'pending' }]);
  await button('Withdraw').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(text('Withdrawn')).toBeVisible();
  await expect
    .poll(() => requestsOf(number))
    .toMatchObject([{ status: 'withdrawn', expireAt: expect.any(Number) }]);
});

test('a pending request shows on Home, and support’s answer arrives live', async ({ openPhone }) => {
  const phone = await openPhone();
  const { button, text } = phone;
  const number = await sendRequest(phone);
  await button('Done').click();
  await button('Request pending').click();
  await expect(text('Pending')).toBeVisible();

  const [{ id }] = await requestsOf(number);
  await db()
    .doc(`registrationRequests/${id}`)
    .update({ status: 'rejected', note: 'You are <b>already</b> a partner.' });
  await expect(text('Rejected')).toBeVisible();
  await expect(text('You are <b>already</b> a partner.')).toBeVisible();
  await expect(button('Withdraw')).toBeHidden();
  await button('Back').click();
  await expect(button(/^Login/)).toBeVisible();
  await expect(button('Request pending')).toBeHidden();
});
