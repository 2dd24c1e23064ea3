import { createMember } from '@stowhood/dev/fixtures/members.js';
import { SEARCH_PAGE_SIZE } from '@stowhood/domain/search-rules';
import { findAccessibilityViolations } from './support/accessibility.js';
import { createSearchArea, getAllPins, getPin } from './support/search-area.js';
import { expect, test } from './support/test.js';
import { WEB_BUILD_URLS } from './support/web-build.js';

const GARAGE = { title: 'Brick garage', spaceType: 'garage', monthlyPriceCents: 15_000 };
const SHED = { title: 'Garden shed', spaceType: 'shed', monthlyPriceCents: 6000 };
const NO_RESULTS_TITLE = 'No spaces here yet — widen the map';

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

async function searchForPlace(page, text, label) {
  await pressButton(page, 'Search for a place');
  await page.getByRole('textbox', { name: 'Address, city or ZIP code' }).fill(text);
  await pressButton(page.getByRole('dialog'), label);
}

test('acceptance check 12: with location denied, the map centers on the profile city and address search works', async ({
  stack,
  openApp,
}) => {
  const { renter } = await createSearchArea(stack, 'Duluth, MN', [GARAGE]);
  await createSearchArea(stack, 'Fargo, ND', [SHED]);

  const page = await openApp(renter);
  await expect(getPin(page, GARAGE)).toBeInViewport();

  await searchForPlace(page, 'fargo nd', /^Fargo, ND/);
  await expect(getPin(page, SHED)).toBeInViewport();
  await expect(getAllPins(page)).toHaveCount(1);
});

test('with location granted, the map moves to the device', async ({ stack, openApp }) => {
  const { center } = await createSearchArea(stack, 'Bismarck, ND', [GARAGE]);
  const geolocation = { latitude: center.lat, longitude: center.lng };

  const page = await openApp(await createMember(stack), { geolocation });

  await expect(page.getByText('Near you')).toBeVisible();
  await expect(getPin(page, GARAGE)).toBeInViewport();
});

