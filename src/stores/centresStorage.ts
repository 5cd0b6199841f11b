import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Centre } from '@/domain/map/centre';
import { CHUNK_COUNT, chunkOf, mergeChunks, packChunks, packOrder, unpackChunk } from '@/domain/map/keptList';

/** The last change that the device has: its exact `updatedAt`, and its id, since an import gives many one time. */
export interface Cursor {
  seconds: number;
  nanoseconds: number;
  id: string;
}

export interface KeptCentres {
  /** In the order of `sortByName`. */
  centres: Centre[];
  cursor: Cursor | null;
  /** When the server last confirmed the whole list, by the device's clock. */
  checkedAt: number | null;
}

export const NO_CENTRES: KeptCentres = { centres: [], cursor: null, checkedAt: null };

const KEY = 'zveno.centres';
const ORDER_KEY = `${KEY}.order`;
const VERSION = 1;
const CHUNKS = Array.from({ length: CHUNK_COUNT }, (_, chunk) => chunk);
const keyOf = (chunk: number): string => `${KEY}.${chunk}`;

const unsaved = new Set<number>();
let writing: Promise<void> = Promise.resolve();

/** A copy with any part missing or spoiled counts as none, so the whole list is fetched again. */
export async function readCentres(): Promise<KeptCentres> {
  try {
    const texts = new Map(await AsyncStorage.multiGet([KEY, ORDER_KEY, ...CHUNKS.map(keyOf)]));
    const { version, state } = JSON.parse(texts.get(KEY) ?? '') as { version: number; state: KeptCentres };
    const { cursor, checkedAt } = state;
    const usable = cursor === null || (cursor.id && Number.isInteger(cursor.seconds + cursor.nanoseconds));
    if (version !== VERSION || !usable) throw new Error('Not a list of this version');
    const chunks = CHUNKS.map((chunk) => unpackChunk(texts.get(keyOf(chunk)) ?? null));
    return {
      centres: mergeChunks(chunks, texts.get(ORDER_KEY) ?? ''),
      cursor,
      checkedAt,
    };
  } catch {
    for (const chunk of CHUNKS) unsaved.add(chunk);
    return NO_CENTRES;
  }
}

/** The cursor is written last, so it never claims a change that the chunks lack. */
export function writeCentres(
  { centres, cursor, checkedAt }: KeptCentres,
  changedIds: string[],
): Promise<void> {
  writing = writing
    .then(async () => {
      for (const id of changedIds) unsaved.add(chunkOf(id));
      if (unsaved.size > 0) {
        await AsyncStorage.multiSet(
          packChunks(centres, [...unsaved]).map(([chunk, text]) => [keyOf(chunk), text]),
        );
        await AsyncStorage.setItem(ORDER_KEY, packOrder(centres));
        unsaved.clear();
      }
      await AsyncStorage.setItem(KEY, JSON.stringify({ version: VERSION, state: { cursor, checkedAt } }));
    })
    // On a full disk the older copy stays, and its chunks are tried again with the next change.
    .catch(() => {});
  return writing;
}
