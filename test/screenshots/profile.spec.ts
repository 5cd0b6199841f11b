import { storeAttestedConsent } from '../support/consent';
import { otherCode } from '../support/inbox';
import { expect } from '../support/phone';
import { agreeAndSubmit, fillApplicant, openRequestForm } from '../support/registration';
import { freshPhone, makeAccount } from '../support/samples';
import { answer, askForCode, codeField, openProfile, openSignIn } from '../support/signIn';
import { tour } from './tour';

tour('signin', async ({ open, shoot }) => {
  const phone = await open();
  const { page, button, field, text, t } = phone;
  await openSignIn(phone);
  await shoot(phone, '1-phone');
  await page.getByText('pick a sample account').click();
  await shoot(phone, '2-samples');
  await button('team leader').click();
  await phone.setOffline(true);
  await page.getByRole('checkbox').check();
  await button(t('accounts.signIn.phone.send')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await shoot(phone, '3-offline');
  await phone.setOffline(false);

  const code = await askForCode(phone, freshPhone());
  await codeField(phone).fill(code.slice(0, 4));
  await shoot(phone, '4-code');
  await codeField(phone).fill(otherCode(code));
  await expect(page.getByRole('alert')).toBeVisible();
  await shoot(phone, '5-wrong');
  await codeField(phone).fill(code);
  await field(t('accounts.edit.fullName')).fill('Мария Соколова');
  await shoot(phone, '6-name');
  await button(t('common.back')).click();
  await expect(text(t('accounts.profile.nameless'))).toBeVisible();
  await shoot(phone, '7-nameless');
});

tour('profile', async ({ open, shoot }) => {
  const guest = await open();
  await openProfile(guest);
  await expect(guest.text(guest.t('accounts.profile.guest.title'))).toBeVisible();
  await shoot(guest, '1-guest');

  const account = await makeAccount({
    role: 'support',
    fullName: 'Ольга Белова',
    email: 'olga.belova@team.example',
  });
  const phone = await open({ account });
  const { button, field, text, t } = phone;
  await openProfile(phone);
  await expect(text(account.fullName)).toBeVisible();
  await shoot(phone, '2-agent');
  await button(t('accounts.profile.edit')).click();
  await field(t('accounts.edit.email')).fill('olga@team,example');
  await button(t('common.save')).click();
  await shoot(phone, '3-edit');
  await button(t('common.back')).click();
  await button(t('accounts.about.title')).click();
  await shoot(phone, '4-about');
  await button(t('common.back')).click();
  await button(t('accounts.signOut.action')).click();
  await shoot(phone, '5-sign-out');
  await answer(phone, t('common.cancel'));
  await button(t('accounts.deletion.entry')).click();
  await shoot(phone, '6-delete');
  await button(t('accounts.deletion.entry')).click();
  await shoot(phone, '7-delete-question');
});

tour('consent', async ({ open, shoot }) => {
  const account = await makeAccount();
  const phone = await open({ account });
  const { page, button, tab, text, t } = phone;
  const openConsent = async () => {
    await openProfile(phone);
    await button(t('accounts.profile.consent')).click();
  };
  const openHistory = () => tab(t('accounts.consent.tabs.history')).click();
  await openConsent();
  await openHistory();
  await expect(text(t('accounts.consent.empty.title'))).toBeVisible();
  await shoot(phone, '1-empty');

  await storeAttestedConsent(account.phone);
  await page.reload();
  await openRequestForm(phone);
  await fillApplicant(phone);
  await agreeAndSubmit(phone);
  await button(t('common.done')).click();
  await openConsent();
  await expect(text(t('accounts.consent.standing.given.title'))).toBeVisible();
  await shoot(phone, '2-text');
  await openHistory();
  await button(t('accounts.consent.withdraw')).click();
  await shoot(phone, '3-question');
  await answer(phone, t('accounts.consent.question.action'));
  await expect(text(t('accounts.consent.standing.withdrawn.title'))).toBeVisible();
  await shoot(phone, '4-withdrawn');

  await phone.setOffline(true);
  await page.reload();
  await openConsent();
  await openHistory();
  await expect(text(t('common.offline.title'))).toBeVisible();
  await shoot(phone, '5-offline');
});
