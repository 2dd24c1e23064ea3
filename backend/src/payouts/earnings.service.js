import { Dependencies, Injectable } from '@nestjs/common';
import { fromUtcDate, getCalendarDate, toUtcDate } from '@stowhood/domain/calendar-dates';
import { monthsInYear } from 'date-fns/constants';
import { findPage } from '../database/find-page.js';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { formatEarningsCsv } from './earnings-csv.js';
import { toPayout } from './payout.mapper.js';

const PENDING_STATUSES = ['scheduled', 'failed'];
const PAYOUT_INCLUDE = { booking: { select: { listingTitle: true } } };
const GROUP_QUERIES = {
  all: { statuses: [...PENDING_STATUSES, 'paid'], sortField: 'createdAt' },
  pending: { statuses: PENDING_STATUSES, sortField: 'scheduledDate', direction: 'asc' },
  paid: { statuses: ['paid'], sortField: 'paidDate' },
};

export const PAYOUT_GROUPS = Object.keys(GROUP_QUERIES);

@Injectable()
@Dependencies(PrismaService, Clock)
export class EarningsService {
  constructor(prisma, clock) {
    this.prisma = prisma;
    this.clock = clock;
  }

  listPayouts(hostId, { group = 'all', cursor }) {
    const { statuses, ...order } = GROUP_QUERIES[group];
    return findPage(this.prisma.payout, {
      ...order,
      cursor,
      where: { hostId, status: { in: statuses } },
      include: PAYOUT_INCLUDE,
      mapRow: (payout) => toPayout(payout, payout.booking),
    });
  }

  async getSummary(hostId, requestedYear) {
    const [currentYear, paidMonths, pending] = await Promise.all([
      this.#findCurrentYear(hostId),
      this.#sumPaidMonths(hostId),
      this.prisma.payout.aggregate({
        where: { hostId, status: { in: PENDING_STATUSES } },
        _sum: { amountCents: true },
        _min: { scheduledDate: true },
      }),
    ]);
    const year = requestedYear ?? currentYear;
    const months = Array.from({ length: monthsInYear }, (_, monthIndex) => {
      const month = `${year}-${String(monthIndex + 1).padStart(2, '0')}`;
      return paidMonths.find((total) => total.month === month) ?? { month, amountCents: 0 };
    });
    const paidYears = paidMonths.map(({ month }) => Number(month.slice(0, 4)));

    return {
      year,
      years: [...new Set([currentYear, ...paidYears])].sort((first, second) => second - first),
      pendingCents: pending._sum.amountCents ?? 0,
      nextPayoutDate: fromUtcDate(pending._min.scheduledDate),
      yearCents: sumAmounts(months),
      lifetimeCents: sumAmounts(paidMonths),
      months,
    };
  }

  async exportYear(hostId, requestedYear) {
    const year = requestedYear ?? (await this.#findCurrentYear(hostId));
    const payouts = await this.prisma.payout.findMany({
      where: {
        hostId,
        paidDate: { gte: toUtcDate(`${year}-01-01`), lte: toUtcDate(`${year}-12-31`) },
      },
      include: PAYOUT_INCLUDE,
      orderBy: [{ paidDate: 'asc' }, { id: 'asc' }],
    });
    return {
      fileName: `stowhood-earnings-${year}.csv`,
      csv: formatEarningsCsv(payouts.map((payout) => toPayout(payout, payout.booking))),
    };
  }

  /** Members have no time zone, so this takes the one of their latest payout's listing. */
  async #findCurrentYear(hostId) {
    const latestPayout = await this.prisma.payout.findFirst({
      where: { hostId },
      orderBy: { createdAt: 'desc' },
      select: { booking: { select: { timeZone: true } } },
    });
    const today = getCalendarDate(this.clock.now(), latestPayout?.booking.timeZone ?? 'UTC');
    return toUtcDate(today).getUTCFullYear();
  }

  async #sumPaidMonths(hostId) {
    const rows = await this.prisma.$queryRaw`
      SELECT to_char("paidDate", 'YYYY-MM') AS month, sum("amountCents") AS "amountCents"
      FROM "Payout" WHERE "hostId" = ${hostId}::uuid AND "paidDate" IS NOT NULL
      GROUP BY month`;
    return rows.map(({ month, amountCents }) => ({ month, amountCents: Number(amountCents) }));
  }
}

function sumAmounts(rows) {
  return rows.reduce((sumCents, { amountCents }) => sumCents + amountCents, 0);
}
