import { createActiveBooking, createRequestedBooking } from '@stowhood/dev/fixtures/bookings.js';
import {
  advanceClock,
  approveRequest,
  confirmDialog,
  pressButton,
} from './support/rental-steps.js';
import { expect, test } from './support/test.js';

test('a renter without a connection sees the address of a rental they never opened', async ({
  stack,
  openApp,
}) => {
  const { renter, listing, booking } = await createActiveBooking(stack);
  const page = await openApp(renter, { path: '/account' });
  await Promise.all([
    page.waitForEvent('requestfinished', (request) => request.url().endsWith(booking.id)),
    page.getByRole('tab', { name: 'Rentals' }).click(),
  ]);

  await page.context().setOffline(true);
  await page.getByRole('button', { name: listing.title }).click();

  await expect(page.getByText('Offline').filter({ visible: true })).toBeVisible();
  await expect(page.getByText(listing.address)).toBeVisible();
});

test('an approval that fails offline is sent again on request', async ({ stack, openApp }) => {
  const { host, booking } = await createRequestedBooking(stack);
  const page = await openApp(host, { path: `/rentals/${booking.id}` });
  await page.getByRole('button', { name: 'Approve' }).waitFor();
  await page.context().setOffline(true);
  await approveRequest(page);
  await expect(page.getByRole('alertdialog')).toContainText('No connection');

  await page.context().setOffline(false);
  await confirmDialog(page, 'Try again');

  await expect(page.getByRole('button', { name: 'End rental' })).toBeVisible();
});

test('a move-in record that fails offline keeps its note', async ({ stack, openApp }) => {
  const note = 'Twelve boxes, one dented.';
  const { renter, booking } = await createActiveBooking(stack);
  const page = await openApp(renter, { path: `/rentals/${booking.id}` });
  await pressButton(page, 'Record move-in');
  await page.getByLabel('Note').fill(note);
  await page.context().setOffline(true);
  await pressButton(page, 'Save record');
  await page.getByRole('button', { name: 'Try again' }).waitFor();

  await page.context().setOffline(false);
  await pressButton(page, 'Try again');

  await expect(page.getByText('Not confirmed')).toBeVisible();
  await expect(page.getByText(note)).toBeVisible();
});

test('a year of earnings that fails offline leaves the other years reachable', async ({
  stack,
  openApp,
}) => {
  const { host } = await createActiveBooking(stack);
  await advanceClock(stack, { days: 2 });
  await stack.prisma.payout.updateMany({
    where: { hostId: host.id },
    data: { paidDate: new Date('2020-06-01') },
  });
  const page = await openApp(host, { path: '/earnings' });
  await page.getByRole('radio', { name: '2020' }).waitFor();
  await page.context().setOffline(true);

  await page.getByRole('radio', { name: '2020' }).click();
  await expect(page.getByRole('button', { name: /as CSV/ })).toHaveCount(0);
  await page.getByRole('radio', { checked: false }).click();

  await expect(page.getByRole('button', { name: /as CSV/ })).toBeVisible();
});
