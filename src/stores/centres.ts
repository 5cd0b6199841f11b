import { create } from 'zustand';

import type { CentreEntry } from '@/domain/map/centre';
import { sortByName } from '@/domain/map/ranking';

import { type Cursor, type KeptCentres, NO_CENTRES, readCentres, writeCentres } from './centresStorage';
import { mapModeStore } from './centresView';

/** The public centres. Unlike the other stores, it is read from the device only when a screen shows them. */
export const centresStore = create<KeptCentres & { opened: boolean }>(() => ({
  ...NO_CENTRES,
  opened: false,
}));

let opening: Promise<void> | undefined;

export function openCentres(): Promise<void> {
  opening ??= Promise.all([readCentres(), mapModeStore.open()]).then(([kept]) =>
    centresStore.setState({ ...kept, opened: true }),
  );
  return opening;
}

/** Takes changes that the server confirmed. `complete` says that it has no later ones. */
export function applyChanges(
  entries: CentreEntry[],
  cursor: Cursor | null,
  complete: boolean,
): Promise<void> {
  const changed = new Set(entries.map(({ id }) => id));
  const approved = entries.filter((entry) => entry.status === 'approved');
  centresStore.setState(({ centres, checkedAt }) => ({
    centres:
      changed.size > 0 ? sortByName(centres.filter(({ id }) => !changed.has(id)).concat(approved)) : centres,
    cursor,
    checkedAt: complete ? Date.now() : checkedAt,
  }));
  return writeCentres(centresStore.getState(), [...changed]);
}
