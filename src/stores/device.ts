import { randomUUID } from 'expo-crypto';

import type { Locale } from '@/domain/locale';

import { keep } from './keep';

interface Device {
  id: string | null;
  /** Null follows the device's own language. */
  language: Locale | null;
  /** Since when Auth has failed to restore a user that the server reports as active. */
  restoreFailingSince: number | null;
}

export const deviceStore = keep<Device>('device', 1, { id: null, language: null, restoreFailingSince: null });

/** A random id for this installation, made at its first use. */
export function deviceId(): string {
  const kept = deviceStore.getState().id;
  if (kept) return kept;
  const id = randomUUID();
  deviceStore.setState({ id });
  return id;
}
