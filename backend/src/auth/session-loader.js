import { Dependencies, Injectable } from '@nestjs/common';
import DataLoader from 'dataloader';
import { DatabasePool } from '../database/database-pool.js';

// Every request runs this, so it is a prepared statement that bypasses Prisma. The subquery around $1
// lets one cached plan serve every batch size, and LIMIT keeps that plan to index lookups.
const FIND_SESSIONS = {
  name: 'find-sessions',
  text: `
    SELECT session.* FROM unnest((SELECT $1::uuid[])) session_id,
    LATERAL (
      SELECT u.id, u.status, u."termsVersion", u."idVerified", u."phoneVerified", u."authSubject",
             s.id AS "sessionId", s."lastUsedAt"
      FROM "Session" s JOIN "User" u ON u.id = s."userId"
      WHERE s.id = session_id AND u.status <> 'deleted'
      LIMIT 1
    ) session`,
};

/**
 * `load(sessionId)` resolves to the session with its member, or undefined. Requests that arrive in one
 * turn of the event loop share a query. Nothing is cached, so sign-out and suspension act at once.
 */
@Injectable()
@Dependencies(DatabasePool)
export class SessionLoader extends DataLoader {
  constructor(pool) {
    super((sessionIds) => findSessions(pool, sessionIds), {
      batchScheduleFn: (runBatch) => setImmediate(runBatch),
      cache: false,
    });
  }
}

async function findSessions(pool, sessionIds) {
  const { rows } = await pool.query({ ...FIND_SESSIONS, values: [sessionIds] });
  const rowsBySessionId = new Map(rows.map((row) => [row.sessionId, row]));
  return sessionIds.map((sessionId) => rowsBySessionId.get(sessionId));
}
