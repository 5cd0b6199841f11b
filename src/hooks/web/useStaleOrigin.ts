import { useState } from 'react';

import { isOnSiteOf } from '@/domain/web/address';
import { removeStaleOrigin, siteOriginsStore } from '@/stores/siteOrigins';
import type { SiteStorageCleanerProps } from '@/types/pageView';

/**
 * The props of a cleaner for the next origin that holds a previous user's web storage, or null if none does.
 * A failure calls `onSiteFailure` if the origin is on the site of `startUrl`. Another site's is left for later.
 */
export function useStaleOrigin(startUrl: string, onSiteFailure: () => void): SiteStorageCleanerProps | null {
  const [skippedOrigins, setSkippedOrigins] = useState<string[]>([]);
  const origin = siteOriginsStore(({ stale }) => stale.find((other) => !skippedOrigins.includes(other)));
  if (!origin) return null;
  return {
    origin,
    onCleared: () => removeStaleOrigin(origin),
    onFailed: isOnSiteOf(startUrl, origin)
      ? onSiteFailure
      : () => setSkippedOrigins([...skippedOrigins, origin]),
  };
}
