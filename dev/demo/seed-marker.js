/**
 * Members whom the seed creates carry a marker in `authSubject` until its last statement. The
 * database alone therefore tells an interrupted seed from data that someone wants to keep.
 */
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { DEMO_ACCOUNTS } from './demo-accounts.js';

const MARKER_PREFIX = 'incomplete-demo-seed:';
const APPEND_ONLY_TABLES = ['AuditEntry', 'LedgerEntry', 'LedgerLine'];
// Truncation cascades to every table that refers to one of these.
const SEEDED_TABLES = [
  'User',
  'StaffMember',
  'PendingLedgerLine',
  'LedgerDailyTotal',
  ...APPEND_ONLY_TABLES,
];

export function generateMarkedSubject() {
  return MARKER_PREFIX + randomUUID();
}

export function markSeedComplete(prisma) {
  return prisma.$executeRaw`
    UPDATE "User" SET "authSubject" = replace("authSubject", ${MARKER_PREFIX}, '')
    WHERE starts_with("authSubject", ${MARKER_PREFIX})`;
}

/** Resolves to "empty", "interrupted" (nothing but an incomplete seed) or "in_use". */
export async function getSeedStatus(connection) {
  const { rows } = await connection.query(
    `SELECT CASE
       WHEN EXISTS (SELECT FROM "User" WHERE NOT starts_with("authSubject", $1)) THEN 'in_use'
       WHEN EXISTS (SELECT FROM "StaffMember" WHERE email <> $2) THEN 'in_use'
       WHEN EXISTS (SELECT FROM "User") THEN 'interrupted'
       WHEN EXISTS (SELECT FROM "StaffMember") THEN 'in_use'
       ELSE 'empty'
     END AS status`,
    [MARKER_PREFIX, DEMO_ACCOUNTS.staff.email],
  );
  return rows[0].status;
}

/** Erases what an interrupted seed wrote, and does nothing to a database in any other state. */
export async function eraseInterruptedSeed(connection) {
  if ((await getSeedStatus(connection)) !== 'interrupted') return;

  const switchTriggers = (verb) =>
    APPEND_ONLY_TABLES.map((name) => `ALTER TABLE "${name}" ${verb} TRIGGER USER`);
  const statements = [
    ...switchTriggers('DISABLE'),
    `TRUNCATE ${SEEDED_TABLES.map(pg.escapeIdentifier).join()} CASCADE`,
    ...switchTriggers('ENABLE'),
    'SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))',
  ];
  // Statements that are sent together run in one transaction.
  await connection.query(statements.join(';'));
}
