import {
  createActiveBooking,
  createCancelledBooking,
  createCompletedBooking,
  createEndingBooking,
  createExpiredBooking,
  createRenter,
  createRequestedBooking,
  fetchBooking,
} from '@stowhood/dev/fixtures/bookings.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { GARAGE_FIELDS } from '@stowhood/dev/fixtures/listings.js';
import {
  countTakenSpots,
  createHostWithListing,
  DECLINE_REASON,
  getLedgerBalances,
  listGatewayCharges,
  listGatewayRefunds,
  listGatewayTransfers,
  listNotifications,
  listNotificationTitles,
  listPayouts,
  postAction,
  runWorkAfter,
  runWorkAt,
  runWorkOnDays,
  setUpBookingStack,
} from './support.js';

const stack = setUpBookingStack();
const HIDDEN_LOCATION = { address: null, lat: null, lng: null, accessInstructions: null };

describe('approval', () => {
  describe('with a good card', () => {
    let host, renter, booking;

    beforeAll(async () => {
      ({ host, renter, booking } = await createActiveBooking(stack));
    });

    test('activates the booking for one period', () => {
      expect(booking).toMatchObject({
        status: 'active',
        paidThroughDate: '2027-02-09',
        nextChargeDate: '2027-02-10',
      });
    });

    test('charges the total', () => {
      expect(listGatewayCharges(stack, renter)).toMatchObject([{ amountCents: 11_000 }]);
    });

    test('schedules the full price for the host', async () => {
      expect(await listPayouts(host)).toMatchObject([
        { amountCents: 10_000, status: 'scheduled', scheduledDate: '2027-01-12' },
      ]);
    });
  });

  test('after the requested start date moves the start to that day', async () => {
    const { host, booking } = await createRequestedBooking(stack);
    stack.clock.advanceTime({ hours: 30 });

    expect((await postAction(host, booking, 'approve')).body.startDate).toBe('2027-01-12');
  });

  test('is refused to the renter', async () => {
    const { renter, booking } = await createRequestedBooking(stack);

    expect((await postAction(renter, booking, 'approve')).status).toBe(403);
  });

  test('works in the last millisecond of the 48 hours', async () => {
    const { host, booking } = await createRequestedBooking(stack);
    await runWorkAt(stack, '2027-01-13T14:59:59.999Z');

    expect((await postAction(host, booking, 'approve')).body.status).toBe('active');
  });

  test('is refused at 48 hours although no sweep has run', async () => {
    const { host, booking } = await createRequestedBooking(stack);
    stack.clock.advanceTime({ hours: 48 });

    expect((await postAction(host, booking, 'approve')).body.code).toBe('request_expired');
  });

  test('of the last spot declines the other requests', async () => {
    const { host, listing, renter, booking } = await createRequestedBooking(stack);

    await createActiveBooking(stack, { host, listing });

    expect(await fetchBooking(renter, booking)).toMatchObject({
      status: 'declined',
      closeReason: 'The last spot in this space was taken.',
    });
  });

  test('leaves other requests open while a spot is free', async () => {
    const space = await createHostWithListing(stack, { spotCount: 2 });
    const { renter, booking } = await createRequestedBooking(stack, space);

    await createActiveBooking(stack, space);

    expect((await fetchBooking(renter, booking)).status).toBe('requested');
  });
});

describe('a declined first charge', () => {
  let rental, response;

  beforeAll(async () => {
    rental = await createRequestedBooking(stack, {
      renter: await createRenter(stack, { cardBehavior: 'declines' }),
    });
    response = await postAction(rental.host, rental.booking, 'approve');
  });

  test('is a 402 with the gateway’s reason', () => {
    expect(response).toMatchObject({ status: 402, body: { message: DECLINE_REASON } });
  });

  test.each(['renter', 'host'])('cancels the booking and tells the %s why', async (role) => {
    const notifications = await listNotifications(stack, rental[role]);

    expect(await fetchBooking(rental[role], rental.booking)).toMatchObject({
      status: 'cancelled',
      closeReason: DECLINE_REASON,
    });
    expect(notifications.at(-1).body).toContain(DECLINE_REASON);
  });

  test('frees the spot', async () => {
    expect(await countTakenSpots(stack, rental.listing)).toBe(0);
  });
});

describe('the exact location', () => {
  test('is hidden while the request is open', async () => {
    expect((await createRequestedBooking(stack)).booking).toMatchObject(HIDDEN_LOCATION);
  });

  test('is shown while the rental is active', async () => {
    const { address, lat, lng, accessInstructions } = GARAGE_FIELDS;

    expect((await createActiveBooking(stack)).booking).toMatchObject({
      address,
      lat,
      lng,
      accessInstructions,
    });
  });

  test('is hidden again after completion', async () => {
    expect((await createCompletedBooking(stack)).booking).toMatchObject(HIDDEN_LOCATION);
  });
});

