import { Dependencies, Injectable } from '@nestjs/common';
import { BOOKING_STATUS_GROUPS } from '@stowhood/domain/booking-lifecycle';
import { findPage } from '../database/find-page.js';
import { PrismaService } from '../database/prisma.service.js';
import { buildPartyFilter, findOwnBooking } from './booking-access.js';
import { BookingDetailMapper, DETAIL_INCLUDE } from './booking-detail.mapper.js';
import { BookingMapper, SUMMARY_INCLUDE } from './booking.mapper.js';

const ROLE_COLUMNS = { renter: 'renterId', host: 'hostId' };

@Injectable()
@Dependencies(PrismaService, BookingMapper, BookingDetailMapper)
export class BookingQueriesService {
  constructor(prisma, bookingMapper, detailMapper) {
    this.prisma = prisma;
    this.bookingMapper = bookingMapper;
    this.detailMapper = detailMapper;
  }

  listBookings(userId, { role, group, listingId, conversationId, cursor }) {
    return findPage(this.prisma.booking, {
      cursor,
      where: {
        ...(role ? { [ROLE_COLUMNS[role]]: userId } : buildPartyFilter(userId)),
        ...(group && { status: { in: BOOKING_STATUS_GROUPS[group] } }),
        listingId,
        conversationId,
      },
      include: SUMMARY_INCLUDE,
      mapRow: (booking) => this.bookingMapper.toSummary(booking, userId),
    });
  }

  async getBooking(userId, bookingId, transaction = this.prisma) {
    const booking = await findOwnBooking(transaction, userId, bookingId, DETAIL_INCLUDE);
    const detail = this.detailMapper.toDetail(booking, userId);
    return {
      ...detail,
      competingRequestCount: await this.#countCompetingRequests(
        transaction,
        detail,
        booking.listing,
      ),
    };
  }

  /** For the host: the other open requests that approving this one would decline. */
  async #countCompetingRequests(transaction, { id, role, status, serverTime }, listing) {
    const isLastSpot = listing.takenSpotCount + 1 >= listing.spotCount;
    if (role !== 'host' || status !== 'requested' || !isLastSpot) return 0;
    return transaction.booking.count({
      where: { listingId: listing.id, status, id: { not: id }, expiresAt: { gt: serverTime } },
    });
  }
}
