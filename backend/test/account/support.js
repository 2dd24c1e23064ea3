import { readdir } from 'node:fs/promises';
import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import { performBookingAction } from '@stowhood/dev/fixtures/bookings.js';
import { postClaimApproval } from '@stowhood/dev/fixtures/claims.js';
import { uploadPhoto } from '@stowhood/dev/fixtures/photos.js';
import { createStaff } from '@stowhood/dev/fixtures/staff.js';
import { PERIOD_DAYS } from '@stowhood/domain/booking-rules';

export async function advanceDays(stack, dayCount) {
  stack.clock.advanceTime({ days: dayCount });
  await stack.runDueWork();
}

/** Ends a rental that started today, and moves the clock past its last day. */
export async function completeRental(stack, { renter, booking }) {
  await performBookingAction(renter, booking, 'end');
  await advanceDays(stack, PERIOD_DAYS);
}

export async function approveClaim(stack, claim) {
  await requireSuccess(postClaimApproval(await createStaff(stack), claim));
  await stack.runDueWork();
}

export async function deleteAccount(stack, member) {
  await requireSuccess(member.api.delete('/me'));
  await stack.runDueWork();
}

export async function addHandoverPhoto(member, booking, note) {
  const photo = await uploadPhoto(member, 'handover');
  const handover = { kind: 'move_in', note, photoIds: [photo.id] };
  await requireSuccess(member.api.post(`/bookings/${booking.id}/handovers`, handover));
  return photo;
}

export function writeReview(member, booking, text) {
  return requireSuccess(member.api.post(`/bookings/${booking.id}/reviews`, { stars: 5, text }));
}

/** The tables of every schema, the job queue's included, with a row that contains `text`. */
export async function findTablesContaining(stack, text) {
  const tables = await stack.prisma.$queryRaw`
    SELECT tablename::text AS name, format('%I.%I', schemaname, tablename) AS identifier
    FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY tablename`;
  const tableNames = [];
  for (const { name, identifier } of tables) {
    const query = `SELECT 1 FROM ${identifier} AS record WHERE strpos(lower(record::text), $1) > 0`;
    const rows = await stack.prisma.$queryRawUnsafe(query, text.toLowerCase());
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

/** The ids of the `records` (photos or ID checks) that have a path in the photo directory. */
export async function findStoredIds(stack, records) {
  const paths = await readdir(stack.settings.PHOTO_DIRECTORY, { recursive: true });
  return records.map(({ id }) => id).filter((id) => paths.some((path) => path.includes(id)));
}
