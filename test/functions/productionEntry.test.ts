import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { SMTPServer } from 'smtp-server';

import { sampleSettings } from '../../dev/settings';
import { makeAgent, storeRequest } from '../support/console';
import { codeIn } from '../support/inbox';
import { envelope, freshPhone } from '../support/samples';
import { verdictOf } from './support/server';

Object.assign(globalThis, { BUILD_SETTINGS: sampleSettings });
const { default: functions } = jest.requireActual('../../functions/src/index');
const run = (name: string, data: object) =>
  functions[name].run({ data: envelope(data), rawRequest: { headers: {} } });

test('the deployed functions ask for both secrets', () => {
  const secrets = functions.sendSignInCode.__endpoint.secretEnvironmentVariables;
  expect(secrets).toEqual([{ key: 'SMS_URL' }, { key: 'SMTP_URL' }]);
});

test('with no SMS address sign-in is refused, and the log says why', async () => {
  const logError = jest.spyOn(jest.requireActual('firebase-functions/logger'), 'error').mockImplementation();
  process.env.SMS_URL = 'none';
  expect(await verdictOf(run('sendSignInCode', { phone: freshPhone() }))).toBe('smsUnavailable');
  expect(JSON.stringify(logError.mock.calls)).toContain('The secret SMS_URL is not');
});

test('the code that the operator’s gateway gets signs the person in', async () => {
  let text = '';
  const gateway = createServer(({ url = '' }, response) => {
    text = decodeURIComponent(url.split('text=')[1]);
    response.end();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  process.env.SMS_URL = `http://127.0.0.1:${(gateway.address() as AddressInfo).port}/?to={to}&text={text}`;
  const phone = freshPhone();
  await run('sendSignInCode', { phone }).finally(() => gateway.close());
  expect((await run('verifySignInCode', { phone, code: codeIn({ text }) })).user).toMatchObject({ phone });
});

test('the operator’s SMTP server gets the answer to a request', async () => {
  const recipients: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, session, done) => {
      recipients.push(...session.envelope.rcptTo.map(({ address }) => address));
      stream.resume().on('end', done);
    },
  });
  await once(smtp.server.listen(0, '127.0.0.1'), 'listening');
  process.env.SMTP_URL = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
  const { id } = await storeRequest({ email: 'maria@example.com' });
  const { uid } = await makeAgent();

  await functions.decideRequest
    .run({
      data: { id, verdict: 'processed' },
      auth: { uid, token: { role: 'support' } },
      rawRequest: { headers: {} },
    })
    .finally(() => smtp.close());

  expect(recipients).toEqual(['maria@example.com']);
});
