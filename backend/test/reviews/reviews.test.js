import {
  createActiveBooking,
  createCompletedBooking,
  createParties,
  createRequestedBooking,
} from '@stowhood/dev/fixtures/bookings.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { setUpTestStack } from '../support/test-stack.js';

const stack = setUpTestStack();

const submitReview = (author, booking, review = { stars: 5, text: 'Dry and easy to reach.' }) =>
  author.api.post(`/bookings/${booking.id}/reviews`, review);
const fetchBody = async (viewer, path) => (await viewer.api.get(path)).body;

test('a running rental cannot be reviewed', async () => {
  const { renter, booking } = await createActiveBooking(stack);

  expect((await submitReview(renter, booking)).body.code).toBe('rental_not_completed');
});

describe('a completed rental', () => {
  let host, renter, listing, booking;

  beforeEach(async () => {
    ({ host, renter, listing, booking } = await createCompletedBooking(stack));
  });

  const fetchBookingReviews = (viewer) => fetchBody(viewer, `/bookings/${booking.id}/reviews`);

  test('hides the first review from the other side, from lists and from ratings', async () => {
    await submitReview(renter, booking);

    expect(await fetchBookingReviews(host)).toMatchObject({ items: [], hasHiddenReview: true });
    expect((await fetchBody(host, `/users/${host.id}/reviews`)).items).toEqual([]);
    expect((await fetchBody(host, `/listings/${listing.id}/reviews`)).items).toEqual([]);
    expect(await fetchBody(host, '/me')).toMatchObject({ rating: null, reviewCount: 0 });
  });

  test('shows a hidden review to its author', async () => {
    await submitReview(renter, booking);

    expect(await fetchBookingReviews(renter)).toMatchObject({
      items: [{ stars: 5, publishedAt: null }],
      canReview: false,
    });
  });

  test('publishes both reviews when they are submitted in parallel', async () => {
    await Promise.all([
      submitReview(renter, booking, { stars: 4 }),
      submitReview(host, booking, { stars: 2 }),
    ]);

    expect(await fetchBody(host, '/me')).toMatchObject({ rating: 4, reviewCount: 1 });
    expect(await fetchBody(renter, '/me')).toMatchObject({ rating: 2, reviewCount: 1 });
  });

  test('rates the listing by the renter’s review alone', async () => {
    await submitReview(renter, booking, { stars: 4 });
    await submitReview(host, booking, { stars: 2 });

    expect(await fetchBody(renter, `/listings/${listing.id}`)).toMatchObject({ rating: 4 });
    expect((await fetchBody(renter, `/listings/${listing.id}/reviews`)).items).toMatchObject([
      { authorId: renter.id },
    ]);
  });

  test('publishes a single review once, after 14 days', async () => {
    await submitReview(renter, booking);

    stack.clock.advanceTime({ days: 14 });
    await Promise.all([stack.runDueWork(), stack.runDueWork()]);

    expect(await fetchBody(host, '/me')).toMatchObject({ rating: 5, reviewCount: 1 });
  });

  test('accepts a review in the last second of day 14', async () => {
    stack.clock.advanceTime({ days: 14, seconds: -1 });

    expect((await submitReview(renter, booking)).status).toBe(201);
  });

  test('refuses a review on day 15', async () => {
    stack.clock.advanceTime({ days: 14 });

    expect((await submitReview(renter, booking)).body.code).toBe('review_window_closed');
  });

  test('accepts one review per author, even in parallel', async () => {
    const responses = await Promise.all([submitReview(host, booking), submitReview(host, booking)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test('is not found for a third member', async () => {
    const otherMember = await createMember(stack);

    expect((await submitReview(otherMember, booking)).status).toBe(404);
    expect((await fetchBookingReviews(otherMember)).code).toBe('not_found');
  });

  test('refuses stars that are not a whole number from 1 to 5', async () => {
    for (const stars of [0, 6, 4.5, '5', undefined]) {
      expect((await submitReview(renter, booking, { stars })).status).toBe(422);
    }
  });
});

test('a host’s reviews are paged newest first', async () => {
  const { host, listing } = await createParties(stack);
  const reviewIds = [];
  for (let index = 0; index < 11; index += 1) {
    const { renter, booking } = await createRequestedBooking(stack, { host, listing });
    stack.clock.advanceTime({ seconds: 1 });
    const now = stack.clock.now();
    const review = await stack.prisma.review.create({
      data: {
        bookingId: booking.id,
        authorId: renter.id,
        subjectId: host.id,
        stars: 5,
        text: '',
        createdAt: now,
        publishedAt: now,
      },
    });
    reviewIds.unshift(review.id);
  }

  const path = `/users/${host.id}/reviews`;
  const firstPage = await fetchBody(host, path);
  const lastPage = await fetchBody(host, `${path}?cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(reviewIds);
});
