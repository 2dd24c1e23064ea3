import { requireSuccess } from '../../fixtures/api-client.js';
import { RENTER_REVIEWS, SPACE_REVIEWS } from '../content/reviews.js';
import { STORED_ITEMS } from '../content/stored-items.js';
import { RentalScript } from './rental-script.js';

/** Schedules the demo renter's rentals, and returns their scripts by the state that they reach. */
export function scheduleRenterHistory(demo) {
  const { accounts, hostListings, nearbyListings, timeline } = demo;
  const { renter } = accounts;
  const { boxes, car, furniture, motorcycle } = STORED_ITEMS;
  const createScript = (listing, item) => new RentalScript(demo, { listing, renter, item });

  const { room, shed, tallGarage, warehouse } = nearbyListings;
  for (const [index, { id }] of [
    warehouse,
    room,
    tallGarage,
    shed,
    hostListings.garage,
  ].entries()) {
    timeline.scheduleAction(timeline.getTimeDaysAgo(9 - index, 20), () =>
      requireSuccess(renter.api.put(`/saved-spaces/${id}`)),
    );
  }

  const active = createScript(hostListings.basement, furniture)
    .setDaysAgo(72)
    .sendMessage(
      'renter',
      'Hi Maya! I’m moving to a smaller place. Would all of this get down your stairs?',
      { hasPhoto: true },
    )
    .sendMessage('host', 'Easily. It’s a straight run, and we’ve had a bigger sofa down there.', {
      reaction: '👍',
    })
    .startRental({ planName: 'Standard', startsInDays: 2, hasPhoto: true })
    .setDaysAgo(70)
    .recordMoveIn('Everything is wrapped and on pallets. The dresser has a scratch on top.')
    .setDaysAgo(2)
    .sendMessage(
      'renter',
      'Could I come by this week for the lamp? The new place is darker than I thought.',
    )
    .sendMessage('host', 'This one? It’s right at the front.', { hasPhoto: true, reaction: '❤️' })
    .sendMessage('renter', 'That’s it. I promise not to leave three more boxes in its place.', {
      reaction: '😂',
    })
    .setHoursAgo(1)
    .sendMessage('host', 'I’ve put it by the door for you. Come whenever you like!');

  const reviewed = createScript(room, furniture)
    .setDaysAgo(135)
    .startRental({ planName: 'Basic' })
    .setDaysAgo(88)
    .performAction('renter', 'end')
    .setDaysAgo(73)
    .writeReview('renter', SPACE_REVIEWS.goods[1])
    .writeReview('host', RENTER_REVIEWS[1]);

  const completed = createScript(nearbyListings.basement, boxes)
    .setDaysAgo(34)
    .startRental({ planName: 'Basic' })
    .recordMoveIn('Ten boxes, all dry and taped shut.')
    .setDaysAgo(11)
    .sendMessage(
      'host',
      'Our water heater leaked overnight and reached your boxes. I’m so sorry.',
      { reaction: '😢' },
    )
    .sendMessage('renter', 'Thanks for telling me right away. I’ll come and take a look.')
    .performAction('renter', 'end');

  const ending = createScript(nearbyListings.parking, car)
    .setDaysAgo(49)
    .startRental()
    .setDaysAgo(5)
    .performAction('renter', 'end')
    .sendMessage('host', 'Lucky you! Just leave the tag in my mailbox.', { reaction: '👍' });

  const cancelled = createScript(nearbyListings.closet, boxes)
    .setDaysAgo(41)
    .startRental({ startsInDays: 10 })
    .setDaysAgo(38)
    .sendMessage(
      'renter',
      'I have more boxes than I thought and need a bigger space. Could you cancel?',
    )
    .performAction('host', 'cancel', 'Cancelled at the renter’s request.');

  const declined = createScript(nearbyListings.driveway, car)
    .setDaysAgo(52)
    .sendRequest()
    .performAction('host', 'decline', 'We’re having the driveway repaved that month.');

  const expired = createScript(shed, boxes).setDaysAgo(45).sendRequest({ startsInDays: 3 });

  const requested = createScript(nearbyListings.garage, motorcycle)
    .setHoursAgo(5)
    .sendRequest({ planName: 'Basic', startsInDays: 7 })
    .sendMessage('renter', 'Hello! It’s only a motorcycle, and I’d visit about once a month.');

  return { active, reviewed, completed, ending, cancelled, declined, expired, requested };
}
