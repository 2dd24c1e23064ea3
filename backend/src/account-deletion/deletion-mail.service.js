import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { MailClient } from '../integrations/mail-client.js';
import { renderMail } from '../mail/render-mail.js';
import { SETTINGS } from '../settings/settings.js';

@Injectable()
@Dependencies(MailClient, SETTINGS)
export class DeletionMailService {
  #logger = new Logger(DeletionMailService.name);

  constructor(mail, settings) {
    this.mail = mail;
    this.settings = settings;
  }

  /** Makes one attempt, because a queued job would keep the erased address in the database. */
  async sendConfirmation(to) {
    const mail = renderMail({
      subject: 'Your Stowhood account is deleted',
      paragraphs: [
        'We’ve erased your profile, contact details, listings, cards and ID photos. Anything we still owe you goes to your payout account.',
        `This is our last e-mail. If you didn’t ask for this, write to ${this.settings.SUPPORT_EMAIL} right away.`,
      ],
    });
    try {
      await this.mail.sendMail({ to, ...mail });
    } catch (error) {
      this.#logger.warn(`Sending a deletion confirmation failed: ${error.message}`);
    }
  }
}
