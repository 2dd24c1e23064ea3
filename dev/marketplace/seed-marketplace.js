import { defineAccountTables } from './account-tables.js';
import { defineBookingTables } from './booking-tables.js';
import { buildInsertSql } from './build-insert-sql.js';
import { defineConsoleTables } from './console-tables.js';
import { defineListingTables } from './listing-tables.js';
import { defineMessagingTables } from './messaging-tables.js';
import { defineMoneyTables } from './money-tables.js';
import { buildRowContext } from './row-expressions.js';
import { runBulkStatements } from './run-bulk-statements.js';

const SAMPLE_MESSAGE_COUNT = 60;

// These do the work of triggers, which a bulk load turns off. Each function is called once, because
// later calls would reuse a plan that was made for an empty table.
const FILL_SEARCH_TABLE_SQL = 'SELECT refresh_searchable_listings(ARRAY(SELECT id FROM "Listing"))';
const FILL_CARD_TABLE_SQL = 'SELECT refresh_listing_cards(ARRAY(SELECT id FROM "Listing"))';
const FILL_LEDGER_TOTALS_SQL = `
  TRUNCATE "LedgerDailyTotal", "PendingLedgerLine";
  INSERT INTO "LedgerDailyTotal" (date, kind, account, "amountCents")
  SELECT ("createdAt" AT TIME ZONE 'UTC')::date, kind, account, sum("amountCents")
  FROM "LedgerEntry" JOIN "LedgerLine" ON "entryId" = id GROUP BY 1, 2, 3`;

/**
 * Surrounds the sample `records` with `listingCount` listings, as many users, and rows in proportion
 * in every table that grows with them.
 */
export async function seedMarketplace(stack, records, listingCount) {
  const context = buildRowContext({ records, listingCount, now: stack.clock.now() });
  const tables = {
    ...defineMessagingTables(context),
    ...defineListingTables(context),
    ...defineMoneyTables(context),
    ...defineAccountTables(context),
    ...defineBookingTables(context),
    ...defineConsoleTables(context),
  };
  const inserts = Object.entries(tables).map(([tableName, definition]) =>
    buildInsertSql(stack.prisma, tableName, { ...definition, listingCount }),
  );
  await runBulkStatements(stack, await Promise.all(inserts));
  await runBulkStatements(stack, [
    FILL_SEARCH_TABLE_SQL,
    FILL_CARD_TABLE_SQL,
    FILL_LEDGER_TOTALS_SQL,
    buildSampleMessagesSql(records.conversation.id),
  ]);
}

function buildSampleMessagesSql(conversationId) {
  return `
    WITH conversation AS (
      UPDATE "Conversation" SET "lastSequence" = "lastSequence" + ${SAMPLE_MESSAGE_COUNT}
      WHERE id = '${conversationId}' RETURNING *
    )
    INSERT INTO "Message" (id, "conversationId", sequence, "senderId", "clientId", body, "sentAt")
    SELECT gen_random_uuid(), id, "lastSequence" - n, "hostId", n, 'See you then.', "lastMessageAt"
    FROM conversation, generate_series(0, ${SAMPLE_MESSAGE_COUNT - 1}) AS n`;
}
