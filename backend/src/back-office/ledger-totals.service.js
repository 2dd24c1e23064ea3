import { Dependencies, Injectable } from '@nestjs/common';
import { addCalendarDays, getCalendarDate } from '@stowhood/domain/calendar-dates';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { Sweep } from '../jobs/job.decorators.js';

const RECENT_DAY_COUNT = 30;
const CHARGES = { kind: 'charge', account: 'gateway_balance' };

/** Reads the marketplace's money from daily totals, so that no request scans the ledger. */
@Injectable()
@Dependencies(PrismaService, Clock)
export class LedgerTotalsService {
  constructor(prisma, clock) {
    this.prisma = prisma;
    this.clock = clock;
  }

  @Sweep('ledger:update-daily-totals')
  async updateDailyTotals() {
    await this.prisma.$executeRaw`
      WITH moved AS (DELETE FROM "PendingLedgerLine" RETURNING *)
      INSERT INTO "LedgerDailyTotal" AS total (date, kind, account, "amountCents")
      SELECT date, kind, account, sum("amountCents") FROM moved GROUP BY 1, 2, 3 ORDER BY 1, 2, 3
      ON CONFLICT (date, kind, account)
        DO UPDATE SET "amountCents" = total."amountCents" + excluded."amountCents"`;
  }

  async summarizeMoney() {
    const today = getCalendarDate(this.clock.now(), 'UTC');
    const firstDate = addCalendarDays(today, 1 - RECENT_DAY_COUNT);
    const dates = Array.from({ length: RECENT_DAY_COUNT }, (_, index) =>
      addCalendarDays(firstDate, index),
    );
    const totals = await this.#readTotals(firstDate);
    const recentTotals = totals.filter(({ date }) => date !== null);

    return {
      balances: {
        gatewayCents: sumDebits(totals, { account: 'gateway_balance' }),
        payoutsOwedCents: sumCredits(totals, { account: 'payouts_payable' }),
        refundsOwedCents: sumCredits(totals, { account: 'refunds_payable' }),
      },
      recent: {
        chargedCents: sumDebits(recentTotals, CHARGES),
        paidOutCents: sumCredits(recentTotals, { kind: 'transfer', account: 'gateway_balance' }),
        feeCents: sumCredits(recentTotals, { account: 'fee_revenue' }),
        protectionCents: sumCredits(recentTotals, { account: 'protection_revenue' }),
        claimCents: sumDebits(recentTotals, { account: 'claim_expense' }),
        goodwillCents: sumDebits(recentTotals, { account: 'goodwill_expense' }),
        chargebackCents: sumDebits(recentTotals, { account: 'chargeback_expense' }),
      },
      days: dates.map((date) => ({
        date,
        chargedCents: sumDebits(recentTotals, { ...CHARGES, date }),
      })),
    };
  }

  /** Everything before `firstDate` is summed under a null date. */
  #readTotals(firstDate) {
    return this.prisma.$queryRaw`
      SELECT CASE WHEN date >= ${firstDate}::date THEN to_char(date, 'YYYY-MM-DD') END AS date,
             kind::text, account::text, sum("amountCents")::bigint AS "amountCents"
      FROM (
        SELECT date, kind, account, "amountCents" FROM "LedgerDailyTotal"
        UNION ALL
        SELECT date, kind, account, "amountCents" FROM "PendingLedgerLine"
      ) AS amounts
      GROUP BY 1, 2, 3`;
  }
}

/** The net debit of the `totals` whose fields equal those of `criteria`. */
function sumDebits(totals, criteria) {
  return totals
    .filter((total) => Object.entries(criteria).every(([field, value]) => total[field] === value))
    .reduce((sum, { amountCents }) => sum + Number(amountCents), 0);
}

function sumCredits(totals, criteria) {
  return -sumDebits(totals, criteria);
}
