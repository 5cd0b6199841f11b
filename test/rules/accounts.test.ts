import { deleteField, doc, updateDoc } from 'firebase/firestore';

import { allowed, as, describeMatrix, given } from './support/matrix';

const profile = {
  role: 'partner',
  fullName: '',
  phone: '+79123456789',
  email: 'a@example.com',
  partnerId: '1',
  locale: 'ru',
  blockedIds: [],
};
const ids = (count: number) => Array.from({ length: count }, (_, index) => `uid-${index}`);

async function ownerMayWrite(change: object) {
  await given({ 'users/partner': profile });
  return allowed(updateDoc(doc(as('partner'), 'users/partner'), change));
}

describeMatrix('users', {
  path: 'users/guest',
  data: profile,
  update: { fullName: 'Мария Соколова' },
  may: { get: ['guest'], update: ['guest'] },
});

describeMatrix('signInCodes', {
  path: 'signInCodes/one',
  data: { askedAt: 1 },
  update: { askedAt: null },
  may: {},
});

test.each([
  ['a whole profile', { fullName: 'Я'.repeat(100), email: 'мария@почта.рф', partnerId: 'РУ-7001' }],
  ['empty optional fields', { email: null, partnerId: null }],
  ['a language, before there is a name', { locale: 'en' }],
  ['200 blocked people', { blockedIds: ids(200) }],
])('the owner can write %s', async (_, change) => {
  expect(await ownerMayWrite(change)).toBe(true);
});

test.each([
  ['a role', { role: 'support' }],
  ['a role beside a name', { fullName: 'Мария', role: 'support' }],
  ['a phone', { phone: '+79170000000' }],
  ['a claim on a guest’s data', { movingGuestIds: ['guest'] }],
  ['a field of their own', { paid: true }],
  ['a blank name', { fullName: '  ' }],
  ['a long name', { fullName: 'Я'.repeat(101) }],
  ['a name that is no text', { fullName: 7 }],
  ['the removal of a field', { email: deleteField() }],
  ['two emails', { email: 'a@example.com,b@example.com' }],
  ['a formula as an ID', { partnerId: '=1+1' }],
  ['an unknown language', { locale: 'de' }],
  ['201 blocked people', { blockedIds: ids(201) }],
  ['a huge blocked id', { blockedIds: ['x'.repeat(30_000)] }],
])('the owner cannot write %s', async (_, change) => {
  expect(await ownerMayWrite(change)).toBe(false);
});
