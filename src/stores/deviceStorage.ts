import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const MAX_READ_ATTEMPTS = 3;

/** True for each key whose last write failed, as on a full disk. That value exists only in memory. */
export const writeFailureStore = create<Record<string, boolean>>(() => ({}));

const keysWithFailedRead = new Set<string>();

async function getItem(key: string): Promise<string | null> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      const value = await AsyncStorage.getItem(key);
      keysWithFailedRead.delete(key);
      return value;
    } catch (error) {
      if (attempt < MAX_READ_ATTEMPTS) continue;
      keysWithFailedRead.add(key);
      throw error;
    }
  }
}

/** Whether `key` holds a value that failed to load at launch but is readable now. */
async function hasUnloadedValue(key: string): Promise<boolean> {
  const value = await AsyncStorage.getItem(key).catch(() => null);
  if (value === null) keysWithFailedRead.delete(key);
  return value !== null;
}

/** Never rejects. An unloaded value is not overwritten, so the next launch can load it. */
async function setItem(key: string, value: string): Promise<void> {
  if (keysWithFailedRead.has(key) && (await hasUnloadedValue(key))) {
    writeFailureStore.setState({ [key]: true });
    return;
  }
  try {
    await AsyncStorage.setItem(key, value);
    writeFailureStore.setState({ [key]: false });
  } catch {
    writeFailureStore.setState({ [key]: true });
  }
}

async function removeItem(key: string): Promise<void> {
  keysWithFailedRead.delete(key);
  await AsyncStorage.removeItem(key).catch(() => writeFailureStore.setState({ [key]: true }));
}

export const deviceStorage = { getItem, setItem, removeItem };
