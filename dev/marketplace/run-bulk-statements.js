import { withConnection } from '@stowhood/backend/database/with-connection';
import pMap from 'p-map';

const CONNECTION_COUNT = 4;
// The replica role turns off triggers and foreign key checks.
const BULK_SETTINGS_SQL = `
  SET session_replication_role = replica;
  SET synchronous_commit = off;
  SET jit = off;
  SET work_mem = '128MB';
  SET maintenance_work_mem = '256MB';
  SET max_parallel_maintenance_workers = 0`;

/** Runs independent SQL `statements` on the database of `stack`, several at a time. */
export async function runBulkStatements(stack, statements) {
  const runStatement = (statement) =>
    withConnection(stack.settings.DATABASE_URL, async (client) => {
      await client.query(BULK_SETTINGS_SQL);
      await client.query(statement);
    });
  await pMap(statements, runStatement, { concurrency: CONNECTION_COUNT, stopOnError: false });
}
