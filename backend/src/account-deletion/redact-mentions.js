import { Prisma } from '../database/prisma.service.js';
import { buildMentionPatterns } from './mention-patterns.js';

// The SQL function is_redaction lets this text, and no other, into Handover and AuditEntry rows.
const REPLACEMENT = '[removed]';

/**
 * Replaces the name, e-mail address and phone number of `user` in the free text that outlives the
 * account. Messages stay as written.
 */
export async function redactMentions(transaction, user) {
  const patterns = await buildMentionPatterns(user);
  for (const { table, columns, condition } of listTextLocations(user.id)) {
    const texts = columns.map((name) => Prisma.raw(`"${name}"`));
    const redactedTexts = texts.map((text) => buildRedactedText(text, patterns));
    await transaction.$executeRaw`
      UPDATE ${Prisma.raw(`"${table}"`)}
      SET (${Prisma.join(texts)}) = ROW(${Prisma.join(redactedTexts)})
      WHERE (${condition})
        AND (${Prisma.join(texts)}) IS DISTINCT FROM (${Prisma.join(redactedTexts)})`;
  }
}

function buildRedactedText(column, patterns) {
  return patterns.reduce(
    (text, pattern) => Prisma.sql`regexp_replace(${text}, ${pattern}, ${REPLACEMENT}, 'g')`,
    column,
  );
}

function listTextLocations(userId) {
  const id = Prisma.sql`${userId}::uuid`;
  const isParty = Prisma.sql`"renterId" = ${id} OR "hostId" = ${id}`;
  const isOwnBooking = Prisma.sql`"bookingId" IN (SELECT id FROM "Booking" WHERE ${isParty})`;
  const isRelatedMember = Prisma.sql`"userId" IN (
    SELECT ${id}
    UNION SELECT unnest(ARRAY["renterId", "hostId"]) FROM "Conversation" WHERE ${isParty}
    UNION SELECT "subjectId" FROM "Report" WHERE "reporterId" = ${id})`;
  return [
    {
      table: 'Listing',
      columns: ['title', 'takedownReason'],
      condition: Prisma.sql`"hostId" = ${id}`,
    },
    {
      table: 'Booking',
      columns: ['listingTitle', 'houseRules', 'itemDescription', 'closeReason'],
      condition: isParty,
    },
    { table: 'BookingEvent', columns: ['reason'], condition: isOwnBooking },
    { table: 'Handover', columns: ['note'], condition: isOwnBooking },
    { table: 'Review', columns: ['text'], condition: Prisma.sql`"authorId" = ${id}` },
    { table: 'Claim', columns: ['description', 'decisionReason'], condition: isOwnBooking },
    {
      table: 'ClaimMessage',
      columns: ['text'],
      condition: Prisma.sql`"claimId" IN (SELECT id FROM "Claim" WHERE ${isOwnBooking})`,
    },
    {
      table: 'Report',
      columns: ['reason', 'details', 'closeReason'],
      condition: Prisma.sql`"reporterId" = ${id} OR "subjectId" = ${id}`,
    },
    { table: 'Notification', columns: ['title', 'body'], condition: isRelatedMember },
    { table: 'StaffNote', columns: ['text'], condition: isRelatedMember },
    { table: 'AuditEntry', columns: ['reason'], condition: isRelatedMember },
  ];
}
