import { buildPartyFilter } from '../bookings/booking-access.js';
import { readRows, selectFields } from './read-rows.js';

const LISTING_FIELDS = `
  id status title description spaceType widthFt lengthFt heightFt areaSqFt entranceWidthFt
  entranceHeightFt spotCount monthlyPriceCents currency address lat lng approxLat approxLng locality
  timeZone accessType accessMethod accessHours accessNotes accessInstructions allowedItems
  vehicleConditions houseRules features climateControlled takedownReason rating reviewCount createdAt`;
const CLAIM_FIELDS = `
  id bookingId kind description amountCents status approvedCents decisionReason decidedAt createdAt`;
const REVIEW_FIELDS = 'bookingId authorId subjectId stars text createdAt publishedAt';
const REPORT_FIELDS = 'targetType targetId reason details status createdAt';

const LISTING_RELATIONS = { photos: { select: { photoId: true }, orderBy: { position: 'asc' } } };
const CLAIM_RELATIONS = {
  photos: { select: { photoId: true } },
  messages: { select: selectFields('kind text createdAt'), orderBy: { id: 'asc' } },
};
const CONVERSATION_RELATIONS = {
  renter: { select: selectFields('id displayName') },
  host: { select: selectFields('id displayName') },
  messages: {
    select: {
      ...selectFields('senderId body photoId bookingStatus sentAt readAt'),
      reactions: { select: selectFields('userId emoji createdAt') },
    },
    orderBy: { sequence: 'asc' },
  },
};

/** Leaves out unpublished reviews of the member, others' claims and reports, and report outcomes. */
export async function readMarketplaceRecords(prisma, userId) {
  return {
    listings: await readRows(prisma.listing, { hostId: userId }, LISTING_FIELDS, LISTING_RELATIONS),
    conversations: await readRows(
      prisma.conversation,
      { ...buildPartyFilter(userId), lastMessageAt: { not: null } },
      'id listingId',
      CONVERSATION_RELATIONS,
    ),
    writtenReviews: await readRows(prisma.review, { authorId: userId }, REVIEW_FIELDS),
    receivedReviews: await readRows(
      prisma.review,
      { subjectId: userId, publishedAt: { not: null } },
      REVIEW_FIELDS,
    ),
    claims: await readRows(prisma.claim, { filerId: userId }, CLAIM_FIELDS, CLAIM_RELATIONS),
    reports: await readRows(prisma.report, { reporterId: userId }, REPORT_FIELDS),
  };
}
