import {
  createActiveBooking,
  createParties,
  createRenter,
} from '@stowhood/dev/fixtures/bookings.js';
import { createHost, createListing } from '@stowhood/dev/fixtures/listings.js';
import { findAccessibilityViolations } from './support/accessibility.js';
import { pressButton } from './support/rental-steps.js';
import { chooseOption, fillRequest, fillTextFields } from './support/request-steps.js';
import { expect, test } from './support/test.js';

// No other test lists a space in Traverse City.
const HARBOR = { lat: 44.7631, lng: -85.6206 };
const BOAT_BARN = {
  ...HARBOR,
  title: 'Boat barn by the bay',
  widthFt: 12,
  lengthFt: 30,
  heightFt: 12,
  entranceWidthFt: 10,
  entranceHeightFt: 10,
  allowedItems: ['boat'],
};
const UNSUITABLE_SPACES = [
  { ...BOAT_BARN, title: 'Short barn', lengthFt: 22 },
  { ...BOAT_BARN, title: 'Barn with a low door', entranceHeightFt: 7 },
  { ...BOAT_BARN, title: 'Barn for cars only', allowedItems: ['vehicle'] },
];

test('a renter finds a space for a 24 ft boat, and the host sees that it fits', async ({
  stack,
  openApp,
}) => {
  const host = await createHost(stack);
  for (const fields of [BOAT_BARN, ...UNSUITABLE_SPACES]) await createListing(stack, host, fields);
  const geolocation = { latitude: HARBOR.lat, longitude: HARBOR.lng };
  const page = await openApp(await createRenter(stack), { geolocation });
  const drawing = { name: '24 ft boat drawn to scale in the 12 × 30 ft space' };
  const results = page.getByRole('link', { name: /barn/i });
  await pressButton(page, 'Show list');
  await expect(results).toHaveCount(4);

  await pressButton(page, 'What are you storing?');
  await chooseOption(page, 'Boat');
  await fillTextFields(page, { Length: '24', Width: `8'6"`, Height: '8' });
  await pressButton(page, 'Done');
  await expect(results).toHaveText([/Boat barn by the bay/]);
  await results.click();
  await expect(page.getByRole('img', drawing)).toBeVisible();

  await fillRequest(page, { category: 'Boat', description: 'Bowrider on a trailer' });
  await pressButton(page, 'Send request');
  await expect(page).toHaveURL(/conversations/);

  const hostPage = await openApp(host, { path: new URL(page.url()).pathname });
  const bookingCard = hostPage.getByRole('region', { name: 'Booking' });
  await expect(bookingCard).toContainText('Fits with room to spare');
  await bookingCard.getByRole('button', { name: BOAT_BARN.title }).click();
  await expect(hostPage.getByRole('img', drawing)).toBeVisible();
});

test('a full listing says so and takes no request', async ({ stack, openApp }) => {
  const { listing } = await createActiveBooking(stack);

  const page = await openApp(await createRenter(stack), { path: `/listings/${listing.id}` });

  await expect(page.getByText('This space is full')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Request to book' })).toHaveCount(0);
});

test('Listing detail has no accessibility violations', async ({ stack, openApp }) => {
  const { renter, listing } = await createParties(stack);
  const page = await openApp(renter, { path: `/listings/${listing.id}` });
  await expect(page.getByText('No reviews yet')).toBeVisible();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('a listing that does not exist offers the way back', async ({ stack, openApp }) => {
  const page = await openApp(await createRenter(stack), {
    path: `/listings/${crypto.randomUUID()}`,
  });

  await pressButton(page, 'Go back');

  await expect(page.getByRole('tab', { name: 'Search' })).toBeVisible();
});
