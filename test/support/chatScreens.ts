import { expect, type Phone } from './phone';

export const bubble = ({ page }: Phone, text: string) => page.getByRole('article').filter({ hasText: text });
export const composer = ({ page, t }: Phone) =>
  page.getByRole('textbox', { name: t('chat.message'), exact: true });

export const press = ({ page }: Phone, name: string) =>
  page.getByRole('button', { name, exact: true }).last().click();

export async function write(phone: Phone, text: string) {
  await composer(phone).fill(text);
  await press(phone, phone.t('chat.send'));
}

export async function openSupportChat(phone: Phone, { agree = true } = {}) {
  await phone.button(phone.t('home.tiles.chat.title')).click();
  if (agree) await press(phone, phone.t('consent.agree.supportChat'));
}

export async function scrollBackTo(phone: Phone, text: string) {
  await phone.page.mouse.move(100, 300);
  await expect(async () => {
    await phone.page.mouse.wheel(0, -800);
    await expect(bubble(phone, text)).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}

export async function openInbox({ button, tab, t }: Phone) {
  await button(t('home.console.title')).click();
  await tab(t('home.console.sections.chats')).click();
}

/** Other tests' threads share the inbox, so this one may be some way down. */
export async function findThread({ page, button }: Phone, text: string) {
  await page.mouse.move(160, 400);
  await expect(async () => {
    if (!(await button(text).isVisible())) await page.mouse.wheel(0, 600);
    await expect(button(text)).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  return button(text);
}

export async function openChats({ tab, t }: Phone) {
  await tab(t('common.tabs.Team')).click();
  await tab(t('team.tabs.chats')).click();
}
