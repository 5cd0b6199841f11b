import { getReactNativePersistence } from 'firebase/auth';

import { type Backend, connectFirebase } from '@/services/backend';
import { authStorage } from '@/stores/authStorage';

export function connectFromPhone(): Backend {
  return connectFirebase(getReactNativePersistence(authStorage));
}
