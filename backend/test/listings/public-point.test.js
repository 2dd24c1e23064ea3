import { drawPublicPoint } from '@stowhood/backend/listings/draw-public-point';
import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { buildBoundsAround, computeDistanceMeters } from '@stowhood/domain/geo';
import fc from 'fast-check';
import { setUpTestStack } from '../support/test-stack.js';

const HOUSE = { lat: 41.9209, lng: -87.678 };

const stack = setUpTestStack();
let host;

beforeEach(async () => {
  host = await createMember(stack);
});

function moveNorth(meters) {
  return { ...HOUSE, lat: buildBoundsAround(HOUSE, meters).north };
}

function createDraftAt(point, member = host) {
  return requireSuccess(member.api.post('/listings', point));
}

function moveListing(listing, point) {
  return requireSuccess(host.api.patch(`/listings/${listing.id}`, point));
}

function getPublicPoint({ approxLat, approxLng }) {
  return { lat: approxLat, lng: approxLng };
}

describe('a drawn point', () => {
  test('is a valid coordinate 100 to 350 m away, anywhere on the map', () => {
    const exactPoints = fc.record({
      lat: fc.integer({ min: -85_000, max: 85_000 }).map((value) => value / 1000),
      lng: fc.integer({ min: -180_000, max: 180_000 }).map((value) => value / 1000),
    });
    fc.assert(
      fc.property(exactPoints, (exactPoint) => {
        const publicPoint = drawPublicPoint(exactPoint);
        const offsetMeters = computeDistanceMeters(exactPoint, publicPoint);
        return offsetMeters >= 100 && offsetMeters <= 350 && Math.abs(publicPoint.lng) <= 180;
      }),
      { seed: 350, numRuns: 1000, examples: [[{ lat: 52, lng: 180 }]] },
    );
  });

  test('can lie in any direction', () => {
    const points = Array.from({ length: 200 }, () => drawPublicPoint(HOUSE));

    const quadrants = new Set(
      points.map(({ lat, lng }) => `${lat > HOUSE.lat},${lng > HOUSE.lng}`),
    );

    expect(quadrants.size).toBe(4);
  });
});

test('listings created in parallel at one house share one point', async () => {
  const listings = await Promise.all(Array.from({ length: 5 }, () => createDraftAt(HOUSE)));

  expect(new Set(listings.map(({ approxLat }) => approxLat)).size).toBe(1);
});

test('the point is reused at 49 m and not at 51 m', async () => {
  const publicPoint = getPublicPoint(await createDraftAt(HOUSE));

  expect(getPublicPoint(await createDraftAt(moveNorth(49)))).toEqual(publicPoint);
  expect(getPublicPoint(await createDraftAt(moveNorth(51)))).not.toEqual(publicPoint);
});

test('a listing that moves away and back gets its first point again', async () => {
  const listing = await createDraftAt(HOUSE);
  await moveListing(listing, moveNorth(5000));

  expect(getPublicPoint(await moveListing(listing, HOUSE))).toEqual(getPublicPoint(listing));
});

test('the point outlives a deleted listing', async () => {
  const listing = await createDraftAt(HOUSE);
  await host.api.delete(`/listings/${listing.id}`);

  expect(getPublicPoint(await createDraftAt(HOUSE))).toEqual(getPublicPoint(listing));
});

test('a nearer point drawn later does not replace the first', async () => {
  await createDraftAt(HOUSE);
  const listing = await createDraftAt(moveNorth(45));
  await createDraftAt(moveNorth(60));

  expect(getPublicPoint(await moveListing(listing, moveNorth(45)))).toEqual(
    getPublicPoint(listing),
  );
});

test('a series of 45 m moves never leaves the point over 400 m away', async () => {
  const listing = await createDraftAt(HOUSE);

  for (let meters = 45; meters <= 900; meters += 45) {
    const movedListing = await moveListing(listing, moveNorth(meters));
    expect(computeDistanceMeters(movedListing, getPublicPoint(movedListing))).toBeLessThanOrEqual(
      400,
    );
  }
});

test('another host at the same house gets a different point, so a guess confirms nothing', async () => {
  const listing = await createDraftAt(HOUSE);

  const otherListing = await createDraftAt(HOUSE, await createMember(stack));

  expect(getPublicPoint(otherListing)).not.toEqual(getPublicPoint(listing));
});
