import { createMember } from '@stowhood/dev/fixtures/members.js';
import { buildBoundsAround, containsPoint, projectToMercator } from '@stowhood/domain/geo';
import { assessFit } from '@stowhood/domain/item-fit';
import {
  ACCESS_TYPES,
  ITEM_CATEGORIES,
  SPACE_FEATURES,
  SPACE_TYPES,
} from '@stowhood/domain/listing-options';
import { MAX_MATCH_COUNT, SEARCH_PAGE_SIZE } from '@stowhood/domain/search-rules';
import fc from 'fast-check';
import { selectIndexName } from '../../src/search/sql/index-conditions.js';
import { splitIntoSegments } from '../../src/search/sql/segments.js';
import { setUpTestStack } from '../support/test-stack.js';
import { fetchSearch, insertListings, listIds } from './search-support.js';

const SEED = 20270108;
const LISTING_COUNT = 4000;
const CHICAGO = { lat: 41.9, lng: -87.7 };
const ALEUTIANS = { lat: 51.8, lng: 180 };

const stack = setUpTestStack();

const generateHalfFeet = (min, max) =>
  fc.integer({ min: min * 2, max: max * 2 }).map((count) => count / 2);
const generateSubset = (values, minLength) => fc.subarray(values, { minLength });

// The lattice is coarse, so that many listings share a point and many lie on a box's edge.
const latticeOffset = fc.integer({ min: -15, max: 15 }).map((step) => step / 64 + 1 / 128);
const point = fc
  .tuple(fc.constantFrom(CHICAGO, ALEUTIANS), latticeOffset, latticeOffset)
  .map(([{ lat, lng }, latOffset, lngOffset]) => ({
    lat: lat + latOffset,
    lng: lng + lngOffset > 180 ? lng + lngOffset - 360 : lng + lngOffset,
  }));

// Round prices, which many listings share, and those on either side of a price band's edge.
const priceCents = fc.oneof(
  fc.integer({ min: 1, max: 40 }).map((count) => count * 500),
  fc.constantFrom(1599, 1600, 1999, 6299, 6300, 99_999, 100_000, 399_999, 400_000, 500_000),
);

const listingColumns = fc
  .record({
    id: fc.uuid(),
    point,
    status: fc.oneof({ arbitrary: fc.constant('active'), weight: 19 }, fc.constant('paused')),
    spaceType: fc.constantFrom(...SPACE_TYPES),
    accessType: fc.constantFrom(...ACCESS_TYPES),
    features: generateSubset(SPACE_FEATURES, 0),
    allowedItems: generateSubset(ITEM_CATEGORIES, 3),
    climateControlled: fc.boolean(),
    monthlyPriceCents: priceCents,
    widthFt: generateHalfFeet(4, 30),
    lengthFt: generateHalfFeet(4, 40),
    heightFt: fc.option(generateHalfFeet(5, 14)),
    entranceWidthFt: fc.option(generateHalfFeet(2, 12), { freq: 2 }),
    entranceHeightFt: fc.option(generateHalfFeet(5, 12), { freq: 2 }),
  })
  .map(({ point: { lat, lng }, ...columns }) => ({ ...columns, approxLat: lat, approxLng: lng }));

const bounds = fc.oneof(
  fc.constant({ west: -180, south: -90, east: 180, north: 90 }),
  fc
    .tuple(point, fc.constantFrom(2e3, 1e4, 1e5, 5e6))
    .map(([center, radiusMeters]) => buildBoundsAround(center, radiusMeters)),
  fc.tuple(point, point).map(([first, second]) => ({
    west: first.lng,
    south: Math.min(first.lat, second.lat),
    east: second.lng,
    north: Math.max(first.lat, second.lat),
  })),
);

const filter = fc.oneof(
  fc.record({ spaceType: generateSubset(SPACE_TYPES, 1) }),
  fc.record({ accessType: generateSubset(ACCESS_TYPES, 1) }),
  fc.record({ features: generateSubset(SPACE_FEATURES, 1) }),
  fc.record({ climateControlled: fc.boolean() }),
  fc.record({ minAreaSqFt: fc.integer({ min: 0, max: 500 }) }),
  { arbitrary: fc.record({ maxPriceCents: priceCents }), weight: 2 },
  fc.record({ itemAreaSqFt: fc.integer({ min: 1, max: 500 }) }),
  fc.record(
    {
      itemType: fc.constantFrom(...ITEM_CATEGORIES),
      itemLengthFt: generateHalfFeet(2, 30),
      itemWidthFt: generateHalfFeet(2, 10),
      itemHeightFt: generateHalfFeet(2, 12),
    },
    { requiredKeys: ['itemType'] },
  ),
);

