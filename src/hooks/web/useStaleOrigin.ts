import { removeStaleOrigin, siteOriginsStore } from '@/stores/siteOrigins';
import type { SiteStorageCleanerProps } from '@/types/pageView';

/** The props of a cleaner for the next origin that holds a previous user's web storage, or null if none does. */
export function useStaleOrigin(): SiteStorageCleanerProps | null {
  const origin = siteOriginsStore(({ stale }) => stale[0]);
  return origin ? { origin, onCleared: () => removeStaleOrigin(origin) } : null;
}
