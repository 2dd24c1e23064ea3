import { readFile } from 'node:fs/promises';
import { createActiveBooking, createPastDueBooking } from '@stowhood/dev/fixtures/bookings.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { addPayoutAccount } from '@stowhood/dev/fixtures/payments.js';
import {
  advanceClock,
  completeHostedSetup,
  confirmDialog,
  pressButton,
} from './support/rental-steps.js';
import { expect, test } from './support/test.js';

test('a renter whose renewal failed adds a card and pays at once', async ({ stack, openApp }) => {
  const { renter, booking } = await createPastDueBooking(stack);
  const page = await openApp(renter, { path: `/rentals/${booking.id}` });

  await pressButton(page, 'Change card');
  await completeHostedSetup(page, () => pressButton(page, 'Add a card'), 'Pays once');
  await expect(page.getByRole('button', { name: 'Mastercard ending in 4444' })).toContainText(
    'Default',
  );
  await pressButton(page, 'Back');
  await pressButton(page, 'Pay now');
  await confirmDialog(page, 'Charge my card');

  await expect(page.getByRole('heading', { name: 'The space is yours' })).toBeVisible();
});

test('changing the payout account asks for a fresh code first', async ({ stack, openApp }) => {
  const host = await createMember(stack);
  await addPayoutAccount(stack, host, 'declines');
  const page = await openApp(host, { path: '/earnings' });

  await pressButton(page, 'Change payout account');
  const codeInput = page.getByRole('dialog').getByRole('textbox');
  await expect(codeInput).toBeAttached();
  const code = stack.inbox.findLatestCode(host.email);
  await completeHostedSetup(page, () => codeInput.fill(code), 'Receives payouts');

  await expect(page.getByText('Lakeshore Savings', { exact: true })).toBeVisible();
});

test('a host exports the year’s payouts as CSV', async ({ stack, openApp }) => {
  const { host, listing } = await createActiveBooking(stack);
  await advanceClock(stack, { days: 2 });
  const page = await openApp(host, { path: '/earnings' });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /as CSV/),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain(listing.title);
});
