import { Dependencies, Injectable } from '@nestjs/common';
import { isUUID } from 'class-validator';
import { findPaymentsByReceiptNumber } from '../billing/receipt-numbers.js';
import { buildPartyFilter } from '../bookings/booking-access.js';
import { BookingDetailMapper, DETAIL_INCLUDE } from '../bookings/booking-detail.mapper.js';
import { BookingMapper, SUMMARY_INCLUDE } from '../bookings/booking.mapper.js';
import { PrismaService } from '../database/prisma.service.js';
import { NotFoundError, ValidationError } from '../http/api-errors.js';
import { toPayout } from '../payouts/payout.mapper.js';
import { findCountedPage } from '../staff/find-counted-page.js';
import { UserMapper } from '../users/user.mapper.js';
import { buildListingFilter, buildMemberFilter } from './search-filters.js';

const MAX_RELATED_MATCH_COUNT = 200;

@Injectable()
@Dependencies(PrismaService, BookingMapper, BookingDetailMapper, UserMapper)
export class BookingRecordsService {
  constructor(prisma, bookingMapper, detailMapper, userMapper) {
    this.prisma = prisma;
    this.bookingMapper = bookingMapper;
    this.detailMapper = detailMapper;
    this.userMapper = userMapper;
  }

  async searchBookings({ cursor, q, view, userId }) {
    const filters = [userId && buildPartyFilter(userId), q && (await this.#buildSearchFilter(q))];
    return findCountedPage(this.prisma.booking, {
      cursor,
      where: { status: view, AND: filters.filter(Boolean) },
      include: SUMMARY_INCLUDE,
      mapRow: (booking) => this.bookingMapper.toSummary(booking, booking.hostId),
    });
  }

  /** The host's view, with both parties' payouts and without the gate code. */
  async getBooking(id) {
    const booking = await this.prisma.booking.findUnique({
      where: { id },
      include: DETAIL_INCLUDE,
    });
    if (!booking) throw new NotFoundError('booking');
    return {
      ...this.detailMapper.toDetail(booking, booking.hostId),
      renter: this.userMapper.toStaffSummary(booking.renter),
      host: this.userMapper.toStaffSummary(booking.host),
      payouts: booking.payouts.map((payout) => toPayout(payout, booking)),
      accessInstructions: null,
    };
  }

  // Matching members and listings first keeps a text index off the often updated Booking table.
  async #buildSearchFilter(text) {
    if (isUUID(text)) return { OR: [{ id: text }, { listingId: text }, buildPartyFilter(text)] };
    const payments = await findPaymentsByReceiptNumber(this.prisma, text);
    if (payments.length > 0) return { id: { in: payments.map(({ bookingId }) => bookingId) } };

    const [userIds, listingIds] = await Promise.all([
      findMatchingIds(this.prisma.user, buildMemberFilter(text)),
      findMatchingIds(this.prisma.listing, buildListingFilter(text)),
    ]);
    return { OR: [{ listingId: { in: listingIds } }, buildPartyFilter({ in: userIds })] };
  }
}

async function findMatchingIds(model, where) {
  const rows = await model.findMany({
    where,
    select: { id: true },
    take: MAX_RELATED_MATCH_COUNT + 1,
  });
  if (rows.length > MAX_RELATED_MATCH_COUNT) {
    throw new ValidationError(
      { q: 'Too many members or listings match. Type more, or use an e-mail address.' },
      'search_too_broad',
    );
  }
  return rows.map(({ id }) => id);
}
