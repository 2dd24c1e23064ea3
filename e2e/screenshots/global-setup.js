import { createTileRouter } from '@stowhood/dev/base-map/tile-router.js';
import { seedDemo } from '@stowhood/dev/demo/seed-demo.js';
import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import {
  createMember,
  createUnverifiedMember,
  startMemberSession,
} from '@stowhood/dev/fixtures/members.js';
import { startStaffSession } from '@stowhood/dev/fixtures/staff.js';
import { warmTiles } from '@stowhood/dev/launcher/warm-tiles.js';
import { ManualClock } from '@stowhood/dev/stack/clocks.js';
import {
  createTemplateDatabase,
  dropTemplateDatabase,
} from '@stowhood/dev/stack/template-database.js';
import { startTemporaryStack } from '@stowhood/dev/stack/temporary-stack.js';
import { serveWebBuild } from '../support/web-build.js';

const EMPTY_PROFILE = { displayName: '', city: '', termsAcceptedAt: null, termsVersion: null };

// The seed's last step changes each authSubject, so the rows that it returns are stale.
async function signInMember(stack, { id }) {
  return startMemberSession(stack, await stack.prisma.user.findUniqueOrThrow({ where: { id } }));
}

async function signInAccounts(stack, { accounts, staff }) {
  return {
    renter: await signInMember(stack, accounts.renter),
    host: await signInMember(stack, accounts.host),
    staff: await startStaffSession(stack, staff),
    unverified: await createUnverifiedMember(stack, { displayName: 'Alex Sample' }),
    withoutProfile: await createUnverifiedMember(stack, EMPTY_PROFILE),
    withOldTerms: await createMember(stack, { termsVersion: 0 }),
  };
}

/** The values of the `{placeholders}` in the tables' paths. */
async function buildPathParameters(stack, { accounts, hostListings, hostRentals, renterRentals }) {
  const member = await createUnverifiedMember(stack, { displayName: 'Alex Sample' });
  const createHostedUrl = async (route) => (await requireSuccess(member.api.post(route))).url;
  return {
    apiUrl: stack.apiUrl,
    identityCheckUrl: await createHostedUrl('/verification/start'),
    cardSetupUrl: await createHostedUrl('/payment-methods/setup'),
    payoutSetupUrl: await createHostedUrl('/payouts/onboarding'),
    hostId: accounts.host.id,
    listingId: hostListings.garage.id,
    activeBookingId: renterRentals.active.booking.id,
    completedBookingId: renterRentals.completed.booking.id,
    endingBookingId: renterRentals.ending.booking.id,
    requestedBookingId: hostRentals.requested.booking.id,
    pastDueBookingId: hostRentals.pastDue.booking.id,
    activeConversationId: renterRentals.active.booking.conversationId,
    requestConversationId: hostRentals.requested.booking.conversationId,
    claimId: renterRentals.completed.claim.id,
  };
}

/** Seeds one stack for all workers, since Playwright replaces a worker after each failed test. */
export default async function startDemoStack() {
  const templateName = await createTemplateDatabase();
  const appServer = await serveWebBuild();
  const stack = await startTemporaryStack({
    templateName,
    clock: new ManualClock(new Date()),
    environment: { APP_LINK_PREFIX: `${appServer.url}/`, CORS_ORIGINS: appServer.url },
  });
  stack.toolboxApp.use('/tiles', createTileRouter(stack));

  async function stopDemoStack() {
    await stack.stop();
    await appServer.stop();
    await dropTemplateDatabase(templateName);
  }

  try {
    const [demo] = await Promise.all([seedDemo(stack), warmTiles(stack)]);
    await stack.startWorker();
    process.env.DEMO_MANIFEST = JSON.stringify({
      urls: { apiUrl: stack.apiUrl, toolboxUrl: stack.toolboxUrl, appUrl: appServer.url },
      accounts: await signInAccounts(stack, demo),
      pathParameters: await buildPathParameters(stack, demo),
    });
  } catch (error) {
    await stopDemoStack();
    throw error;
  }
  return stopDemoStack;
}
