import { randomUUID } from 'node:crypto';
import { copyTerms } from '@stowhood/backend/bookings/booking-terms';
import { getPayoutDate, getPeriodEnd } from '@stowhood/domain/booking-rules';
import {
  addCalendarDays,
  getCalendarDate,
  getStartOfDay,
  toUtcDate,
} from '@stowhood/domain/calendar-dates';
import { buildQuote, computeTotalCents } from '@stowhood/domain/pricing';
import { getReviewDeadline } from '@stowhood/domain/review-rules';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { personalizeReview } from '../content/reviews.js';

const APPROVAL_DELAY_MINUTES = 25;
const END_NOTICE_DAY = 20;
const REVIEW_DAY = 31;

/** The rows that a completed one-period `rental` leaves, keyed by Prisma model in insertion order. */
export function buildRentalRows(sandbox, rental) {
  const { listing, renter, requestedAt } = rental;
  const startDate = getCalendarDate(requestedAt, listing.timeZone);
  const endDate = getPeriodEnd(startDate);
  const approvedAt = addMinutes(requestedAt, APPROVAL_DELAY_MINUTES);
  const parties = { listingId: listing.id, renterId: renter.id, hostId: listing.hostId };
  const conversationId = randomUUID();
  const booking = {
    ...parties,
    ...rental.item,
    ...copyTerms(listing, null, buildQuote(listing.monthlyPriceCents)),
    id: randomUUID(),
    conversationId,
    status: 'completed',
    closeEvent: 'end',
    closedBy: 'renter',
    startDate: toUtcDate(startDate),
    endDate: toUtcDate(endDate),
    paidThroughDate: toUtcDate(endDate),
    completedAt: getStartOfDay(addCalendarDays(endDate, 1), listing.timeZone),
    createdAt: requestedAt,
  };

  const period = { booking, startDate, approvedAt };
  const payment = chargePeriod(sandbox, renter.card, period);
  return {
    conversation: { ...parties, id: conversationId },
    conversationParticipant: [renter.id, listing.hostId].map((userId) => ({
      conversationId,
      userId,
    })),
    booking,
    bookingEvent: buildEvents(period),
    payment,
    payout: payOutPeriod(sandbox, listing.host.payoutAccount, { ...period, payment }),
    review: buildReviews(booking, rental),
  };
}

function buildEvents({ booking, approvedAt }) {
  return [
    ['request', 'renter', booking.createdAt],
    ['approve', 'host', approvedAt],
    ['activate', 'system', approvedAt],
    ['end', 'renter', addDays(booking.createdAt, END_NOTICE_DAY)],
    ['complete', 'system', booking.completedAt],
  ].map(([event, actor, createdAt]) => ({ bookingId: booking.id, event, actor, createdAt }));
}

function chargePeriod(sandbox, card, { booking, approvedAt }) {
  const id = randomUUID();
  const amountCents = computeTotalCents(booking);
  const charge = sandbox.moveMoney('charge', id, { cardId: card.providerRef, amountCents });
  return {
    id,
    amountCents,
    bookingId: booking.id,
    periodStart: booking.startDate,
    status: 'succeeded',
    attempt: 1,
    providerRef: charge.id,
    cardRef: card.providerRef,
    cardBrand: card.brand,
    cardLast4: card.last4,
    settledAt: approvedAt,
    createdAt: approvedAt,
  };
}

function payOutPeriod(sandbox, account, { booking, startDate, payment }) {
  const id = randomUUID();
  const amountCents = booking.monthlyPriceCents;
  const transfer = sandbox.moveMoney('transfer', id, {
    accountId: account.providerRef,
    amountCents,
  });
  const payoutDate = getPayoutDate(startDate);
  return {
    id,
    amountCents,
    hostId: booking.hostId,
    bookingId: booking.id,
    paymentId: payment.id,
    periodStart: booking.startDate,
    status: 'paid',
    providerRef: transfer.id,
    accountRef: account.providerRef,
    scheduledDate: toUtcDate(payoutDate),
    paidDate: toUtcDate(payoutDate),
    paidAt: getStartOfDay(payoutDate, booking.timeZone),
    createdAt: payment.createdAt,
  };
}

function buildReviews(booking, { listing, renterReview, hostReview }) {
  const { renterId, hostId, listingId } = booking;
  const createdAt = addDays(booking.createdAt, REVIEW_DAY);
  const publishedAt = hostReview ? createdAt : getReviewDeadline(booking.completedAt);
  return [
    {
      ...personalizeReview(renterReview, listing.host),
      authorId: renterId,
      subjectId: hostId,
      listingId,
    },
    hostReview && { ...hostReview, authorId: hostId, subjectId: renterId },
  ]
    .filter(Boolean)
    .map((review) => ({ ...review, bookingId: booking.id, createdAt, publishedAt }));
}
