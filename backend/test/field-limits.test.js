import { createCompletedBooking } from '@stowhood/dev/fixtures/bookings.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { setUpTestStack } from './support/test-stack.js';

const stack = setUpTestStack();

test.each([
  ['displayName', 2, 200],
  ['displayName', 1, 422],
  ['displayName', 40, 200],
  ['displayName', 41, 422],
  ['bio', 300, 200],
  ['bio', 301, 422],
])('a %s of %i characters gets a %i', async (field, length, expectedStatus) => {
  const member = await createMember(stack);

  const { status } = await member.api.patch('/me', { [field]: 'a'.repeat(length) });

  expect(status).toBe(expectedStatus);
});

test.each([
  ['1 star and not 0', { stars: 1 }, { stars: 0 }],
  ['5 stars and not 6', { stars: 5 }, { stars: 6 }],
  [
    '1,000 characters and not 1,001',
    { stars: 3, text: 'a'.repeat(1000) },
    { stars: 3, text: 'a'.repeat(1001) },
  ],
])('a review takes %s', async (_description, validReview, invalidReview) => {
  const { renter, booking } = await createCompletedBooking(stack);
  const reviewsPath = `/bookings/${booking.id}/reviews`;

  expect((await renter.api.post(reviewsPath, invalidReview)).status).toBe(422);
  expect((await renter.api.post(reviewsPath, validReview)).status).toBe(201);
});
