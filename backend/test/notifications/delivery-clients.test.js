import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { inspect } from 'node:util';
import { findFreeAddress, LOOPBACK_HOST, startHttpServer } from '@stowhood/dev/stack/servers.js';
import { MailClient } from '../../src/integrations/mail-client.js';
import { SmsClient } from '../../src/integrations/sms-client.js';

const EMAIL = 'maya@example.com';
const END_OF_DATA = '.';

/** Resolves to the error of a mail whose SMTP line that starts with `command` gets `reply`. */
async function sendRefusedMail(command, reply) {
  const server = createServer((socket) => {
    socket.write('220 Ready\r\n');
    createInterface(socket).on('line', (line) => {
      if (line.startsWith(command)) socket.end(`${reply}\r\n`);
      else if (line === 'DATA') socket.write('354 Continue\r\n');
      else if (/^(EHLO|MAIL|RCPT) /.test(line)) socket.write('250 OK\r\n');
    });
  }).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');

  const SMTP_URL = `smtp://${LOOPBACK_HOST}:${server.address().port}`;
  const client = new MailClient({ SMTP_URL, MAIL_FROM: 'hello@stowhood.example' });
  const error = await captureError(client.sendMail({ to: EMAIL, subject: 'Hello', text: 'Hello' }));
  await once(server.close(), 'close');
  return error;
}

function sendSms(gatewayUrl) {
  const client = new SmsClient({ SMS_URL_TEMPLATE: `${gatewayUrl}?to={to}&text={text}` });
  return client.sendSms({ to: '+13125550142', text: 'Hello' });
}

function captureError(promise) {
  return promise.catch((error) => error);
}

describe('MailClient', () => {
  test.each([
    ['RCPT TO', '550 5.1.1 No such user', true],
    ['RCPT TO', '553 Mailbox name not allowed', true],
    ['RCPT TO', '550 No such user on 10.5.7.1', true],
    [END_OF_DATA, '554 5.6.0 Message rejected', true],
    ['RCPT TO', '450 4.2.0 Greylisted', false],
    ['RCPT TO', '530 Authentication required', false],
    ['RCPT TO', '554 5.7.1 Relay access denied', false],
    ['MAIL FROM', '550 5.1.0 Sender rejected', false],
  ])('"%s" answered by "%s" has isPermanent %s', async (command, reply, isPermanent) => {
    expect(await sendRefusedMail(command, reply)).toMatchObject({ isPermanent });
  });

  test('keeps the recipient out of its error', async () => {
    const error = await sendRefusedMail('RCPT TO', `550 5.1.1 <${EMAIL}> is unknown`);

    expect(error.message).toBe('SMTP step RCPT TO failed with 550');
    expect(inspect(error)).not.toContain(EMAIL);
  });
});

describe('SmsClient', () => {
  test.each([
    [400, true],
    [422, true],
    [401, false],
    [404, false],
    [429, false],
    [503, false],
  ])('status %i has isPermanent %s', async (status, isPermanent) => {
    const gateway = await startHttpServer((_request, response) => response.writeHead(status).end());

    const error = await captureError(sendSms(gateway.url));
    await gateway.stop();

    expect(error).toMatchObject({ isPermanent });
  });

  test('a refused connection is temporary', async () => {
    const { url } = await findFreeAddress();

    await expect(sendSms(url)).rejects.toMatchObject({ isPermanent: false });
  });
});