const search = fc.record({
  bounds,
  // Off the lattice, so that only listings at one point are equally far.
  origin: point.map(({ lat, lng }) => ({ lat: lat + 0.00137, lng: lng + 0.00291 })),
  filters: fc.array(filter, { maxLength: 3 }).map((filters) => Object.assign({}, ...filters)),
});

let renter;
let listings;

beforeAll(async () => {
  renter = await createMember(stack);
  const columnSets = fc.sample(fc.noBias(listingColumns), { seed: SEED, numRuns: LISTING_COUNT });
  listings = await insertListings(stack, await createMember(stack), columnSets);
  await stack.prisma.$executeRaw`ANALYZE "SearchableListing"`;
});

function matchesFilters(listing, filters) {
  const { spaceType = SPACE_TYPES, accessType = ACCESS_TYPES, features = [], itemType } = filters;
  const { minAreaSqFt = 0, maxPriceCents = Infinity } = filters;
  const { climateControlled = listing.climateControlled } = filters;
  return (
    spaceType.includes(listing.spaceType) &&
    accessType.includes(listing.accessType) &&
    features.every((feature) => listing.features.includes(feature)) &&
    listing.climateControlled === climateControlled &&
    listing.areaSqFt >= minAreaSqFt &&
    listing.monthlyPriceCents <= maxPriceCents &&
    (!itemType || listing.allowedItems.includes(itemType)) &&
    assessFit(filters, listing).verdict !== 'too_big'
  );
}

function findMatchesByBruteForce({ bounds, filters }) {
  return listings.filter(
    (listing) =>
      listing.status === 'active' &&
      containsPoint(bounds, { lat: listing.approxLat, lng: listing.approxLng }) &&
      matchesFilters(listing, filters),
  );
}

function computeMapDistance(listing, origin) {
  const from = projectToMercator(origin);
  const to = projectToMercator({ lat: listing.approxLat, lng: listing.approxLng });
  const width = Math.abs(to.x - from.x);
  return Math.hypot(Math.min(width, 360 - width), to.y - from.y);
}

function toParameters({ bounds: { west, south, east, north }, origin, filters }) {
  return { bbox: [west, south, east, north], ...origin, ...filters };
}

function toCount(matches) {
  return {
    matchCount: Math.min(matches.length, MAX_MATCH_COUNT),
    isCountCapped: matches.length > MAX_MATCH_COUNT,
  };
}

function assertForSearches(numRuns, check) {
  return fc.assert(fc.asyncProperty(fc.noBias(search), check), { seed: SEED, numRuns });
}

test.each([
  ['distance', computeMapDistance],
  ['price', (listing) => listing.monthlyPriceCents],
])('two pages by %s have the order and count of a brute-force search', (sort, getSortKey) =>
  assertForSearches(100, async (criteria) => {
    const expected = findMatchesByBruteForce(criteria)
      .map((listing) => ({ id: listing.id, sortKey: getSortKey(listing, criteria.origin) }))
      .sort((first, second) => first.sortKey - second.sortKey || (first.id < second.id ? -1 : 1));

    const parameters = { ...toParameters(criteria), sort };
    const { items, nextCursor: cursor, ...count } = await fetchSearch(renter, parameters);
    const nextItems = cursor ? (await fetchSearch(renter, { ...parameters, cursor })).items : [];

    expect(count).toEqual(toCount(expected));
    expect(listIds([...items, ...nextItems])).toEqual(
      listIds(expected.slice(0, 2 * SEARCH_PAGE_SIZE)),
    );
  }),
);

test('spread returns a full page of distinct matches and the brute-force count', () =>
  assertForSearches(60, async (criteria) => {
    const expected = findMatchesByBruteForce(criteria);

    const page = await fetchSearch(renter, { ...toParameters(criteria), sort: 'spread' });

    expect(page).toMatchObject({ ...toCount(expected), nextCursor: null });
    const pageIds = new Set(listIds(page.items));
    expect(pageIds.size).toBe(Math.min(expected.length, SEARCH_PAGE_SIZE));
    expect(expected.filter(({ id }) => pageIds.has(id))).toHaveLength(page.items.length);
  }));

test.each(['position', 'attributes', 'price'])(
  'the generated searches use the %s index on both sides of the count cap',
  (indexName) => {
    const cappedFlags = fc
      .sample(fc.noBias(search), { seed: SEED, numRuns: 100 })
      .filter(
        ({ bounds, origin, filters }) =>
          selectIndexName(splitIntoSegments(bounds, origin), filters) === indexName,
      )
      .map(findMatchesByBruteForce)
      .filter((matches) => matches.length > 0)
      .map((matches) => toCount(matches).isCountCapped);

    expect(new Set(cappedFlags)).toEqual(new Set([false, true]));
  },
);
