import { db } from '../../functions/src/common/firebase';
import { teamKeeper } from '../../functions/src/team/personalData';
import { makeAccount, requestInput } from '../support/samples';
import { makeInvitation, makeTie } from '../support/team';
import { allIn, emptyDatabase, makeGuest, makeServer, tally, verdictOf } from './support/server';

const { call, functions } = makeServer();
const fire = (trigger, event) => (functions[trigger] as { run }).run(event);
const line = () => allIn('firstLine');
const everything = async () => [...(await line()), ...(await allIn('sponsorships'))];

let leader, person;
beforeEach(async () => {
  await emptyDatabase();
  [leader, person] = await Promise.all([makeAccount(), makeAccount({ fullName: 'Маша Соколова' })]);
});

const register = (overrides = {}, sponsor = leader) =>
  call('registerToFirstLine', sponsor, requestInput({ phone: person.phone, ...overrides })).then(
    ({ id }) => id,
  );

/** Changes a document, and gives the event that its trigger gets. */
async function changed(path, change, params) {
  const before = await db().doc(path).get();
  await before.ref.update(change);
  return { params, data: { before, after: await before.ref.get() } };
}

async function decide(id, change) {
  const event = await changed(`registrationRequests/${id}`, change, { id });
  await fire('followChangedRequest', event);
  return event;
}

async function deleteRequest(id) {
  const data = await db().doc(`registrationRequests/${id}`).get();
  await data.ref.delete();
  await fire('followDeletedRequest', { params: { id }, data });
}

describe('registerToFirstLine', () => {
  test('tags the caller as sponsor whatever was sent, and records the attestation', async () => {
    await register({ sponsorPartnerId: '???', sponsorUid: 'other', kind: 'register' });
    expect(await allIn('registrationRequests')).toMatchObject([
      {
        kind: 'firstLine',
        sponsorPartnerId: leader.partnerId,
        sponsorUid: leader.uid,
        consentAttested: true,
      },
    ]);
    expect(await allIn('consents')).toMatchObject([{ subject: person.phone, attestedBy: leader.uid }]);
    expect(await line()).toMatchObject([{ sponsorUid: leader.uid, status: 'pending', via: 'sponsorForm' }]);
  });

  test('refuses a guest, a partner with no ID, no attestation and one’s own phone', async () => {
    expect(await verdictOf(register({}, makeGuest()))).toBe('signInRequired');
    expect(await verdictOf(register({ sponsorPartnerId: '7' }, await makeAccount({ partnerId: null })))).toBe(
      'partnerIdMissing',
    );
    expect(await verdictOf(register({ consent: false }))).toBe('consentMissing');
    expect(await verdictOf(register({ phone: leader.phone.replace('+7', '8') }))).toBe('ownSponsor');
    expect(await everything()).toEqual([]);
  });

  test('a key cannot take over a row of another first line', async () => {
    const key = await makeTie(person);
    expect(await verdictOf(register({ key }))).toBe('idempotencyKeyConflict');
    expect(await line()).toMatchObject([{ sponsorUid: person.uid }]);
  });
});

describe('following a request', () => {
  test('a person is linked only once support has processed it and they have confirmed', async () => {
    const id = await register();
    expect(await verdictOf(call('confirmSponsor', person, { id }))).toBe('notFound');
    const event = await decide(id, { status: 'processed' });
    expect(await line()).toMatchObject([{ status: 'registered', uid: null }]);
    for (const other of [leader, await makeAccount()])
      expect(await verdictOf(call('confirmSponsor', other, { id }))).toBe('notFound');

    await call('confirmSponsor', person, { id });
    await call('confirmSponsor', person, { id });
    await fire('followChangedRequest', event);
    await deleteRequest(id);
    expect(await line()).toMatchObject([{ status: 'joined', uid: person.uid, name: 'Маша Соколова' }]);
  });

  test.each([{ status: 'withdrawn' }, { status: 'processed', erasedAt: new Date() }])(
    '%j leaves nothing',
    async (change) => {
      await decide(await register(), change);
      expect(await everything()).toEqual([]);
    },
  );

  test('a deleted request leaves nothing, and a late event brings nothing back', async () => {
    const id = await register();
    const event = await decide(id, { status: 'processed' });
    await deleteRequest(id);
    await fire('followChangedRequest', event);
    expect(await everything()).toEqual([]);
  });

  test('a rejection shows, and a person who applies again is listed once', async () => {
    await decide(await register(), { status: 'rejected' });
    expect(await line()).toMatchObject([{ status: 'rejected' }]);
    await decide(await register(), { status: 'processed' });
    await decide(await register(), { status: 'processed' });
    expect(await line()).toMatchObject([{ status: 'registered' }]);
  });

  test('a typed sponsor ID puts no one into that partner’s first line', async () => {
    const { id } = await call(
      'submitRequest',
      makeGuest(),
      requestInput({ sponsorPartnerId: leader.partnerId }),
    );
    await decide(id, { status: 'processed' });
    expect(await everything()).toEqual([]);
  });
});

