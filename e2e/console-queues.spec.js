import { createRenter, createRequestedBooking } from '@stowhood/dev/fixtures/bookings.js';
import { createProtectedBooking, fileClaim } from '@stowhood/dev/fixtures/claims.js';
import { createUnverifiedMember } from '@stowhood/dev/fixtures/members.js';
import { fileReport } from '@stowhood/dev/fixtures/reports.js';
import { createStaff } from '@stowhood/dev/fixtures/staff.js';
import { expect, test } from './support/test.js';

test('an agent sees that a loss was claimed twice, and denies one from the keyboard', async ({
  stack,
  openConsole,
}) => {
  const { renter, booking } = await createProtectedBooking(stack);
  await fileClaim(renter, booking, { description: 'A branch tore the cover.' });
  const { id } = await fileClaim(renter, booking);
  const page = await openConsole(await createStaff(stack), { path: `/claims/${id}` });
  await expect(page.getByRole('region', { name: 'Other claims on this booking' })).toContainText(
    'A branch tore the cover.',
  );

  await page.keyboard.press('d');
  await expect(page.getByRole('textbox', { name: 'Reason' })).toBeFocused();
  for (const key of ['ArrowDown', 'ArrowUp', 'Control+Enter']) await page.keyboard.press(key);

  await expect(page.getByText('Claim denied.')).toBeVisible();
  expect((await renter.api.get(`/claims/${id}`)).body.decisionReason).toBe(
    'Prohibited items aren’t covered.',
  );
});

test('an agent gets from a member’s name to their ID check, and rejects it from the keyboard', async ({
  stack,
  openConsole,
}) => {
  await createUnverifiedMember(stack, { displayName: 'Someone Else' });
  const member = await createUnverifiedMember(stack, { displayName: 'Odalys Quintero' });
  const now = stack.clock.now();
  await stack.prisma.identityCheck.create({
    data: {
      userId: member.id,
      status: 'in_review',
      documentType: 'license',
      linkTokenHash: member.id,
      expiresAt: now,
      createdAt: now,
      submittedAt: now,
    },
  });
  const page = await openConsole(await createStaff(stack));
  await page.getByText('Charged to renters').waitFor();

  await page.keyboard.press('m');
  await page.getByRole('searchbox').fill('quintero');

  await page.getByText('1 found', { exact: true }).waitFor();
  await page.keyboard.press('Enter');
  await page.getByRole('link', { name: 'In review' }).click();
  await page.getByRole('button', { name: 'Reject' }).press('r');
  await expect(page.getByRole('radio').first()).toBeFocused();
  for (const key of ['ArrowDown', 'Enter']) await page.keyboard.press(key);

  await expect(page.getByText('ID check rejected.')).toBeVisible();
});

test('a report lists only the bookings between the two members', async ({ stack, openConsole }) => {
  const { host, renter, booking } = await createRequestedBooking(stack);
  await createRequestedBooking(stack, { renter });
  const staff = await createStaff(stack);
  const { id } = await fileReport(host, 'user', renter);
  // Closed, because another test on this worker's stack expects to empty the queue.
  await staff.api.post(`/staff/reports/${id}/close`, {
    outcome: 'no_violation',
    reason: 'Not enough evidence.',
  });

  const page = await openConsole(staff, { path: `/reports/${id}` });

  await expect(
    page.getByRole('region', { name: 'Bookings between them' }).getByRole('link'),
  ).toHaveAttribute('href', `#/bookings/${booking.id}`);
});

test('a queue that is left open picks up a new case', async ({ stack, openConsole }) => {
  const renter = await createRenter(stack, { displayName: 'Wren Abernathy' });
  const { booking } = await createProtectedBooking(stack, { renter });
  const page = await openConsole(await createStaff(stack));
  await page.clock.install();
  await page.getByRole('navigation').getByRole('link', { name: 'Claims' }).click();
  await page.getByRole('heading', { name: /All clear|What happened/ }).waitFor();

  await fileClaim(renter, booking);
  await page.clock.fastForward('01:00');

  await expect(page.getByRole('region', { name: 'Claims queue' })).toContainText(
    renter.displayName,
  );
});