test('a pin raises its card, and swiping moves to the next space', async ({ stack, openApp }) => {
  const { renter } = await createSearchArea(stack, 'Billings, MT', [GARAGE, SHED]);
  const page = await openApp(renter);

  await getPin(page, GARAGE).click();
  const garageCard = page.getByRole('link', { name: GARAGE.title });
  await expect(garageCard).toContainText('$165 with fee');

  await garageCard.hover();
  await page.mouse.wheel(page.viewportSize().width, 0);
  await expect(page.getByText('2 of 2')).toBeVisible();
  await expect(page.getByRole('link', { name: SHED.title })).toBeInViewport({ ratio: 1 });
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('a double tap on a menu’s option does not press the list beneath', async ({
  stack,
  openApp,
}) => {
  const { renter } = await createSearchArea(stack, 'Elko, NV', [GARAGE, SHED]);
  const page = await openApp(renter);
  await pressButton(page, 'Show list');
  await pressButton(page, 'Sort: Nearest first');

  await page.getByRole('button', { name: 'Cheapest first' }).dblclick();

  await expect(page.getByRole('button', { name: 'Sort: Cheapest first' })).toBeVisible();
});

test('dragging the map searches the new area', async ({ stack, openApp }) => {
  const { renter } = await createSearchArea(stack, 'Cheyenne, WY', [GARAGE]);
  const page = await openApp(renter);
  await expect(getPin(page, GARAGE)).toBeVisible();

  await page.mouse.move(40, 250);
  await page.mouse.down();
  await page.mouse.move(370, 250, { steps: 4 });
  await page.mouse.up();

  await expect(page.getByText(NO_RESULTS_TITLE)).toBeVisible();
});

test('filters show a live count, are remembered, and clear in one tap', async ({
  stack,
  openApp,
}) => {
  const { renter } = await createSearchArea(stack, 'Missoula, MT', [GARAGE, SHED]);
  const page = await openApp(renter);

  await pressButton(page, /^Filters/);
  await expect(page.getByRole('button', { name: 'Show 2 spaces' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Shed' }).click();
  await pressButton(page, 'Show 1 space');
  await expect(getAllPins(page)).toHaveText(['$60']);

  await page.reload();
  await expect(page.getByRole('button', { name: 'Remove filter: Shed' })).toBeVisible();
  await pressButton(page, 'Clear filters');
  await expect(getAllPins(page)).toHaveCount(2);
});

test('Clear all removes the item only when the filters are applied', async ({ stack, openApp }) => {
  const { renter } = await createSearchArea(stack, 'Medford, OR', [GARAGE]);
  const page = await openApp(renter);
  await pressButton(page, 'What are you storing?');
  await page.getByRole('radio', { name: /^Boat/ }).click();
  await pressButton(page, 'Done');

  await pressButton(page, /^Filters/);
  await pressButton(page, 'Clear all');
  await pressButton(page.getByRole('dialog'), 'Close');
  await expect(page.getByRole('button', { name: 'Clear filters' })).toBeVisible();

  await pressButton(page, /^Filters/);
  await pressButton(page, 'Clear all');
  await pressButton(page, 'Show 1 space');
  await expect(page.getByRole('button', { name: 'What are you storing?' })).toBeVisible();
});

test('a late reply does not replace a newer one', async ({ stack, openApp }) => {
  const heatedShed = { ...SHED, climateControlled: true };
  const { renter } = await createSearchArea(stack, 'Yakima, WA', [GARAGE, heatedShed]);
  const page = await openApp(renter);
  await expect(getAllPins(page)).toHaveCount(2);
  const heldRoutes = [];
  await page.route(/spaceType=garage/, (route) => heldRoutes.push(route));

  await pressButton(page, /^Garage$/);
  await expect.poll(() => heldRoutes.length).toBe(1);
  await pressButton(page, 'Clear filters');
  await pressButton(page, /^Climate/);
  await expect(getAllPins(page)).toHaveText(['$60']);
  await heldRoutes[0].fulfill({ json: { items: [], matchCount: 0, isCountCapped: false } });

  await pressButton(page, 'Show list');
  await pressButton(page, 'Show map');
  await expect(getAllPins(page)).toHaveText(['$60']);
});

test('the list sorts by distance or by price', async ({ stack, openApp }) => {
  const { renter } = await createSearchArea(stack, 'Casper, WY', [GARAGE, SHED]);
  const page = await openApp(renter);

  await pressButton(page, 'Show list');
  await expect(page.getByRole('link')).toContainText([GARAGE.title, SHED.title]);

  await pressButton(page, 'Sort:');
  await pressButton(page, 'Cheapest first');
  await expect(page.getByRole('link')).toContainText([SHED.title, GARAGE.title]);
});

test('scrolling the list loads its next page', async ({ stack, openApp }) => {
  const { renter, listings } = await createSearchArea(stack, 'Laramie, WY', [GARAGE, SHED]);
  const garageColumns = await stack.prisma.listing.findUnique({
    where: { id: listings[0].id },
    omit: { id: true },
  });
  await stack.prisma.listing.createMany({ data: Array(SEARCH_PAGE_SIZE).fill(garageColumns) });
  const page = await openApp(renter);
  await pressButton(page, 'Show list');
  await page.getByRole('link').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await page.getByRole('link', { name: SHED.title }).count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test('an empty area leads to the nearest match', async ({ stack, openApp }) => {
  await createSearchArea(stack, 'Pocatello, ID', [GARAGE]);
  const page = await openApp(await createMember(stack, { city: 'Idaho Falls, ID' }));
  await expect(page.getByText(NO_RESULTS_TITLE)).toBeVisible();

  await pressButton(page, 'Go to the nearest match');

  await expect(getPin(page, GARAGE)).toBeInViewport();
});

test('an empty search names the filter to drop', async ({ stack, openApp }) => {
  const { renter } = await createSearchArea(stack, 'Rapid City, SD', [GARAGE]);
  const page = await openApp(renter);
  await pressButton(page, 'Climate controlled');

  await pressButton(page, 'Remove “Climate controlled”');

  await expect(getPin(page, GARAGE)).toBeVisible();
});

test('a hearted space is listed under Saved spaces', async ({ stack, openApp }) => {
  const { renter } = await createSearchArea(stack, 'Sioux Falls, SD', [GARAGE]);
  const page = await openApp(renter);

  await getPin(page, GARAGE).click();
  await pressButton(page, 'Save this space');
  await pressButton(page, 'Close the card');
  await pressButton(page, /^Saved spaces/);
  await expect(page.getByRole('link', { name: GARAGE.title })).toBeVisible();

  await pressButton(page, 'Remove from saved spaces');
  await expect(page.getByText('No saved spaces yet')).toBeVisible();
});

test('a searched place is offered again as a recent search', async ({ stack, openApp }) => {
  const page = await openApp(await createMember(stack));
  await searchForPlace(page, 'bozeman', 'Bozeman, MT');

  await page.reload();
  await pressButton(page, 'Search for a place');

  await expect(page.getByRole('dialog').getByRole('button', { name: 'Bozeman, MT' })).toBeVisible();
});

test('offline after a restart, the last results show under the banner', async ({
  stack,
  openApp,
}) => {
  const { renter } = await createSearchArea(stack, 'Great Falls, MT', [GARAGE]);
  const page = await openApp(renter);
  await page.waitForFunction((title) => JSON.stringify(localStorage).includes(title), GARAGE.title);

  await page.route(`${WEB_BUILD_URLS.apiUrl}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(getPin(page, GARAGE)).toBeInViewport();
  await pressButton(page, 'Show list');
  await expect(page.getByRole('link', { name: GARAGE.title })).toBeVisible();
});

test('a map that starts behind a linked screen shows its area on return', async ({
  stack,
  openApp,
}) => {
  const { renter, listings } = await createSearchArea(stack, 'Minot, ND', [GARAGE, SHED]);
  const page = await openApp(renter, { path: '/saved' });

  await pressButton(page, 'Back');

  await expect(getPin(page, listings[1])).toBeInViewport();
});
