function withMillis(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if ('toMillis' in value && typeof value.toMillis === 'function') return value.toMillis();
  if (Array.isArray(value)) return value.map(withMillis);
  return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, withMillis(inner)]));
}

/** An entity is its Firestore document with the id added and each Timestamp as epoch milliseconds. */
export function toEntity<Entity>(id: string, data: object): Entity {
  return withMillis({ ...data, id }) as Entity;
}
