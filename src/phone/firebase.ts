import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import { type Backend, connectFirebase } from '@/services/backend';

export function connectFromPhone(): Backend {
  return connectFirebase(getReactNativePersistence(AsyncStorage));
}
