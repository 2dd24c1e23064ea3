import { buildCase, buildChildId, buildCycle, IS_SAMPLE_ROW, ROW_ID } from './row-expressions.js';

export const IS_REQUESTED = 'n % 200 = 102';
const IS_COMPLETED = 'n % 4 = 0';
const IS_ENDING = 'n % 1000 = 202';
const HAS_END_DATE = `${IS_COMPLETED} OR ${IS_ENDING}`;
const STATUS = `CASE WHEN ${IS_COMPLETED} THEN 'completed' WHEN ${IS_ENDING} THEN 'ending'
                     WHEN ${IS_REQUESTED} THEN 'requested' ELSE 'active' END`;

/** Every second listing has a booking. Half of them are completed and reviewed by both parties. */
export function defineBookingTables({ records, createdAt, tomorrow, hostId, renterId }) {
  const attachedPhoto = { photoId: buildChildId(1), position: 0 };
  return {
    Booking: {
      step: 2,
      templateId: records.activeBooking.id,
      columns: {
        id: ROW_ID,
        listingId: ROW_ID,
        conversationId: ROW_ID,
        hostId,
        renterId,
        status: STATUS,
        endDate: buildCase(HAS_END_DATE, 'template."paidThroughDate"'),
        completedAt: buildCase(IS_COMPLETED, createdAt),
        completesAt: buildCase(IS_ENDING, tomorrow),
        expiresAt: buildCase(IS_REQUESTED, tomorrow),
        nextChargeAt: buildCase(`${STATUS} = 'active'`, 'template."nextChargeAt"'),
        renewalNoticeAt: buildCase(`${STATUS} = 'active'`, 'template."renewalNoticeAt"'),
        createdAt,
      },
    },
    BookingEvent: {
      step: 2,
      rowCount: 3,
      columns: {
        bookingId: ROW_ID,
        event: buildCycle(['request', 'approve', 'activate'], 'k'),
        actor: buildCycle(['renter', 'host', 'system'], 'k'),
        createdAt,
      },
    },
    BookingItemPhoto: { step: 8, columns: { bookingId: ROW_ID, ...attachedPhoto } },
    Handover: {
      step: 8,
      templateId: records.handover.id,
      columns: { id: ROW_ID, bookingId: ROW_ID, authorId: hostId, createdAt },
    },
    HandoverPhoto: { step: 8, columns: { handoverId: ROW_ID, ...attachedPhoto } },
    Review: {
      step: 4,
      rowCount: 2,
      columns: {
        id: buildChildId(),
        bookingId: ROW_ID,
        authorId: buildCase('k = 0', renterId, hostId),
        subjectId: buildCase('k = 0', hostId, renterId),
        listingId: buildCase(
          'k = 0',
          buildCase(IS_SAMPLE_ROW, `'${records.requestedListing.id}'`, ROW_ID),
        ),
        stars: 5,
        text: `'Easy to deal with, and just as described.'`,
        createdAt,
        publishedAt: createdAt,
      },
    },
  };
}
