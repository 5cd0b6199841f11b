import { doc, updateDoc, where } from 'firebase/firestore';

import { allowed, as, describeMatrix, EVERYONE, given } from './support/matrix';

const request = { submittedBy: 'guest', status: 'pending', phone: '+79123456789', note: null };

describeMatrix('links', {
  path: 'links/login',
  data: { key: 'login', value: 'https://company.example' },
  update: { value: 'https://other.example' },
  may: { get: EVERYONE, list: EVERYONE },
});

for (const owner of ['guest', 'partner'] as const) {
  describeMatrix(`registrationRequests of a ${owner}`, {
    path: 'registrationRequests/one',
    data: { ...request, submittedBy: owner },
    filter: [where('submittedBy', '==', owner)],
    update: { status: 'withdrawn' },
    may: { get: [owner, 'support'], list: [owner, 'support'], listAll: ['support'], update: [owner] },
  });
}

describeMatrix('registrationRequests from the invitation page', {
  path: 'registrationRequests/one',
  data: { ...request, submittedBy: null, sponsorUid: 'partner' },
  filter: [where('submittedBy', '==', null)],
  update: { status: 'withdrawn' },
  may: { get: ['support'], list: ['support'], listAll: ['support'] },
});

describeMatrix('consents', {
  path: 'consents/one',
  data: { subject: 'guest', action: 'grant' },
  filter: [where('subject', '==', 'guest')],
  update: { action: 'withdraw' },
  may: { get: ['guest', 'support'], list: ['guest', 'support'], listAll: ['support'] },
});

describeMatrix('consents stored under a phone', {
  path: 'consents/one',
  data: { subject: '+79170000000', action: 'grant', attestedBy: 'partner' },
  beside: {
    'users/otherPartner': { role: 'partner', phone: '+79170000000' },
    'users/partner': { role: 'partner', phone: '+79170000001' },
  },
  filter: [where('subject', 'in', ['otherPartner', '+79170000000'])],
  update: { action: 'withdraw' },
  may: { get: ['otherPartner', 'support'], list: ['otherPartner', 'support'], listAll: ['support'] },
});

describeMatrix('consentStates', {
  path: 'consentStates/guest',
  data: { purposes: {} },
  update: { 'purposes.supportChat': 1 },
  may: { get: ['guest', 'support'] },
});

describeMatrix('counters', { path: 'counters/one', data: { count: 5 }, update: { count: 0 }, may: {} });
describeMatrix('a collection that no rule names', {
  path: 'plans/guest',
  data: { paid: true },
  update: { paid: false },
  may: {},
});

test.each([
  ['pending', { status: 'processed' }],
  ['pending', { status: 'withdrawn', note: 'Approved' }],
  ['pending', { status: 'withdrawn', paid: true }],
  ['pending', { phone: '+79170000000' }],
  ['processed', { status: 'withdrawn' }],
  ['withdrawn', { status: 'pending' }],
])('the owner of a %s request cannot write %j', async (status, change) => {
  await given({ 'registrationRequests/one': { ...request, status } });
  expect(await allowed(updateDoc(doc(as('guest'), 'registrationRequests/one'), change))).toBe(false);
});
