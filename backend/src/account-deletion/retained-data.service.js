import { Dependencies, Injectable } from '@nestjs/common';
import { addCalendarDays, getCalendarDate, toUtcDate } from '@stowhood/domain/calendar-dates';
import { CLAIM_WINDOW_DAYS } from '@stowhood/domain/claim-rules';
import { addHours } from 'date-fns/addHours';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { HOURLY, Sweep } from '../jobs/job.decorators.js';
import { buildPartyFilter } from '../bookings/booking-access.js';
import { sumOwedCents } from './sum-owed-cents.js';

const RECHECK_INTERVAL_HOURS = 24;

// A date that is over in this time zone (UTC−12) is over in every listing's.
const LATEST_TIME_ZONE = 'Etc/GMT+12';

/** A deleted account keeps its evidence photos for claims, and its payout account for money owed. */
@Injectable()
@Dependencies(PrismaService, Clock, DeadlinesService)
export class RetainedDataService {
  constructor(prisma, clock, deadlines) {
    this.prisma = prisma;
    this.clock = clock;
    this.deadlines = deadlines;
  }

  @Sweep('accounts:erase-retained-data', HOURLY)
  eraseDueData() {
    return this.deadlines.processDueRows(this.prisma.user, 'retentionCheckAt', (userId) =>
      this.prisma.$transaction((transaction) => this.eraseUnneededData(transaction, userId)),
    );
  }

  /** Erases what is no longer needed, and schedules another check while anything is retained. */
  async eraseUnneededData(transaction, userId) {
    const now = this.clock.now();
    const claimableBookingIds = await findClaimableBookingIds(transaction, userId, now);
    const onClaimableBooking = { bookingId: { in: claimableBookingIds } };
    await transaction.photo.updateMany({
      where: {
        ownerId: userId,
        purpose: { in: ['item', 'handover', 'claim'] },
        itemPhotos: { none: onClaimableBooking },
        handoverPhotos: { none: { handover: onClaimableBooking } },
        claimPhotos: { none: { claim: onClaimableBooking } },
      },
      data: { deleteAfter: now },
    });

    // Claims are read before payouts, so a claim approved in between is seen as one or the other.
    const isSettled =
      claimableBookingIds.length === 0 && (await sumOwedCents(transaction, userId)) === 0;
    if (isSettled) {
      await transaction.payoutAccount.deleteMany({ where: { userId } });
      await transaction.notification.deleteMany({ where: { userId } });
    }
    await transaction.user.update({
      where: { id: userId },
      data: { retentionCheckAt: isSettled ? null : addHours(now, RECHECK_INTERVAL_HOURS) },
    });
  }
}

/** The bookings on which either party's claim is open or can still be filed. */
async function findClaimableBookingIds(transaction, userId, now) {
  const today = getCalendarDate(now, LATEST_TIME_ZONE);
  const earliestEndDate = toUtcDate(addCalendarDays(today, -CLAIM_WINDOW_DAYS));
  const isClaimable = {
    OR: [{ endDate: { gte: earliestEndDate } }, { claims: { some: { decidedAt: null } } }],
  };
  const bookings = await transaction.booking.findMany({
    where: { AND: [buildPartyFilter(userId), isClaimable] },
    select: { id: true },
  });
  return bookings.map(({ id }) => id);
}
