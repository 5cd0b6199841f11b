import { replaceEqualDeep } from '@tanstack/react-query';

function isEntityList(value: unknown): value is { id: string }[] {
  return Array.isArray(value) && typeof value[0]?.id === 'string';
}

/**
 * Returns a value equal to `next`, in which each part that equals its counterpart in `previous` keeps its identity.
 * A list's entities are matched by id: matched by index, one insertion would copy all that follow it.
 */
export function shareUnchanged<Value>(previous: Value | undefined, next: Value): Value {
  if (!isEntityList(previous) || !isEntityList(next)) return replaceEqualDeep(previous, next);
  const previousById = new Map(previous.map((entity) => [entity.id, entity]));
  const shared = next.map((entity) => replaceEqualDeep(previousById.get(entity.id), entity));
  const isUnchanged =
    shared.length === previous.length && shared.every((entity, index) => entity === previous[index]);
  return isUnchanged ? previous : (shared as Value);
}
