import { collection, deleteField, doc, getDocs, query, updateDoc, where } from 'firebase/firestore';

import { INVITATION_LIMITS } from '@/domain/team/invitation';

import { allowed, as, describeMatrix, given } from './support/matrix';

const path = 'invitations/K7MQ4XRT9W';
const invitation = { ownerId: 'partner', label: null, uses: 7, maxUses: 20, revoked: false };
const phone = '+79123456789';
const sponsorship = { phone, sponsorUid: 'partner', sponsorPartnerId: '7001234', status: 'registered' };

describeMatrix('invitations', {
  path,
  data: invitation,
  filter: [where('ownerId', '==', 'partner')],
  update: { revoked: true },
  may: { get: ['partner'], list: ['partner'], update: ['partner'] },
});

describeMatrix('firstLine', {
  path: 'firstLine/one',
  data: { sponsorUid: 'partner', name: 'Мария', status: 'joined', uid: 'otherPartner' },
  filter: [where('sponsorUid', '==', 'partner')],
  create: (actor) => ({ sponsorUid: actor, name: 'A stranger', status: 'joined', uid: 'support' }),
  update: { name: 'Маша' },
  may: { get: ['partner'], list: ['partner'] },
});

describeMatrix('sponsorships', {
  path: 'sponsorships/one',
  data: sponsorship,
  beside: {
    'users/otherPartner': { role: 'partner', phone },
    'users/partner': { role: 'partner', phone: '+79170000001' },
    'users/support': { role: 'support', phone: '+79170000002' },
  },
  filter: [where('phone', '==', phone), where('status', 'in', ['registered', 'joined'])],
  update: { status: 'joined' },
  may: { get: ['otherPartner'], list: ['otherPartner'] },
});

test.each([
  [{}, { label: 'я'.repeat(INVITATION_LIMITS.label) }, true],
  [{ revoked: true, label: 'Old' }, { label: null }, true],
  [{}, { label: 'я'.repeat(INVITATION_LIMITS.label + 1) }, false],
  [{}, { label: ['list'] }, false],
  [{}, { uses: 0 }, false],
  [{}, { revoked: true, uses: 0 }, false],
  [{}, { maxUses: 1000 }, false],
  [{}, { expiresAt: new Date(2100, 0) }, false],
  [{}, { ownerId: 'otherPartner' }, false],
  [{}, { paid: true }, false],
  [{ revoked: true }, { revoked: false }, false],
  [{ revoked: true }, { revoked: deleteField() }, false],
])('an invitation with %j, changed by its owner to %j: %s', async (before, change, passes) => {
  await given({ [path]: { ...invitation, ...before } });
  expect(await allowed(updateDoc(doc(as('partner'), path), change))).toBe(passes);
});

test.each(['sponsorships', 'firstLine', 'registrationRequests'])(
  'having typed someone’s partner ID opens none of their %s',
  async (name) => {
    await given({
      'users/otherPartner': { role: 'partner', phone: '+79170000003', partnerId: '7001234' },
      [`${name}/one`]: { ...sponsorship, submittedBy: null },
    });
    const theirs = query(collection(as('otherPartner'), name), where('sponsorPartnerId', '==', '7001234'));
    expect(await allowed(getDocs(theirs))).toBe(false);
  },
);
