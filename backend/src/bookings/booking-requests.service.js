import { Dependencies, Injectable } from '@nestjs/common';
import { getCalendarDate, toUtcDate } from '@stowhood/domain/calendar-dates';
import { buildQuote } from '@stowhood/domain/pricing';
import { BlocksService } from '../blocks/blocks.service.js';
import { buildRequestDeadlines } from '../booking-lifecycle/booking-deadlines.js';
import { BookingEventsService } from '../booking-lifecycle/booking-events.service.js';
import { LIFECYCLE_SELECT, lockParties } from '../booking-lifecycle/lock-booking.js';
import { OpenRequestsService } from '../booking-lifecycle/open-requests.service.js';
import { ThreadsService } from '../conversations/threads.service.js';
import { lockRow } from '../database/lock-row.js';
import { PrismaService } from '../database/prisma.service.js';
import { NotFoundError } from '../http/api-errors.js';
import { IdempotencyService } from '../idempotency/idempotency.service.js';
import { Clock } from '../integrations/clock.js';
import { PhotosService } from '../photos/photos.service.js';
import { BookingQueriesService } from './booking-queries.service.js';
import { copyTerms } from './booking-terms.js';
import { QuotesService } from './quotes.service.js';
import {
  assertListingIsBookable,
  assertRenterCanRequest,
  assertRequestMatchesListing,
} from './request-gates.js';

@Injectable()
@Dependencies(
  PrismaService,
  Clock,
  IdempotencyService,
  QuotesService,
  BlocksService,
  PhotosService,
  ThreadsService,
  OpenRequestsService,
  BookingEventsService,
  BookingQueriesService,
)
export class BookingRequestsService {
  constructor(
    prisma,
    clock,
    idempotency,
    quotes,
    blocks,
    photos,
    threads,
    openRequests,
    bookingEvents,
    queries,
  ) {
    this.prisma = prisma;
    this.clock = clock;
    this.idempotency = idempotency;
    this.quotes = quotes;
    this.blocks = blocks;
    this.photos = photos;
    this.threads = threads;
    this.openRequests = openRequests;
    this.bookingEvents = bookingEvents;
    this.queries = queries;
  }

  async createRequest(renterId, request, idempotencyScope) {
    const plan = await this.quotes.findChosenPlan(request.planId);
    return this.idempotency.runTransactionOnce(idempotencyScope, async (transaction) => {
      const listing = await lockListingAndParties(transaction, request.listingId, renterId);
      const quote = buildQuote(listing.monthlyPriceCents, plan);
      await this.#assertRequestIsAllowed(transaction, { renterId, request, listing, quote });

      const parties = { listingId: listing.id, renterId, hostId: listing.hostId };
      const booking = await this.#insertBooking(
        transaction,
        parties,
        request,
        copyTerms(listing, plan, quote),
      );
      await this.bookingEvents.recordEvent(transaction, booking, {
        event: 'request',
        actor: 'renter',
      });
      return this.queries.getBooking(renterId, booking.id, transaction);
    });
  }

  async #assertRequestIsAllowed(transaction, { renterId, request, listing, quote }) {
    const now = this.clock.now();
    assertListingIsBookable(listing, renterId);
    await this.blocks.assertNotBlocked(transaction, renterId, listing.hostId);
    assertRequestMatchesListing(request, listing, {
      quote,
      today: getCalendarDate(now, listing.timeZone),
    });

    // A request that the sweep has yet to expire must not count as a duplicate.
    const sameRequest = { renterId, listingId: listing.id };
    await this.openRequests.closeOpenRequests(
      transaction,
      { ...sameRequest, expiresAt: { lte: now } },
      'request_expired',
    );
    await assertRenterCanRequest(transaction, sameRequest);
  }

  async #insertBooking(transaction, parties, request, terms) {
    const now = this.clock.now();
    const { itemPhotoIds = [] } = request;
    await this.photos.attachPhotos(transaction, itemPhotoIds, {
      ownerId: parties.renterId,
      purpose: 'item',
      fieldName: 'itemPhotoIds',
    });
    const conversation = await this.threads.ensureConversation(transaction, parties);

    return transaction.booking.create({
      data: {
        ...parties,
        ...terms,
        ...buildRequestDeadlines(now),
        conversationId: conversation.id,
        status: 'requested',
        startDate: toUtcDate(request.startDate),
        itemCategory: request.itemCategory,
        itemDescription: request.itemDescription,
        itemValueCents: request.itemValueCents,
        itemLengthFt: request.itemLengthFt,
        itemWidthFt: request.itemWidthFt,
        itemHeightFt: request.itemHeightFt,
        itemAreaSqFt: request.itemAreaSqFt,
        itemPhotos: { create: itemPhotoIds.map((photoId, position) => ({ photoId, position })) },
        createdAt: now,
      },
      select: LIFECYCLE_SELECT,
    });
  }
}

async function lockListingAndParties(transaction, id, renterId) {
  const listing = await transaction.listing.findUnique({
    where: { id, status: { not: 'draft' } },
    select: { hostId: true },
  });
  if (!listing) throw new NotFoundError('space');

  await lockParties(transaction, { renterId, hostId: listing.hostId });
  await lockRow(transaction, 'Listing', id);
  return transaction.listing.findUniqueOrThrow({
    where: { id },
    include: { host: { select: { status: true } } },
  });
}
