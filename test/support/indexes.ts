import { readFileSync } from 'node:fs';

const EQUALITIES = ['EQUAL', 'IN', 'IS_NULL', 'IS_NAN'];

const filtersOf = (where) =>
  where
    ? (where.compositeFilter?.filters.flatMap(filtersOf) ?? [where.fieldFilter ?? where.unaryFilter])
    : [];

/** The fields that a query pins, and the order that it then reads in. */
function shapeOf({ where, orderBy }) {
  const pinned: string[] = [];
  const order = new Map<string, string>(
    (orderBy ?? []).map(({ field, direction }) => [field.fieldPath, direction]),
  );
  for (const { op, field } of filtersOf(where)) {
    if (op.startsWith('ARRAY_CONTAINS')) pinned.push(`${field.fieldPath} CONTAINS`);
    else if (EQUALITIES.includes(op)) pinned.push(field.fieldPath);
    else if (!order.has(field.fieldPath)) order.set(field.fieldPath, 'ASCENDING');
  }
  order.delete('__name__');
  return {
    pinned: pinned.filter((name) => name !== '__name__'),
    order: [...order].map((pair) => pair.join(' ')),
  };
}

/**
 * The emulator runs any query, but production needs an index for it. Takes a query as it goes over the
 * wire, and describes it if firestore.indexes.json cannot serve it.
 */
export function missingIndex(query): string | null {
  const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
  const [{ collectionId, allDescendants }] = query.from;
  const { pinned, order } = shapeOf(query);
  const described = `${collectionId}${allDescendants ? ' (group)' : ''}: ${[...pinned, ...order].join(', ')}`;
  const scope = allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION';

  const hasOwnIndex = (need: string) => {
    const [name, mode = 'ASCENDING'] = need.split(' ');
    const override = fieldOverrides.find(
      (one) => one.collectionGroup === collectionId && one.fieldPath === name,
    );
    if (!override) return !allDescendants;
    return override.indexes.some(
      (one) => one.queryScope === scope && (one.order ?? one.arrayConfig) === mode,
    );
  };
  const simple = order.length === 0 || (order.length === 1 && pinned.length === 0);
  if (simple && [...pinned, ...order].every(hasOwnIndex)) return null;

  // Firestore merges composite indexes that end in the same order.
  const heads = indexes
    .filter((index) => index.collectionGroup === collectionId && index.queryScope === scope)
    .map(({ fields }) => [
      fields.slice(0, fields.length - order.length),
      fields.slice(fields.length - order.length),
    ])
    .filter(([, tail]) => tail.map((field) => `${field.fieldPath} ${field.order}`).join() === order.join())
    .map(([head]) => head.map((field) => field.fieldPath + (field.arrayConfig ? ' CONTAINS' : '')))
    .filter((head) => head.every((name) => pinned.includes(name)));
  return heads.length > 0 && pinned.every((name) => heads.flat().includes(name)) ? null : described;
}
