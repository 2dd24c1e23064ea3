import pMap from 'p-map';
import { createRenter } from '../fixtures/bookings.js';
import { GARAGE_FIELDS } from '../fixtures/listings.js';
import { createMember } from '../fixtures/members.js';
import { addPayoutAccount } from '../fixtures/payments.js';

const TIME_ZONES = ['America/New_York', 'America/Chicago', 'America/Phoenix', 'Pacific/Honolulu'];

/** Creates renters, and listings that each have their own host. `random` is a seeded faker. */
export async function createMarket(stack, random, { listingCount, renterCount, spotCounts }) {
  const listingFieldSets = Array.from({ length: listingCount }, () => ({
    spotCount: random.helpers.arrayElement(spotCounts),
    monthlyPriceCents: random.number.int({ min: 500, max: 500_000 }),
    timeZone: random.helpers.arrayElement(TIME_ZONES),
  }));
  const options = { concurrency: stack.settings.DATABASE_POOL_SIZE };
  return {
    listings: await pMap(listingFieldSets, (fields) => insertListing(stack, fields), options),
    renters: await pMap(Array(renterCount), () => createRenter(stack), options),
    plans: await stack.prisma.protectionPlan.findMany({ orderBy: { name: 'asc' } }),
  };
}

async function insertListing(stack, fields) {
  const host = await createMember(stack);
  const payoutAccount = await addPayoutAccount(stack, host);
  const listing = await stack.prisma.listing.create({
    data: {
      ...GARAGE_FIELDS,
      ...fields,
      hostId: host.id,
      status: 'active',
      areaSqFt: GARAGE_FIELDS.widthFt * GARAGE_FIELDS.lengthFt,
      approxLat: GARAGE_FIELDS.lat,
      approxLng: GARAGE_FIELDS.lng,
      createdAt: stack.clock.now(),
    },
  });
  return { ...listing, payoutAccount };
}
