import { hasStoredAuthUser } from '@/stores/authStorage';
import { deviceStore } from '@/stores/device';

import { call } from '../call';

/** Reached only when the stored credentials are corrupt or revoked. */
const MAX_FAILED_RESTORES = 3;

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
  const failedRestoreCount = deviceStore.getState().failedRestoreCount + 1;
  deviceStore.setState({ failedRestoreCount });
  return failedRestoreCount < MAX_FAILED_RESTORES;
}
