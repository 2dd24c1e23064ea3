import { readFile } from 'node:fs/promises';
import { createActiveBooking, performBookingAction } from '@stowhood/dev/fixtures/bookings.js';
import { createProtectedBooking, fileClaim } from '@stowhood/dev/fixtures/claims.js';
import { createHost, createListing } from '@stowhood/dev/fixtures/listings.js';
import { createMember, createUnverifiedMember } from '@stowhood/dev/fixtures/members.js';
import { PERIOD_DAYS } from '@stowhood/domain/booking-rules';
import { findAccessibilityViolations } from './support/accessibility.js';
import { completeHostedSetup, pressButton } from './support/rental-steps.js';
import { expect, test } from './support/test.js';

test('deletion is blocked under a running rental and works after it', async ({
  stack,
  openApp,
}) => {
  const { renter, host, listing, booking } = await createActiveBooking(stack);
  const page = await openApp(renter, { path: '/account' });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('Finish your rental first')).toBeVisible();
  await expect(page.getByText(listing.title)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeHidden();

  await performBookingAction(renter, booking, 'end');
  stack.clock.advanceTime({ days: PERIOD_DAYS + 1 });
  await stack.runDueWork();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  const hostPage = await openApp(host, { path: `/rentals/${booking.id}` });
  await expect(hostPage.getByText('Former member').first()).toBeVisible();
});

test('a claimant sets up payouts before they can delete their account', async ({
  stack,
  openApp,
}) => {
  const { renter, booking } = await createProtectedBooking(stack);
  await fileClaim(renter, booking);
  await performBookingAction(renter, booking, 'end');
  stack.clock.advanceTime({ days: PERIOD_DAYS + 1 });
  await stack.runDueWork();
  const page = await openApp(renter, { path: '/delete-account' });

  await pressButton(page, 'Add a bank account');
  await completeHostedSetup(page, () => pressButton(page, 'Set up payouts'), 'Receives payouts');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeVisible();
});

test('a public profile shows the badges and active listings', async ({ stack, openApp }) => {
  const host = await createHost(stack, { displayName: 'Priya Raman' });
  const listing = await createListing(stack, host);

  const page = await openApp(await createMember(stack), { path: `/users/${host.id}` });

  await expect(page.getByRole('heading', { name: 'Priya Raman' })).toBeVisible();
  await expect(page.getByText('ID verified')).toBeVisible();
  await expect(page.getByText('Phone verified')).toBeVisible();
  await expect(page.getByRole('link', { name: listing.title })).toBeVisible();
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('a member blocked on their profile is unblocked in Blocked users', async ({
  stack,
  openApp,
}) => {
  const otherMember = await createMember(stack, { displayName: 'Rex Dunn' });
  const page = await openApp(await createMember(stack), { path: `/users/${otherMember.id}` });
  await page.getByRole('button', { name: 'Block this member' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Unblock this member' })).toBeVisible();

  await page.goto('/blocked-users');
  await page.getByRole('button', { name: 'Unblock Rex Dunn' }).click();

  await expect(page.getByText('No one is blocked')).toBeVisible();
});

test('an edit shows on the public profile', async ({ stack, openApp }) => {
  const member = await createMember(stack);
  const page = await openApp(member, { path: `/users/${member.id}` });

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Jordan Park');
  await page.getByRole('textbox', { name: 'About you' }).fill('I restore canoes.');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Jordan Park' })).toBeVisible();
  await expect(page.getByText('I restore canoes.')).toBeVisible();
});

test('a member downloads their data', async ({ stack, openApp }) => {
  const member = await createMember(stack);
  const page = await openApp(member, { path: '/account' });

  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  const download = await pendingDownload;

  const dataExport = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(dataExport.profile.email).toBe(member.email);
});

test('a suspended member sees why, and where to appeal', async ({ stack, openApp }) => {
  const suspensionReason = 'Asked for payment in cash.';
  const member = await createMember(stack, { status: 'suspended', suspensionReason });
  const page = await openApp(member, { path: '/account' });

  await expect(page.getByText(suspensionReason)).toBeVisible();
  await page.getByRole('button', { name: 'Contact support' }).click();

  await expect(page.getByText(stack.settings.SUPPORT_EMAIL)).toBeVisible();
});

test('the terms open from Profile setup, which keeps its input', async ({ stack, openApp }) => {
  const unverifiedMember = await createUnverifiedMember(stack, {
    termsAcceptedAt: null,
    termsVersion: null,
  });
  const page = await openApp(unverifiedMember);
  await page.getByRole('textbox', { name: 'Name' }).fill('Noor Haddad');

  await page.getByRole('link', { name: 'Terms of service' }).click();
  await expect(page.getByRole('heading', { name: 'Prohibited items' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Noor Haddad');
});
