import { createActiveBooking } from '@stowhood/dev/fixtures/bookings.js';
import { createHost, createListing } from '@stowhood/dev/fixtures/listings.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { addPayoutAccount } from '@stowhood/dev/fixtures/payments.js';
import { fileReport } from '@stowhood/dev/fixtures/reports.js';
import { createStaff } from '@stowhood/dev/fixtures/staff.js';
import { performAction } from './support/console-steps.js';
import { expect, test } from './support/test.js';

const SUSPENSION = { status: 'suspended', suspensionReason: 'Asked for cash.' };

test('an agent reinstates a suspended member', async ({ stack, openConsole }) => {
  const member = await createMember(stack, SUSPENSION);
  const page = await openConsole(await createStaff(stack), { path: `/members/${member.id}` });

  await performAction(page, 'Reinstate', { Reason: 'We accepted your appeal.' });

  await expect(page.getByText('Reinstated a member')).toBeVisible();
  expect((await member.api.get('/me')).body.status).toBe('active');
});

test('a report about a suspended member closes under that suspension', async ({
  stack,
  openConsole,
}) => {
  const member = await createMember(stack, SUSPENSION);
  const report = await fileReport(await createMember(stack), 'user', member);
  const page = await openConsole(await createStaff(stack), { path: `/reports/${report.id}` });

  await performAction(page, 'Keep suspended', { Reason: 'A second offer of cash.' });

  await expect(page.getByText('Report closed.')).toBeVisible();
  expect((await member.api.get('/me')).body).toMatchObject(SUSPENSION);
});

test('a staff note shows on the member’s page', async ({ stack, openConsole }) => {
  const member = await createMember(stack);
  const page = await openConsole(await createStaff(stack), { path: `/members/${member.id}` });

  await performAction(page, 'Add note', { Note: 'Called about a lost key.' });

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Called about a lost key.')).toBeVisible();
});

test('a note that is retried after a lost response is added once', async ({
  stack,
  openConsole,
}) => {
  const member = await createMember(stack);
  const page = await openConsole(await createStaff(stack), { path: `/members/${member.id}` });
  await expect(page.getByText('No notes yet.')).toBeVisible();
  // `route.fetch` drops the URL's empty query, so the retry must pass through it too.
  await page.route(/\/notes/, async (route) => route.fulfill({ response: await route.fetch() }));
  await page.route(/\/notes/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await performAction(page, 'Add note', { Note: 'Called about a lost key.' });
  await expect(page.getByText('The server didn’t answer.')).toBeVisible();

  await page.getByRole('dialog').getByRole('button', { name: 'Add note' }).click();

  await expect(page.getByText('Note added.')).toBeVisible();
  expect(await stack.prisma.staffNote.count({ where: { userId: member.id } })).toBe(1);
});

test('a host can publish again once an agent lifts a takedown', async ({ stack, openConsole }) => {
  const host = await createHost(stack);
  const listing = await createListing(stack, host);
  const page = await openConsole(await createStaff(stack), { path: `/listings/${listing.id}` });
  await performAction(page, 'Take down', { Reason: 'The roof leaks.' });

  await performAction(page, 'Lift takedown', { Reason: 'You fixed the roof.' });

  await expect(page.getByText('Paused', { exact: true })).toBeVisible();
  expect((await host.api.post(`/listings/${listing.id}/publish`)).body.status).toBe('active');
});

test('an agent retries a failed payout after the host fixes their account', async ({
  stack,
  openConsole,
}) => {
  const { host, booking } = await createActiveBooking(stack);
  const fetchPayoutStatus = async () => (await host.api.get('/payouts')).body.items[0].status;
  await addPayoutAccount(stack, host, 'declines');
  stack.clock.advanceTime({ days: 2 });
  await stack.runDueWork();
  await expect.poll(fetchPayoutStatus).toBe('failed');
  await addPayoutAccount(stack, host);
  const page = await openConsole(await createStaff(stack), { path: `/bookings/${booking.id}` });

  await performAction(page, 'Retry', { Reason: 'They updated their bank account.' });

  await expect.poll(fetchPayoutStatus).toBe('paid');
});
