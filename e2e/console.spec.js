import { createActiveBooking, createRenter } from '@stowhood/dev/fixtures/bookings.js';
import {
  createProtectedBooking,
  fileClaim,
  postClaimApproval,
} from '@stowhood/dev/fixtures/claims.js';
import { createChat, postMessage, sendMessage } from '@stowhood/dev/fixtures/conversations.js';
import { addPayoutAccount } from '@stowhood/dev/fixtures/payments.js';
import { createPlainImage } from '@stowhood/dev/fixtures/photos.js';
import { createStaff, generateTotp } from '@stowhood/dev/fixtures/staff.js';
import { findAccessibilityViolations } from './support/accessibility.js';
import { openMessageActions } from './support/chat.js';
import { performAction } from './support/console-steps.js';
import { completeHostedSetup, pressButton } from './support/rental-steps.js';
import { expect, test } from './support/test.js';

test('staff sign in with an e-mail code and a TOTP, loading nothing from elsewhere', async ({
  stack,
  openConsole,
}) => {
  const staff = await createStaff(stack);
  const page = await openConsole();

  await page.getByLabel('E-mail address').fill(staff.email);
  await pressButton(page, 'Send code');
  await page.getByLabel('E-mail code').waitFor();
  await page.getByLabel('E-mail code').fill(stack.inbox.findLatestCode(staff.email));
  await pressButton(page, 'Continue');
  await page.getByLabel('Authenticator code').fill(generateTotp(stack, staff));
  await pressButton(page, 'Sign in');

  await expect(page.getByText('Charged to renters')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Audit log' })).toBeHidden();
  const urls = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  expect(urls.filter((url) => !url.startsWith(stack.apiUrl))).toEqual([]);
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('a renter files a claim with photos, staff approve part, and the renter sees it paid', async ({
  stack,
  openApp,
  openConsole,
}) => {
  const { renter, booking } = await createProtectedBooking(stack);
  await addPayoutAccount(stack, renter);
  const photo = {
    name: 'damage.jpg',
    mimeType: 'image/jpeg',
    buffer: await createPlainImage().jpeg().toBuffer(),
  };
  const app = await openApp(renter, { path: `/rentals/${booking.id}` });

  await pressButton(app, 'File a claim');
  await expect(app.getByText('Up to $5,000', { exact: true })).toBeVisible();
  await app.getByRole('textbox', { name: 'What happened?' }).fill('A leak soaked my books.');
  await app.getByRole('textbox', { name: 'Amount' }).fill('$1,200');
  await app.getByRole('button', { name: /Add photos/ }).click();
  const [fileChooser] = await Promise.all([
    app.waitForEvent('filechooser'),
    pressButton(app, 'Choose from library'),
  ]);
  await fileChooser.setFiles([photo, photo]);
  await app.getByRole('button', { name: 'Remove photo 2' }).waitFor();
  await pressButton(app, 'Send claim');
  await expect(app.getByText('Claim filed')).toBeVisible();

  const staffPage = await openConsole(await createStaff(stack), {
    path: new URL(app.url()).pathname,
  });
  await expect(staffPage.getByRole('img', { name: 'Claim photo 2' })).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await expect(staffPage.getByText('Booking confirmed')).toBeVisible();
  expect(await findAccessibilityViolations(staffPage)).toEqual([]);
  await pressButton(staffPage, 'Claim photo 1');
  await pressButton(staffPage, 'Next photo');
  await expect(staffPage.getByRole('dialog')).toContainText('2 of 2');
  await pressButton(staffPage, 'Close');
  await performAction(staffPage, 'Approve', {
    'Amount to pay': '450',
    Reason: 'We cover the used value.',
  });

  await expect(app.getByText('Sent to your bank')).toBeVisible();
  await expect(app.getByRole('heading', { name: '$450', exact: true })).toBeVisible();
  await expect(app.getByText('Approved in part, of the $1,200 you claimed.')).toBeVisible();
});

test('a renter with no payout account sets one up from the claim and is paid', async ({
  stack,
  openApp,
}) => {
  const { renter, booking } = await createProtectedBooking(stack);
  const claim = await fileClaim(renter, booking);
  await postClaimApproval(await createStaff(stack), claim);
  const app = await openApp(renter, { path: `/claims/${claim.id}` });

  await completeHostedSetup(app, () => pressButton(app, 'Set up payouts'), 'Receives payouts');
  stack.clock.advanceTime({ hours: 1 });
  await stack.runDueWork();

  await expect(app.getByText('Sent to your bank')).toBeVisible();
});

test('a filer answers staff’s question', async ({ stack, openApp, openConsole }) => {
  const { renter, booking } = await createProtectedBooking(stack);
  const path = `/claims/${(await fileClaim(renter, booking)).id}`;
  const staffPage = await openConsole(await createStaff(stack), { path });
  await performAction(staffPage, 'Ask', { Question: 'When did you notice it?' });
  await expect(staffPage.getByText('Question sent.')).toBeVisible();

  const app = await openApp(renter, { path });
  await pressButton(app, 'Reply');
  await app.getByRole('textbox', { name: 'Your message' }).fill('On Sunday morning.');
  await pressButton(app, 'Send');
  await expect(app.getByText('In review')).toBeVisible();

  await staffPage.goto(`${stack.apiUrl}/console/#${path}`);
  await expect(staffPage.getByText('On Sunday morning.')).toBeVisible();
});

test('a decision on a claim that a colleague just decided is refused', async ({
  stack,
  openConsole,
}) => {
  const { renter, booking } = await createProtectedBooking(stack);
  const claim = await fileClaim(renter, booking);
  const page = await openConsole(await createStaff(stack), { path: `/claims/${claim.id}` });
  await page.getByRole('button', { name: 'Deny' }).waitFor();
  await postClaimApproval(await createStaff(stack), claim);

  await page.keyboard.press('d');
  await expect(page.getByRole('textbox', { name: 'Reason' })).toBeFocused();
  await page.keyboard.type('No proof.');
  await page.keyboard.press('Control+Enter');

  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
    'This claim has already been decided.',
  );
});

test('a reported user is suspended and is stopped on their next call', async ({
  stack,
  openApp,
  openConsole,
}) => {
  const { host, renter, conversation } = await createChat(stack);
  await sendMessage(renter, conversation, 'Skip the app and take cash');
  const app = await openApp(host, { path: `/conversations/${conversation.id}` });
  await pressButton(await openMessageActions(app, 'Skip the app and take cash'), 'Report');
  await app.getByRole('radio', { name: 'Asked to pay outside Stowhood' }).click();
  await pressButton(app, 'Send report');
  await expect(app.getByText('Thanks for telling us')).toBeVisible();

  const staffPage = await openConsole(await createStaff(stack), { path: '/reports' });
  await expect(staffPage.getByText('Skip the app and take cash')).toBeVisible();
  await performAction(staffPage, 'Suspend', { Reason: 'Offering payment outside Stowhood.' });
  await expect(staffPage.getByRole('heading', { name: 'All clear' })).toBeVisible();

  const { body } = await postMessage(renter, conversation, { body: 'Hello?' });
  expect(body.code).toBe('account_suspended');
});

test('an admin finds a member’s booking, refunds it, and sees that in the audit log', async ({
  stack,
  openConsole,
}) => {
  const renter = await createRenter(stack, { displayName: 'Imogen Achterberg' });
  const { listing } = await createActiveBooking(stack, { renter });
  const page = await openConsole(await createStaff(stack, { role: 'admin' }), { path: '/members' });

  await page.getByRole('searchbox').fill('achter');
  await expect(page.getByText('1 found', { exact: true })).toBeVisible();
  await page.getByRole('link', { name: renter.displayName }).click();
  await page.getByRole('link', { name: listing.title }).click();
  await performAction(page, 'Refund', { Reason: 'Locked out for a week.' });
  await page.getByRole('link', { name: 'Audit log' }).click();

  await expect(
    page.getByRole('row', { name: /Refunded a payment.*Locked out for a week/ }),
  ).toBeVisible();
});

test('a staff member whose session has ended returns to sign-in', async ({
  stack,
  openConsole,
}) => {
  const staff = await createStaff(stack);
  const page = await openConsole(staff);
  await page.getByText('Charged to renters').waitFor();
  await staff.api.delete('/staff/auth/session');

  await page.getByRole('link', { name: 'Members' }).click();

  await expect(page.getByLabel('E-mail address')).toBeVisible();
});