describe('an open request', () => {
  test('can be withdrawn by the renter', async () => {
    const { renter, booking } = await createRequestedBooking(stack);

    expect((await postAction(renter, booking, 'cancel')).body).toMatchObject({
      status: 'cancelled',
      closeEvent: 'withdraw',
    });
  });

  test('can be declined with a reason of at most 300 characters', async () => {
    const { host, booking } = await createRequestedBooking(stack);
    const reason = 'x'.repeat(300);

    const refused = await postAction(host, booking, 'decline', { reason: `${reason}x` });
    const accepted = await postAction(host, booking, 'decline', { reason });

    expect(refused.status).toBe(422);
    expect(accepted.body).toMatchObject({ status: 'declined', closeReason: reason });
  });

  test('reminds the host once', async () => {
    const { host } = await createRequestedBooking(stack);

    await runWorkAfter(stack, { hours: 24 });
    await runWorkAfter(stack, { hours: 1 });

    expect(await listNotificationTitles(stack, host)).toEqual([
      'New booking request',
      'A request expires soon',
    ]);
  });

  describe('that gets no answer', () => {
    let host, renter, booking;

    beforeAll(async () => {
      ({ host, renter, booking } = await createExpiredBooking(stack));
    });

    test('expires after 48 hours', () => {
      expect(booking).toMatchObject({ status: 'expired', serverTime: '2027-01-13T15:00:00.000Z' });
    });

    test('tells the renter', async () => {
      expect(await listNotificationTitles(stack, renter)).toContain('Request expired');
    });

    test('sends no reminder once it has expired', async () => {
      expect(await listNotificationTitles(stack, host)).not.toContain('A request expires soon');
    });
  });
});

describe('ending', () => {
  test('sets the end date that the booking announced', async () => {
    const { host, booking } = await createActiveBooking(stack);

    const { body } = await postAction(host, booking, 'end');

    expect(booking.endDateIfEnded).toBe('2027-02-09');
    expect(body).toMatchObject({ status: 'ending', endDate: '2027-02-09', nextChargeAt: null });
  });

  test('holds the spot until the last day is over', async () => {
    const { listing } = await createEndingBooking(stack);

    await runWorkAt(stack, '2027-02-10T05:59:59.999Z');
    expect(await countTakenSpots(stack, listing)).toBe(1);

    await runWorkAt(stack, '2027-02-10T06:00:00Z');
    expect(await countTakenSpots(stack, listing)).toBe(0);
  });

  test('stays open to a suspended renter', async () => {
    const { renter, booking } = await createActiveBooking(stack);
    await stack.prisma.user.update({ where: { id: renter.id }, data: { status: 'suspended' } });

    expect((await postAction(renter, booking, 'end')).body.status).toBe('ending');
  });
});

describe('the host’s cancellation', () => {
  test('refunds the renter in full', async () => {
    const { renter, booking } = await createCancelledBooking(stack);

    expect(booking).toMatchObject({ status: 'cancelled', payments: [{ status: 'refunded' }] });
    expect(listGatewayRefunds(stack, renter)).toMatchObject([{ amountCents: 11_000 }]);
    expect(await getLedgerBalances(stack, booking)).toEqual({});
  });

  test('gives up the payout', async () => {
    const { host, booking } = await createCancelledBooking(stack);

    await runWorkOnDays(stack, booking, [2]);

    expect(await listPayouts(host)).toEqual([]);
    expect(listGatewayTransfers(stack, host)).toEqual([]);
  });

  test('still works after the renter has ended the rental', async () => {
    const { host, booking } = await createEndingBooking(stack, { startsInDays: 1 });
    stack.clock.setTime('2027-01-12T05:59:59.999Z');

    expect((await postAction(host, booking, 'cancel')).body.status).toBe('cancelled');
  });

  test('is refused from the start date', async () => {
    const { host, booking } = await createActiveBooking(stack, { startsInDays: 1 });
    stack.clock.setTime('2027-01-12T06:00:00Z');

    expect((await postAction(host, booking, 'cancel')).body.code).toBe('rental_started');
  });

  test('is not available to the renter', async () => {
    const { renter, booking } = await createActiveBooking(stack, { startsInDays: 5 });

    expect((await postAction(renter, booking, 'cancel')).status).toBe(409);
  });
});

describe('a completed rental', () => {
  let booking;

  beforeAll(async () => {
    ({ booking } = await createCompletedBooking(stack));
  });

  test('has every step in its timeline', () => {
    expect(booking.timeline.map(({ event }) => event)).toEqual([
      'request',
      'approve',
      'activate',
      'end',
      'complete',
    ]);
  });

  test('has every lasting status in its conversation', async () => {
    const messages = await stack.prisma.message.findMany({
      where: { conversationId: booking.conversationId },
      orderBy: { sequence: 'asc' },
    });

    expect(messages.map(({ bookingStatus }) => bookingStatus)).toEqual([
      'requested',
      'active',
      'ending',
      'completed',
    ]);
  });

  test('cannot be read by a third member', async () => {
    const { api } = await createMember(stack);

    expect((await api.get(`/bookings/${booking.id}`)).status).toBe(404);
  });

  test('is not listed for a third member', async () => {
    const { api } = await createMember(stack);

    expect((await api.get(`/bookings?listingId=${booking.listingId}`)).body.items).toEqual([]);
  });

  test.each(['approve', 'decline', 'cancel', 'end', 'pay'])(
    'answers 404 to a third member’s %s',
    async (action) => {
      expect((await postAction(await createMember(stack), booking, action)).status).toBe(404);
    },
  );
});

test('the list filters by role and group', async () => {
  const { renter, booking: activeBooking } = await createActiveBooking(stack);
  const { booking: request } = await createRequestedBooking(stack, { renter });
  const listIds = async (query) =>
    (await renter.api.get(`/bookings?${query}`)).body.items.map(({ id }) => id);

  expect(await listIds('role=renter&group=active')).toEqual([activeBooking.id]);
  expect(await listIds('role=renter&group=pending')).toEqual([request.id]);
  expect(await listIds('role=host')).toEqual([]);
});

test('the reason for ending a rental reaches the renter', async () => {
  const reason = 'I need the space back.';
  const { host, renter, booking } = await createActiveBooking(stack);

  await host.api.post(`/bookings/${booking.id}/end`, { reason });

  expect((await fetchBooking(renter, booking)).closeReason).toBe(reason);
  expect((await listNotifications(stack, renter)).at(-1).body).toContain(reason);
});
