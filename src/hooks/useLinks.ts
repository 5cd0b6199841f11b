import { settings } from '@/config/settings';
import type { LinkKey } from '@/domain/links';
import { linksStore } from '@/stores/links';

import { useLocale } from './useLocale';

interface Link {
  value: string;
  /** Support's own label, if it has set one. */
  label: string | undefined;
}

/** Looks up a link: the one kept from the server, or else the build's. */
export function useLinks(): (key: LinkKey) => Link {
  const links = linksStore();
  const locale = useLocale();
  return (key) => ({
    value: links[key]?.value ?? settings.links[key],
    label: links[key]?.[`label_${locale}`] || undefined,
  });
}
