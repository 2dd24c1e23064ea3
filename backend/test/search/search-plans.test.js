import { createMember } from '@stowhood/dev/fixtures/members.js';
import { buildBoundsAround } from '@stowhood/domain/geo';
import { SPACE_TYPES } from '@stowhood/domain/listing-options';
import fc from 'fast-check';
import { SearchPool } from '../../src/search/search-pool.js';
import { buildPageQuery } from '../../src/search/sql/search-queries.js';
import { setUpTestStack } from '../support/test-stack.js';
import { insertListings } from './search-support.js';

const CHICAGO = { lat: 41.9, lng: -87.7 };
const RADII_METERS = { neighborhood: 1500, region: 400_000 };

const stack = setUpTestStack();

beforeAll(async () => {
  const columnSets = Array.from({ length: 2000 }, (_, index) => ({
    approxLat: 30 + (index % 97) / 6,
    approxLng: -120 + (index % 89) / 2,
    lengthFt: 5 + (index % 61),
    monthlyPriceCents: 1000 + 20 * index,
    spaceType: SPACE_TYPES[index % SPACE_TYPES.length],
  }));
  await insertListings(stack, await createMember(stack), columnSets);
  await stack.prisma.$executeRaw`VACUUM ANALYZE "SearchableListing"`;
});

function buildQuery({ boxName = 'region', filters = {}, sort = 'distance' }) {
  const bounds = buildBoundsAround(CHICAGO, RADII_METERS[boxName]);
  return buildPageQuery({ bounds, origin: CHICAGO, filters }, { sort, limit: 50 });
}

/** Returns the short name of the index that each scan in the plan uses, the sample's first. */
async function listPlannedIndexes(search) {
  const { text, values } = buildQuery(search);
  const rows = await stack.app.get(SearchPool).runQuery({ text: `EXPLAIN ${text}`, values });
  return JSON.stringify(rows).match(/(?<=SearchableListing_)[a-z]+(?=_idx)/g);
}

test.each([
  ['neighborhood', {}, 'position'],
  ['neighborhood', { spaceType: ['garage'], maxPriceCents: 3000 }, 'position'],
  ['region', { minAreaSqFt: 400, accessType: ['anytime'] }, 'position'],
  ['region', { features: ['camera', 'power'] }, 'attributes'],
  ['region', { maxPriceCents: 3000, accessType: ['anytime'] }, 'price'],
])(
  'the sample of a %s with the filters %j uses the %s index',
  async (boxName, filters, expected) => {
    const [sampleIndex] = await listPlannedIndexes({ boxName, filters });

    expect(sampleIndex).toBe(expected);
  },
);

test.each([
  ['distance', 'point'],
  ['spread', 'point'],
  ['price', 'price'],
])('past the count cap, sort=%s uses the %s index', async (sort, expected) => {
  expect(await listPlannedIndexes({ sort })).toEqual(['position', expected]);
});

test('searches on one index share a statement whatever their filters', () => {
  const filters = { itemType: 'boat', itemLengthFt: 24, features: ['camera'], maxPriceCents: 9000 };

  expect(buildQuery({ boxName: 'neighborhood', filters }).text).toBe(buildQuery({}).text);
});

test('a sort has one statement for each of 3 indexes and each of 3 segment counts', () => {
  const longitude = fc.constantFrom(-179.9, -177, -90, -1, 0, 1, 90, 177, 179.9);
  const criteria = fc.record({
    bounds: fc
      .tuple(longitude, longitude)
      .map(([west, east]) => ({ west, south: 0, east, north: 1 })),
    origin: longitude.map((lng) => ({ lat: 0, lng })),
    filters: fc.constantFrom({}, { maxPriceCents: 3000 }, { spaceType: ['garage'] }),
  });

  const texts = fc
    .sample(criteria, { seed: 1, numRuns: 500 })
    .map((search) => buildPageQuery(search, { sort: 'distance', limit: 50 }).text);

  expect(new Set(texts).size).toBe(9);
});
