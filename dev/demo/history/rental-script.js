import { addMinutes } from 'date-fns/addMinutes';
import { requireSuccess } from '../../fixtures/api-client.js';
import { buildBookingRequest, performBookingAction } from '../../fixtures/bookings.js';
import { fileClaim } from '../../fixtures/claims.js';
import {
  markRead,
  openConversation,
  putReaction,
  sendMessage,
} from '../../fixtures/conversations.js';
import { uploadPhoto } from '../../fixtures/photos.js';
import { createRandom } from '../../scenes/engine/random.js';
import { renderItemPhoto } from '../../scenes/render-item-photo.js';
import { personalizeReview } from '../content/reviews.js';

const OTHER_ROLES = { host: 'renter', renter: 'host' };

/**
 * Schedules what one renter and one host do about one listing, as calls to the real API. Each step
 * follows the previous one by a few minutes, until `setDaysAgo` or `setHoursAgo` moves the script.
 */
export class RentalScript {
  #stack;
  #timeline;
  #random;
  #time;
  #renderedPhotos = {};

  /** Each is set once the step that creates it has run. */
  booking;
  claim;
  conversation;
  lastMessage;

  constructor({ stack, timeline }, { listing, renter, item }) {
    this.#stack = stack;
    this.#timeline = timeline;
    this.#random = createRandom(listing.address + renter.email);
    Object.assign(this, { listing, renter, item, host: listing.host });
  }

  setDaysAgo(dayCount) {
    this.#time = this.#timeline.getTimeDaysAgo(dayCount, this.#random.float(9, 19));
    return this;
  }

  setHoursAgo(hourCount) {
    this.#time = this.#timeline.getTimeHoursAgo(hourCount);
    return this;
  }

  addStep(action) {
    this.#timeline.scheduleAction(this.#time, action);
    this.#time = addMinutes(this.#time, this.#random.integer(1, 6));
    return this;
  }

  sendRequest({ planName, startsInDays = 0, hasPhoto = false } = {}) {
    return this.addStep(async () => {
      const plans = this.#stack.prisma.protectionPlan;
      const plan = planName && (await plans.findUniqueOrThrow({ where: { name: planName } }));
      const request = await buildBookingRequest(this.renter, this.listing, {
        ...this.item,
        startsInDays,
        planId: plan?.id,
        itemPhotoIds: hasPhoto ? [await this.#uploadPhoto('renter', 'item')] : [],
      });
      this.booking = await requireSuccess(this.renter.api.post('/bookings', request));
    });
  }

  /** `action` is approve, decline, cancel or end. */
  performAction(role, action, reason) {
    return this.addStep(() => performBookingAction(this[role], this.booking, action, { reason }));
  }

  startRental(requestOptions) {
    return this.sendRequest(requestOptions).performAction('host', 'approve');
  }

  /** `reaction` is the other side's emoji. */
  sendMessage(role, body, { reaction, hasPhoto = false } = {}) {
    return this.addStep(async () => {
      this.conversation ??= await openConversation(this.renter, this.listing);
      const photoId = hasPhoto ? await this.#uploadPhoto(role, 'message') : undefined;
      this.lastMessage = await sendMessage(this[role], this.conversation, body, { photoId });
      await markRead(this[role], this.conversation, this.lastMessage.sequence);
      if (reaction) {
        await requireSuccess(putReaction(this[OTHER_ROLES[role]], this.lastMessage, reaction));
      }
    });
  }

  /** The renter records the move-in with a photo, and the host confirms it. */
  recordMoveIn(note) {
    const getPath = () => `/bookings/${this.booking.id}/handovers`;
    return this.addStep(async () => {
      const photoIds = [await this.#uploadPhoto('renter', 'handover')];
      await requireSuccess(this.renter.api.post(getPath(), { kind: 'move_in', note, photoIds }));
    }).addStep(async () => {
      const where = { bookingId: this.booking.id };
      const { id } = await this.#stack.prisma.handover.findFirstOrThrow({ where });
      await requireSuccess(this.host.api.post(`${getPath()}/${id}/confirm`));
    });
  }

  writeReview(role, template) {
    const review = personalizeReview(template, this.host);
    return this.addStep(() =>
      requireSuccess(this[role].api.post(`/bookings/${this.booking.id}/reviews`, review)),
    );
  }

  /** `photoSubject` is an `itemCategory` of `renderItemPhoto`. */
  fileClaim(role, { photoSubject, ...fields }) {
    return this.addStep(async () => {
      const photoIds = photoSubject ? [await this.#uploadPhoto(role, 'claim', photoSubject)] : [];
      this.claim = await fileClaim(this[role], this.booking, { ...fields, photoIds });
    });
  }

  async #uploadPhoto(role, purpose, itemCategory = this.item.itemCategory) {
    const seed = this.renter.displayName;
    this.#renderedPhotos[itemCategory] ??= await renderItemPhoto({ itemCategory, seed });
    const photo = await uploadPhoto(this[role], purpose, this.#renderedPhotos[itemCategory]);
    return photo.id;
  }
}
