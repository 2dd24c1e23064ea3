import { Dependencies, Injectable } from '@nestjs/common';
import { buildAppPath } from '@stowhood/domain/app-paths';
import { IDENTITY_IMAGE_RETENTION_DAYS } from '@stowhood/domain/identity';
import { addHours } from 'date-fns/addHours';
import { Clock } from '../integrations/clock.js';
import { LiveEventsService } from '../live/live-events.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { describeRejection } from './describe-rejection.js';

/** Records the outcome of a check that the caller has locked, and tells its member. */
@Injectable()
@Dependencies(Clock, NotificationsService, LiveEventsService)
export class IdentityDecisionsService {
  constructor(clock, notifications, liveEvents) {
    this.clock = clock;
    this.notifications = notifications;
    this.liveEvents = liveEvents;
  }

  async verifyCheck(transaction, check) {
    await transaction.user.update({ where: { id: check.userId }, data: { idVerified: true } });
    await this.#closeCheck(transaction, check, { status: 'verified' });
    await this.#announceDecision(transaction, check, {
      title: 'Your ID is verified',
      body: 'The badge now shows on your profile. Pick up where you left off.',
    });
  }

  /** `rejection` is `{ rejectionReason, rejectionNote? }`. */
  async rejectCheck(transaction, check, rejection) {
    await this.#closeCheck(transaction, check, { status: 'rejected', ...rejection });
    await this.#announceDecision(transaction, check, {
      title: 'We couldn’t verify your ID',
      body: describeRejection(rejection),
    });
  }

  async #closeCheck(transaction, { id }, outcome) {
    const decidedAt = this.clock.now();
    const deleteImagesAt = addHours(decidedAt, IDENTITY_IMAGE_RETENTION_DAYS * 24);
    await transaction.identityCheck.update({
      where: { id },
      data: { ...outcome, decidedAt, deleteImagesAt },
    });
  }

  async #announceDecision(transaction, { userId }, text) {
    const notification = { ...text, userId, topic: 'account', path: buildAppPath('verification') };
    await this.notifications.notifyUser(transaction, notification);
    await this.liveEvents.publishChange(transaction, [userId], ['me', 'users', 'verification']);
  }
}
