import { createDraftListing, createHost, createListing } from '@stowhood/dev/fixtures/listings.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { uploadPhoto } from '@stowhood/dev/fixtures/photos.js';
import { computeDistanceMeters, getBoundsCenter } from '@stowhood/domain/geo';
import { SEARCH_SORTS } from '@stowhood/domain/search-rules';
import { setUpTestStack } from '../support/test-stack.js';
import {
  CHICAGO_BBOX,
  fetchSearch,
  insertListings,
  listIds,
  withdrawAllListings,
} from './search-support.js';

const stack = setUpTestStack();

let host;
let renter;

beforeAll(async () => {
  [host, renter] = await Promise.all([createHost(stack), createMember(stack)]);
});
afterEach(() => withdrawAllListings(stack));

async function searchIds(parameters) {
  return listIds((await fetchSearch(renter, parameters)).items);
}

describe('a card', () => {
  test('has the listing’s public fields and its cover photo', async () => {
    const listing = await createListing(stack, host);

    const [{ photo, ...fields }] = (await fetchSearch(renter)).items;

    expect(listing).toMatchObject({ ...fields, photos: [photo] });
    expect(Object.keys(photo)).toEqual(['thumbnailUrl', 'blurhash']);
  });

  test('follows an edit', async () => {
    const listing = await createListing(stack, host);
    const changes = { title: 'Renamed garage', monthlyPriceCents: 4200 };

    await host.api.patch(`/listings/${listing.id}`, changes);

    expect((await fetchSearch(renter)).items).toMatchObject([changes]);
  });

  test('follows a new cover photo', async () => {
    const listing = await createListing(stack, host);
    const { id, thumbnailUrl } = await uploadPhoto(host, 'listing');

    await host.api.patch(`/listings/${listing.id}`, { photoIds: [id, listing.photos[0].id] });

    expect((await fetchSearch(renter)).items).toMatchObject([{ photo: { thumbnailUrl } }]);
  });
});

describe('which listings search returns', () => {
  test('a draft does not appear', async () => {
    await createDraftListing(stack, host);
    expect(await searchIds()).toEqual([]);
  });

  test('pausing removes a listing', async () => {
    const listing = await createListing(stack, host);
    await host.api.post(`/listings/${listing.id}/pause`);
    expect(await searchIds()).toEqual([]);
  });

  test('an edit changes which filters match', async () => {
    const listing = await createListing(stack, host, { monthlyPriceCents: 20_000 });
    await host.api.patch(`/listings/${listing.id}`, { monthlyPriceCents: 9000 });
    expect(await searchIds({ maxPriceCents: 9000 })).toEqual([listing.id]);
  });

  test('a full listing returns when a spot is free again', async () => {
    const [{ id }] = await insertListings(stack, host, [{ spotCount: 2, takenSpotCount: 2 }]);
    expect(await searchIds()).toEqual([]);

    await stack.prisma.listing.update({ where: { id }, data: { takenSpotCount: 1 } });
    expect(await searchIds()).toEqual([id]);
  });

  test('a host’s listings are out of search for as long as the host is suspended', async () => {
    const otherHost = await createMember(stack);
    const [listing] = await insertListings(stack, otherHost, [{}]);
    const setStatus = (status) =>
      stack.prisma.user.update({ where: { id: otherHost.id }, data: { status } });

    await setStatus('suspended');
    expect(await searchIds()).toEqual([]);
    await setStatus('active');
    expect(await searchIds()).toEqual([listing.id]);
  });

  test('a host’s public profile lists only their available listings', async () => {
    const [listing] = await insertListings(stack, host, [{}, { status: 'paused' }]);
    await insertListings(stack, renter, [{}]);

    const { body } = await renter.api.get(`/users/${host.id}/listings`);

    expect(listIds(body.items)).toEqual([listing.id]);
  });
});

