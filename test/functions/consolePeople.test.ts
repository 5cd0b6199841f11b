import { sampleSettings } from '../../dev/settings';
import { setRole } from '../../functions/src/accounts/setRole';
import { consoleFunctions } from '../../functions/src/console';
import { findUser } from '../../functions/src/console/findPerson';
import { consoleKeeper } from '../../functions/src/console/personalData';
import { requestKeeper } from '../../functions/src/requests/personalData';
import { trainingFunctions } from '../../functions/src/training';
import { makeAgent, storeRequest } from '../support/console';
import { makeAccount, requestInput } from '../support/samples';
import { allIn, emptyDatabase, makeGuest, makeServer, tally, verdictOf } from './support/server';

const { call } = makeServer();
let agent;

beforeEach(async () => {
  await emptyDatabase();
  agent = await makeAgent();
});

test('a guest, a partner and a revoked agent with the old token can call no support function', async () => {
  const dependencies = { settings: sampleSettings } as Parameters<typeof consoleFunctions>[0];
  const names = Object.keys({ ...consoleFunctions(dependencies), ...trainingFunctions(dependencies) });
  await setRole(agent.uid, 'partner');
  const callers = [{}, makeGuest(), await makeAccount(), agent];
  expect(await tally(names.flatMap((name) => callers.map((caller) => call(name, caller, {}))))).toEqual({
    noSession: names.length,
    forbidden: names.length * 3,
  });
});

test('a request is described with its submitter, its sponsor and who decided it', async () => {
  const { uid, fullName, phone, partnerId } = await makeAccount({ email: 'anna@mail.example' });
  const { id } = await storeRequest({ kind: 'firstLine', submittedBy: uid, sponsorUid: uid });
  const partner = { fullName, phone, partnerId };
  expect(await call('describeRequest', agent, { id })).toEqual({
    submitter: partner,
    sponsor: partner,
    decision: null,
  });

  await call('decideRequest', agent, { id, verdict: 'processed' });
  expect(await call('describeRequest', agent, { id })).toMatchObject({
    decision: { agent: { fullName: agent.fullName } },
  });
});

test('a request erased by a withdrawal of consent does not name its submitter', async () => {
  const { uid } = await makeAccount();
  const { id } = await storeRequest({ submittedBy: uid });
  await requestKeeper(sampleSettings.team).withdrawConsent?.(uid);
  expect(await call('describeRequest', agent, { id })).toMatchObject({ submitter: null });
});

test('a deleted agent’s decisions stay, without their uid', async () => {
  const { id } = await storeRequest();
  await call('decideRequest', agent, { id, verdict: 'processed' });
  await consoleKeeper.deleteAccount?.(agent.uid);
  expect(await allIn('supportActions')).toMatchObject([{ agentUid: null, action: 'processed' }]);
  await expect(call('decideRequest', await makeAgent(), { id, verdict: 'processed' })).rejects.toMatchObject({
    details: { reason: 'alreadyProcessed', values: { name: 'бывший сотрудник' } },
  });
});

test('erasing a phone removes its requests, consents and account, and nobody else’s', async () => {
  const person = await makeAccount();
  const other = requestInput();
  await call('submitRequest', person, requestInput({ phone: person.phone }));
  await call('submitRequest', makeGuest(), requestInput({ phone: person.phone, kind: 'selfLink' }));
  await call('submitRequest', makeGuest(), other);

  const typed = { phone: person.phone.replace('+7', '8 ') };
  await call('eraseByPhone', agent, typed);
  expect(await allIn('registrationRequests')).toMatchObject([{ id: other.key }]);
  expect(await findUser(person.uid)).toBeNull();
  expect(await allIn('supportActions')).toMatchObject([
    { agentUid: agent.uid, action: 'erased', target: null },
  ]);
  expect(await allIn('consents')).toMatchObject([{ recordId: other.key }]);
  expect(await verdictOf(call('eraseByPhone', agent, typed))).toBe('accepted');
});

test('an agent cannot erase another', async () => {
  const { uid, phone } = await makeAgent();
  expect(await verdictOf(call('eraseByPhone', agent, { phone }))).toBe('agentsPhone');
  expect(await findUser(uid)).toMatchObject({ role: 'support' });
});

test('previewErasure names the account and the applicants stored for a phone', async () => {
  const { phone } = await makeAccount({ fullName: 'Анна Северова' });
  await storeRequest({ phone, applicantName: 'Северова Анна Петровна' });
  expect(await call('previewErasure', agent, { phone })).toEqual({
    accountName: 'Анна Северова',
    applicantNames: ['Северова Анна Петровна'],
    guestCount: 1,
  });
});

test('previewErasure is empty for an unknown phone', async () => {
  expect(await call('previewErasure', agent, { phone: '+79120000000' })).toEqual({
    accountName: null,
    applicantNames: [],
    guestCount: 0,
  });
});
