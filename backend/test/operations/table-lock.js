import pWaitFor from 'p-wait-for';
import { withConnection } from '../../src/database/with-connection.js';

/** Sends a request, and calls `whileBlocked` while its query waits for a lock on `tableName`. */
export async function interruptRequest(stack, tableName, sendRequest, whileBlocked) {
  const { pendingResponse } = await withConnection(stack.settings.DATABASE_URL, async (client) => {
    await client.query(`BEGIN; LOCK TABLE "${tableName}"`);
    const response = sendRequest();
    await pWaitFor(async () => {
      const { rowCount } = await client.query(
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
      );
      return rowCount > 0;
    });
    await whileBlocked();
    return { pendingResponse: response };
  });
  return pendingResponse;
}

export function terminateBlockedBackends({ prisma }) {
  return prisma.$executeRaw`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
}
