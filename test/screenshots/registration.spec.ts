import { db } from '../../functions/src/common/firebase';
import { expect } from '../support/phone';
import { agreeAndSubmit, fillApplicant, openRequestForm } from '../support/registration';
import { tour } from './tour';

tour('registration', async ({ open, shoot, locale }) => {
  const phone = await open();
  const { page, button, field, text, t } = phone;
  await button(t('home.tiles.registration.hint')).click();
  await expect(text(t('requests.intro.text'))).toBeVisible();
  await shoot(phone, 'choice');
  await button(t('requests.mine.title')).click();
  await shoot(phone, 'mine-empty');
  await button(t('requests.mine.start')).click();

  await button(t('requests.choice.selfLink.text')).click();
  const number = await fillApplicant(phone, { email: 'maria@example' });
  await shoot(phone, 'form');
  await button(t('requests.form.country')).click();
  await shoot(phone, 'countries');
  await button(t('common.close')).click();
  await button(t('consent.read')).click();
  await shoot(phone, 'consent');
  await button(t('common.back')).click();

  await field(t('requests.form.email')).fill('maria@example.com');
  await phone.setOffline(true);
  await agreeAndSubmit(phone);
  await expect(page.getByRole('alert')).toBeVisible();
  await shoot(phone, 'form-offline');
  await phone.setOffline(false);
  await agreeAndSubmit(phone);
  await expect(text(t('requests.sent.title'))).toBeVisible();
  await shoot(phone, 'sent');

  const { docs } = await db().collection('registrationRequests').where('phone', '==', number).get();
  const note =
    locale === 'ru' ? 'Ссылка готова, она действует 7 дней.' : 'Your link is ready. It is valid for 7 days.';
  await docs[0].ref.update({ status: 'processed', link: 'https://company.example/join/1', note });
  await button(t('common.done')).click();
  await openRequestForm(phone);
  await fillApplicant(phone, { phone: number });
  await agreeAndSubmit(phone);
  await button(t('common.done')).click();
  await button(t('home.pending')).scrollIntoViewIfNeeded();
  await shoot(phone, 'pending-on-home');
  await button(t('home.pending')).click();
  await expect(text(note)).toBeVisible();
  await shoot(phone, 'mine');
  await button(t('requests.mine.withdraw')).click();
  await shoot(phone, 'withdraw');
});
