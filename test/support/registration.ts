import type { Phone } from './phone';
import { freshPhone } from './samples';

export async function openRequestForm({ button, t }: Phone, kind: 'register' | 'selfLink' = 'register') {
  await button(t('home.tiles.registration.hint')).click();
  await button(t(`requests.choice.${kind}.text`)).click();
}

/** Fills the required fields, and gives the phone number that was typed. */
export async function fillApplicant(
  { field, t }: Phone,
  { name = 'Мария Соколова', phone = freshPhone(), email = '' } = {},
) {
  await field(t('requests.form.applicantName')).fill(name);
  await field(t('requests.form.phone')).fill(phone);
  await field(t('requests.form.email')).fill(email);
  await field(t('requests.form.city')).fill('Казань');
  return phone;
}

export async function agreeAndSubmit({ page, t }: Phone) {
  await page.getByRole('checkbox').check();
  await page.getByRole('button', { name: t('common.submit'), exact: true }).click();
}
