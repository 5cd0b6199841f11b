import { useEffect } from 'react';

import { SECOND } from '@/domain/time';
import { removeStaleOrigin, siteOriginsStore } from '@/stores/siteOrigins';
import type { SiteStorageCleanerProps } from '@/types/pageView';

/** A cleaner that never reports must not block the web sheet permanently. */
const CLEAR_TIMEOUT_MS = 5 * SECOND;

/** The props of a cleaner for the next origin that holds a previous user's web storage, or null if none does. */
export function useStaleOrigin(): SiteStorageCleanerProps | null {
  const origin = siteOriginsStore(({ stale }) => stale[0]);
  useEffect(() => {
    if (!origin) return;
    const timer = setTimeout(() => removeStaleOrigin(origin), CLEAR_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [origin]);
  return origin ? { origin, onCleared: () => removeStaleOrigin(origin) } : null;
}
