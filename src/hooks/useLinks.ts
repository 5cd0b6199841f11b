import { settings } from '@/config/settings';
import type { LinkKey } from '@/domain/links';
import { linksStore } from '@/stores/links';

import { useLocale } from './useLocale';

interface Links {
  /** The URL or phone number cached from the server, or else the build's. */
  getValue: (key: LinkKey) => string;
  /** Support's own label, if it has set one. */
  getLabel: (key: LinkKey) => string | undefined;
}

export function useLinks(): Links {
  const links = linksStore();
  const locale = useLocale();
  return {
    getValue: (key) => links[key]?.value ?? settings.links[key],
    getLabel: (key) => links[key]?.[`label_${locale}`] || undefined,
  };
}
