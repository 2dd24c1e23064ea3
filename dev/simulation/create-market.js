import { createRenter } from '../fixtures/bookings.js';
import { GARAGE_FIELDS } from '../fixtures/listings.js';
import { createMember } from '../fixtures/members.js';
import { addPayoutAccount } from '../fixtures/payments.js';

const TIME_ZONES = ['America/New_York', 'America/Chicago', 'America/Phoenix', 'Pacific/Honolulu'];

// Notifications are stored and their jobs run, but no mail or SMS is sent.
const NO_CONTACT_DETAILS = { email: null, phone: null };

/** Creates renters, and listings that each have their own host. `random` is a seeded faker. */
export async function createMarket(stack, random, { listingCount, renterCount, spotCounts }) {
  const market = {
    listings: [],
    renters: [],
    plans: await stack.prisma.protectionPlan.findMany({ orderBy: { name: 'asc' } }),
  };
  while (market.listings.length < listingCount) {
    market.listings.push(await createRandomListing(stack, random, spotCounts));
  }
  while (market.renters.length < renterCount) {
    market.renters.push(await createRenter(stack, NO_CONTACT_DETAILS));
  }
  return market;
}

async function createRandomListing(stack, random, spotCounts) {
  const host = await createMember(stack, NO_CONTACT_DETAILS);
  const payoutAccount = await addPayoutAccount(stack, host);
  const listing = await stack.prisma.listing.create({
    data: {
      ...GARAGE_FIELDS,
      hostId: host.id,
      status: 'active',
      areaSqFt: GARAGE_FIELDS.widthFt * GARAGE_FIELDS.lengthFt,
      approxLat: GARAGE_FIELDS.lat,
      approxLng: GARAGE_FIELDS.lng,
      spotCount: random.helpers.arrayElement(spotCounts),
      monthlyPriceCents: random.number.int({ min: 500, max: 500_000 }),
      timeZone: random.helpers.arrayElement(TIME_ZONES),
      createdAt: stack.clock.now(),
    },
  });
  return { ...listing, payoutAccount };
}
