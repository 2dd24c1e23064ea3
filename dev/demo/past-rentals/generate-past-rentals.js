import { createRandom } from '../../scenes/engine/random.js';
import { RENTER_REVIEWS, SPACE_REVIEWS } from '../content/reviews.js';
import { STORED_ITEMS } from '../content/stored-items.js';

const REVIEW_COUNTS = [0, 0, 0, 1, 1, 1, 2, 2, 3, 6];
// Far enough apart that one spot serves them all, and old enough that every review is published.
const START_DAYS_AGO = [48, 96, 144, 192, 240, 288];
const MAX_START_JITTER_DAYS = 16;
const REVIEWS_PER_RENTER = 2;

/** Returns `{ listing, renter, item, requestedAt, renterReview, hostReview? }` for each rental. */
export function generatePastRentals({ otherListings, renters, timeline }) {
  const random = createRandom('past rentals');
  const rentals = otherListings.flatMap((listing) =>
    START_DAYS_AGO.slice(0, random.pick(REVIEW_COUNTS)).map((daysAgo) => {
      const jitterDays = random.integer(0, MAX_START_JITTER_DAYS);
      return {
        listing,
        requestedAt: timeline.getTimeDaysAgo(daysAgo + jitterDays, random.float(9, 19)),
      };
    }),
  );

  return rentals.map((rental, index) => {
    const isForGoods = rental.listing.allowedItems.includes('boxes');
    const rentalsOfRenter = Math.floor(index / renters.length);
    return {
      ...rental,
      renter: getItemAtWrappedIndex(renters, index),
      item: isForGoods ? STORED_ITEMS.boxes : STORED_ITEMS.car,
      renterReview: getItemAtWrappedIndex(
        isForGoods ? SPACE_REVIEWS.goods : SPACE_REVIEWS.vehicles,
        index,
      ),
      hostReview:
        rentalsOfRenter < REVIEWS_PER_RENTER && getItemAtWrappedIndex(RENTER_REVIEWS, index),
    };
  });
}

function getItemAtWrappedIndex(values, index) {
  return values[index % values.length];
}
