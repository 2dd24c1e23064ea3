import { createMember } from '@stowhood/dev/fixtures/members.js';
import { setUpTestStack } from '../support/test-stack.js';
import { fetchSearch, insertListings, withdrawAllListings } from './search-support.js';

const stack = setUpTestStack();

let host;
let member;

beforeAll(async () => {
  [host, member] = await Promise.all([createMember(stack), createMember(stack)]);
});
afterEach(() => withdrawAllListings(stack));

function insertPricedListings(pricesCents, owner = host) {
  const columnSets = pricesCents.map((monthlyPriceCents) => ({ monthlyPriceCents }));
  return insertListings(stack, owner, columnSets);
}

describe('GET /search/summary', () => {
  test('the maximum price limits the count but not the histogram', async () => {
    await insertPricedListings([500, 1000, 1000, 1200]);

    const summary = await fetchSearch(member, { maxPriceCents: 1000 }, '/search/summary');

    expect(summary.matchCount).toBe(3);
    expect(summary.priceHistogram.counts.slice(0, 4)).toEqual([1, 2, 1, 0]);
  });

  test('an outlier falls in the last bucket and does not stretch the scale', async () => {
    await insertPricedListings([...new Array(30).fill(9000), 500_000]);

    const { priceHistogram } = await fetchSearch(member, {}, '/search/summary');

    expect([priceHistogram.bucketCents, priceHistogram.counts.at(-1)]).toEqual([500, 1]);
  });
});

describe('GET /search/suggestions', () => {
  test('finds the nearest listing outside the box that passes the filters', async () => {
    const [, milwaukeeShed] = await insertListings(stack, host, [
      { spaceType: 'garage', approxLat: 42.1 },
      { spaceType: 'shed', approxLat: 43, approxLng: -87.9 },
      { spaceType: 'shed', approxLat: 45, approxLng: -93.3 },
    ]);

    const { nearestMatch } = await fetchSearch(
      member,
      { spaceType: 'shed' },
      '/search/suggestions',
    );

    expect(nearestMatch.id).toBe(milwaukeeShed.id);
  });

  test('names only the filters whose removal gives matches', async () => {
    await insertPricedListings([10_000, 12_000]);
    const filters = { spaceType: 'garage', maxPriceCents: 5000 };

    expect(await fetchSearch(member, filters, '/search/suggestions')).toEqual({
      nearestMatch: null,
      droppableFilters: [{ filter: 'maxPriceCents', matchCount: 2, isCountCapped: false }],
    });
  });
});

describe('GET /price-suggestion', () => {
  async function fetchSuggestion() {
    const query = 'lat=41.9&lng=-87.7&spaceType=garage&areaSqFt=200';
    return (await member.api.get(`/price-suggestion?${query}`)).body;
  }

  test('gives the quartiles of comparable spaces', async () => {
    await insertPricedListings([8000, 9000, 10_000, 12_000, 20_000]);

    expect(await fetchSuggestion()).toEqual({
      comparableCount: 5,
      lowCents: 9000,
      medianCents: 10_000,
      highCents: 12_000,
    });
  });

  test('gives no price for fewer than three comparable spaces', async () => {
    await insertPricedListings([8000, 9000]);
    expect(await fetchSuggestion()).toMatchObject({ comparableCount: 2, medianCents: null });
  });

  test.each([
    ['of another type', { spaceType: 'shed' }],
    ['twice as large', { widthFt: 20 }],
    ['in another city', { approxLat: 43 }],
  ])('a space %s is not comparable', async (_name, columns) => {
    await insertListings(stack, host, [columns]);
    expect((await fetchSuggestion()).comparableCount).toBe(0);
  });

  test('the caller’s own listings are not comparable', async () => {
    await insertPricedListings([8000], member);
    expect((await fetchSuggestion()).comparableCount).toBe(0);
  });
});
