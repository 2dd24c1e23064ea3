import { loadStreetAddress } from '@stowhood/dev/fixtures/places.js';
import { createStaff } from '@stowhood/dev/fixtures/staff.js';
import {
  approveIdentityCheck,
  openAccountRow,
  publishGarage,
  signUpBySms,
  submitLicense,
} from './support/onboarding-steps.js';
import {
  advanceClock,
  approveRequest,
  completeHostedSetup,
  confirmDialog,
  pressButton,
  writeReview,
} from './support/rental-steps.js';
import { fillRequest } from './support/request-steps.js';
import { expect, test } from './support/test.js';

const ADDRESS_FIELDS = {
  street: 'N Cherry St',
  city: 'Galesburg',
  zipCode: '61401',
  lat: 40.9478,
  lng: -90.3712,
};
const MEMBER_NAMES = ['Hana Whitfield', 'Ravi Castillo'];
const TITLE = 'Dry garage by the rail yard';
const RENTER_REVIEW = 'Dry, clean and easy to reach.';
const HOST_REVIEW = 'Left the garage spotless.';

async function signUpMember({ stack, openApp }, name) {
  const page = await openApp();
  // Map tiles are slow to render, and no step reads them.
  await page.route('**/tiles/**', (route) => route.abort());
  await signUpBySms(page, stack, { name, city: 'Galesburg, IL' });
  return { page, name, documentNumber: await submitLicense(page, stack, name) };
}

// A notification banner is also a button, and quotes the title inside a sentence.
function getListingRow(page) {
  return page.getByRole('button').filter({ has: page.getByText(TITLE, { exact: true }) });
}

async function openRental(page, segmentName) {
  await page.getByRole('tab', { name: 'Rentals' }).click();
  await page.getByRole('tab', { name: segmentName }).click();
  await getListingRow(page).click();
}

// The address data and the staff accounts are an operator's setup. All else goes through screens.
test('a new host and renter get from sign-up to a paid payout and two reviews', async ({
  stack,
  openApp,
  openConsole,
}) => {
  test.slow();
  const address = await loadStreetAddress(stack, ADDRESS_FIELDS);

  const members = await test.step('both sign up and submit an ID', () =>
    Promise.all(MEMBER_NAMES.map((name) => signUpMember({ stack, openApp }, name))));
  const [hostPage, renterPage] = members.map(({ page }) => page);

  await test.step('staff approve both IDs', async () => {
    const consolePage = await openConsole(await createStaff(stack), { path: '/identity-checks' });
    for (const member of members) await approveIdentityCheck(consolePage, member);
    await expect(renterPage.getByRole('button', { name: 'Verification' })).toContainText(
      'Verified',
    );
    await consolePage.close();
  });

  await test.step('the host sets up payouts and publishes a garage', async () => {
    await openAccountRow(hostPage, 'Earnings');
    const startSetup = () => pressButton(hostPage, 'Set up payouts');
    await completeHostedSetup(hostPage, startSetup, 'Receives payouts');
    await pressButton(hostPage, 'Back');
    await publishGarage(hostPage, { address, title: TITLE, price: '$120' });
  });

  await test.step('the renter finds it, adds a card and sends a request', async () => {
    await renterPage.goto('/search');
    await renterPage.getByText('$120', { exact: true }).click();
    await renterPage.getByText(TITLE).click();
    await fillRequest(renterPage);
    const startSetup = () => pressButton(renterPage, 'Add a card');
    await completeHostedSetup(renterPage, startSetup, 'Always pays');
    await pressButton(renterPage, 'Send request');
    await expect(renterPage).toHaveURL(/conversations/);
  });

  await test.step('the host approves, and the renter is charged', async () => {
    await openRental(hostPage, 'Hosting');
    await approveRequest(hostPage);
    await renterPage.goto('/rentals');
    await openRental(renterPage, 'Renting');
    await expect(renterPage.getByRole('button', { name: /Paid/ })).toContainText('$132.00');
  });

  await test.step('the renter ends the rental, and both review it once it is over', async () => {
    await pressButton(renterPage, 'End rental');
    await confirmDialog(renterPage, 'End rental');
    await expect(renterPage.getByRole('heading', { name: 'Your rental is ending' })).toBeVisible();
    await advanceClock(stack, { days: 31 });

    await writeReview(renterPage, RENTER_REVIEW);
    await writeReview(hostPage, HOST_REVIEW);
    await expect(hostPage.getByText(RENTER_REVIEW)).toBeVisible();
    await expect(renterPage.getByText(HOST_REVIEW)).toBeVisible();
  });

  await test.step('the host has been paid the full price', async () => {
    await pressButton(hostPage, 'Back');
    await openAccountRow(hostPage, 'Earnings');
    await expect(getListingRow(hostPage)).toContainText(/Paid .*\$120\.00/);
  });
});
