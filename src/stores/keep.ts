import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceStorage } from './deviceStorage';

export type Kept<State> = UseBoundStore<StoreApi<State>> & {
  /** Reads the device's copy. A write made before this ends would replace that copy. */
  open: () => Promise<void>;
  reset: () => void;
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

/** A store of plain data that outlasts the app. To change or remove a field, raise `version` and migrate. */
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
    reset: () => {
      // A removal succeeds on a full disk, where the following write fails.
      store.persist.clearStorage();
      store.setState(initial, true);
    },
  });
}
