import { Dependencies, Injectable } from '@nestjs/common';
import { buildAppPath } from '@stowhood/domain/app-paths';
import { MailClient } from '../integrations/mail-client.js';
import { cancelJobs } from '../jobs/cancel-jobs.js';
import { enqueueJob } from '../jobs/enqueue-job.js';
import { JobHandler } from '../jobs/job.decorators.js';
import { renderMail } from '../mail/render-mail.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { SETTINGS } from '../settings/settings.js';
import { CONTACT_CHANNELS } from './contact-channels.js';

const ALERT_PREVIOUS_ADDRESS_JOB = 'verification:alert-previous-address';

/** Tells a member that a contact was replaced, so that a takeover does not go unnoticed. */
@Injectable()
@Dependencies(NotificationsService, MailClient, SETTINGS)
export class ContactAlertsService {
  constructor(notifications, mail, settings) {
    this.notifications = notifications;
    this.mail = mail;
    this.settings = settings;
  }

  async announceChange(transaction, previousUser, channel) {
    await this.notifications.notifyUser(transaction, {
      ...this.#describeChange(channel),
      userId: previousUser.id,
      topic: 'account',
      path: buildAppPath('signInSecurity'),
    });
    if (channel === 'email') {
      const { id, email } = previousUser;
      const options = { deduplicationKey: `${id}:${email}` };
      await enqueueJob(transaction, ALERT_PREVIOUS_ADDRESS_JOB, { to: email }, options);
    }
  }

  /** For account deletion: an unsent alert holds the member's previous address. */
  cancelPendingAlerts(transaction, userId) {
    return cancelJobs(transaction, ALERT_PREVIOUS_ADDRESS_JOB, userId);
  }

  @JobHandler(ALERT_PREVIOUS_ADDRESS_JOB)
  async alertPreviousAddress({ to }) {
    const { title, body } = this.#describeChange('email');
    try {
      await this.mail.sendMail({ to, ...renderMail({ subject: title, paragraphs: [body] }) });
    } catch (error) {
      // Members often change their address because its mailbox no longer exists.
      if (!error.isPermanent) throw error;
    }
  }

  #describeChange(channel) {
    const { label } = CONTACT_CHANNELS[channel];
    return {
      title: `Your ${label} was changed`,
      body: `Your Stowhood account now has a new ${label}. If that wasn’t you, write to ${this.settings.SUPPORT_EMAIL} right away.`,
    };
  }
}
