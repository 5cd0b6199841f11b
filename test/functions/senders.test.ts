import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { httpSms } from '../../functions/src/delivery/httpSms';
import { smtpMail } from '../../functions/src/delivery/smtpMail';

const SHORT_TIMEOUT_MS = 100;

async function listen(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

describe('SMS through an address template', () => {
  const sms = { to: '+79123456789', text: '123456 — код &to=1 #{to} $& 100%\nЗвено' };
  const requests: IncomingMessage[] = [];
  const gateway = createServer((request, response) => {
    requests.unshift(request);
    if (request.url?.startsWith('/drop')) request.destroy();
    else if (!request.url?.startsWith('/silent'))
      response.writeHead(Number(request.url?.slice(1, 4)), { location: '/200' }).end();
  });
  let host: string;
  beforeAll(async () => void (host = await listen(gateway)));
  afterAll(() => gateway.close().closeAllConnections());

  test('the gateway gets the number and the text exactly, and the login as a header', async () => {
    await httpSms(() => `http://team%40mail:k%3Ay@${host}/200?key=secret&to={to}&msg={text}\n`)(sms);
    const [{ url, headers }] = requests;
    expect([...new URL(`http://${host}${url}`).searchParams]).toEqual([
      ['key', 'secret'],
      ['to', sms.to],
      ['msg', sms.text],
    ]);
    expect(headers.authorization).toBe(`Basic ${btoa('team@mail:k:y')}`);
  });

  test.each([
    ['503', /^The SMS gateway answered 503$/, undefined],
    ['302', /^The SMS gateway answered 302$/, undefined],
    ['drop', /^The SMS gateway is unreachable \(\w+\)$/, undefined],
    ['silent', /^The SMS gateway did not respond within 100 ms$/, SHORT_TIMEOUT_MS],
  ])('/%s fails with a reason that holds no key or code', async (path, reason, timeoutMs) => {
    await expect(
      httpSms(() => `http://${host}/${path}?key=secret&to={to}&msg={text}`, timeoutMs)(sms),
    ).rejects.toThrow(reason);
  });

  test.each(['', 'none', 'HOST/200?to={to}&msg={text}', 'http://HOST/200?to={to}'])(
    '"%s" names the secret',
    async (template) => {
      await expect(httpSms(() => template.replace('HOST', host))(sms)).rejects.toThrow(
        'The secret SMS_URL is not',
      );
    },
  );
});

describe('mail through an SMTP address', () => {
  const mail = {
    to: 'maria@example.com',
    subject: 'Заявка\r\nBcc: other@example.com',
    text: '<b>Мария</b>\n.\nГотово',
  };
  const received: object[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, done) => {
      if (username !== 'silent')
        done(password === 'p@ss' ? null : new Error('Wrong password'), { user: username });
    },
    onData: async (stream, { envelope }, done) => {
      const { from, subject, text, html } = await simpleParser(stream);
      received.push({
        from: from.text,
        to: envelope.rcptTo.map(({ address }) => address),
        subject,
        text: text.trim(),
        html,
      });
      done();
    },
  });
  let host: string;
  beforeAll(async () => void (host = await listen(smtp.server)));
  afterAll(() => new Promise((closed) => smtp.close(closed)));
  const send = (address: string, timeoutMs?: number) =>
    smtpMail(() => address, 'support@team.example', timeoutMs)(mail);

  test('one recipient gets it, and what was typed stays text', async () => {
    await send(`smtp://team:p%40ss@${host}`);
    expect(received).toEqual([
      {
        from: 'support@team.example',
        to: [mail.to],
        subject: 'Заявка Bcc: other@example.com',
        text: mail.text,
        html: false,
      },
    ]);
  });

  test('a refused login, silence and a missing address each fail with their reason', async () => {
    await expect(send(`smtp://team:wrong@${host}`)).rejects.toThrow('Wrong password');
    await expect(send(`smtp://silent:p%40ss@${host}`, SHORT_TIMEOUT_MS)).rejects.toMatchObject({
      code: 'ETIMEDOUT',
    });
    await expect(send('none')).rejects.toThrow('The secret SMTP_URL is not');
  });
});
