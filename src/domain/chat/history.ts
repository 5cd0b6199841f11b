import type { Message } from './chat';

/**
 * Returns `snapshot`, a query result of at most `limit` messages, followed by the messages of `previous` that
 * newer ones have pushed out of it. Both are newest first.
 */
export function retainOlderMessages(previous: Message[], snapshot: Message[], limit: number): Message[] {
  const oldestIndex = previous.findIndex(({ id }) => id === snapshot[limit - 1]?.id);
  // Either the snapshot holds the whole chat, or there may be a gap between the two.
  if (oldestIndex === -1) return snapshot;

  const snapshotIds = new Set(snapshot.map(({ id }) => id));
  const hasDeletion = previous.slice(0, oldestIndex).some(({ id }) => !snapshotIds.has(id));
  return hasDeletion ? snapshot : [...snapshot, ...previous.slice(oldestIndex + 1)];
}
