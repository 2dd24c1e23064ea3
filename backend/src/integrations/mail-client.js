import nodemailer from 'nodemailer';
import { DeliveryError } from './delivery-error.js';

const TIMEOUT_MS = 10_000;
// Replies to other commands concern our connection, credentials or sender, which can be fixed.
const MESSAGE_COMMANDS = ['RCPT TO', 'DATA'];
const POLICY_STATUS_PATTERN = /^\d{3}[ -]5\.7\./;

export class MailClient {
  constructor({ SMTP_URL, MAIL_FROM }) {
    this.transport = nodemailer.createTransport(
      {
        url: SMTP_URL,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      },
      { from: MAIL_FROM },
    );
  }

  /** Throws a DeliveryError unless the server accepts the mail. */
  async sendMail({ to, subject, text, html }) {
    try {
      await this.transport.sendMail({ to: { address: to }, subject, text, html });
    } catch (error) {
      const { command, responseCode, code } = error;
      throw new DeliveryError(`SMTP step ${command} failed with ${responseCode ?? code}`, {
        isPermanent: isPermanentRefusal(error),
      });
    }
  }
}

// Status 5.7.x is the relay's policy, such as "relaying denied", which the operator can fix.
function isPermanentRefusal({ command, responseCode, response }) {
  return (
    MESSAGE_COMMANDS.includes(command) &&
    responseCode >= 550 &&
    !POLICY_STATUS_PATTERN.test(response)
  );
}
