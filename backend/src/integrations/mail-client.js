import nodemailer from 'nodemailer';

const TIMEOUT_MS = 10_000;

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

  async sendMail({ to, subject, text, html }) {
    await this.transport.sendMail({ to: { address: to }, subject, text, html });
  }
}
