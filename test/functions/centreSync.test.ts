import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { sampleCentres } from '../../dev/seed/centres';
import { PORTS } from '../../dev/settings';
import { db } from '../../functions/src/common/firebase';
import { centreAt, centreDocument } from '../../functions/src/offices/centres';

const app = initializeApp({ projectId: process.env.GCLOUD_PROJECT });
connectFirestoreEmulator(getFirestore(app), '127.0.0.1', PORTS.firestore);
afterAll(() => deleteApp(app));

// The app's own listener and store, run in Node against the emulator.
jest.doMock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.doMock('@/services/backend', () => ({ backend: () => ({ db: getFirestore(app) }) }));
jest.doMock('@/services/patience', () => ({}));
const { followCentres } = jest.requireActual('@/services/map/centres');
const { centresStore, openCentres } = jest.requireActual('@/stores/centres');

async function catchUp() {
  await openCentres();
  let stop;
  await new Promise((resolve, reject) => (stop = followCentres(resolve, reject)));
  stop();
  return centresStore.getState().centres;
}

test('a device pages through centres that share one time, and then takes only what changed', async () => {
  const [sample] = sampleCentres();
  const batch = db().batch();
  for (let index = 0; index < 1100; index += 1)
    batch.set(centreAt(`centre-${index}`), centreDocument(sample));
  await batch.commit();
  const before = new Set(await catchUp());
  expect(before.size).toBe(1100);

  await centreAt('centre-1').set(centreDocument({ ...sample, name: 'Новое имя' }));
  await centreAt('centre-2').set(centreDocument(null));
  const after = await catchUp();
  expect(after).toHaveLength(1099);
  expect(after.filter((centre) => !before.has(centre))).toMatchObject([
    { id: 'centre-1', name: 'Новое имя' },
  ]);
});