describe('a person’s one sponsor', () => {
  const standing = async (visitor, code) => (await call('openInvitation', visitor, { code })).standing;

  test('joining by an invitation counts one use, however often it is repeated', async () => {
    const { code, uses } = await makeInvitation(leader, { maxUses: 2 });
    expect(await tally([1, 2, 3].map(() => call('joinFirstLine', person, { code })))).toEqual({
      accepted: 3,
    });
    expect(await uses()).toBe(1);
    expect(await line()).toMatchObject([
      { uid: person.uid, status: 'joined', via: 'invitedPartner', invitationName: code },
    ]);
    expect([await standing(person, code), await standing(leader, code)]).toEqual(['member', 'owner']);
    expect(await verdictOf(call('joinFirstLine', leader, { code }))).toBe('ownSponsor');
  });

  test('joining confirms the row that was waiting for them', async () => {
    const id = await makeTie(leader, { phone: person.phone });
    await call('joinFirstLine', person, { code: (await makeInvitation(leader)).code });
    expect(await line()).toMatchObject([{ id, status: 'joined' }]);
  });

  test('joining with a pending request through the same invitation adds no row and no use', async () => {
    const { code, uses } = await makeInvitation(leader);
    await call('redeemInvitation', makeGuest(), requestInput({ code, phone: person.phone }));
    await call('joinFirstLine', person, { code });
    expect(await line()).toMatchObject([{ uid: person.uid, status: 'joined' }]);
    expect(await uses()).toBe(1);
  });

  test('a leader cannot join the first line of a partner two levels below', async () => {
    const secondLevelPartner = await makeAccount();
    await call('joinFirstLine', person, { code: (await makeInvitation(leader)).code });
    await call('joinFirstLine', secondLevelPartner, { code: (await makeInvitation(person)).code });
    const { code } = await makeInvitation(secondLevelPartner);
    expect(await verdictOf(call('joinFirstLine', leader, { code }))).toBe('sponsorCycle');
  });

  test('a leader cannot confirm their own first-line partner as sponsor', async () => {
    await call('joinFirstLine', person, { code: (await makeInvitation(leader)).code });
    const id = await makeTie(person, { phone: leader.phone });
    expect(await verdictOf(call('confirmSponsor', leader, { id }))).toBe('sponsorCycle');
  });

  test('of two sponsors confirmed at once, one is linked', async () => {
    const ids = [
      await makeTie(leader, { phone: person.phone }),
      await makeTie(await makeAccount(), { phone: person.phone }),
    ];
    expect(await tally(ids.map((id) => call('confirmSponsor', person, { id })))).toEqual({
      accepted: 1,
      alreadySponsored: 1,
    });
  });

  test('of two invitations joined at once, one is linked', async () => {
    const invitations = [await makeInvitation(leader), await makeInvitation(await makeAccount())];
    expect(await tally(invitations.map(({ code }) => call('joinFirstLine', person, { code })))).toEqual({
      accepted: 1,
      alreadySponsored: 1,
    });
  });

  test('a sponsor removes people from their own first line alone', async () => {
    const id = await makeTie(leader, { phone: person.phone, status: 'joined', uid: person.uid });
    await call('removeFromFirstLine', await makeAccount({ role: 'support', partnerId: leader.partnerId }), {
      id,
    });
    expect(await everything()).toHaveLength(2);
    await call('removeFromFirstLine', leader, { id });
    await call('removeFromFirstLine', leader, { id });
    expect(await everything()).toEqual([]);
  });

  test('a person removes their own link alone, and can then join another', async () => {
    const id = await makeTie(leader, { phone: person.phone, status: 'joined', uid: person.uid });
    const other = await makeAccount();
    const { code } = await makeInvitation(other);
    await call('leaveSponsor', other, { id });
    expect(await standing(person, code)).toBe('sponsored');
    expect(await verdictOf(call('joinFirstLine', person, { code }))).toBe('alreadySponsored');

    await call('leaveSponsor', person, { id });
    await call('joinFirstLine', person, { code });
    await call('leaveSponsor', person, { id });
    expect(await line()).toMatchObject([{ sponsorUid: other.uid }]);
  });

  test('a new name or ID reaches both the sponsor and the first line', async () => {
    const upward = await makeTie(leader, { phone: person.phone, status: 'joined', uid: person.uid });
    const downward = await makeTie(person);
    const change = { fullName: 'Мария Ким', partnerId: '42' };
    await fire('followProfileInFirstLine', await changed(`users/${person.uid}`, change, { uid: person.uid }));
    expect((await db().doc(`firstLine/${upward}`).get()).data()).toMatchObject({
      name: 'Мария Ким',
      nameKeys: expect.arrayContaining(['ким']),
    });
    expect((await db().doc(`sponsorships/${downward}`).get()).data()).toMatchObject({
      sponsorName: 'Мария Ким',
      sponsorPartnerId: '42',
    });
  });
});

describe('personal data', () => {
  test('a deleted account takes its invitations, its first line and its own row, and nothing else', async () => {
    await makeInvitation(person);
    await makeTie(person);
    await makeTie(leader, { phone: person.phone, status: 'joined', uid: person.uid });
    const id = await makeTie(leader);
    const { code } = await makeInvitation(leader);
    await teamKeeper.deleteAccount?.(person.uid);
    await teamKeeper.deleteAccount?.(person.uid);
    expect(await everything()).toMatchObject([{ id }, { id }]);
    expect(await allIn('invitations')).toMatchObject([{ code }]);
  });

  test('erasing a phone takes it out of every first line', async () => {
    await register();
    await makeTie(await makeAccount(), { phone: person.phone });
    const id = await makeTie(leader);
    await teamKeeper.eraseByPhone?.(person.phone);
    expect(await everything()).toMatchObject([{ id }, { id }]);
  });
});
