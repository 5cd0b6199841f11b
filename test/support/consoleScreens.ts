import type { Phone } from './phone';

export async function openConsole(
  { button, tab, t }: Phone,
  section: 'requests' | 'chats' | 'offices' | 'news' | 'links' = 'requests',
) {
  await button(t('home.console.title')).click();
  await tab(t(`home.console.sections.${section}`)).click();
}

export const searchQueue = ({ page }: Phone, query: string) => page.getByRole('searchbox').fill(query);
