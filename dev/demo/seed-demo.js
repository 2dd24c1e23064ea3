import { createStaff } from '../fixtures/staff.js';
import { createMarketplace } from './create-marketplace.js';
import { DEMO_ACCOUNTS } from './demo-accounts.js';
import { scheduleBackgroundWork } from './history/background-work.js';
import { scheduleHostHistory } from './history/host-history.js';
import { scheduleRenterHistory } from './history/renter-history.js';
import { scheduleSupportHistory } from './history/support-history.js';
import { Timeline } from './history/timeline.js';
import { MemberFactory } from './member-factory.js';
import { generatePastRentals } from './past-rentals/generate-past-rentals.js';
import { insertPastRentals } from './past-rentals/insert-past-rentals.js';
import { markSeedComplete } from './seed-marker.js';

const MARKETPLACE_AGE_DAYS = 365;
const HISTORY_DAYS = 150;
const FULL_SIZE = { listingCount: 300, otherCityCount: 8 };

/**
 * Fills the empty database of `stack` with the demo content. The demo accounts' history is created
 * through the real API with the clock set back, so their payments, chats and notices agree.
 *
 * Resolves to `{ accounts, staff, hostListings, nearbyListings, hostRentals, renterRentals }`. The
 * rentals are RentalScripts, keyed by state. No one is left signed in: see `startMemberSession`.
 */
export async function seedDemo(stack, { size = FULL_SIZE, reportProgress = () => {} } = {}) {
  const { clock, prisma } = stack;
  const timeline = new Timeline(clock.now());
  const clockOffsetMs = timeline.presentTime - Date.now();
  clock.setTime(timeline.getTimeDaysAgo(MARKETPLACE_AGE_DAYS, 0));

  reportProgress('Drawing the demo’s hosts and spaces…');
  const members = new MemberFactory(stack);
  const marketplace = await createMarketplace(stack, members, size);
  const pastDueRenter = await members.createRenter();
  const { email, name } = DEMO_ACCOUNTS.staff;
  const staff = await createStaff(stack, { email, name, role: 'admin' });

  reportProgress('Adding months of rentals, payouts and reviews…');
  const demo = { ...marketplace, stack, timeline, members, pastDueRenter, staff };
  await insertPastRentals(stack, generatePastRentals(demo));
  const rentals = {
    hostRentals: scheduleHostHistory(demo),
    renterRentals: scheduleRenterHistory(demo),
  };
  scheduleSupportHistory(demo, rentals);
  scheduleBackgroundWork(demo, HISTORY_DAYS);
  await timeline.runActions(clock);

  clock.setTime(Date.now() + clockOffsetMs);
  stack.inbox.clearMessages();
  await prisma.session.deleteMany();
  await prisma.staffSession.deleteMany();
  await prisma.$executeRaw`ANALYZE`;
  await markSeedComplete(prisma);

  const { accounts, hostListings, nearbyListings } = marketplace;
  return { accounts, staff, hostListings, nearbyListings, ...rentals };
}
