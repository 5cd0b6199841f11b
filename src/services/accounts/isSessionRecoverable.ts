import { DAY } from '@/domain/time';
import { hasStoredAuthUser } from '@/stores/authStorage';
import { deviceStore } from '@/stores/device';

import { call } from '../call';

/** Longer than an outage. After it, the stored credentials are assumed to be corrupt or revoked. */
const RESTORE_TIMEOUT_MS = DAY;

/** Whether a later launch can restore the session of `uid`, which Firebase Auth did not restore at this one. */
export async function isSessionRecoverable(uid: string): Promise<boolean> {
  try {
    if (!(await hasStoredAuthUser())) return false;
    const { isActive } = await call('checkUserActive', { uid });
    if (!isActive) return false;
  } catch {
    // A storage or server outage does not show that the session has ended.
    return true;
  }
  const restoreFailingSince = deviceStore.getState().restoreFailingSince ?? Date.now();
  deviceStore.setState({ restoreFailingSince });
  return Date.now() - restoreFailingSince < RESTORE_TIMEOUT_MS;
}
