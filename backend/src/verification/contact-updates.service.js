import { Dependencies, Injectable } from '@nestjs/common';
import { lockOwnAccount } from '../auth/lock-own-account.js';
import { isUniqueViolation, PrismaService } from '../database/prisma.service.js';
import { ConflictError } from '../http/api-errors.js';
import { LiveEventsService } from '../live/live-events.service.js';
import { UserMapper } from '../users/user.mapper.js';
import { ContactAlertsService } from './contact-alerts.service.js';
import { CONTACT_CHANNELS } from './contact-channels.js';

@Injectable()
@Dependencies(PrismaService, LiveEventsService, ContactAlertsService, UserMapper)
export class ContactUpdatesService {
  constructor(prisma, liveEvents, alerts, userMapper) {
    this.prisma = prisma;
    this.liveEvents = liveEvents;
    this.alerts = alerts;
    this.userMapper = userMapper;
  }

  /** Saves a confirmed `destination`, unless another account holds it. */
  async saveContact(userId, channel, destination) {
    try {
      const user = await this.prisma.$transaction((transaction) =>
        this.#updateUser(transaction, userId, channel, destination),
      );
      return this.userMapper.toOwnProfile(user);
    } catch (error) {
      if (!isUniqueViolation(error)) throw error;
      throw new ConflictError(
        `${channel}_taken`,
        `That ${CONTACT_CHANNELS[channel].label} belongs to another Stowhood account. Sign in with it, or use a different one.`,
      );
    }
  }

  async #updateUser(transaction, userId, channel, destination) {
    const previousUser = await lockOwnAccount(transaction, userId);

    const user = await transaction.user.update({
      where: { id: userId },
      data: { [channel]: destination, ...(channel === 'phone' && { phoneVerified: true }) },
    });
    if (previousUser[channel]) await this.alerts.announceChange(transaction, previousUser, channel);
    await this.liveEvents.publishChange(transaction, [userId], ['me', 'verification']);
    return user;
  }
}
