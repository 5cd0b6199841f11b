import { keep } from './keep';

interface SiteOrigins {
  /** The company site's origins that the current user has opened. */
  visited: string[];
  /** Origins whose web storage belongs to a previous user and has not been cleared yet. */
  stale: string[];
}

export const siteOriginsStore = keep<SiteOrigins>('siteOrigins', 1, { visited: [], stale: [] });

export function addVisitedOrigin(origin: string): void {
  const { visited } = siteOriginsStore.getState();
  if (!visited.includes(origin)) siteOriginsStore.setState({ visited: [...visited, origin] });
}

export function markVisitedOriginsStale(): void {
  siteOriginsStore.setState(({ visited, stale }) => ({
    visited: [],
    stale: [...new Set([...stale, ...visited])],
  }));
}

export function removeStaleOrigin(origin: string): void {
  siteOriginsStore.setState(({ stale }) => ({ stale: stale.filter((other) => other !== origin) }));
}
