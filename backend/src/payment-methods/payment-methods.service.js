import { Dependencies, Injectable } from '@nestjs/common';
import { lockRow } from '../database/lock-row.js';
import { PrismaService } from '../database/prisma.service.js';
import { ConflictError, NotFoundError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { GatewayClient } from '../integrations/gateway-client.js';
import { enqueueJob } from '../jobs/enqueue-job.js';
import { JobHandler } from '../jobs/job.decorators.js';
import { LiveEventsService } from '../live/live-events.service.js';
import { toCardResponse } from './payment-method.mapper.js';

const DELETE_CARD_JOB = 'payment-methods:delete-card';
const MAX_CARD_COUNT = 10;
const STATUSES_WITH_FUTURE_CHARGES = ['requested', 'approved', 'active'];
const NEWEST_FIRST = [{ createdAt: 'desc' }, { id: 'desc' }];

/** A member with cards has exactly one default. Every write holds the lock on their User row. */
@Injectable()
@Dependencies(PrismaService, Clock, GatewayClient, LiveEventsService)
export class PaymentMethodsService {
  constructor(prisma, clock, gateway, liveEvents) {
    this.prisma = prisma;
    this.clock = clock;
    this.gateway = gateway;
    this.liveEvents = liveEvents;
  }

  async listCards(userId) {
    const cards = await findCards(this.prisma, userId);
    return { items: cards.map((card) => toCardResponse(card, this.clock.now())), nextCursor: null };
  }

  async assertBelowCardLimit(userId) {
    if ((await this.prisma.paymentMethod.count({ where: { userId } })) >= MAX_CARD_COUNT) {
      throw new ConflictError(
        'too_many_cards',
        `You can save up to ${MAX_CARD_COUNT} cards. Remove one to add another.`,
      );
    }
  }

  /** Saves the gateway's `card` as the default. The caller holds the lock on the User row. */
  async saveCard(transaction, userId, { id, brand, last4, expiryMonth, expiryYear }) {
    const card = await transaction.paymentMethod.create({
      data: {
        userId,
        providerRef: id,
        brand,
        last4,
        expiryMonth,
        expiryYear,
        isDefault: false,
        createdAt: this.clock.now(),
      },
    });
    await this.#markDefault(transaction, card);
  }

  async selectDefaultCard(userId, cardId) {
    await this.prisma.$transaction(async (transaction) => {
      await this.#markDefault(transaction, await lockOwnCard(transaction, userId, cardId));
    });
    return this.listCards(userId);
  }

  async removeCard(userId, cardId) {
    await this.prisma.$transaction(async (transaction) => {
      const card = await lockOwnCard(transaction, userId, cardId);
      await this.#deleteCard(transaction, card);

      const [newestCard] = await findCards(transaction, userId);
      if (!newestCard) await assertNoFutureCharges(transaction, userId);
      else if (card.isDefault) await this.#markDefault(transaction, newestCard);
    });
    return this.listCards(userId);
  }

  /** For account deletion. The caller holds the lock on the User row. */
  async removeAllCards(transaction, userId) {
    for (const card of await findCards(transaction, userId)) {
      await this.#deleteCard(transaction, card);
    }
  }

  enqueueCardDeletion(transaction, cardRef) {
    return enqueueJob(transaction, DELETE_CARD_JOB, { cardRef });
  }

  @JobHandler(DELETE_CARD_JOB)
  async deleteGatewayCard({ cardRef }) {
    await this.gateway.deleteCard(cardRef);
  }

  async #markDefault(transaction, { id, userId }) {
    await transaction.paymentMethod.updateMany({ where: { userId }, data: { isDefault: false } });
    await transaction.paymentMethod.update({ where: { id }, data: { isDefault: true } });
    await this.liveEvents.publishChange(transaction, [userId], ['paymentMethods']);
  }

  async #deleteCard(transaction, { id, userId, providerRef }) {
    await transaction.paymentMethod.delete({ where: { id } });
    await this.enqueueCardDeletion(transaction, providerRef);
    await this.liveEvents.publishChange(transaction, [userId], ['paymentMethods']);
  }
}

function findCards(database, userId) {
  return database.paymentMethod.findMany({ where: { userId }, orderBy: NEWEST_FIRST });
}

async function lockOwnCard(transaction, userId, id) {
  await lockRow(transaction, 'User', userId);
  const card = await transaction.paymentMethod.findUnique({ where: { id, userId } });
  if (!card) throw new NotFoundError('card');
  return card;
}

async function assertNoFutureCharges(transaction, renterId) {
  const booking = await transaction.booking.findFirst({
    where: { renterId, status: { in: STATUSES_WITH_FUTURE_CHARGES } },
    select: { listingTitle: true },
  });
  if (booking) {
    throw new ConflictError(
      'card_in_use',
      `This is your only card, and it pays for “${booking.listingTitle}”. Add another card before you remove it.`,
    );
  }
}
