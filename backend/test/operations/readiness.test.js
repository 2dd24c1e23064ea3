import { withConnection } from '../../src/database/with-connection.js';
import { setUpTestStack } from '../support/test-stack.js';

const MIGRATION_NAME = '20270108131732_store_listing_cards';
const MIGRATION_FILTER = `WHERE migration_name = '${MIGRATION_NAME}'`;

const stack = setUpTestStack({ LOG_LEVEL: 'silent' });

function executeSql(sql) {
  return withConnection(stack.settings.DATABASE_URL, (client) => client.query(sql));
}

function restoreMigrations() {
  return executeSql(`
    DROP TABLE IF EXISTS _prisma_migrations;
    CREATE TABLE _prisma_migrations AS TABLE original_migrations`);
}

beforeAll(() => executeSql('ALTER TABLE _prisma_migrations RENAME TO original_migrations'));
beforeEach(restoreMigrations);

describe('readiness', () => {
  test.each([
    ['was skipped', `DELETE FROM _prisma_migrations ${MIGRATION_FILTER}`],
    ['has not finished', `UPDATE _prisma_migrations SET finished_at = NULL ${MIGRATION_FILTER}`],
    ['an empty database lacks', 'DROP TABLE _prisma_migrations'],
  ])('fails and names a migration that %s', async (_description, sql) => {
    await executeSql(sql);

    expect(await stack.api.get('/health/ready')).toMatchObject({
      status: 503,
      body: { code: 'migrations_pending', message: expect.stringContaining(MIGRATION_NAME) },
    });
  });

  test('passes without a restart once the migration is applied', async () => {
    await executeSql(`DELETE FROM _prisma_migrations ${MIGRATION_FILTER}`);
    await stack.api.get('/health/ready');

    await restoreMigrations();

    expect((await stack.api.get('/health/ready')).status).toBe(200);
  });

  test('passes on a database that the next release has migrated', async () => {
    await executeSql(`
      INSERT INTO _prisma_migrations (migration_name, finished_at)
      VALUES ('29990101000000_add_column', now())`);

    expect((await stack.api.get('/health/ready')).status).toBe(200);
  });
});
