import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import { createParties } from '@stowhood/dev/fixtures/bookings.js';
import { createMember, generatePhone } from '@stowhood/dev/fixtures/members.js';
import { findAccessibilityViolations } from './support/accessibility.js';
import { completeHostedSetup, confirmDialog, pressButton } from './support/rental-steps.js';
import { addPhoto, chooseOption, fillRequest } from './support/request-steps.js';
import { expect, test } from './support/test.js';

/** Resolves to the parties and the renter's `page`, which shows a completed form. */
async function openFilledRequest({ stack, openApp, renter, ...answers }) {
  const parties = await createParties(stack, { renter });
  const page = await openApp(parties.renter, { path: `/listings/${parties.listing.id}` });
  await fillRequest(page, answers);
  return { ...parties, page };
}

async function fetchSentBookings({ page, renter }) {
  await expect(page).toHaveURL(/conversations/);
  return (await requireSuccess(renter.api.get('/bookings'))).items;
}

test('acceptance check 5: a $100 listing with the $15 plan is requested at $125', async ({
  stack,
  openApp,
}) => {
  const { page, renter } = await openFilledRequest({ stack, openApp });

  await chooseOption(page, 'Standard');
  await expect(page.getByRole('region', { name: 'Price breakdown' })).toContainText('Total$125.00');
  await pressButton(page, 'Send request');

  expect(await fetchSentBookings({ page, renter })).toMatchObject([
    { status: 'requested', totalCents: 12_500, monthlyPriceCents: 10_000 },
  ]);
});

test('a value above the coverage offers the plan that covers it', async ({ stack, openApp }) => {
  const { page } = await openFilledRequest({ stack, openApp, value: '12,000' });

  await chooseOption(page, 'Basic');
  await pressButton(page, 'Switch to Premium');

  await expect(page.getByRole('radio', { name: 'Premium' })).toBeChecked();
});

test('the host sees the photo and the prohibited-item warning before approving', async ({
  stack,
  openApp,
}) => {
  const description = 'A glue gun and leftover fireworks';
  const { page, renter, host } = await openFilledRequest({ stack, openApp, description });
  const warning = 'Never allowed on Stowhood: explosives and fireworks.';
  await expect(page.getByText(warning)).toBeVisible();
  await addPhoto(page);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await pressButton(page, 'Send request');
  const [booking] = await fetchSentBookings({ page, renter });

  const hostPage = await openApp(host, { path: `/rentals/${booking.id}` });

  await expect(hostPage.getByText(warning)).toBeVisible();
  await expect(hostPage.getByRole('button', { name: 'Open photo 1 of 1' })).toBeVisible();
});

test('a renter with no card adds one and keeps the form', async ({ stack, openApp }) => {
  const renter = await createMember(stack);
  const { page } = await openFilledRequest({ stack, openApp, renter, description: 'Winter coats' });
  await expect(page.getByRole('button', { name: 'Send request' })).toBeDisabled();

  await completeHostedSetup(page, () => pressButton(page, 'Add a card'), 'Pays once');
  await pressButton(page, 'Send request');

  expect(await fetchSentBookings({ page, renter })).toMatchObject([
    { itemDescription: 'Winter coats' },
  ]);
});

test('a renter who must verify again returns to the filled form', async ({ stack, openApp }) => {
  const { page, renter } = await openFilledRequest({ stack, openApp, description: 'Winter coats' });
  await stack.prisma.user.update({
    where: { id: renter.id },
    data: { phone: null, phoneVerified: false },
  });

  await pressButton(page, 'Send request');
  const phone = generatePhone();
  await pressButton(page, 'Verify phone number');
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone.replace('+1', ''));
  await pressButton(page, 'Send code');
  await page.getByRole('heading', { name: 'Enter your code' }).waitFor();
  await page.getByRole('textbox', { name: 'Code' }).fill(stack.inbox.findLatestCode(phone));
  await pressButton(page, 'Send request');

  expect(await fetchSentBookings({ page, renter })).toMatchObject([
    { itemDescription: 'Winter coats' },
  ]);
});

test('a price that changed meanwhile must be confirmed', async ({ stack, openApp }) => {
  const { page, renter, host, listing } = await openFilledRequest({ stack, openApp });
  await requireSuccess(host.api.patch(`/listings/${listing.id}`, { monthlyPriceCents: 12_000 }));

  await pressButton(page, 'Send request');
  await expect(page.getByRole('alertdialog')).toContainText('$132 every 30 days, instead of $110');
  await confirmDialog(page, 'Request at $132');

  expect(await fetchSentBookings({ page, renter })).toMatchObject([{ totalCents: 13_200 }]);
});

test('retrying after a lost response creates one request', async ({ stack, openApp }) => {
  const { page, renter } = await openFilledRequest({ stack, openApp });
  await page.route(
    '**/bookings',
    async (route) => {
      await route.fetch({ url: `${stack.apiUrl}/bookings` });
      await route.abort();
    },
    { times: 1 },
  );

  await pressButton(page, 'Send request');
  await pressButton(page, 'Try again');

  expect(await fetchSentBookings({ page, renter })).toHaveLength(1);
});

test('Booking request has no accessibility violations', async ({ stack, openApp }) => {
  const { page } = await openFilledRequest({ stack, openApp, category: 'Vehicle' });
  await chooseOption(page, 'Sedan');

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
