import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import { createCompletedBooking } from '@stowhood/dev/fixtures/bookings.js';
import { fileClaim } from '@stowhood/dev/fixtures/claims.js';
import {
  openConversation,
  putReaction,
  sendMessage,
} from '@stowhood/dev/fixtures/conversations.js';
import { fileReport } from '@stowhood/dev/fixtures/reports.js';
import { setUpTestStack } from './support/test-stack.js';

/** The fields that clients rely on. A response may have more. */
const FIELDS_BY_MODEL = {
  User: 'id authSubject displayName photoUrl city bio idVerified phoneVerified rating reviewCount termsAcceptedAt status createdAt',
  Listing:
    'id hostId title description spaceType widthFt lengthFt heightFt areaSqFt monthlyPriceCents currency address lat lng approxLat approxLng accessType accessNotes allowedItems climateControlled status createdAt',
  ListingPhoto: 'id listingId url position',
  Booking:
    'id listingId renterId hostId startDate endDate itemCategory itemDescription itemValueCents planId monthlyPriceCents renterFeeCents status nextChargeAt createdAt',
  ProtectionPlan: 'id name coverageCents monthlyCostCents',
  Payment: 'id bookingId amountCents periodStart status providerRef attempt',
  Payout: 'id hostId bookingId amountCents status providerRef',
  Conversation: 'id listingId renterId hostId lastMessageAt',
  Message: 'id conversationId senderId body photoUrl clientId sentAt readAt',
  Reaction: 'messageId userId emoji createdAt',
  Review: 'id bookingId authorId subjectId stars text createdAt',
  Claim: 'id bookingId filerId kind description amountCents status',
  Report: 'id reporterId targetType targetId reason status',
};

const stack = setUpTestStack();
let resources;

beforeAll(async () => {
  const { host, renter, listing, booking } = await createCompletedBooking(stack);
  const conversation = await openConversation(renter, listing);
  const message = await sendMessage(renter, conversation, 'Thanks for the space.');
  const { reactions } = await requireSuccess(putReaction(host, message, '👍'));
  const fetchFirstItem = async (url) => (await requireSuccess(host.api.get(url))).items[0];
  resources = {
    User: await requireSuccess(renter.api.get('/me')),
    Listing: listing,
    ListingPhoto: listing.photos[0],
    Booking: booking,
    ProtectionPlan: await fetchFirstItem('/protection-plans'),
    Payment: booking.payments[0],
    Payout: await fetchFirstItem('/payouts'),
    Conversation: conversation,
    Message: message,
    Reaction: reactions[0],
    Review: await requireSuccess(renter.api.post(`/bookings/${booking.id}/reviews`, { stars: 5 })),
    Claim: await fileClaim(host, booking, { kind: 'host_guarantee' }),
    Report: await fileReport(renter, 'listing', listing),
  };
});

test.each(Object.entries(FIELDS_BY_MODEL))(
  'a %s has every field of the data model',
  (model, fields) => {
    const missingFields = fields.split(' ').filter((field) => !(field in resources[model]));

    expect(missingFields).toEqual([]);
  },
);
