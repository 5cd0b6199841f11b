import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

export type Kept<State> = UseBoundStore<StoreApi<State>> & {
  /** Reads the device's copy. A write made before this ends would replace that copy. */
  open: () => Promise<void>;
  reset: () => void;
};

const READ_ATTEMPTS = 3;

/** The stores whose last write failed, as on a full disk. Their state lasts only until the app closes. */
export const unsavedStores = create<Record<string, boolean>>(() => ({}));

async function read(name: string, attemptsLeft: number): Promise<string | null> {
  try {
    return await AsyncStorage.getItem(name);
  } catch (error) {
    if (attemptsLeft <= 1) throw error;
    return read(name, attemptsLeft - 1);
  }
}

const deviceStorage: StateStorage = {
  getItem: (name) => read(name, READ_ATTEMPTS),
  setItem: (name, value) =>
    AsyncStorage.setItem(name, value).then(
      () => unsavedStores.setState({ [name]: false }),
      () => unsavedStores.setState({ [name]: true }),
    ),
  removeItem: (name) => AsyncStorage.removeItem(name),
};

const kindOf = (value: unknown): string => Object.prototype.toString.call(value);

/** A spoiled field starts afresh, so that it cannot crash every launch, and the rest are kept. */
function overInitial<State extends object>(stored: unknown, initial: State): State {
  if (kindOf(stored) !== kindOf(initial)) return initial;
  const sound = Object.entries(stored as object).filter(
    ([key, value]) => kindOf(value) === kindOf(initial[key as keyof State] ?? value),
  );
  return { ...initial, ...Object.fromEntries(sound) };
}

/** A store of plain data that outlasts the app. To change its shape, raise `version` and migrate. */
export function keep<State extends object>(name: string, version: number, initial: State): Kept<State> {
  const storage = createJSONStorage<State>(() => deviceStorage);
  const store = create<State>()(
    persist(() => initial, {
      name: `zveno.${name}`,
      version,
      storage,
      skipHydration: true,
      merge: (stored) => overInitial(stored, initial),
    }),
  );
  return Object.assign(store, {
    // Unlike hasHydrated(), this ends after a failed read too.
    open: async () => store.persist.rehydrate(),
    reset: () => void store.setState(initial, true),
  });
}