describe('location privacy', () => {
  test('a card holds neither the address nor the exact point', async () => {
    const { address, lat, lng } = await createListing(stack, host);

    const [card] = (await fetchSearch(renter)).items;

    expect(Object.values(card).filter((value) => [address, lat, lng].includes(value))).toEqual([]);
  });

  test('shrinking the box converges on the public point only', async () => {
    const listing = await createListing(stack, host);
    let [west, south, east, north] = CHICAGO_BBOX;
    const isInside = async (bbox) => (await searchIds({ bbox })).includes(listing.id);

    for (let step = 0; step < 16; step += 1) {
      const { lat, lng } = getBoundsCenter({ west, south, east, north });
      [west, east] = (await isInside([west, south, lng, north])) ? [west, lng] : [lng, east];
      [south, north] = (await isInside([west, south, east, lat])) ? [south, lat] : [lat, north];
    }

    const limitPoint = getBoundsCenter({ west, south, east, north });
    const publicPoint = { lat: listing.approxLat, lng: listing.approxLng };
    expect(computeDistanceMeters(limitPoint, publicPoint)).toBeLessThan(1);
    expect(computeDistanceMeters(limitPoint, listing)).toBeGreaterThan(99);
  });

  test('several listings at one house show one point', async () => {
    await createListing(stack, host);
    await createListing(stack, host, { spaceType: 'basement', lat: 41.92095 });

    const [first, second] = (await fetchSearch(renter)).items;

    expect(second).toMatchObject({ approxLat: first.approxLat, approxLng: first.approxLng });
  });
});

describe('boxes', () => {
  test('a box across the antimeridian sorts both sides by distance', async () => {
    const longitudes = [-179.9, 179.7, -179.5, 170];
    const listings = await insertListings(
      stack,
      host,
      longitudes.map((approxLng) => ({ approxLat: 52, approxLng })),
    );

    expect(await searchIds({ bbox: [179, 51, -179, 53] })).toEqual(listIds(listings.slice(0, 3)));
  });

  test.each([
    ['on the equator', 0],
    ['just south of the equator', -0.2],
    ['in American Samoa', -14.27],
    ['where the projected latitude is a whole number', -0.9999492342960175],
    ['in the Arctic', 71.29],
  ])('a box includes a listing on its edge %s', async (_description, approxLat) => {
    const listings = await insertListings(stack, host, [{ approxLat }]);

    const idsToNorthPole = await searchIds({ bbox: [-88, approxLat, -87, 90] });
    const idsToSouthPole = await searchIds({ bbox: [-88, -90, -87, approxLat] });

    expect([idsToNorthPole, idsToSouthPole]).toEqual([listIds(listings), listIds(listings)]);
  });

  test.each([
    [-87.65432, 92.34568],
    [-87.7, 92.3],
    [-87.7, 92.2999999999],
    [0, 180],
  ])(
    'a listing at longitude %d appears once from the opposite longitude, %d',
    async (approxLng, lng) => {
      const listings = await insertListings(stack, host, [{ approxLng }]);

      expect(await searchIds({ bbox: [-180, -90, 180, 90], lat: 0, lng })).toEqual(
        listIds(listings),
      );
    },
  );

  test.each([200, 1100])(
    'spread includes outlying listings beside a cluster of %d',
    async (size) => {
      const cluster = Array.from({ length: size }, (_, index) => ({
        approxLng: -87.79 + index / 1e6,
      }));
      await insertListings(stack, host, cluster);
      const outliers = await insertListings(stack, host, [
        { approxLat: 41.81, approxLng: -87.61 },
        { approxLat: 41.99, approxLng: -87.61 },
        { approxLat: 41.99, approxLng: -87.7 },
      ]);

      expect(await searchIds({ sort: 'spread' })).toEqual(
        expect.arrayContaining(listIds(outliers)),
      );
    },
  );

  test('spread does not favor large spaces when the count is capped', async () => {
    const columnSets = Array.from({ length: 35 * 35 }, (_, index) => ({
      id: undefined,
      approxLat: 41.81 + 0.005 * Math.floor(index / 35),
      approxLng: -87.79 + 0.005 * (index % 35),
      lengthFt: index % 2 === 0 ? 5 : 50,
    }));
    await insertListings(stack, host, columnSets);

    const { items } = await fetchSearch(renter, { sort: 'spread' });

    expect(items.filter(({ lengthFt }) => lengthFt === 5).length).toBeGreaterThanOrEqual(15);
  });

  test('spread puts the most recently created listing first', async () => {
    // Without an id, each row gets a version 7 UUID, as in production.
    await insertListings(stack, host, Array(200).fill({ id: undefined }));
    const newestListing = await createListing(stack, host);

    expect((await searchIds({ sort: 'spread' }))[0]).toBe(newestListing.id);
  });

  test('a cursor holds a distance with a three-digit exponent', async () => {
    await insertListings(stack, host, Array(51).fill({ approxLat: 0, approxLng: 0 }));
    const parameters = { bbox: [0, 0, 0, 0], lat: 0, lng: 1e-320 };
    const { nextCursor: cursor } = await fetchSearch(renter, parameters);

    expect(await searchIds({ ...parameters, cursor })).toHaveLength(1);
  });

  test('a page past the last match still reports the count', async () => {
    const listings = await insertListings(
      stack,
      host,
      Array.from({ length: 51 }, (_, index) => ({ monthlyPriceCents: 1000 + index })),
    );
    const { nextCursor: cursor } = await fetchSearch(renter, { sort: 'price' });
    await host.api.post(`/listings/${listings.at(-1).id}/pause`);

    const page = await fetchSearch(renter, { sort: 'price', cursor });

    expect(page).toMatchObject({ items: [], nextCursor: null, matchCount: 50 });
  });
});

