import { Dependencies, Injectable } from '@nestjs/common';
import { computeEndDate, getCurrentPeriodEnd } from '@stowhood/domain/booking-rules';
import { fromUtcDate, getCalendarDate, getLaterDate } from '@stowhood/domain/calendar-dates';
import { computeTotalCents } from '@stowhood/domain/pricing';
import { computeBookingState, getBookingRole } from '../booking-lifecycle/booking-state.js';
import { Clock } from '../integrations/clock.js';
import { PhotoMapper } from '../photos/photo.mapper.js';
import { USER_SUMMARY_SELECT } from '../users/summary-select.js';
import { UserMapper } from '../users/user.mapper.js';

export const SUMMARY_INCLUDE = {
  renter: { select: USER_SUMMARY_SELECT },
  host: { select: USER_SUMMARY_SELECT },
  listing: {
    select: {
      id: true,
      locality: true,
      approxLat: true,
      approxLng: true,
      accessInstructions: true,
      spotCount: true,
      takenSpotCount: true,
      photos: { where: { position: 0 }, include: { photo: true } },
    },
  },
  reviews: { select: { authorId: true } },
};

@Injectable()
@Dependencies(Clock, UserMapper, PhotoMapper)
export class BookingMapper {
  constructor(clock, userMapper, photoMapper) {
    this.clock = clock;
    this.userMapper = userMapper;
    this.photoMapper = photoMapper;
  }

  toSummary(booking, viewerId) {
    const serverTime = this.clock.now();
    const state = computeBookingState(booking, serverTime);
    return {
      id: booking.id,
      listingId: booking.listingId,
      renterId: booking.renterId,
      hostId: booking.hostId,
      conversationId: booking.conversationId,
      role: getBookingRole(booking, viewerId),
      serverTime,
      ...state,
      ...toDates(booking),
      ...toActionEffects(booking, state),
      ...toItem(booking),
      ...toPrice(booking),
      listing: this.#toListing(booking),
      renter: this.userMapper.toSummary(booking.renter),
      host: this.userMapper.toSummary(booking.host),
      paymentFailureReason: booking.paymentFailureReason,
      closeEvent: booking.closeEvent,
      closedBy: booking.closedBy,
      closeReason: booking.closeReason,
      hasReviewed: booking.reviews.some(({ authorId }) => authorId === viewerId),
    };
  }

  #toListing({ listing, listingTitle, space }) {
    const [cover] = listing.photos;
    return {
      id: listing.id,
      title: listingTitle,
      locality: listing.locality,
      spaceType: space.spaceType,
      coverPhoto: cover ? this.photoMapper.toPhoto(cover.photo) : null,
    };
  }
}

function toDates(booking) {
  const { nextChargeAt, timeZone } = booking;
  return {
    timeZone,
    startDate: fromUtcDate(booking.startDate),
    endDate: fromUtcDate(booking.endDate),
    paidThroughDate: fromUtcDate(booking.paidThroughDate),
    nextChargeAt,
    nextChargeDate: nextChargeAt && getCalendarDate(nextChargeAt, timeZone),
    expiresAt: booking.expiresAt,
    completedAt: booking.completedAt,
    createdAt: booking.createdAt,
  };
}

/** The dates that approving or ending would set today, for the app to state beforehand. */
function toActionEffects(booking, { status, today, isPastDue, isChargePending }) {
  const startDate = fromUtcDate(booking.startDate);
  const isUnpaid = isPastDue || isChargePending;
  const endDate = isUnpaid
    ? computeEndDate(fromUtcDate(booking.paidThroughDate), today)
    : getCurrentPeriodEnd(startDate, today);
  return {
    startDateIfApproved: status === 'requested' ? getLaterDate(startDate, today) : null,
    endDateIfEnded: status === 'active' ? endDate : null,
  };
}

function toItem(booking) {
  return {
    itemCategory: booking.itemCategory,
    itemDescription: booking.itemDescription,
    itemValueCents: booking.itemValueCents,
    itemLengthFt: booking.itemLengthFt,
    itemWidthFt: booking.itemWidthFt,
    itemHeightFt: booking.itemHeightFt,
    itemAreaSqFt: booking.itemAreaSqFt,
  };
}

function toPrice(booking) {
  return {
    monthlyPriceCents: booking.monthlyPriceCents,
    renterFeeCents: booking.renterFeeCents,
    planId: booking.planId,
    planName: booking.planName,
    planCostCents: booking.planCostCents,
    planCoverageCents: booking.planCoverageCents,
    totalCents: computeTotalCents(booking),
  };
}
