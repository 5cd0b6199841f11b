import type { Watch } from '@/types/live';

/** Combines listeners into one list of at most `count` distinct items. Emits once every listener has emitted. */
export function mergeNewestFirst<Item extends { id: string; createdAt: number }>(
  watches: Watch<Item[]>[],
  count: number,
): Watch<Item[]> {
  return (onValue, onError) => {
    const itemsByWatchIndex = new Map<number, Item[]>();
    const unsubscribers = watches.map((watch, index) =>
      watch((items) => {
        itemsByWatchIndex.set(index, items);
        if (itemsByWatchIndex.size < watches.length) return;
        const itemsById = new Map([...itemsByWatchIndex.values()].flat().map((item) => [item.id, item]));
        onValue([...itemsById.values()].sort((a, b) => b.createdAt - a.createdAt).slice(0, count));
      }, onError),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
