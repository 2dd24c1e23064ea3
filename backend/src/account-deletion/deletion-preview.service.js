import { Dependencies, Injectable } from '@nestjs/common';
import { BookingMapper, SUMMARY_INCLUDE } from '../bookings/booking.mapper.js';
import { PrismaService } from '../database/prisma.service.js';
import { buildPartyFilter } from '../bookings/booking-access.js';
import { findBlockingRentals } from './find-blocking-rentals.js';
import { readSettlement } from './read-settlement.js';

@Injectable()
@Dependencies(PrismaService, BookingMapper)
export class DeletionPreviewService {
  constructor(prisma, bookingMapper) {
    this.prisma = prisma;
    this.bookingMapper = bookingMapper;
  }

  async getPreview(userId) {
    const { booking, listing } = this.prisma;
    const rentals = await findBlockingRentals(this.prisma, userId, SUMMARY_INCLUDE);
    return {
      blockingRentals: rentals.map((rental) => this.bookingMapper.toSummary(rental, userId)),
      listingCount: await listing.count({ where: { hostId: userId, status: { not: 'deleted' } } }),
      openRequestCount: await booking.count({
        where: { ...buildPartyFilter(userId), status: 'requested' },
      }),
      ...(await readSettlement(this.prisma, userId)),
    };
  }
}
