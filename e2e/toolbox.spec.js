import { DEMO_ACCOUNTS } from '@stowhood/dev/demo/demo-accounts.js';
import { createApiClient } from '@stowhood/dev/fixtures/api-client.js';
import {
  createActiveBooking,
  createPastDueBooking,
  createRequestedBooking,
  fetchBooking,
} from '@stowhood/dev/fixtures/bookings.js';
import { findLatestCheck, submitIdentityCheck } from '@stowhood/dev/fixtures/identity.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { createStaff, generateTotp } from '@stowhood/dev/fixtures/staff.js';
import { RENEWAL_RETRY_DAYS } from '@stowhood/domain/booking-rules';
import { findAccessibilityViolations } from './support/accessibility.js';
import { pressButton } from './support/rental-steps.js';
import { expect, test as baseTest } from './support/test.js';

const CODE_BUTTON = { name: /^Copy \d{6}$/ };

const test = baseTest.extend({
  async toolbox({ openApp, stack }, use) {
    const page = await openApp(undefined, {
      path: stack.toolboxUrl,
      viewport: { width: 1440, height: 900 },
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await use(page);
    stack.sandbox.resetFaults();
  },
});

let demoStaff;

test.beforeAll(async ({ stack }) => {
  demoStaff = await createStaff(stack, { email: DEMO_ACCOUNTS.staff.email });
});

function selectTab(toolbox, name) {
  return toolbox.getByRole('radio', { name }).check();
}

/** Signs in with the code shown above the phone, and resolves to the app on its Account tab. */
async function signIn(toolbox, phoneName, email) {
  const phone = toolbox.getByRole('figure', { name: phoneName });
  const app = phone.locator('iframe').contentFrame();
  await pressButton(app, 'Continue with e-mail');
  await app.getByLabel('E-mail address').fill(email);
  await pressButton(app, 'Send code');
  const code = await phone.getByRole('button', CODE_BUTTON).innerText();
  await app.getByRole('textbox', { name: 'Code' }).fill(code);
  await app.getByRole('tab', { name: 'Account' }).click();
  return app;
}

test('each phone keeps its own session across a reload', async ({ toolbox, stack }) => {
  const { host, renter } = DEMO_ACCOUNTS;
  await createMember(stack, { email: host.email, displayName: host.name });
  await createMember(stack, { email: renter.email, displayName: renter.name });
  const hostApp = await signIn(toolbox, 'Host’s phone', host.email);
  const renterApp = await signIn(toolbox, 'Renter’s phone', renter.email);

  await toolbox.reload();

  await hostApp.getByRole('tab', { name: 'Account' }).click();
  await renterApp.getByRole('tab', { name: 'Account' }).click();
  await expect(hostApp.getByText(host.name)).toBeVisible();
  await expect(renterApp.getByText(renter.name)).toBeVisible();
});

test('a code that arrives by SMS can be copied from the inbox', async ({ toolbox, stack }) => {
  const { phone, api } = await createMember(stack);
  await api.post('/auth/code', { phone });

  await toolbox
    .getByRole('listitem')
    .filter({ hasText: phone })
    .getByRole('button', CODE_BUTTON)
    .click();

  const copiedText = await toolbox.evaluate(() => navigator.clipboard.readText());
  expect(copiedText).toBe(stack.inbox.findLatestCode(phone));
});

test('a mail’s preview shows its HTML and runs none of its scripts', async ({ toolbox, stack }) => {
  stack.inbox.addMessage({
    channel: 'mail',
    to: 'preview@example.com',
    subject: '<i>Subject</i>',
    text: 'Original',
    html: '<h1>Original</h1><script>document.querySelector("h1").textContent = "Changed"</script>',
  });

  await toolbox.getByRole('button', { name: '<i>Subject</i>' }).click();

  await expect(toolbox.getByTitle('Mail preview').contentFrame().getByRole('heading')).toHaveText(
    'Original',
  );
});

test('Accounts shows the staff member’s current TOTP', async ({ toolbox, stack }) => {
  await selectTab(toolbox, 'Accounts');
  const codeButton = toolbox
    .getByRole('region', { name: 'Accounts' })
    .getByRole('button', CODE_BUTTON);
  await expect(async () => {
    expect(await codeButton.innerText()).toBe(generateTotp(stack, demoStaff));
  }).toPass();
});

test('one button approves a waiting identity check', async ({ toolbox, stack }) => {
  const member = await createMember(stack, { idVerified: false });
  await submitIdentityCheck(stack, member);

  await selectTab(toolbox, 'Identity');
  await pressButton(toolbox, 'Approve waiting identity checks');

  await expect(toolbox.getByRole('status')).toContainText('Approved');
  expect(await findLatestCheck(stack, member)).toMatchObject({ status: 'verified' });
});

test('a chargeback reaches the backend', async ({ toolbox, stack }) => {
  const { booking } = await createActiveBooking(stack);
  await toolbox.reload();

  await selectTab(toolbox, 'Payments');
  await toolbox.getByRole('button', { name: 'Charge back' }).first().click();

  const where = { bookingId: booking.id, chargedBackAt: { not: null } };
  await expect.poll(() => stack.prisma.payment.count({ where })).toBe(1);
});

test('with the gateway down, an approval’s charge stays pending', async ({ toolbox, stack }) => {
  await selectTab(toolbox, 'Payments');
  await pressButton(toolbox, 'Down');
  await expect(toolbox.getByRole('button', { name: 'Down', pressed: true })).toBeVisible();

  const { booking } = await createActiveBooking(stack);

  expect(booking.isChargePending).toBe(true);
});

test('adding two days expires an unanswered request', async ({ toolbox, stack }) => {
  const { renter, booking } = await createRequestedBooking(stack);

  await selectTab(toolbox, 'Clock');
  await pressButton(toolbox, 'Add 2 days');

  await expect(toolbox.getByRole('status')).toHaveText('Moved 2 days ahead');
  expect(await fetchBooking(renter, booking)).toMatchObject({ status: 'expired' });
});

test('a long jump of the clock skips no retry of a failed renewal', async ({ stack }) => {
  const { booking } = await createPastDueBooking(stack);

  await createApiClient(stack.toolboxUrl).post('/api/clock', { advanceHours: 8 * 24 });

  const where = { bookingId: booking.id, status: 'failed' };
  expect(await stack.prisma.payment.count({ where })).toBe(1 + RENEWAL_RETRY_DAYS.length);
});

test('the clock refuses to go back', async ({ stack }) => {
  const response = await createApiClient(stack.toolboxUrl).post('/api/clock', { advanceHours: -1 });
  expect(response.status).toBe(422);
});

test('the toolbox has no accessibility violations', async ({ toolbox }) => {
  await expect(toolbox.getByRole('heading', { name: 'Stowhood in two minutes' })).toBeVisible();
  expect(await findAccessibilityViolations(toolbox)).toEqual([]);
});
