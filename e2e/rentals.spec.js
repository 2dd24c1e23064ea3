import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import {
  createActiveBooking,
  createCompletedBooking,
  createParties,
  createRenter,
  createRequestedBooking,
} from '@stowhood/dev/fixtures/bookings.js';
import { createHost, createListing } from '@stowhood/dev/fixtures/listings.js';
import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import { findAccessibilityViolations } from './support/accessibility.js';
import {
  advanceClock,
  approveRequest,
  confirmDialog,
  pressButton,
  writeReview,
} from './support/rental-steps.js';
import { expect, test } from './support/test.js';

const buildRentalLink = (booking) => ({ path: `/rentals/${booking.id}` });

async function expectApproximateLocation(page, listing) {
  await expect(page.getByLabel('Map of the approximate location')).toBeVisible();
  await expect(page.getByText(listing.address)).toHaveCount(0);
}

test('acceptance check 4: the exact address shows only after approval and payment', async ({
  stack,
  openApp,
}) => {
  const { host, renter, listing } = await createParties(stack);
  const renterPage = await openApp(renter, { path: `/listings/${listing.id}` });
  await expectApproximateLocation(renterPage, listing);

  const { booking } = await createRequestedBooking(stack, { host, renter, listing });
  await renterPage.goto(buildRentalLink(booking).path);
  await expectApproximateLocation(renterPage, listing);

  const hostPage = await openApp(host, { path: '/rentals' });
  await hostPage.getByRole('tab', { name: 'Hosting · 1 new' }).click();
  await hostPage.getByText(listing.title).click();
  await approveRequest(hostPage);

  await expect(renterPage.getByText(listing.address)).toBeVisible();
  await expect(renterPage.getByLabel('Map of the exact location')).toBeVisible();
});

test('acceptance check 5: the renter pays $125 and the host’s payout shows $100', async ({
  stack,
  openApp,
}) => {
  const host = await createHost(stack);
  const listing = await createListing(stack, host, { monthlyPriceCents: 10_000 });
  const plan = await stack.prisma.protectionPlan.findFirst({ where: { monthlyCostCents: 1500 } });
  const { renter, booking } = await createActiveBooking(stack, { host, listing, planId: plan.id });

  const renterPage = await openApp(renter, buildRentalLink(booking));
  await expect(renterPage.getByRole('button', { name: /Paid/ })).toContainText('$125.00');
  const hostPage = await openApp(host, { path: '/earnings' });
  const payoutRow = hostPage.getByRole('button', { name: /\$100\.00/ });
  await expect(payoutRow).toContainText('Scheduled');

  await advanceClock(stack, { days: 2 });
  await expect(payoutRow).toContainText('Paid');
});

test('acceptance check 6: a request expires after 48 hours and the renter is notified', async ({
  stack,
  openApp,
}) => {
  const { renter, listing } = await createRequestedBooking(stack);

  await advanceClock(stack, { hours: 48 });

  const page = await openApp(renter, { path: '/rentals' });
  await expect(page.getByRole('button', { name: listing.title })).toContainText('Expired');
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await expect(page.getByText('Request expired')).toBeVisible();
});

test('acceptance check 7: a declined card cancels the booking and both see the reason', async ({
  stack,
  openApp,
}) => {
  const reason = 'The card was declined by the bank.';
  const renter = await createRenter(stack, { cardBehavior: 'declines' });
  const { host, booking } = await createRequestedBooking(stack, { renter });
  const hostPage = await openApp(host, buildRentalLink(booking));

  await approveRequest(hostPage);
  await expect(hostPage.getByRole('alertdialog')).toContainText(reason);
  await confirmDialog(hostPage, 'OK');

  for (const page of [hostPage, await openApp(renter, buildRentalLink(booking))]) {
    await expect(page.getByRole('heading', { name: 'Booking cancelled' })).toBeVisible();
    await expect(page.getByText(reason, { exact: true })).toBeVisible();
  }
});

