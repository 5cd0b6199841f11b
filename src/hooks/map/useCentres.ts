import { useEffect, useSyncExternalStore } from 'react';

import type { Centre } from '@/domain/map/centre';
import { isFresh } from '@/domain/map/keptList';
import { followCentres } from '@/services/map/centres';
import { centresStore, openCentres } from '@/stores/centres';
import { centresDownloadStore } from '@/stores/centresDownload';
import { networkStore, onReconnect } from '@/stores/network';
import type { Live } from '@/types/live';

import { useLive } from '../useLive';

export interface Centres extends Live<Centre[]> {
  /** Whether the device's copy has been read. */
  opened: boolean;
  /** While the server is out of reach: when it last confirmed the list, shown or too old to show. */
  keptSince: number | null;
}

/** The approved centres: the device's copy at once if it is at most 7 days old, and then the server's changes. */
export function useCentres(): Centres {
  useEffect(() => void openCentres(), []);
  const { centres, checkedAt, opened } = centresStore();
  const isDownloading = centresDownloadStore((state) => state.isDownloading);
  const { online, chances } = networkStore();
  // A listener that lived through days in the background is no proof that the list is current.
  const sync = useLive(['centres', chances], opened ? followCentres : null);
  const fresh = useSyncExternalStore(onReconnect, () => isFresh(checkedAt, Date.now()));

  // `useLive` times out on the whole download, even while its pages are arriving.
  const syncStatus = isDownloading && sync.status === 'offline' ? 'loading' : sync.status;
  const status = online || syncStatus === 'error' ? syncStatus : 'offline';
  const unreachable = status === 'offline' || status === 'error';
  return {
    ...sync,
    data: fresh ? centres : undefined,
    status: opened ? status : 'loading',
    opened,
    keptSince: unreachable ? checkedAt : null,
  };
}
