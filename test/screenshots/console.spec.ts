import { setRole } from '../../functions/src/accounts/setRole';
import { requestAt } from '../../functions/src/console/findRequest';
import { makeAgent, storeRequest } from '../support/console';
import { openConsole, searchQueue } from '../support/consoleScreens';
import { expect } from '../support/phone';
import { makeAccount } from '../support/samples';
import { tour } from './tour';

tour('console', async ({ open, shoot }) => {
  const [account, { uid, partnerId }] = await Promise.all([makeAgent(), makeAccount()]);
  const request = await storeRequest({
    applicantName: 'Константин Преображенский',
    kind: 'firstLine',
    submittedBy: uid,
    sponsorUid: uid,
    sponsorPartnerId: partnerId,
    consentAttested: true,
    email: 'preobrazhensky@mail.example',
  });
  await storeRequest({
    applicantName: request.applicantName,
    phone: request.phone,
    status: 'withdrawn',
    hoursAgo: 90,
  });
  const phone = await open({ account });
  const { page, button, text, t } = phone;
  const card = (name: string) => page.getByRole('group', { name }).first();
  const shelf = (name: 'pending' | 'undelivered') =>
    page.getByRole('radio', { name: t(`console.queue.shelves.${name}`) });
  const sheet = page.getByRole('dialog');

  await expect(button(t('home.console.title'))).toContainText(/\d/);
  await text(t('home.unofficial')).scrollIntoViewIfNeeded();
  await shoot(phone, '01-home');
  await openConsole(phone);
  await expect(button(t('console.decision.action.rejected')).first()).toBeVisible();
  await shoot(phone, '02-queue');
  await shelf('undelivered').click();
  await expect(card('Наталья Орлова')).toBeVisible();
  await shoot(phone, '03-undelivered');
  await card('Наталья Орлова').getByRole('button').first().click();
  await text(t('console.request.guest')).scrollIntoViewIfNeeded();
  await text(t('console.request.answer')).evaluate((title) => title.scrollIntoView());
  await shoot(phone, '04-answer');
  await button(t('common.back')).click();

  await searchQueue(phone, 'Щукарь');
  await expect(text(t('console.queue.notFound.title'))).toBeVisible();
  await shoot(phone, '05-not-found');
  await searchQueue(phone, 'hoffm');
  await card('Lena Hoffmann')
    .getByRole('button', { name: t('console.decision.action.processed') })
    .click();
  await shoot(phone, '06-process');
  await button(t('common.close')).click();

  await searchQueue(phone, request.phone);
  await button(t('requests.mine.sponsor', { id: partnerId })).click();
  await expect(text(t('console.request.submitter'))).toBeAttached();
  await shoot(phone, '07-request');
  await text(t('console.request.people')).evaluate((title) => title.scrollIntoView());
  await shoot(phone, '08-request-more');
  await button(t('console.decision.action.rejected')).click();
  await button(t('console.decision.ready.unreachable.label')).click();
  await shoot(phone, '09-reject');
  await requestAt(request.id).update({ status: 'withdrawn' });
  await sheet.getByRole('button', { name: t('console.decision.action.rejected') }).click();
  await expect(text(t('refusals.alreadyWithdrawn'))).toBeVisible();
  await shoot(phone, '10-too-late');
  await button(t('console.decision.understood')).click();

  await phone.setOffline(true);
  await button(t('console.request.sendersRequests')).click();
  await shoot(phone, '11-offline');
  await phone.setOffline(false);
  await expect(card(request.applicantName)).toBeVisible();
  await shoot(phone, '12-person');
  await button(t('common.back')).click();

  await button(t('console.erase.title')).click();
  await shoot(phone, '13-erase');
  await button(t('console.erase.action')).click();
  await expect(sheet).toBeVisible();
  await shoot(phone, '14-erase-question');
  await button(t('console.erase.question.action')).click();
  await expect(text(t('console.queue.notFound.title'))).toBeVisible();
  await setRole(account.uid, 'partner');
  await expect(text(t('console.closed.title'))).toBeVisible();
  await shoot(phone, '15-revoked');
});