test('acceptance check 11: both sides can review within 14 days', async ({ stack, openApp }) => {
  const { host, renter, booking } = await createCompletedBooking(stack);
  await advanceClock(stack, { days: 13 });

  const renterPage = await openApp(renter, buildRentalLink(booking));
  await writeReview(renterPage, 'Dry, clean and easy to reach.');
  await expect(renterPage.getByText('Only you can see this for now')).toBeVisible();
  const hostPage = await openApp(host, buildRentalLink(booking));
  await writeReview(hostPage, 'Left the garage spotless.');

  await expect(hostPage.getByText('Dry, clean and easy to reach.')).toBeVisible();
  await expect(renterPage.getByText('Left the garage spotless.')).toBeVisible();
});

test('acceptance check 11: the review button is gone on day 15', async ({ stack, openApp }) => {
  const { renter, booking } = await createCompletedBooking(stack);
  await advanceClock(stack, { days: 14 });

  const page = await openApp(renter, buildRentalLink(booking));

  await expect(page.getByText('Reviews closed on')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Write a review' })).toHaveCount(0);
});

test('a wrong clock on the phone does not expire a request', async ({ stack, openApp }) => {
  const { host, listing, booking } = await createRequestedBooking(stack);
  const page = await openApp(host, { path: '/rentals?role=host' });

  await page.clock.setSystemTime(new Date(booking.expiresAt).getTime() + 1);
  await page.getByRole('button', { name: listing.title }).click();

  await expect(page.getByRole('button', { name: 'Approve' })).toBeEnabled();
});

test('a double tap on Approve leaves its question open', async ({ stack, openApp }) => {
  const { host, booking } = await createRequestedBooking(stack);
  const page = await openApp(host, { path: `/conversations/${booking.conversationId}` });
  await page.getByText(booking.itemDescription).waitFor();

  await page.getByRole('button', { name: 'Approve' }).dblclick();
  await confirmDialog(page, 'Approve request');

  await expect(page.getByRole('region', { name: 'Booking' })).toContainText('Active');
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
});

test('the host declines a request with a reason', async ({ stack, openApp }) => {
  const { host, booking } = await createRequestedBooking(stack);
  const page = await openApp(host, buildRentalLink(booking));

  await pressButton(page, 'Decline');
  await pressButton(page, 'It won’t fit.');
  await pressButton(page, 'Decline request');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: 'Request declined' })).toBeVisible();
  await expect(page.getByText('It won’t fit.', { exact: true })).toBeVisible();
});

test('ending a rental states the move-out date first', async ({ stack, openApp }) => {
  const { renter, booking } = await createActiveBooking(stack);
  const page = await openApp(renter, buildRentalLink(booking));

  await pressButton(page, 'End rental');
  await expect(page.getByRole('alertdialog')).toContainText(
    formatCalendarDate(booking.paidThroughDate),
  );
  await confirmDialog(page, 'End rental');

  await expect(page.getByRole('heading', { name: 'Your rental is ending' })).toBeVisible();
});

test('the host confirms the renter’s move-in record', async ({ stack, openApp }) => {
  const { host, renter, booking } = await createActiveBooking(stack);
  const record = { kind: 'move_in', note: 'Twelve boxes, one dented.' };
  await requireSuccess(renter.api.post(`/bookings/${booking.id}/handovers`, record));
  const hostPage = await openApp(host, buildRentalLink(booking));

  await pressButton(hostPage, 'Confirm this record');
  await confirmDialog(hostPage, 'Yes, confirm');

  await expect(hostPage.getByText('Confirmed', { exact: true })).toBeVisible();
});

test('Rental detail has no accessibility violations', async ({ stack, openApp }) => {
  const { renter, listing, booking } = await createActiveBooking(stack);
  const page = await openApp(renter, buildRentalLink(booking));
  await expect(page.getByText(listing.address)).toBeVisible();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
