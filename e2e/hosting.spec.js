import { createActiveBooking, createRequestedBooking } from '@stowhood/dev/fixtures/bookings.js';
import { createDraftListing, createHost, createListing } from '@stowhood/dev/fixtures/listings.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { uploadPhoto } from '@stowhood/dev/fixtures/photos.js';
import { loadStreetAddress } from '@stowhood/dev/fixtures/places.js';
import { completeHostedSetup } from './support/rental-steps.js';
import { addPhoto } from './support/request-steps.js';
import { expect, test } from './support/test.js';

const MY_LISTINGS = { path: '/my-listings' };

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getTextbox(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

async function fetchOwnListings(host) {
  return (await host.api.get('/me/listings')).body.items;
}

test('acceptance check 2: Publish needs a photo, and the listing then appears in Search', async ({
  openApp,
  stack,
}) => {
  const address = await loadStreetAddress(stack, {
    street: 'W Moss Ave',
    city: 'Peoria',
    zipCode: '61606',
    lat: 40.6905,
    lng: -89.6015,
  });
  const page = await openApp(await createHost(stack), MY_LISTINGS);

  await getButton(page, 'New listing').click();
  await page.getByRole('radio', { name: 'Garage' }).click();
  await getButton(page, 'Continue').click();
  await getTextbox(page, 'Width').fill(`10'6"`);
  await getTextbox(page, 'Length').fill('20');
  await expect(page.getByText('210 sq ft')).toBeVisible();
  await getButton(page, 'Continue').click();
  await getTextbox(page, 'Street address').fill('1840 w moss');
  await page.getByRole('button', { name: address.label }).click();
  await getButton(page, 'Continue').click();
  await getTextbox(page, 'Title').fill('Brick garage on the bluff');
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Any time' }).click();
  await getButton(page, 'Continue').click();
  await getTextbox(page, 'Monthly price').fill('$120');
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Publish')).toBeDisabled();

  await page.getByRole('button', { name: 'Add at least one photo' }).click();
  await addPhoto(page);
  await getButton(page, 'Back to review').click();
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('group', { name: 'Brick garage on the bluff' })).toContainText(
    'Active',
  );

  const renterPage = await openApp(await createMember(stack), {
    geolocation: { latitude: address.lat, longitude: address.lng },
  });
  await renterPage.getByText('$120', { exact: true }).click();
  await expect(renterPage.getByText('Brick garage on the bluff')).toBeVisible();
});

test('acceptance check 10: pausing a rented listing is blocked with an explanation', async ({
  openApp,
  stack,
}) => {
  const { host, booking } = await createActiveBooking(stack);
  const page = await openApp(host, MY_LISTINGS);

  await getButton(page, 'Pause').click();

  await expect(page.getByRole('alertdialog')).toContainText(
    'can’t pause this listing while it has an active rental',
  );
  expect(await fetchOwnListings(host)).toMatchObject([{ status: 'active' }]);
  await getButton(page, 'View rental').click();
  await expect(page).toHaveURL(`/rentals/${booking.id}`);
});

test('pausing warns about open requests, and the listing can be resumed', async ({
  openApp,
  stack,
}) => {
  const { host, listing } = await createRequestedBooking(stack);
  const page = await openApp(host, MY_LISTINGS);

  await getButton(page, 'Pause').click();
  await expect(page.getByRole('alertdialog')).toContainText('open requests will be declined');
  await getButton(page, 'Pause listing').click();
  await getButton(page, 'Resume').click();

  await expect(page.getByRole('group', { name: listing.title })).toContainText('Active');
});

test('a duplicate opens in the editor, and deleting it keeps the original', async ({
  openApp,
  stack,
}) => {
  const host = await createHost(stack);
  const original = await createListing(stack, host);
  const page = await openApp(host, MY_LISTINGS);

  await getButton(page, 'More actions').click();
  await getButton(page, 'Duplicate').click();
  await getButton(page, 'Save & exit').click();
  await getButton(page.getByRole('group').filter({ hasText: 'Draft' }), 'More actions').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete listing').click();

  await expect(page.getByText('Listing deleted')).toBeVisible();
  expect(await fetchOwnListings(host)).toMatchObject([{ id: original.id }]);
});

test('a listing that was taken down offers neither Resume nor Duplicate', async ({
  openApp,
  stack,
}) => {
  const host = await createHost(stack);
  const { id } = await createListing(stack, host);
  const takedown = { status: 'paused', takedownReason: 'Misleading photos' };
  await stack.prisma.listing.update({ where: { id }, data: takedown });
  const page = await openApp(host, MY_LISTINGS);

  await getButton(page, 'More actions').click();

  await expect(getButton(page, 'Delete')).toBeVisible();
  await expect(page.getByText(/^(Resume|Duplicate)$/)).toHaveCount(0);
});

test('input typed offline survives a restart and becomes one draft', async ({ openApp, stack }) => {
  const host = await createHost(stack);
  const page = await openApp(host, MY_LISTINGS);
  await getButton(page, 'New listing').click();
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Shed' }).click();
  await getButton(page, 'Continue').click();
  await getTextbox(page, 'Width').fill(`8'6"`);

  await page.context().setOffline(false);
  await page.goto(MY_LISTINGS.path);
  await getButton(page, 'Continue new listing').click();

  await expect(getTextbox(page, 'Width')).toHaveValue(`8'6"`);
  await getButton(page, 'Save & exit').click();
  await expect(getButton(page, 'New listing')).toBeVisible();
  expect(await fetchOwnListings(host)).toMatchObject([{ spaceType: 'shed', widthFt: 8.5 }]);
});

