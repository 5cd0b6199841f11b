import { DAY } from '@/domain/time';

import { documentsWith } from '../support/database';
import { expect, test } from '../support/phone';
import { agreeAndSubmit, fillApplicant, openRequestForm } from '../support/registration';
import { freshPhone, makeAccount } from '../support/samples';
import { answer } from '../support/signIn';
import { makeInvitation, SPOILERS } from '../support/team';
import { cardOf, openTeam, takeSharedLink } from '../support/teamScreens';

const inDays = (days: number) =>
  new Date(Date.now() + days * DAY).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    timeZone: 'Europe/Moscow',
  });

test('check 4: Generate link opens the share sheet, and lists 0/20 uses for 30 days', async ({
  openPhone,
}) => {
  const phone = await openPhone({ account: await makeAccount() });
  const { page, button, field } = phone;
  await openTeam(phone);
  await button('Generate link').click();
  const { url, code } = await takeSharedLink(phone);
  await expect(cardOf(phone, code)).toContainText(`0/20 usesExpires ${inDays(30)}`);
  await button('Copy').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(url);

  await button('Edit label').click();
  await field('Label').fill('For Maria');
  await button('Save').click();
  await expect(cardOf(phone, code)).toContainText('For Maria');

  await button('Link options').click();
  await field('Label').fill('Kazan seminar');
  for (const name of ['100', '7 days']) await page.getByRole('radio', { name }).click();
  await button('Create and share').click();
  const seminar = cardOf(phone, (await takeSharedLink(phone)).code);
  await expect(seminar).toContainText('Kazan seminar');
  await expect(seminar).toContainText(`0/100 usesExpires ${inDays(7)}`);
});

test('check 5: a revoked link shows "Invitation expired", in the app and on the page', async ({
  openPhone,
}) => {
  const account = await makeAccount();
  const { code, url } = await makeInvitation(account);
  const partner = await openPhone({ account });
  await openTeam(partner);
  await partner.button('Revoke').click();
  await answer(partner, 'Revoke');
  await expect(cardOf(partner, code)).toContainText('Revoked');
  await expect(partner.button('Share')).toHaveCount(0);

  const { page, button, field, text } = await openPhone({ path: `/invite/${code}` });
  await expect(text('Invitation expired')).toBeVisible();
  await button('Register anyway').click();
  await expect(field('Sponsor ID')).toBeVisible();

  await page.goto(url);
  await expect(text('Invitation expired')).toBeVisible();
  await page.getByRole('link', { name: 'Register anyway' }).click();
  await expect(field('Sponsor ID')).toBeVisible();
});

test('a code typed in lower case waits out being offline, and its sponsor replaces a draft’s', async ({
  openPhone,
}) => {
  const leader = await makeAccount();
  const { code, uses } = await makeInvitation(leader);
  const phone = await openPhone();
  const { button, field, text } = phone;
  await openRequestForm(phone);
  await field('Sponsor ID').fill('???');
  await button('Back').click();
  await button('I have an invitation code').click();
  await field('Code or link').fill(` ${code.toLowerCase()} `);
  await phone.setOffline(true);
  await button('Continue').click();
  await expect(text('No connection')).toBeVisible();
  await expect(text('Invitation expired')).toHaveCount(0);

  await phone.setOffline(false);
  await expect(cardOf(phone, 'You are invited by')).toContainText(leader.fullName);
  await expect(field('Sponsor ID')).toHaveCount(0);
  const number = await fillApplicant(phone);
  await agreeAndSubmit(phone);
  await expect(text('Request sent')).toBeVisible();
  expect(await documentsWith('registrationRequests', 'phone', number)).toMatchObject([
    { sponsorPartnerId: leader.partnerId },
  ]);
  expect(await uses()).toBe(1);
});

test('when an invitation runs out while its form is open, what was typed can still be sent', async ({
  openPhone,
}) => {
  const { code, stored } = await makeInvitation(await makeAccount());
  const phone = await openPhone({ path: `/invite/${code}` });
  const number = await fillApplicant(phone);
  await stored.update(SPOILERS.usedUp);
  await agreeAndSubmit(phone);
  await expect(phone.page.getByRole('alert')).toContainText('Invitation expired');
  await phone.button('Register anyway').click();
  await expect(phone.field('Sponsor ID')).toBeVisible();
  await agreeAndSubmit(phone);
  await expect(phone.text('Request sent')).toBeVisible();
  expect(await documentsWith('registrationRequests', 'phone', number)).toMatchObject([
    { applicantName: 'Мария Соколова', sponsorUid: null },
  ]);
});

test('with no JavaScript, the page keeps what was typed through a mistake, an expiry and another language', async ({
  browser,
}) => {
  const { url, stored, uses } = await makeInvitation(await makeAccount({ fullName: 'Anna <b>Bold</b>' }));
  const context = await browser.newContext({ javaScriptEnabled: false, locale: 'en-US' });
  const page = await context.newPage();
  await page.goto(url);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    'Anna <b>Bold</b> invites you to the team',
  );
  const preview = await context.request.get(
    String(await page.locator('[property="og:image"]').getAttribute('content')),
  );
  expect(preview.headers()['content-type']).toBe('image/png');

  const number = freshPhone();
  await page.getByLabel('Full name').fill('Мария Соколова');
  await page.getByLabel('Phone').fill(number.slice(0, -1));
  await page.getByLabel('City').fill('Казань');
  await page.getByRole('checkbox').check();
  await page.getByLabel('City').press('Enter');
  await expect(page.getByLabel('Phone')).toHaveAccessibleDescription('The number is missing a digit or more');

  await page.getByLabel('Phone').fill(number.replace('+7', '8 '));
  await stored.update(SPOILERS.expired);
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByRole('alert')).toContainText('Invitation expired');
  await page.getByRole('button', { name: 'Русский' }).click();
  await page.getByRole('checkbox', { name: 'согласие' }).check();
  await page.getByRole('button', { name: 'Отправить' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Заявка отправлена');

  const [cookie] = await context.cookies();
  expect(await documentsWith('registrationRequests', 'phone', number)).toMatchObject([
    { applicantName: 'Мария Соколова', sponsorUid: null, locale: 'ru', deviceId: cookie.value },
  ]);
  expect(await uses()).toBe(0);
  await context.close();
});
