import { addCard } from '../../fixtures/payments.js';
import { RENTER_REVIEWS, SPACE_REVIEWS } from '../content/reviews.js';
import { STORED_ITEMS } from '../content/stored-items.js';
import { RentalScript } from './rental-script.js';

/** Schedules the demo host's rentals, and returns their scripts by the state that they reach. */
export function scheduleHostHistory(demo) {
  const { garage, lot, basement } = demo.hostListings;
  const { boat, boxes, camper, car, fifthWheel, furniture, motorcycle, stock, suv } = STORED_ITEMS;
  const unusedRenters = [...demo.renters];
  const createScript = (listing, item, renter = unusedRenters.shift()) =>
    new RentalScript(demo, { listing, renter, item });

  const reviewedRentals = [
    [garage, car, 148, SPACE_REVIEWS.vehicles[0]],
    [garage, furniture, 112, SPACE_REVIEWS.goods[2]],
    [garage, motorcycle, 76, SPACE_REVIEWS.vehicles[3]],
    [basement, boxes, 139, SPACE_REVIEWS.goods[4]],
    [lot, camper, 131, SPACE_REVIEWS.vehicles[9]],
  ].map(([listing, item, startDaysAgo, review], index) =>
    createScript(listing, item)
      .setDaysAgo(startDaysAgo)
      .startRental()
      .setDaysAgo(startDaysAgo - 22)
      .performAction('renter', 'end')
      .setDaysAgo(startDaysAgo - 31)
      .writeReview('renter', review)
      .writeReview('host', RENTER_REVIEWS[index % RENTER_REVIEWS.length]),
  );

  const active = createScript(lot, boat)
    .setDaysAgo(126)
    .sendMessage('renter', 'Hi Maya! Would this fit? It’s 25 ft with the trailer.', {
      hasPhoto: true,
    })
    .sendMessage('host', 'What a beauty. Yes, with 7 ft to spare.', { reaction: '🔥' })
    .startRental({ planName: 'Premium', startsInDays: 2, hasPhoto: true })
    .setDaysAgo(124)
    .recordMoveIn('Parked along the fence, wheels chocked. One old scuff on the left fender.')
    .setHoursAgo(7)
    .sendMessage('renter', 'It was windy last night. Is my cover still on?')
    .sendMessage('host', 'Just checked. One strap was loose, so I tightened it.', {
      reaction: '❤️',
    })
    .sendMessage('renter', 'You’re the best. Thank you!');

  const ending = createScript(basement, stock)
    .setDaysAgo(81)
    .startRental({ planName: 'Basic' })
    .setDaysAgo(4)
    .sendMessage('renter', 'Big news: I signed a lease on a real shop!', { reaction: '😮' })
    .performAction('renter', 'end')
    .sendMessage('host', 'Congratulations! I’ll be your first customer.');

  const pastDue = createScript(lot, camper, demo.pastDueRenter)
    .setDaysAgo(62)
    .startRental()
    .setDaysAgo(10)
    .addStep(() => addCard(demo.stack, demo.pastDueRenter, 'declines'));

  const upcoming = createScript(lot, boat)
    .setDaysAgo(3)
    .startRental({ planName: 'Standard', startsInDays: 9 });

  const completed = createScript(garage, car)
    .setDaysAgo(35)
    .startRental()
    .setDaysAgo(12)
    .performAction('renter', 'end')
    .setDaysAgo(4)
    .writeReview('renter', SPACE_REVIEWS.vehicles[4]);

  const cancelled = createScript(basement, boxes, demo.accounts.declined)
    .setDaysAgo(8)
    .sendRequest()
    // The API answers 402 and cancels the booking.
    .addStep(() => cancelled.host.api.post(`/bookings/${cancelled.booking.id}/approve`));

  const declined = createScript(lot, car)
    .setDaysAgo(17)
    .sendRequest()
    .sendMessage('renter', 'I’d also like to swap the transmission there on weekends.')
    .performAction('host', 'decline', 'Sorry, the lot is for storage only.');

  const oversized = createScript(lot, fifthWheel)
    .setHoursAgo(19)
    .sendRequest({ planName: 'Premium', startsInDays: 12, hasPhoto: true })
    .sendMessage('renter', 'We’re a little over your length. Could the hitch hang over the grass?');

  const requested = createScript(garage, suv)
    .setHoursAgo(2)
    .sendRequest({ planName: 'Premium', startsInDays: 5, hasPhoto: true })
    .sendMessage(
      'renter',
      'Hi Maya, I’m off to Lisbon for three months and would love to leave the car indoors.',
    );

  return {
    reviewed: reviewedRentals[1],
    active,
    upcoming,
    ending,
    pastDue,
    completed,
    cancelled,
    declined,
    oversized,
    requested,
  };
}
