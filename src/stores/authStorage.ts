import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceStorage } from './deviceStorage';

const isAuthUserKey = (key: string): boolean => key.startsWith('firebase:authUser:');

/**
 * Storage for Firebase Auth. At launch the SDK removes the stored user if a write rejects or its server
 * returns a 5xx, and a guest's uid cannot be recovered. Only `removeStoredAuthUser` removes it here.
 */
export const authStorage = {
  ...deviceStorage,
  removeItem: async (key: string): Promise<void> => {
    if (!isAuthUserKey(key)) await deviceStorage.removeItem(key);
  },
};

async function findAuthUserKey(): Promise<string | undefined> {
  return (await AsyncStorage.getAllKeys()).find(isAuthUserKey);
}

export async function hasStoredAuthUser(): Promise<boolean> {
  return (await findAuthUserKey()) !== undefined;
}

export async function removeStoredAuthUser(): Promise<void> {
  const key = await findAuthUserKey();
  if (key) await AsyncStorage.removeItem(key);
}
