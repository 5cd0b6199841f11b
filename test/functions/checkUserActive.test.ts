import { auth } from '../../functions/src/common/firebase';
import { makeServer } from './support/server';

const { call } = makeServer();
const checkUserActive = (uid: string) => call('checkUserActive', {}, { uid });

test('an existing user is active', async () => {
  const { uid } = await auth().createUser({});
  expect(await checkUserActive(uid)).toEqual({ isActive: true });
});

test('a disabled user is not active', async () => {
  const { uid } = await auth().createUser({ disabled: true });
  expect(await checkUserActive(uid)).toEqual({ isActive: false });
});

test('an unknown uid is not active', async () => {
  expect(await checkUserActive('unknown')).toEqual({ isActive: false });
});
