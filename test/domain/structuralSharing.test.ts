import fc from 'fast-check';

import { shareUnchanged } from '@/utils/structuralSharing';

const makeEntity = (id: string, title = id) => ({ id, title, memberIds: ['anna'] });

test('an insertion at the front keeps the identity of the other entities', () => {
  const previous = [makeEntity('b'), makeEntity('a')];
  const shared = shareUnchanged(previous, [makeEntity('c'), makeEntity('b'), makeEntity('a')]);
  expect(shared[1]).toBe(previous[0]);
  expect(shared[2]).toBe(previous[1]);
});

test('an equal list keeps its identity', () => {
  const previous = [makeEntity('a')];
  expect(shareUnchanged(previous, [makeEntity('a')])).toBe(previous);
});

test('a changed entity keeps the identity of its unchanged fields', () => {
  const previous = [makeEntity('a')];
  expect(shareUnchanged(previous, [makeEntity('a', 'Renamed')])[0].memberIds).toBe(previous[0].memberIds);
});

test('the result always equals the next value', () => {
  const entities = fc.array(fc.record({ id: fc.constantFrom('a', 'b', 'c'), count: fc.nat(2) }), {
    maxLength: 4,
  });
  const value = fc.oneof(entities, fc.array(fc.option(fc.string())), fc.nat(), fc.constant(null));
  const property = fc.property(value, value, (previous, next) => {
    expect(shareUnchanged(previous, next)).toEqual(next);
  });
  fc.assert(property, { seed: 3, numRuns: 2000 });
});
