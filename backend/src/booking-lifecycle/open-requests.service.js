import { Dependencies, Injectable } from '@nestjs/common';
import { RUNNING_STATUSES } from '@stowhood/domain/booking-lifecycle';
import { lockRow } from '../database/lock-row.js';
import { Clock } from '../integrations/clock.js';
import { isDue } from './booking-state.js';
import { TransitionsService } from './transitions.service.js';

const CLOSURES = {
  request_expired: { event: 'expire' },
  listing_full: { event: 'decline', reason: 'The last spot in this space was taken.' },
  listing_paused: { event: 'decline', reason: 'This space isn’t taking requests right now.' },
  listing_deleted: { event: 'decline', reason: 'This space is no longer listed.' },
  account_suspended: { event: 'withdraw', reason: 'One of the two accounts is unavailable.' },
  account_deleted: { event: 'withdraw', reason: 'The other member closed their account.' },
};

@Injectable()
@Dependencies(Clock, TransitionsService)
export class OpenRequestsService {
  constructor(clock, transitions) {
    this.clock = clock;
    this.transitions = transitions;
  }

  /**
   * Closes the open requests that match the Prisma filter `where`. `cause` is a key of CLOSURES.
   * The caller has locked the Listing or User row, which keeps new requests out.
   */
  async closeOpenRequests(transaction, where, cause) {
    const requests = await transaction.booking.findMany({
      where: { ...where, status: 'requested' },
      select: { id: true },
      orderBy: { id: 'asc' },
    });
    for (const { id } of requests) {
      await lockRow(transaction, 'Booking', id);
      const booking = await transaction.booking.findUniqueOrThrow({ where: { id } });
      if (booking.status !== 'requested') continue;

      const isExpired = isDue(booking.expiresAt, this.clock.now());
      const closure = CLOSURES[isExpired ? 'request_expired' : cause];
      await this.transitions.applyEvent(transaction, booking, closure);
    }
  }

  /** Counts paid spots only, since the charge of an approved booking can still fail. */
  async closeRequestsIfFull(transaction, listingId) {
    const { spotCount } = await transaction.listing.findUniqueOrThrow({
      where: { id: listingId },
      select: { spotCount: true },
    });
    const paidSpotCount = await transaction.booking.count({
      where: { listingId, status: { in: RUNNING_STATUSES } },
    });
    if (paidSpotCount >= spotCount) {
      await this.closeOpenRequests(transaction, { listingId }, 'listing_full');
    }
  }
}