test('an address known only by its ZIP needs the pin to be moved', async ({ openApp, stack }) => {
  const host = await createHost(stack);
  await createDraftListing(stack, host, { address: null, lat: null, lng: null });
  const page = await openApp(host, MY_LISTINGS);
  await getButton(page, 'Finish listing').click();

  await getTextbox(page, 'Street address').fill('77 Unlisted Way, 60622');
  await page.getByRole('button', { name: '60622' }).click();
  await expect(getButton(page, 'Confirm pin')).toBeDisabled();
  await page
    .getByRole('group', { name: 'Drag it to place the pin' })
    .click({ position: { x: 60, y: 90 } });
  await getButton(page, 'Confirm pin').click();

  await expect(page.getByText('Your space is somewhere in this circle')).toBeVisible();
  await expect(getTextbox(page, 'Street address')).toHaveValue('77 Unlisted Way, 60622');
});

test('the phone’s location can serve as the pin', async ({ openApp, stack }) => {
  const host = await createHost(stack);
  await createDraftListing(stack, host, { lat: null, lng: null });
  const geolocation = { latitude: 41.9105, longitude: -87.6772 };
  const page = await openApp(host, { ...MY_LISTINGS, geolocation });
  await getButton(page, 'Finish listing').click();

  await page.getByRole('button', { name: 'Use my location' }).click();
  await getButton(page, 'Confirm pin').click();

  await expect
    .poll(() => fetchOwnListings(host))
    .toMatchObject([{ lat: geolocation.latitude, lng: geolocation.longitude }]);
});

test('Review keeps its input through verification and payout set-up', async ({
  openApp,
  stack,
}) => {
  const member = await createMember(stack, { idVerified: false });
  await createDraftListing(stack, member);
  const page = await openApp(member, MY_LISTINGS);
  await getButton(page, 'Finish listing').click();
  await getButton(page, 'Edit price').click();
  await getTextbox(page, 'Monthly price').fill('135');
  await getButton(page, 'Back to review').click();

  await page.getByRole('button', { name: 'Verify your ID' }).click();
  await stack.prisma.user.update({ where: { id: member.id }, data: { idVerified: true } });
  await getButton(page, 'Back').click();
  const payoutsRow = page.getByRole('button', { name: 'Set up payouts' });
  await completeHostedSetup(page, () => payoutsRow.click(), 'Receives payouts');
  await getButton(page, 'Publish').click();

  await expect(page.getByText('Your listing is live')).toBeVisible();
  expect(await fetchOwnListings(member)).toMatchObject([
    { status: 'active', monthlyPriceCents: 13_500 },
  ]);
});

test.describe('the Photos step of a published listing', () => {
  let host;
  let photoIds;
  let page;

  test.beforeEach(async ({ openApp, stack }) => {
    host = await createHost(stack);
    photoIds = [(await uploadPhoto(host, 'listing')).id, (await uploadPhoto(host, 'listing')).id];
    await createListing(stack, host, { photoIds });
    page = await openApp(host, MY_LISTINGS);
    await getButton(page, 'Edit').click();
    await page.getByRole('button', { name: 'Edit photos' }).click();
  });

  async function saveAndListPhotoIds() {
    await getButton(page, 'Back to review').click();
    await getButton(page, 'Save changes').click();
    await expect(page.getByRole('heading', { name: 'My listings' })).toBeVisible();
    const [{ photos }] = await fetchOwnListings(host);
    return photos.map(({ id }) => id);
  }

  test('changes the cover', async () => {
    await getButton(page, 'Photo 2').click();
    await getButton(page, 'Make cover').click();

    expect(await saveAndListPhotoIds()).toEqual(photoIds.toReversed());
  });

  test('reorders photos by a long press and a drag', async () => {
    const secondPhoto = getButton(page, 'Photo 2');
    const { x, y, width, height } = await secondPhoto.boundingBox();
    await secondPhoto.hover();
    await page.mouse.down();
    await expect.poll(async () => (await secondPhoto.boundingBox()).width).toBeGreaterThan(width);

    await page.mouse.move(x - width / 2, y + height / 2, { steps: 5 });
    await page.mouse.up();

    expect(await saveAndListPhotoIds()).toEqual(photoIds.toReversed());
  });

  test('retries an upload that lost the network', async () => {
    await page.route('**/photos', (route) => route.abort(), { times: 1 });
    await addPhoto(page);

    await getButton(page, 'Retry photo 3').click();

    expect(await saveAndListPhotoIds()).toHaveLength(3);
  });

  test('points out an upload that expired before it was saved', async ({ stack }) => {
    await addPhoto(page);
    await getButton(page, 'Back to review').click();
    await expect(getButton(page, 'Save changes')).toBeEnabled();
    await stack.prisma.photo.deleteMany({ where: { ownerId: host.id, id: { notIn: photoIds } } });

    await getButton(page, 'Save changes').click();
    await page.getByRole('button', { name: 'Photo 3 can’t be used' }).click();

    await expect(page.getByRole('alert')).toContainText('Photo 3: The upload has expired');
  });

  test('explains why a file is refused', async () => {
    await addPhoto(page, Buffer.from('plain text'));

    await expect(page.getByRole('alert')).toContainText('isn’t a photo we can read');
  });

  test('warns about a description that holds the address', async () => {
    await getTextbox(page, 'Description').fill('Right behind 2140 North Damen.');

    await expect(page.getByText('seems to include your street address')).toBeVisible();
  });
});
