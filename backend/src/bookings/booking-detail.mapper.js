import { Dependencies, Injectable } from '@nestjs/common';
import { isHoldingSpot, RUNNING_STATUSES } from '@stowhood/domain/booking-lifecycle';
import { computeUnpaidRentCents, listOpenHandoverKinds } from '@stowhood/domain/booking-rules';
import { countDaysBetween } from '@stowhood/domain/calendar-dates';
import { toReceipt } from '../billing/receipt.mapper.js';
import { getBookingRole } from '../booking-lifecycle/booking-state.js';
import { toPayout } from '../payouts/payout.mapper.js';
import { PhotoMapper } from '../photos/photo.mapper.js';
import { BookingMapper, SUMMARY_INCLUDE } from './booking.mapper.js';

const ORDERED_PHOTOS = { include: { photo: true }, orderBy: { position: 'asc' } };

export const DETAIL_INCLUDE = {
  ...SUMMARY_INCLUDE,
  itemPhotos: ORDERED_PHOTOS,
  events: { orderBy: { id: 'asc' } },
  payments: { include: { refund: true }, orderBy: [{ periodStart: 'desc' }, { attempt: 'desc' }] },
  payouts: { where: { status: { not: 'cancelled' } }, orderBy: { scheduledDate: 'desc' } },
  handovers: { include: { photos: ORDERED_PHOTOS }, orderBy: { id: 'asc' } },
};

@Injectable()
@Dependencies(BookingMapper, PhotoMapper)
export class BookingDetailMapper {
  constructor(bookingMapper, photoMapper) {
    this.bookingMapper = bookingMapper;
    this.photoMapper = photoMapper;
  }

  toDetail(booking, viewerId) {
    const summary = this.bookingMapper.toSummary(booking, viewerId);
    const ownHandovers = booking.handovers.filter(({ authorId }) => authorId === viewerId);
    const ownPayouts = booking.payouts.filter(({ hostId }) => hostId === viewerId);
    return {
      ...summary,
      ...toLocation(booking, summary.role),
      ...toUnpaidRent(summary),
      space: booking.space,
      access: booking.access,
      vehicleConditions: booking.vehicleConditions,
      houseRules: booking.houseRules,
      itemPhotos: this.#toPhotos(booking.itemPhotos),
      timeline: booking.events.map(toTimelineEntry),
      payments: booking.payments.map((payment) => toReceipt(payment, booking, summary.role)),
      payouts: ownPayouts.map((payout) => toPayout(payout, booking)),
      handovers: booking.handovers.map((handover) => this.#toHandover(handover, booking, viewerId)),
      openHandoverKinds: listOpenHandoverKinds(summary, summary.today).filter(
        (kind) => !ownHandovers.some((handover) => handover.kind === kind),
      ),
    };
  }

  #toHandover(handover, booking, viewerId) {
    return {
      id: handover.id,
      kind: handover.kind,
      authorId: handover.authorId,
      authorRole: getBookingRole(booking, handover.authorId),
      note: handover.note,
      photos: this.#toPhotos(handover.photos),
      createdAt: handover.createdAt,
      confirmedAt: handover.confirmedAt,
      canConfirm: handover.authorId !== viewerId && !handover.confirmedAt,
    };
  }

  #toPhotos(attachments) {
    return attachments.map(({ photo }) => this.photoMapper.toPhoto(photo));
  }
}

function toLocation(booking, role) {
  const { listing, status } = booking;
  const canSeeAddress = role === 'host' || isHoldingSpot(status);
  return {
    address: canSeeAddress ? booking.address : null,
    lat: canSeeAddress ? booking.lat : null,
    lng: canSeeAddress ? booking.lng : null,
    approxLat: listing.approxLat,
    approxLng: listing.approxLng,
    // Not a copy, so that a changed gate code reaches the renter.
    accessInstructions: RUNNING_STATUSES.includes(status) ? listing.accessInstructions : null,
  };
}

function toUnpaidRent({ paidThroughDate, endDate, monthlyPriceCents }) {
  const unpaidDayCount = endDate ? countDaysBetween(paidThroughDate, endDate) : 0;
  return {
    unpaidDayCount,
    unpaidRentCents: computeUnpaidRentCents(monthlyPriceCents, unpaidDayCount),
  };
}

function toTimelineEntry({ id, event, actor, reason, createdAt }) {
  return { id, event, actor, reason, createdAt };
}
