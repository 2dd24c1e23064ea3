import { NO_DEADLINES } from '@stowhood/backend/booking-lifecycle/booking-deadlines';
import { createHost, createListing } from '@stowhood/dev/fixtures/listings.js';
import { uploadPhoto } from '@stowhood/dev/fixtures/photos.js';
import { runMoneyTasks } from '@stowhood/dev/simulation/simulation-commands.js';
import { addCalendarDays, getStartOfDay } from '@stowhood/domain/calendar-dates';
import { setUpTestStack } from '../support/test-stack.js';

export const DECLINE_REASON = 'The card was declined by the bank.';

/**
 * Every test starts at 09:00 on 2027-01-11 in Chicago, with a healthy gateway and with no earlier
 * test's booking left to renew.
 */
export function setUpBookingStack() {
  const stack = setUpTestStack({ LOG_LEVEL: 'error' });
  // These tests read notifications from the database, so they skip the jobs that mail them.
  beforeAll(() => {
    stack.runDueWork = () => runMoneyTasks(stack.app);
  });
  afterEach(async () => {
    stack.clock.setTime('2027-01-11T15:00:00Z');
    stack.sandbox.resetFaults();
    await stack.prisma.booking.updateMany({ data: NO_DEADLINES });
  });
  return stack;
}

export function uploadPhotoIds(member, purpose, photoCount) {
  return Promise.all(
    Array.from({ length: photoCount }, async () => (await uploadPhoto(member, purpose)).id),
  );
}

export async function createHostWithListing(stack, overrides) {
  const host = await createHost(stack);
  return { host, listing: await createListing(stack, host, overrides) };
}

export function postAction(member, booking, action, body) {
  return member.api.post(`/bookings/${booking.id}/${action}`, body);
}

export async function runWorkAt(stack, time) {
  stack.clock.setTime(time);
  await stack.runDueWork();
}

export async function runWorkAfter(stack, duration) {
  stack.clock.advanceTime(duration);
  await stack.runDueWork();
}

/** Runs due work at the start of each day, counted from the booking's start date. */
export async function runWorkOnDays(stack, { startDate, timeZone }, dayOffsets) {
  for (const dayOffset of dayOffsets) {
    await runWorkAt(stack, getStartOfDay(addCalendarDays(startDate, dayOffset), timeZone));
  }
}

export function listNotifications(stack, member) {
  return stack.prisma.notification.findMany({
    where: { userId: member.id },
    orderBy: { id: 'asc' },
  });
}

export async function listNotificationTitles(stack, member) {
  return (await listNotifications(stack, member)).map(({ title }) => title);
}

export async function listPayouts(member) {
  return (await member.api.get('/payouts')).body.items;
}

export async function countTakenSpots(stack, listing) {
  return (await stack.prisma.listing.findUnique({ where: { id: listing.id } })).takenSpotCount;
}

/** The sandbox's successful charges of the renter's first card. */
export function listGatewayCharges(stack, renter) {
  return listSuccessfulRecords(stack, 'charges').filter(
    ({ cardId }) => cardId === renter.card.providerRef,
  );
}

export function listGatewayRefunds(stack, renter) {
  const chargeIds = listGatewayCharges(stack, renter).map(({ id }) => id);
  return listSuccessfulRecords(stack, 'refunds').filter(({ chargeId }) =>
    chargeIds.includes(chargeId),
  );
}

export function listGatewayTransfers(stack, member) {
  const accounts = stack.sandbox
    .listRecords('accounts')
    .filter(({ customerId }) => customerId === member.id);
  return listSuccessfulRecords(stack, 'transfers').filter(({ accountId }) =>
    accounts.some(({ id }) => id === accountId),
  );
}

/** The non-zero ledger balances of the booking's payments and payouts. A debit is positive. */
export async function getLedgerBalances({ prisma }, booking) {
  const where = { bookingId: booking.id };
  const sources = [
    ...(await prisma.payment.findMany({ where })),
    ...(await prisma.payout.findMany({ where })),
  ];
  const totals = await prisma.ledgerLine.groupBy({
    by: 'account',
    where: { entry: { sourceId: { in: sources.map(({ id }) => id) } } },
    _sum: { amountCents: true },
    having: { amountCents: { _sum: { not: 0 } } },
  });
  return Object.fromEntries(totals.map(({ account, _sum }) => [account, _sum.amountCents]));
}

function listSuccessfulRecords(stack, collectionName) {
  return stack.sandbox.listRecords(collectionName).filter(({ status }) => status === 'succeeded');
}
