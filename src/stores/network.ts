import { create } from 'zustand';

interface Network {
  /** Can stay false after time in the background: use it for wording, never to hold back an attempt. */
  online: boolean;
  /** Grows at each moment that is worth a retry: the network is back, or the app is in front again. */
  chances: number;
}

export const networkStore = create<Network>(() => ({ online: true, chances: 0 }));

export function onReconnect(listener: () => void): () => void {
  return networkStore.subscribe((now, before) => {
    if (now.chances !== before.chances) listener();
  });
}