describe('extreme queries', () => {
  const box = `bbox=${CHICAGO_BBOX}`;
  const routes = [
    ...SEARCH_SORTS.map((sort) => `/listings?sort=${sort}&`),
    '/search/summary?',
    '/search/suggestions?',
  ];

  test.each([
    'bbox=180,90,-180,90',
    'bbox=-180,-90,180,-90&lat=90&lng=180',
    'bbox=-1e-320,1e-999,5e-324,1e-320',
    `${box}&maxPriceCents=0&minAreaSqFt=1e-320`,
    `${box}&maxPriceCents=1e8&minAreaSqFt=1e6`,
  ])('"%s" succeeds on every search route', async (query) => {
    const responses = await Promise.all(routes.map((route) => renter.api.get(route + query)));

    expect(responses.map(({ status }) => status)).toEqual(routes.map(() => 200));
  });

  test('paging by price visits every match of a capped search once, across all price bands', async () => {
    const columnSets = Array.from({ length: 601 }, (_, index) => ({
      monthlyPriceCents: Math.round(500 * 1000 ** (index / 600)),
    }));
    const listings = await insertListings(stack, host, columnSets);

    const pages = [await fetchSearch(renter, { sort: 'price' })];
    while (pages.at(-1).nextCursor) {
      pages.push(await fetchSearch(renter, { sort: 'price', cursor: pages.at(-1).nextCursor }));
    }

    expect(listIds(pages.flatMap(({ items }) => items))).toEqual(listIds(listings));
  });
});

describe('invalid queries', () => {
  const box = `bbox=${CHICAGO_BBOX}`;
  const id = '019c0000-0000-7000-8000-000000000000';

  test.each([
    ['', 'bbox'],
    ['bbox=-87.8,42,-87.6,41.8', 'bbox'],
    ['bbox=-87.8,41.8,-87.6', 'bbox'],
    ['bbox=-87.8,41.8,,42', 'bbox'],
    ['bbox=west,south,east,north', 'bbox'],
    ['bbox=-187,41,-87,42', 'bbox'],
    ['bbox=-88,41,-87,1e999', 'bbox'],
    ['bbox=1&bbox=2&bbox=3&bbox=4', 'bbox'],
    [`${box}&spaceType=garage,castle`, 'spaceType'],
    [`${box}&accessType=never`, 'accessType'],
    [`${box}&features=moat`, 'features'],
    [`${box}&itemType=%00`, 'itemType'],
    [`${box}&itemLengthFt=-4`, 'itemLengthFt'],
    [`${box}&maxPriceCents=12.5`, 'maxPriceCents'],
    [`${box}&minAreaSqFt=big`, 'minAreaSqFt'],
    [`${box}&climateControlled=maybe`, 'climateControlled'],
    [`${box}&lat=41.9`, 'lng'],
    [`${box}&sort=rating`, 'sort'],
    [`${box}&cursor=abc`, 'cursor'],
    [`${box}&sort=price&cursor=distance_0.5_${id}`, 'cursor'],
    [`${box}&sort=price&cursor=price_99999999999_${id}`, 'cursor'],
    [`${box}&color=red`, 'color'],
  ])('"%s" gets a 422 that names %s', async (query, fieldName) => {
    const { status, body } = await renter.api.get(`/listings?${query}`);

    expect([status, Object.keys(body.fields)]).toEqual([422, [fieldName]]);
  });
});
