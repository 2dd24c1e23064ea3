import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import { createHost, createListing } from '@stowhood/dev/fixtures/listings.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';

// About 2 km, so that each listing has room for its price pin.
const LISTING_SPACING_DEGREES = 0.018;

/**
 * Publishes one listing for each of `fieldSets` in a line north from the center of `city`, which no
 * other test may use. Returns them with that `center` and a `renter` who lives there.
 */
export async function createSearchArea(stack, city, fieldSets) {
  const [host, renter] = await Promise.all([createHost(stack), createMember(stack, { city })]);
  const { items } = await requireSuccess(renter.api.get(`/geocode?q=${encodeURIComponent(city)}`));
  const [center] = items;

  const listings = [];
  for (const [index, fields] of fieldSets.entries()) {
    const point = { lat: center.lat + index * LISTING_SPACING_DEGREES, lng: center.lng };
    listings.push(await createListing(stack, host, { ...point, ...fields }));
  }
  return { renter, center, listings };
}

export function getPin(page, { title }) {
  return page.getByRole('button', { name: `a month, ${title}` });
}

export function getAllPins(page) {
  return page.getByRole('button', { name: 'a month,' });
}
