import { codeIn, inboxOf } from './inbox';
import { expect, type Phone } from './phone';

export const openProfile = ({ tab, t }: Phone) => tab(t('common.tabs.Profile')).click();

export const codeField = ({ field, t }: Phone) => field(t('accounts.signIn.code.label'));

export const answer = ({ page }: Phone, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export async function openSignIn(phone: Phone) {
  await openProfile(phone);
  await phone.button(phone.t('common.signIn')).click();
}

/** Goes from the phone step to the code step, and gives the code that came. */
export async function askForCode(phone: Phone, number: string) {
  const { page, button, field, t } = phone;
  await field(t('accounts.signIn.phone.label')).fill(number);
  await page.getByRole('checkbox').check();
  await button(t('accounts.signIn.phone.send')).click();
  await expect(codeField(phone)).toBeVisible();
  return codeIn((await inboxOf(number))[0]);
}

export async function signIn(phone: Phone, number: string) {
  await openSignIn(phone);
  await codeField(phone).fill(await askForCode(phone, number));
}
