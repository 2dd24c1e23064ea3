import { createProtectedBooking } from '@stowhood/dev/fixtures/claims.js';
import { createHost, createListing } from '@stowhood/dev/fixtures/listings.js';
import { findBrokenWords } from './support/broken-words.js';
import { VIEWPORTS } from './support/open-app.js';
import { pressButton } from './support/rental-steps.js';
import { createSearchArea } from './support/search-area.js';
import { expect, test } from './support/test.js';

// A browser has no font scale, so the viewport is narrowed by it instead.
const FONT_SCALE = 1.35;
const viewport = { ...VIEWPORTS.small, width: Math.round(VIEWPORTS.small.width / FONT_SCALE) };

const TITLE = 'Weatherproof neighborhood warehouse';
const HOST_NAME = 'Konstantinos Christopherson';

test('no word breaks in the search results or filters', async ({ stack, openApp }) => {
  const { renter } = await createSearchArea(stack, 'Durango, CO', [{ title: TITLE }]);
  const page = await openApp(renter, { viewport });

  await pressButton(page, 'Show list');
  await page.getByRole('link', { name: TITLE }).waitFor();
  await pressButton(page, /^Filters/);
  await page.getByRole('button', { name: 'Show 1 space' }).waitFor();

  expect(await findBrokenWords(page)).toEqual([]);
});

// [screen name, viewer's role, path builder, text that marks the screen as loaded]
const SCREEN_CASES = [
  ['a listing', 'renter', ({ listing }) => `/listings/${listing.id}`, HOST_NAME],
  ['a rental', 'renter', ({ booking }) => `/rentals/${booking.id}`, HOST_NAME],
  ['Rentals', 'host', () => '/rentals?role=host', TITLE],
  ['My listings', 'host', () => '/my-listings', TITLE],
  ['Account', 'host', () => '/account', HOST_NAME],
];

for (const [screenName, role, buildPath, loadedText] of SCREEN_CASES) {
  test(`no word breaks in ${screenName}`, async ({ stack, openApp }) => {
    const host = await createHost(stack, { displayName: HOST_NAME });
    const listing = await createListing(stack, host, { title: TITLE });
    const rental = await createProtectedBooking(stack, { host, listing });

    const page = await openApp(rental[role], { path: buildPath(rental), viewport });
    await page.getByText(loadedText).first().waitFor();

    expect(await findBrokenWords(page)).toEqual([]);
  });
}
