import { existsSync } from 'node:fs';
import { DatabasePool } from '@stowhood/backend/database/database-pool';
import { PhotoFilesService } from '@stowhood/backend/photos/photo-files.service';
import { BOOKING_STATUSES } from '@stowhood/domain/booking-lifecycle';
import { differenceInHours } from 'date-fns/differenceInHours';
import { setUpTestStack } from '../../backend/test/support/test-stack.js';
import { SPACE_TEMPLATES } from '../demo/content/space-templates.js';
import { generateListing } from '../demo/generate-listing.js';
import { PhotoLibrary } from '../demo/photo-library.js';
import { seedDemo } from '../demo/seed-demo.js';
import { eraseInterruptedSeed, generateMarkedSubject, getSeedStatus } from '../demo/seed-marker.js';
import { createHost, createListing, GARAGE_FIELDS } from '../fixtures/listings.js';
import { createMember } from '../fixtures/members.js';
import { FINAL_CHECKS, findViolations } from '../simulation/money-invariants.js';

// Drawing and rasterizing take most of the seed's time, and scenes.test.js covers both.
jest.mock('../scenes/render-scene.js', () => ({
  renderScene: () => require('../scenes/engine/svg.js').encodeJpeg(),
}));
jest.mock('../scenes/engine/svg.js', () => ({
  ...jest.requireActual('../scenes/engine/svg.js'),
  encodeJpeg: () => require('../fixtures/photos.js').createPlainImage().jpeg().toBuffer(),
}));

const SMALL_SIZE = { listingCount: 5, otherCityCount: 1 };
const SEED_TIMEOUT_MS = 300_000;

const stack = setUpTestStack();
let demo;
let pool;
let startTime;

async function markEveryMemberAsSeeded() {
  for (const { id } of await stack.prisma.user.findMany()) {
    await stack.prisma.user.update({
      where: { id },
      data: { authSubject: generateMarkedSubject() },
    });
  }
}

beforeAll(async () => {
  pool = stack.app.get(DatabasePool);
  startTime = stack.clock.now();
  demo = await seedDemo(stack, { size: SMALL_SIZE });
}, SEED_TIMEOUT_MS);

test('returns the clock to the present', () => {
  expect(differenceInHours(stack.clock.now(), startTime)).toBe(0);
});

test('leaves no mail in the inbox and none to send', async () => {
  await stack.runDueWork();
  expect(stack.inbox.listMessages()).toEqual([]);
});

test('balances the ledger and the gateway, and settles all but the failed payout', async () => {
  const { id } = await stack.prisma.payout.findFirstOrThrow({ where: { status: 'failed' } });
  expect(await findViolations(stack, FINAL_CHECKS)).toEqual([
    { check: 'findUnfinishedMovements', row: { id } },
  ]);
});

test('gives the demo renter a rental in every status that lasts', async () => {
  const where = { renterId: demo.accounts.renter.id };
  const bookings = await stack.prisma.booking.findMany({ where });
  const expectedStatuses = BOOKING_STATUSES.filter((status) => status !== 'approved');
  expect(new Set(bookings.map(({ status }) => status))).toEqual(new Set(expectedStatuses));
});

test.each([
  ['identityCheck', { status: 'in_review' }],
  ['report', { status: 'open' }],
  ['claim', { decidedAt: null }],
  ['payout', { status: 'failed' }],
])('leaves staff a backlog of %s rows', async (modelName, where) => {
  expect(await stack.prisma[modelName].count({ where })).toBeGreaterThan(0);
});

test.each(Object.keys(SPACE_TEMPLATES))(
  'generates a %s listing that the API accepts',
  async (name) => {
    const fields = generateListing({ ...GARAGE_FIELDS, neighborhood: 'East Garfield Park' }, name);
    const listing = await createListing(stack, await createHost(stack), fields);
    expect(listing.status).toBe('active');
  },
);

test('deleting one use of a scene keeps the files of another', async () => {
  const library = new PhotoLibrary(stack);
  const files = stack.app.get(PhotoFilesService);
  const firstUse = await library.copyScene({ spaceType: 'shed', seed: 1 });
  const secondUse = await library.copyScene({ spaceType: 'shed', seed: 1 });

  await files.deleteFiles(firstUse.id);

  expect(existsSync(files.getFilePath(secondUse.id, 'large'))).toBe(true);
});

// Last, because these tests change the seeded database.
describe('eraseInterruptedSeed', () => {
  test('keeps a complete seed', async () => {
    await eraseInterruptedSeed(pool);
    expect(await stack.prisma.booking.count()).toBeGreaterThan(0);
  });

  test('keeps an incomplete seed that shares its database with another member', async () => {
    await markEveryMemberAsSeeded();
    await createMember(stack);
    await eraseInterruptedSeed(pool);
    expect(await stack.prisma.booking.count()).toBeGreaterThan(0);
  });

  test('empties a database that holds only an incomplete seed', async () => {
    await markEveryMemberAsSeeded();
    await eraseInterruptedSeed(pool);
    expect(await getSeedStatus(pool)).toBe('empty');
    expect(await stack.prisma.ledgerEntry.count()).toBe(0);
  });
});
