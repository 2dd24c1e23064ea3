import { Dependencies, Injectable } from '@nestjs/common';
import { getStartDateRange } from '@stowhood/domain/booking-rules';
import { getCalendarDate } from '@stowhood/domain/calendar-dates';
import { CURRENCY } from '@stowhood/domain/money';
import { buildQuote } from '@stowhood/domain/pricing';
import { PrismaService } from '../database/prisma.service.js';
import { NotFoundError, ValidationError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';

const PLAN_SELECT = { id: true, name: true, coverageCents: true, monthlyCostCents: true };

@Injectable()
@Dependencies(PrismaService, Clock)
export class QuotesService {
  constructor(prisma, clock) {
    this.prisma = prisma;
    this.clock = clock;
  }

  async listPlans() {
    const items = await this.prisma.protectionPlan.findMany({
      select: PLAN_SELECT,
      orderBy: { coverageCents: 'asc' },
    });
    return { items, nextCursor: null };
  }

  /** Resolves to null when no plan is chosen. */
  async findChosenPlan(planId) {
    if (!planId) return null;
    const plan = await this.prisma.protectionPlan.findUnique({
      where: { id: planId },
      select: PLAN_SELECT,
    });
    if (!plan) throw new ValidationError({ planId: 'That protection plan isn’t available.' });
    return plan;
  }

  async getQuote(listingId, planId) {
    const listing = await this.prisma.listing.findUnique({
      where: { id: listingId, status: { in: ['active', 'paused'] } },
      select: { monthlyPriceCents: true, timeZone: true },
    });
    if (!listing) throw new NotFoundError('space');

    const plan = await this.findChosenPlan(planId);
    return {
      ...buildQuote(listing.monthlyPriceCents, plan),
      ...getStartDateRange(getCalendarDate(this.clock.now(), listing.timeZone)),
      currency: CURRENCY,
      plan,
    };
  }
}
