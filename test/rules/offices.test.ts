import { doc, updateDoc, where } from 'firebase/firestore';

import { allowed, as, describeMatrix, EVERYONE, given } from './support/matrix';

const office = { name: 'Офис', status: 'pending', submittedBy: 'guest', deviceId: 'device' };

for (const owner of ['guest', 'partner'] as const) {
  describeMatrix(`officeSubmissions of a ${owner}`, {
    path: 'officeSubmissions/one',
    data: { ...office, submittedBy: owner },
    filter: [where('submittedBy', '==', owner)],
    update: { status: 'withdrawn' },
    may: { get: [owner, 'support'], list: [owner, 'support'], listAll: ['support'], update: [owner] },
  });
}

describeMatrix('centres', {
  path: 'centres/one',
  data: { name: 'Центр', status: 'approved' },
  update: { name: 'Другой' },
  may: { get: EVERYONE, list: EVERYONE },
});

describeMatrix('centreSources', {
  path: 'centreSources/one',
  data: { changedBySupport: true },
  update: { changedBySupport: false },
  may: {},
});

test.each([
  ['pending', { status: 'approved' }],
  ['pending', { name: 'Другой' }],
  ['pending', { status: 'withdrawn', centreId: 'one' }],
  ['approved', { status: 'withdrawn' }],
  ['rejected', { status: 'pending' }],
])('the owner of a %s office cannot write %j', async (status, change) => {
  await given({ 'officeSubmissions/one': { ...office, status } });
  expect(await allowed(updateDoc(doc(as('guest'), 'officeSubmissions/one'), change))).toBe(false);
});
