import { isUsableLink, type LinkItem, type LinkKey } from '@/domain/links';

import { keep } from './keep';

/** What the server last said. A link that it has never set comes from the build. */
export const linksStore = keep<Partial<Record<LinkKey, LinkItem>>>('links', 1, {});

export function storeLinks(links: LinkItem[]): void {
  const usable = links.filter(isUsableLink);
  linksStore.setState(
    Object.fromEntries(
      usable.map(({ key, value, label_ru, label_en }) => [key, { key, value, label_ru, label_en }]),
    ),
  );
}
