import { getNationalNumber } from '@stowhood/domain/account';
import { Prisma } from '../database/prisma.service.js';

const REPLACEMENT = '[removed]';

/**
 * Replaces the full name, e-mail address and phone number of `user` in the free text that outlives
 * the account. Messages stay as written, and triggers protect hand-over notes and the audit log.
 */
export async function redactMentions(transaction, user) {
  const pattern = buildMentionPattern(user);
  for (const { table, columns, condition } of listTextLocations(user.id)) {
    for (const columnName of columns) {
      const column = Prisma.raw(`"${columnName}"`);
      await transaction.$executeRaw`
        UPDATE ${Prisma.raw(`"${table}"`)}
        SET ${column} = regexp_replace(${column}, ${pattern}, ${REPLACEMENT}, 'gi')
        WHERE (${condition}) AND ${column} ~* ${pattern}`;
    }
  }
}

function listTextLocations(userId) {
  const id = Prisma.sql`${userId}::uuid`;
  const isParty = Prisma.sql`"renterId" = ${id} OR "hostId" = ${id}`;
  const isOwnBooking = Prisma.sql`"bookingId" IN (SELECT id FROM "Booking" WHERE ${isParty})`;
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
    {
      table: 'Notification',
      columns: ['body'],
      condition: Prisma.sql`"userId" IN (
        SELECT unnest(ARRAY["renterId", "hostId"]) FROM "Booking" WHERE ${isParty})`,
    },
  ];
}

/** A PostgreSQL regular expression that matches any of the identifiers as a whole word. */
function buildMentionPattern({ displayName, email, phone }) {
  const alternatives = [displayName, email].filter(Boolean).map(escapePattern);
  if (phone) alternatives.push(buildPhonePattern(phone));
  return String.raw`(?<!\w)(${alternatives.join('|')})(?!\w)`;
}

function escapePattern(text) {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** Matches `phone` with or without its country code, however its digits are grouped. */
function buildPhonePattern(phone) {
  const nationalNumber = getNationalNumber(phone);
  const countryCode = phone.slice(1, -nationalNumber.length);
  return String.raw`(\+?${countryCode}[ .-]?)?\(?${[...nationalNumber].join('[ ().-]{0,2}')}`;
}
