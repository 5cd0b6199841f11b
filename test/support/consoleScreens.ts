import type { Phone } from './phone';

export async function openConsole(
  { button, tab, t }: Phone,
  section: 'requests' | 'chats' | 'offices' | 'news' | 'links' = 'requests',
) {
  await button(t('console.title')).click();
  await tab(t(`console.sections.${section}`)).click();
}

export const searchQueue = ({ page }: Phone, query: string) => page.getByRole('searchbox').fill(query);
