import { useEffect } from 'react';

import type { SiteStorageCleanerProps } from '@/types/pageView';

/** The sample site stores only cookies, so there is no web storage to clear. */
export function SiteStorageCleaner({ onCleared }: SiteStorageCleanerProps): null {
  useEffect(() => onCleared(), [onCleared]);
  return null;
}
