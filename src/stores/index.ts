import { create } from 'zustand';

import { consentStore } from './consent';
import { deviceStore } from './device';
import { draftsStore } from './drafts';
import { glanceStore } from './glance';
import { linksStore } from './links';
import { newsStore } from './news';
import { outboxStore } from './outbox';
import { pagesStore } from './pages';
import { sessionStore } from './session';
import { markVisitedOriginsStale, siteOriginsStore } from './siteOrigins';

const PERSONAL = [consentStore, draftsStore, glanceStore, outboxStore, pagesStore, sessionStore];
const SHARED = [deviceStore, linksStore, newsStore, siteOriginsStore];

export const hydrationStore = create(() => ({ isHydrated: false }));

export async function openStores(): Promise<void> {
  await Promise.all([...PERSONAL, ...SHARED].map((store) => store.open()));
  hydrationStore.setState({ isHydrated: true });
}

/** Leaves nothing in the stores for the next person on this device to see or send. */
export function resetPersonalStores(): void {
  for (const store of PERSONAL) store.reset();
  markVisitedOriginsStale();
}
