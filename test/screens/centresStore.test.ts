import { sampleCentres } from '../../dev/seed/centres';

const [sample] = sampleCentres();
const entries = (count: number, more = {}) =>
  Array.from({ length: count }, (_, index) => ({
    ...sample,
    id: `centre-${index}`,
    status: 'approved',
    ...more,
  }));
const cursorAt = (seconds: number) => ({ seconds, nanoseconds: 0, id: 'last' });

/** Starts the app's modules afresh over what the device has stored. */
async function launch(stored = {}) {
  jest.resetModules();
  const storage = jest.requireMock('@react-native-async-storage/async-storage');
  storage.__INTERNAL_MOCK_STORAGE__ = stored;
  const { openCentres, applyChanges, centresStore } = jest.requireActual('@/stores/centres');
  await openCentres();
  return { storage, stored, applyChanges, state: centresStore.getState() };
}

test('5,000 of the longest centres outlast a restart, in values under 1 MB', async () => {
  const { stored, applyChanges } = await launch();
  await applyChanges(
    entries(5000, { name: 'я'.repeat(100), address: 'я'.repeat(250), hours: 'я'.repeat(200) }),
    cursorAt(1),
    true,
  );
  expect(Math.max(...Object.values<string>(stored).map((value) => Buffer.byteLength(value)))).toBeLessThan(
    1e6,
  );
  expect((await launch(stored)).state.centres).toHaveLength(5000);
});

test('an edit and a removal rewrite only their chunks, and no changes keep the list', async () => {
  const { storage, stored, applyChanges } = await launch();
  await applyChanges(entries(3), cursorAt(1), true);
  storage.multiSet.mockClear();
  await applyChanges(
    [...entries(1, { name: 'Новый' }), { id: 'centre-1', status: 'removed' }],
    cursorAt(2),
    true,
  );
  expect(storage.multiSet.mock.calls[0][0]).toHaveLength(2);
  await applyChanges([], cursorAt(2), true);
  const { centres, cursor } = (await launch(stored)).state;
  expect(new Set(centres)).toEqual(
    new Set([
      { ...sample, id: 'centre-0', name: 'Новый' },
      { ...sample, id: 'centre-2' },
    ]),
  );
  expect(cursor).toEqual(cursorAt(2));
});

test('half of a first download is resumed, and does not count as the list', async () => {
  const { stored, applyChanges } = await launch();
  await applyChanges(entries(3), cursorAt(1), false);
  expect((await launch(stored)).state).toMatchObject({ cursor: cursorAt(1), checkedAt: null });
});

test.each([
  ['zveno.centres.5', undefined],
  ['zveno.centres.5', '[["cut'],
  ['zveno.centres.5', '[7]'],
  ['zveno.centres', '{"version":1,"state":{"cursor":"x"}}'],
])('with %s as %j the whole list is fetched again', async (key, value) => {
  const { stored, applyChanges } = await launch();
  await applyChanges(entries(100), cursorAt(1), true);
  expect((await launch({ ...stored, [key]: value })).state).toEqual({
    centres: [],
    cursor: null,
    checkedAt: null,
    opened: true,
  });
});

test('after a full disk the cursor stays behind, and the next save makes up for it', async () => {
  const { storage, stored, applyChanges } = await launch();
  await applyChanges(entries(1), cursorAt(1), true);
  storage.multiSet.mockRejectedValueOnce(new Error('disk full'));
  await applyChanges(entries(2), cursorAt(2), true);
  const afterFailure = { ...stored };
  await applyChanges([], cursorAt(2), true);
  expect((await launch(afterFailure)).state).toMatchObject({ cursor: cursorAt(1), centres: { length: 1 } });
  expect((await launch(stored)).state).toMatchObject({ cursor: cursorAt(2), centres: { length: 2 } });
});

test.each([
  ['intact', {}],
  ['missing', { 'zveno.centres.order': undefined }],
  ['corrupt', { 'zveno.centres.order': '01?' }],
])('the list is sorted by name after a restart when the stored order is %s', async (_, overrides) => {
  const { stored, applyChanges } = await launch();
  const sorted = entries(100).map((entry, index) => ({ ...entry, name: `Офис ${index}` }));
  await applyChanges([...sorted].reverse(), cursorAt(1), true);
  const { centres } = (await launch({ ...stored, ...overrides })).state;
  expect(centres.map(({ name }) => name)).toEqual(sorted.map(({ name }) => name));
});
