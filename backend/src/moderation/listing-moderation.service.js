import { Dependencies, Injectable } from '@nestjs/common';
import { buildAppPath } from '@stowhood/domain/app-paths';
import { OpenRequestsService } from '../booking-lifecycle/open-requests.service.js';
import { lockRow } from '../database/lock-row.js';
import { ConflictError, NotFoundError } from '../http/api-errors.js';
import { LiveEventsService } from '../live/live-events.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { SETTINGS } from '../settings/settings.js';
import { AuditLogService } from '../staff/audit-log.service.js';

/** Each method takes a `decision`, which is `{ staffId, reason }`. The host sees the reason. */
@Injectable()
@Dependencies(
  OpenRequestsService,
  AuditLogService,
  NotificationsService,
  LiveEventsService,
  SETTINGS,
)
export class ListingModerationService {
  constructor(openRequests, auditLog, notifications, liveEvents, settings) {
    this.openRequests = openRequests;
    this.auditLog = auditLog;
    this.notifications = notifications;
    this.liveEvents = liveEvents;
    this.settings = settings;
  }

  /** Also applies to a deleted listing, so that deleting it first does not allow relisting. */
  async takeDownListing(transaction, listingId, decision) {
    const listing = await lockPublishedListing(transaction, listingId);
    if (listing.takedownReason)
      throw new ConflictError('listing_taken_down', 'This listing is already taken down.');

    await this.#applyDecision(transaction, listing, {
      changes: {
        status: listing.status === 'deleted' ? 'deleted' : 'paused',
        takedownReason: decision.reason,
        takedownLat: listing.approxLat,
        takedownLng: listing.approxLng,
      },
      auditEntry: { ...decision, action: 'take_down_listing' },
      title: `We took down “${listing.title}”`,
      body: `Reason: ${decision.reason}\nRentals that are under way go on. To appeal, write to ${this.settings.SUPPORT_EMAIL}.`,
    });
    await this.openRequests.closeOpenRequests(transaction, { listingId }, 'listing_deleted');
  }

  /** Leaves the listing paused, so that its host's publishing runs the usual checks. */
  async restoreListing(transaction, listingId, decision) {
    const listing = await lockPublishedListing(transaction, listingId);
    if (!listing.takedownReason)
      throw new ConflictError('listing_not_taken_down', 'This listing isn’t taken down.');

    await this.#applyDecision(transaction, listing, {
      changes: { takedownReason: null, takedownLat: null, takedownLng: null },
      auditEntry: { ...decision, action: 'restore_listing' },
      title: `You can list “${listing.title}” again`,
      body: `We lifted the takedown. Reason: ${decision.reason}`,
    });
  }

  async #applyDecision(transaction, { id, hostId }, { changes, auditEntry, title, body }) {
    await transaction.listing.update({ where: { id }, data: changes });
    await this.auditLog.recordEntry(transaction, { ...auditEntry, targetId: id, userId: hostId });
    await this.notifications.notifyUser(transaction, {
      userId: hostId,
      topic: 'account',
      title,
      body,
      path: buildAppPath('myListings'),
    });
    await this.liveEvents.publishChange(transaction, [hostId], ['listings']);
  }
}

async function lockPublishedListing(transaction, id) {
  await lockRow(transaction, 'Listing', id);
  const listing = await transaction.listing.findUnique({ where: { id } });
  if (!listing) throw new NotFoundError('listing');
  if (listing.status === 'draft')
    throw new ConflictError('listing_not_published', 'This listing has never been published.');
  return listing;
}
