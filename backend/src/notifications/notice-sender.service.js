import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { buildAppPath } from '@stowhood/domain/app-paths';
import { OPTIONAL_TOPICS, selectDeliveryChannel } from '@stowhood/domain/notifications';
import { PrismaService } from '../database/prisma.service.js';
import { DeliveryError } from '../integrations/delivery-error.js';
import { MailClient } from '../integrations/mail-client.js';
import { SmsClient } from '../integrations/sms-client.js';
import { renderMail } from '../mail/render-mail.js';
import { SETTINGS } from '../settings/settings.js';
import { buildAppLinkUrl } from './app-link.js';
import { PreferencesService } from './preferences.service.js';

const ACTION_LABEL_BY_TOPIC = {
  messages: 'Reply in Stowhood',
  bookings: 'View booking',
  payments: 'View details',
  reviews: 'View rental',
  claims: 'View claim',
  account: 'Open Stowhood',
};

/** Sends a notice by e-mail or SMS, as the member's contact details and preferences allow. */
@Injectable()
@Dependencies(PrismaService, SETTINGS, MailClient, SmsClient, PreferencesService)
export class NoticeSenderService {
  #logger = new Logger(NoticeSenderService.name);

  constructor(prisma, settings, mail, sms, preferences) {
    this.prisma = prisma;
    this.settings = settings;
    this.mail = mail;
    this.sms = sms;
    this.preferences = preferences;
  }

  /**
   * `notice` is `{ topic, title, body, path, quotes? }`. Returns false when the send
   * must be tried again, and true when it is done or not possible.
   */
  async sendNotice(userId, notice) {
    const user = await this.prisma.user.findUniqueOrThrow({ where: { id: userId } });
    const preference = await this.preferences.getPreference(userId, notice.topic);
    const channel = selectDeliveryChannel(user, notice.topic);
    if (!channel || !preference[channel]) return true;

    try {
      if (channel === 'email') await this.#sendMail(user.email, notice);
      else await this.#sendSms(user.phone, notice);
      return true;
    } catch (error) {
      if (!(error instanceof DeliveryError)) throw error;
      this.#logger.warn(`Sending ${channel} to user ${userId} failed: ${error.message}`);
      return error.isPermanent;
    }
  }

  #sendMail(to, { topic, title, body, path, quotes }) {
    const mail = renderMail({
      subject: title,
      paragraphs: [body],
      quotes,
      action: { label: ACTION_LABEL_BY_TOPIC[topic], url: buildAppLinkUrl(this.settings, path) },
      preferencesUrl:
        OPTIONAL_TOPICS.includes(topic) &&
        buildAppLinkUrl(this.settings, buildAppPath('notificationSettings')),
    });
    return this.mail.sendMail({ to, ...mail });
  }

  async #sendSms(to, { title, body, path }) {
    if (!this.sms.canReachPhone(to)) return;
    const text = [`Stowhood: ${title}`, body, buildAppLinkUrl(this.settings, path)].join('\n');
    await this.sms.sendSms({ to, text });
  }
}
