import { readdirSync } from 'node:fs';
import path from 'node:path';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, '../../prisma/migrations');
// Read at startup, because an upgrade in place adds migrations that this process does not need.
const MIGRATION_NAMES = readdirSync(MIGRATION_DIRECTORY, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);
const APPLIED_MIGRATIONS_SQL = `
  SELECT migration_name AS name FROM _prisma_migrations
  WHERE finished_at IS NOT NULL AND rolled_back_at IS NULL`;
const UNDEFINED_TABLE_SQLSTATE = '42P01';

/** Lists the names of this release's migrations that the database lacks. */
export async function listPendingMigrations(pool, timeoutMs) {
  try {
    const { rows } = await pool.query({ text: APPLIED_MIGRATIONS_SQL, query_timeout: timeoutMs });
    const appliedNames = rows.map(({ name }) => name);
    return MIGRATION_NAMES.filter((name) => !appliedNames.includes(name));
  } catch (error) {
    if (error.code === UNDEFINED_TABLE_SQLSTATE) return MIGRATION_NAMES;
    throw error;
  }
}
