import { sampleSettings } from '../../dev/settings';
import { db } from '../../functions/src/common/firebase';
import { officeKeeper } from '../../functions/src/offices/personalData';
import { envelope, makeAccount, requestInput } from '../support/samples';
import { allIn, emptyDatabase, makeGuest, makeServer, tally, verdictOf } from './support/server';

const { call } = makeServer();
const pin = { lat: 55.79, lng: 49.12 };
const office = { name: 'Офис на Баумана', type: 'office', address: 'Казань, ул. Баумана, 44', pin };
const centre = { ...office, id: 'one', type: 'regional', countryCode: 'RU', phone: null, hours: null };
const submit = (visitor, overrides = {}) =>
  call('submitOffice', visitor, { ...office, ...envelope(), ...overrides });

let agent;
const approve = (id: string, by = agent) => call('decideOffice', by, { id, verdict: 'approved', note: null });

beforeEach(async () => {
  await emptyDatabase();
  agent = await makeAccount({ role: 'support' });
});

test('an office is stored once, as pending, with its consent, and is not public', async () => {
  const guest = makeGuest();
  const sent = {
    ...envelope(),
    status: 'approved',
    name: '  Офис  на Баумана ',
    pin: { ...pin, name: 'Другое' },
  };
  const [{ id }] = await Promise.all([submit(guest, sent), submit(guest, sent)]);
  expect(await allIn('officeSubmissions')).toMatchObject([
    { id, name: office.name, ...pin, countryCode: 'RU', status: 'pending', submittedBy: guest.uid },
  ]);
  expect(await allIn('consents')).toMatchObject([{ subject: guest.uid, purpose: 'office', recordId: id }]);
  expect(await allIn('centres')).toEqual([]);
});

test.each([
  [{ consent: false }, 'consentMissing'],
  [{ type: 'regional' }, 'invalidInput'],
  [{ pin: null }, 'invalidInput'],
  [{ pin: { lat: 91, lng: 0 } }, 'invalidInput'],
  [{ pin: { lat: '55', lng: '49' } }, 'invalidInput'],
  [{ address: 'я'.repeat(251) }, 'invalidInput'],
])('refuses %j', async (change, reason) => {
  expect(await verdictOf(submit(makeGuest(), change))).toBe(reason);
  expect(await allIn('officeSubmissions')).toEqual([]);
});

test('offices and requests share a guest’s five a day', async () => {
  const guest = makeGuest();
  for (let sent = 0; sent < 4; sent += 1) await call('submitRequest', guest, requestInput());
  expect([await verdictOf(submit(guest)), await verdictOf(submit(guest))]).toEqual([
    'accepted',
    'dailyLimit',
  ]);
});

test('approval publishes the corrected office once, with no trace of its submitter or device', async () => {
  const { id } = await submit(makeGuest());
  await call('editOffice', agent, { ...centre, id, countryCode: 'DE', phone: '030 23125000' });
  await approve(id);
  await approve(id);
  const [{ centreId }] = await allIn('officeSubmissions');
  expect(centreId).not.toBe(id);
  expect(await allIn('centres')).toEqual([
    {
      id: centreId,
      name: office.name,
      type: 'regional',
      address: office.address,
      countryCode: 'DE',
      ...pin,
      phone: '+493023125000',
      hours: null,
      status: 'approved',
      updatedAt: expect.any(Number),
    },
  ]);
  expect(await verdictOf(call('editOffice', agent, { ...centre, id }))).toBe('officeClosed');
});

test('two agents approving at once make one centre', async () => {
  const { id } = await submit(makeGuest());
  const other = await makeAccount({ role: 'support' });
  expect(await tally([approve(id), approve(id, other)])).toEqual({ accepted: 1, alreadyApproved: 1 });
  expect(await allIn('centres')).toHaveLength(1);
});

test('a rejection needs a note, and neither a rejected nor a withdrawn office is published', async () => {
  const [rejected, withdrawn] = [await submit(makeGuest()), await submit(makeGuest())];
  const reject = (note: string) =>
    verdictOf(call('decideOffice', agent, { id: rejected.id, verdict: 'rejected', note }));
  expect([await reject(' '), await reject('Уже есть')]).toEqual(['invalidInput', 'accepted']);
  await db().doc(`officeSubmissions/${withdrawn.id}`).update({ status: 'withdrawn' });
  expect(await tally([approve(rejected.id), approve(withdrawn.id)])).toEqual({
    alreadyRejected: 1,
    alreadyWithdrawn: 1,
  });
  expect(await allIn('centres')).toEqual([]);
});

test.each(['editOffice', 'decideOffice', 'saveCentre', 'removeCentre'])(
  '%s is for support alone',
  async (name) => {
    const partner = await makeAccount();
    const callers = [makeGuest(), partner, { ...partner, role: 'support' }];
    expect(
      await tally(callers.map((caller) => call(name, caller, { ...centre, verdict: 'approved' }))),
    ).toEqual({ forbidden: 3 });
  },
);

test('each change to a centre is recorded once, and removal leaves only a marker', async () => {
  for (const [name, input] of [
    ['saveCentre', centre],
    ['saveCentre', { ...centre, hours: '10–19' }],
    ['removeCentre', centre],
  ] as const) {
    await call(name, agent, input);
    await call(name, agent, input);
  }
  expect(await allIn('centres')).toEqual([{ id: 'one', status: 'removed', updatedAt: expect.any(Number) }]);
  expect((await allIn('supportActions')).map(({ action }) => action).sort()).toEqual([
    'added',
    'edited',
    'removed',
  ]);
  expect(await verdictOf(call('saveCentre', agent, centre))).toBe('centreRemoved');
  expect(await verdictOf(call('removeCentre', agent, { id: 'other' }))).toBe('notFound');
});

test('offices follow a guest into their account, are erased with their consent, and leave the centre standing', async () => {
  const keeper = officeKeeper(sampleSettings.team);
  const guest = makeGuest();
  await approve((await submit(guest, { key: 'a' })).id);
  await submit(guest, { key: 'b' });
  await keeper.moveToAccount(guest.uid, 'account');
  await keeper.withdrawConsent('account');
  const erased = {
    submittedBy: 'account',
    name: '',
    address: '',
    lat: 0,
    lng: 0,
    deviceId: '',
    centreId: null,
  };
  expect(await allIn('officeSubmissions')).toMatchObject([
    { ...erased, status: 'approved' },
    { ...erased, status: 'withdrawn' },
  ]);
  await keeper.deleteAccount('account');
  expect(await allIn('officeSubmissions')).toEqual([]);
  expect(await allIn('centres')).toMatchObject([{ name: office.name }]);
});
