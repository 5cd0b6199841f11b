import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { INVITATION_LIMITS } from '@/domain/team/invitation';
import { DAY } from '@/domain/time';

import { sampleSettings } from '../../dev/settings';
import { db } from '../../functions/src/common/firebase';
import { reserveUse } from '../../functions/src/team/invitations';
import { makeAccount, requestInput } from '../support/samples';
import { makeInvitation, SPOILERS } from '../support/team';
import { allIn, emptyDatabase, makeGuest, makeServer, tally, verdictOf } from './support/server';

const { call } = makeServer();
const create = (owner, options = {}) =>
  call('createInvitation', owner, { key: randomUUID(), maxUses: 20, days: 30, ...options });
const redeem = (code, input = requestInput(), guest = makeGuest()) =>
  call('redeemInvitation', guest, { ...input, code });

let leader;
beforeEach(async () => {
  await emptyDatabase();
  leader = await makeAccount();
});

describe('createInvitation', () => {
  test('makes the code, the link and the counters itself', async () => {
    const { code, url } = await create(leader, {
      label: '  Семинар  в Казани ',
      uses: -5,
      ownerId: 'other',
      code: 'X',
    });
    expect(code).toMatch(/^[A-HJKMNP-Z2-9]{10}$/);
    expect(url).toBe(`${sampleSettings.pagesUrl}/invite/${code}`);
    const [stored] = await allIn('invitations');
    expect(stored).toMatchObject({
      id: code,
      ownerId: leader.uid,
      label: 'Семинар в Казани',
      uses: 0,
      maxUses: 20,
      revoked: false,
    });
    expect(Number(stored.expiresAt) - Number(stored.createdAt)).toBe(30 * DAY);
  });

  test('a repeated call gives the same invitation, unless that one has been revoked', async () => {
    const [first, second] = await Promise.all([
      create(leader, { key: 'once' }),
      create(leader, { key: 'once' }),
    ]);
    expect(second).toEqual(first);
    expect(await allIn('invitations')).toHaveLength(1);
    expect(await create(await makeAccount(), { key: 'once' })).not.toEqual(first);
    await db().doc(`invitations/${first.code}`).update({ revoked: true });
    expect(await create(leader, { key: 'once' })).not.toEqual(first);
  });

  test('refuses a guest, a partner with no ID and limits out of range', async () => {
    expect(await verdictOf(create(makeGuest()))).toBe('signInRequired');
    expect(await verdictOf(create(await makeAccount({ partnerId: null })))).toBe('partnerIdMissing');
    const wrong = [
      { maxUses: 0 },
      { maxUses: 501 },
      { maxUses: '20' },
      { days: 1.5 },
      { days: 366 },
      { label: 'я'.repeat(61) },
    ];
    expect(await tally(wrong.map((options) => create(leader, options)))).toEqual({
      invalidInput: wrong.length,
    });
    expect(await allIn('invitations')).toEqual([]);
  });

  test('stops at the daily limit', async () => {
    await create(leader);
    const [counter] = await allIn('counters');
    await db()
      .doc(`counters/${counter.id}`)
      .update({ count: INVITATION_LIMITS.aDay - 1 });
    expect(await verdictOf(create(leader))).toBe('accepted');
    expect(await verdictOf(create(leader))).toBe('dailyLimit');
  });
});

test('opening needs no session, takes any letter case, tells only who invites and counts nothing', async () => {
  const { code, uses } = await makeInvitation(leader, { label: 'Private' });
  expect(await call('openInvitation', {}, { code: code.toLowerCase() })).toEqual({
    sponsorName: leader.fullName,
    sponsorPartnerId: leader.partnerId,
    standing: 'free',
  });
  expect(await uses()).toBe(0);
});

describe('an invitation that is not valid', () => {
  async function expectExpired(code) {
    const calls = [
      call('openInvitation', {}, { code }),
      redeem(code),
      call('joinFirstLine', stranger, { code }),
    ];
    expect(await tally(calls)).toEqual({ invitationExpired: 3 });
    for (const name of ['registrationRequests', 'firstLine', 'consents', 'counters'])
      expect(await allIn(name)).toEqual([]);
  }
  let stranger;
  beforeEach(async () => {
    stranger = await makeAccount();
  });

  test.each(Object.entries(SPOILERS))('%s', async (_, spoiler) =>
    expectExpired((await makeInvitation(leader, spoiler)).code),
  );
  test.each(['K7MQ4XRT9W', 'K7MQ', 'a/b/c', '__proto__'])('unknown: %s', expectExpired);
  test('of a partner who has removed their ID', async () =>
    expectExpired((await makeInvitation(await makeAccount({ partnerId: null }))).code));
});

describe('redeemInvitation', () => {
  test('sets the sponsor whatever was sent, counts a use and shows the sponsor no contacts', async () => {
    const { code, uses } = await makeInvitation(leader, { label: 'Семинар' });
    const input = requestInput({
      email: 'maria@example.com',
      sponsorPartnerId: '999',
      sponsorUid: 'other',
      kind: 'firstLine',
    });
    await redeem(code, input);
    expect(await allIn('registrationRequests')).toMatchObject([
      { kind: 'register', sponsorPartnerId: leader.partnerId, sponsorUid: leader.uid, invitationId: code },
    ]);
    expect(await uses()).toBe(1);
    const line = await allIn('firstLine');
    expect(line).toMatchObject([
      {
        name: 'Мария Соколова',
        status: 'pending',
        uid: null,
        via: 'invitedRequest',
        invitationName: 'Семинар',
      },
    ]);
    expect(JSON.stringify(line)).not.toMatch(new RegExp(`${input.phone.slice(2)}|maria@`));
  });

  test('the retry of the last use succeeds and counts nothing', async () => {
    const { code, uses } = await makeInvitation(leader, { maxUses: 1 });
    const [input, guest] = [requestInput(), makeGuest()];
    const first = await redeem(code, input, guest);
    expect(await redeem(code, input, guest)).toEqual(first);
    expect(await uses()).toBe(1);
  });

  test('a refused request costs no use', async () => {
    const { code, uses } = await makeInvitation(leader);
    const { phone } = requestInput();
    await redeem(code, requestInput({ phone }));
    expect(await verdictOf(redeem(code, requestInput({ phone })))).toBe('duplicateRequest');
    expect(await verdictOf(redeem(code, requestInput({ consent: false })))).toBe('consentMissing');
    expect(await uses()).toBe(1);
    expect(await allIn('firstLine')).toHaveLength(1);
  });

  test('60 redemptions at once of a 20-use invitation store exactly 20', async () => {
    const { code, uses } = await makeInvitation(leader);
    expect(await tally(Array.from({ length: 60 }, () => redeem(code)))).toEqual({
      accepted: 20,
      invitationExpired: 40,
    });
    expect(await uses()).toBe(20);
    for (const name of ['registrationRequests', 'firstLine', 'consents'])
      expect(await allIn(name)).toHaveLength(20);
  });
});

test('separate instances, which share no queue, cannot both take the last use', async () => {
  const { code, uses } = await makeInvitation(leader, { uses: 19 });
  const take = () =>
    db().runTransaction(async (transaction) => {
      const spend = await reserveUse(transaction, code, Timestamp.now());
      spend?.();
      return spend !== null;
    });
  expect((await Promise.all([take(), take(), take()])).filter(Boolean)).toHaveLength(1);
  expect(await uses()).toBe(20);
});
