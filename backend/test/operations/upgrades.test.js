import { readdirSync } from 'node:fs';
import path from 'node:path';
import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import { fetchBooking } from '@stowhood/dev/fixtures/bookings.js';
import { startMemberSession } from '@stowhood/dev/fixtures/members.js';
import { startStaffSession } from '@stowhood/dev/fixtures/staff.js';
import { DUMP_APP_SECRET, DUMP_DIRECTORY } from '@stowhood/dev/releases/release-dumps.js';
import { buildDatabaseUrl, cloneDatabase } from '@stowhood/dev/stack/databases.js';
import { startTemporaryStack } from '@stowhood/dev/stack/temporary-stack.js';
import { runPostgresTool } from '../../src/backup/run-postgres-tool.js';
import { applyMigrations } from '../../src/database/migrate-database.js';

describe.each(readdirSync(DUMP_DIRECTORY))('after migrating the release dump %s', (fileName) => {
  let stack;

  beforeAll(async () => {
    // Global teardown drops every database with this prefix.
    const templateName = `${process.env.TEMPLATE_DATABASE_NAME}_${fileName.replaceAll('.', '_')}`;
    const databaseUrl = buildDatabaseUrl(templateName);
    const psqlOptions = ['--no-psqlrc', '--single-transaction', '--set=ON_ERROR_STOP=1'];
    const dumpPath = path.join(DUMP_DIRECTORY, fileName);
    await cloneDatabase('template0', templateName);
    await runPostgresTool('psql', databaseUrl, [...psqlOptions, '--file', dumpPath]);
    await applyMigrations(databaseUrl);

    const environment = { APP_SECRET: DUMP_APP_SECRET };
    stack = await startTemporaryStack({ templateName, environment });
  });
  afterAll(() => stack?.stop());

  test('a renter opens each of their bookings', async () => {
    const user = await stack.prisma.booking.findFirstOrThrow().renter();
    const renter = await startMemberSession(stack, user);
    const { items } = await requireSuccess(renter.api.get('/bookings?role=renter'));

    const bookings = await Promise.all(items.map((booking) => fetchBooking(renter, booking)));

    const statuses = bookings.map(({ status }) => status).sort();
    expect(statuses).toEqual(['active', 'active', 'completed', 'requested']);
  });

  test('search returns a card for each searchable listing', async () => {
    const user = await stack.prisma.booking.findFirstOrThrow().renter();
    const { api } = await startMemberSession(stack, user);
    const listings = await stack.prisma.$queryRaw`
      SELECT title FROM "Listing" WHERE status = 'active' AND "takenSpotCount" < "spotCount"`;
    const listTitles = (rows) => rows.map(({ title }) => title).sort();

    const { items } = await requireSuccess(api.get('/listings?bbox=-180,-90,180,90'));

    expect(items).not.toEqual([]);
    expect(listTitles(items)).toEqual(listTitles(listings));
  });

  test('staff read the encrypted fields of an ID check', async () => {
    const staff = await startStaffSession(stack, await stack.prisma.staffMember.findFirstOrThrow());
    const where = { encryptedFields: { not: null } };
    const { id } = await stack.prisma.identityCheck.findFirstOrThrow({ where });

    const identityCase = await requireSuccess(staff.api.get(`/staff/identity-checks/${id}`));

    expect(JSON.stringify(identityCase)).toContain('"birthDate":"1990-04-02"');
  });
});
