import type { Phone } from './phone';

export async function openTeam({ tab, t }: Phone, pane?: 'invite' | 'firstLine' | 'chats') {
  await tab(t('common.tabs.Team')).click();
  if (pane) await tab(t(`team.tabs.${pane}`)).click();
}

/** An invitation by its code, or a sponsor by the caption above their name. */
export const cardOf = ({ page }: Phone, name: string) => page.getByRole('group', { name, exact: true });

/** Closes the share sheet, and gives the link and the code that were in it. */
export async function takeSharedLink({ page }: Phone) {
  const sheet = page.getByRole('dialog', { name: 'Share sheet' });
  const [url, code] = /http\S+\/invite\/(\w+)/.exec(await sheet.innerText()) ?? [];
  await sheet.getByRole('button', { name: 'Done' }).click();
  return { url, code } as { url: string; code: string };
}
