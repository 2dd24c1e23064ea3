import { once } from 'node:events';
import { callbackify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../stack/servers.js';

export async function startSmtpServer(inbox) {
  async function checkRecipient({ address }) {
    if (inbox.unknownRecipients.has(address)) throw buildSmtpError(550, '5.1.1 No such mailbox');
  }

  async function receiveMail(stream, { envelope }) {
    const { subject, text, html } = await simpleParser(stream);
    if (!inbox.isAvailable) throw buildSmtpError(451, '4.3.0 Inbox unavailable');
    for (const { address } of envelope.rcptTo) {
      inbox.addMessage({ channel: 'mail', to: address, subject, text, html });
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: callbackify(checkRecipient),
    onData: callbackify(receiveMail),
  });
  // A client that disconnects mid-message is the sender's failure, not this server's.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');

  return {
    url: `smtp://${LOOPBACK_HOST}:${listener.address().port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

function buildSmtpError(responseCode, message) {
  return Object.assign(new Error(message), { responseCode });
}
