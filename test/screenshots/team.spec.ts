import { sampleSettings } from '../../dev/settings';
import { expect } from '../support/phone';
import { agreeAndSubmit, fillApplicant } from '../support/registration';
import { makeAccount } from '../support/samples';
import { makeInvitation, makeTie, SPOILERS } from '../support/team';
import { cardOf, openTeam } from '../support/teamScreens';
import { tour } from './tour';

const SEMINAR = { en: 'Kazan seminar', ru: 'Семинар в Казани' };

tour('team', async ({ open, shoot, locale }) => {
  const leader = await makeAccount();
  const phone = await open({ account: leader });
  const { page, button, tab, text, t } = phone;
  await openTeam(phone);
  await expect(text(t('team.invite.empty.title'))).toBeVisible();
  await shoot(phone, 'invite-empty');
  await button(t('team.options.title')).click();
  await shoot(phone, 'options');
  await button(t('common.back')).click();

  const label = SEMINAR[locale];
  for (const spoiler of Object.values(SPOILERS)) await makeInvitation(leader, { uses: 3, ...spoiler });
  await makeInvitation(leader, { label, uses: 14 });
  const newest = cardOf(phone, (await makeInvitation(leader)).code);
  await expect(newest).toBeVisible();
  await shoot(phone, 'invite');
  for (const [name, action, exit] of [
    ['qr', t('team.invite.qr'), t('common.close')],
    ['label', t('team.options.editLabel'), t('common.close')],
    ['revoke', t('team.invite.revoke'), t('common.cancel')],
  ]) {
    await newest.getByRole('button', { name: action }).click();
    await shoot(phone, name);
    await button(exit).click();
  }
  await newest.hover();
  await page.mouse.wheel(0, 2000);
  await shoot(phone, 'invite-ended');

  await tab(t('team.tabs.firstLine')).click();
  await expect(text(t('team.firstLine.empty.title'))).toBeVisible();
  await shoot(phone, 'line-empty');
  const invited = { via: 'invitedRequest', invitationName: label } as const;
  await makeTie(leader, { name: 'Павел Громов', status: 'rejected' });
  await makeTie(leader, {
    name: 'Jonas Weber',
    status: 'joined',
    uid: 'jonas',
    ...invited,
    via: 'invitedPartner',
  });
  await makeTie(leader, { name: 'Игорь Лебедев', status: 'joined', uid: 'igor' });
  await makeTie(leader, { name: 'Хабибуллина Гульнара Рустамовна' });
  await makeTie(leader, { name: 'Мария Соколова', status: 'pending', ...invited });
  await expect(page.getByRole('switch', { name: `${t('team.firstLine.count.pending')}: 1` })).toBeVisible();
  await shoot(phone, 'line');
  await button('Гульнара').click();
  await shoot(phone, 'line-person');
  await button(t('common.close')).click();
  await page.getByRole('switch').last().click();
  await page.getByRole('searchbox').fill('Зоя');
  await expect(text(t('common.nothingFound'))).toBeVisible();
  await shoot(phone, 'line-no-match');
  await button(t('team.firstLine.register')).click();
  await shoot(phone, 'line-form');
});

tour('team-newcomer', async ({ open, shoot }) => {
  const [leader, newcomer] = await Promise.all([
    makeAccount(),
    makeAccount({ fullName: 'Дарья Ким', partnerId: null }),
  ]);
  const phone = await open({ account: newcomer, path: `/invite/${(await makeInvitation(leader)).code}` });
  const { button, tab, text, t } = phone;
  await expect(button(t('team.invitation.join'))).toBeVisible();
  await shoot(phone, 'join');
  await button(t('common.back')).click();
  await openTeam(phone);
  await button(t('team.invite.generate')).click();
  await shoot(phone, 'no-id');
  await button(t('common.cancel')).click();
  await makeTie(leader, { phone: newcomer.phone });
  await expect(button(t('team.sponsor.confirm'))).toBeVisible();
  await shoot(phone, 'offer');
  await button(t('team.sponsor.confirm')).click();
  await tab(t('team.tabs.firstLine')).click();
  await expect(text(t('team.sponsor.yours'))).toBeVisible();
  await shoot(phone, 'sponsor');

  const offline = await open({ account: leader, offline: true });
  await openTeam(offline, 'firstLine');
  await shoot(offline, 'offline');
});

tour('team-guest', async ({ open, shoot }) => {
  const { code, stored } = await makeInvitation(await makeAccount());
  const phone = await open();
  const { button, field, text, t } = phone;
  await openTeam(phone);
  await expect(text(t('team.guest.title'))).toBeVisible();
  await shoot(phone, 'prompt');
  await button(t('requests.invited.title')).click();
  await field(t('team.code.label')).fill('K7MQ4XRT90');
  await button(t('team.code.open')).click();
  await shoot(phone, 'code');
  await field(t('team.code.label')).fill(code);
  await phone.setOffline(true);
  await button(t('team.code.open')).click();
  await expect(text(t('common.offline.title'))).toBeVisible();
  await shoot(phone, 'offline');
  await phone.setOffline(false);
  await expect(text(t('team.invitation.from'))).toBeVisible();
  await shoot(phone, 'form');
  await fillApplicant(phone);
  await stored.update(SPOILERS.revoked);
  await agreeAndSubmit(phone);
  await expect(text(t('refusals.invitationExpired'))).toBeVisible();
  await shoot(phone, 'form-expired');
  await button(t('common.back')).click();
  await button(t('team.code.open')).click();
  await expect(text(t('team.invitation.expiredText'))).toBeVisible();
  await shoot(phone, 'expired');
});

tour('team-page', async ({ open, shoot }) => {
  const { url, stored } = await makeInvitation(await makeAccount());
  const phone = await open();
  const { page, text, t } = phone;
  await page.goto(url);
  await shoot(phone, 'invitation');
  await text(t('team.page.openApp')).scrollIntoViewIfNeeded();
  await shoot(phone, 'invitation-end');
  await fillApplicant(phone, { email: 'maria@mailru' });
  await agreeAndSubmit(phone);
  await expect(page.getByRole('alert')).toBeVisible();
  await shoot(phone, 'refused');
  await fillApplicant(phone);
  await agreeAndSubmit(phone);
  await expect(text(t('requests.sent.title'))).toBeVisible();
  await shoot(phone, 'sent');
  await stored.update(SPOILERS.revoked);
  await page.goto(url);
  await shoot(phone, 'expired');
  for (const name of ['consent', 'delete-data', 'not-found']) {
    await page.goto(`${sampleSettings.pagesUrl}/${name}`);
    await shoot(phone, name);
  }
});
