import { ensureAccount } from '../../functions/src/accounts/ensureAccount';
import { setRole } from '../../functions/src/accounts/setRole';
import { auth } from '../../functions/src/common/firebase';
import { freshPhone, makeAccount } from '../support/samples';
import { allIn, emptyDatabase, makeGuest, makeServer } from './support/server';
import { signInSteps } from './support/signIn';

const { signIn } = signInSteps(makeServer());
const payloadOf = (token: string) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());

beforeEach(emptyDatabase);

test('a first sign-in makes a nameless partner with a fresh uid, and records the consent', async () => {
  const [phone, guest] = [freshPhone(), makeGuest()];
  const { user } = await signIn(phone, guest);
  expect(user.id).not.toBe(guest.uid);
  expect(await allIn('users')).toMatchObject([{ id: user.id, role: 'partner', fullName: '', phone }]);
  expect(await auth().getUser(user.id)).toMatchObject({
    phoneNumber: phone,
    customClaims: { role: 'partner' },
  });
  expect(await allIn('consents')).toMatchObject([
    { subject: user.id, purpose: 'signIn', version: 1, locale: 'en' },
  ]);
});

test('the role is on the Auth user and never in the custom token, so a demotion holds', async () => {
  const agent = await makeAccount({ role: 'support' });
  const { token, user } = await signIn(agent.phone);
  expect(user).toMatchObject({ id: agent.uid, role: 'support', fullName: agent.fullName });
  expect(payloadOf(token).uid).toBe(agent.uid);
  expect(payloadOf(token).claims).toBeUndefined();

  await setRole(agent.uid, 'partner');
  expect((await auth().getUser(agent.uid)).customClaims).toEqual({ role: 'partner' });
  expect((await signIn(agent.phone)).user.role).toBe('partner');
});

test('a role granted before the first sign-in is kept', async () => {
  const phone = freshPhone();
  await setRole((await ensureAccount(phone, 'ru')).id, 'support');
  expect((await signIn(phone)).user).toMatchObject({ role: 'support', fullName: '' });
});

test('a phone gets one account, even from calls at once or after a crash that left only the Auth user', async () => {
  const [raced, crashed] = [freshPhone(), freshPhone()];
  await Promise.all([1, 2, 3].map(() => ensureAccount(raced, 'ru')));
  const { uid } = await auth().createUser({ phoneNumber: crashed });
  expect((await signIn(crashed)).user.id).toBe(uid);
  expect(await allIn('users')).toHaveLength(2);
});
