import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import {
  createActiveBooking,
  createRequestedBooking,
  performBookingAction,
} from '@stowhood/dev/fixtures/bookings.js';
import {
  createProtectedBooking,
  fileClaim,
  postClaimApproval,
} from '@stowhood/dev/fixtures/claims.js';
import { putReaction, sendMessage } from '@stowhood/dev/fixtures/conversations.js';
import { approveWaitingChecks } from '@stowhood/dev/fixtures/identity.js';
import { createHost, createListing } from '@stowhood/dev/fixtures/listings.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { addCard } from '@stowhood/dev/fixtures/payments.js';
import { uploadPhoto } from '@stowhood/dev/fixtures/photos.js';
import { fileReport } from '@stowhood/dev/fixtures/reports.js';
import { createStaff } from '@stowhood/dev/fixtures/staff.js';
import { buildDocumentFields, submitLicense } from '../identity/stubbed-reading.js';
import { addHandoverPhoto, completeRental, writeReview } from './support.js';

export const NAME = 'Marisol Quintero';
export const EMAIL = 'mq+storage@example.com';
export const PHONE = '+13125550142';
export const FORMATTED_PHONE = '(312) 555-0142';
export const STAFF_NOTE = `${NAME} called from ${FORMATTED_PHONE} about a refund.`;
export const REPORT_DETAILS = `${NAME} told me to write to ${EMAIL} or text ${FORMATTED_PHONE}.`;

/**
 * A member who has used every feature, in both roles, and whose name and contacts appear in the
 * free text of others. The test file must mock read-document.js.
 */
export async function createMemberWithHistory(stack) {
  const member = await createHost(stack, { displayName: NAME, email: EMAIL, phone: PHONE });
  const card = await addCard(stack, member);
  const profilePhoto = await uploadPhoto(member, 'profile');
  const profile = { photoId: profilePhoto.id, bio: `Hi, I’m ${NAME}.` };
  await requireSuccess(member.api.patch('/me', profile));

  const listing = await createListing(stack, member, {
    title: `${NAME}’s garage`,
    description: `Ask for ${NAME}.`,
    houseRules: `Text ${FORMATTED_PHONE} first.`,
  });
  const hosting = await createActiveBooking(stack, { host: member, listing });
  const renting = await createProtectedBooking(stack, {
    renter: member,
    itemDescription: `Boxes marked ${NAME.toUpperCase()}.`,
    itemPhotoIds: [(await uploadPhoto(member, 'item')).id],
  });
  await addHandoverPhoto(member, renting.booking, `Floor 100% dry. Questions to ${EMAIL}.`);
  await addHandoverPhoto(renting.host, renting.booking, 'Marisol brought twelve boxes.');
  const conversation = { id: renting.booking.conversationId };
  await sendMessage(member, conversation, 'See you at noon.');
  await requireSuccess(
    putReaction(member, await sendMessage(renting.host, conversation, 'OK'), '👍'),
  );
  await performBookingAction(member, hosting.booking, 'end');
  await completeRental(stack, renting);

  await writeReview(member, renting.booking, `Dry and tidy. ${NAME}`);
  await writeReview(renting.host, renting.booking, 'Marisol left it spotless.');
  await addSupportHistory(stack, member, renting);
  await addPrivateRecords(stack, member, renting.listing);
  const openRequest = await createRequestedBooking(stack, { host: member, listing });
  // Last, because ID images do not outlast a rental period.
  const identityCheck = await addIdentityCheck(stack, member);
  return { member, card, identityCheck, profilePhoto, listing, hosting, renting, openRequest };
}

async function addIdentityCheck(stack, member) {
  await stack.prisma.user.update({ where: { id: member.id }, data: { idVerified: false } });
  const check = await submitLicense(stack, member, buildDocumentFields({ fullName: NAME }));
  await approveWaitingChecks(stack, await createStaff(stack));
  return check;
}

async function addSupportHistory(stack, member, { host, booking, listing }) {
  const staff = await createStaff(stack);
  const claim = await fileClaim(member, booking, {
    description: `Water soaked three boxes. Call ${NAME} at ${PHONE}.`,
    photoIds: [(await uploadPhoto(member, 'claim')).id],
  });
  await requireSuccess(postClaimApproval(staff, claim, { reason: `${NAME} sent receipts.` }));
  for (const { id } of [member, host]) {
    await requireSuccess(staff.api.post(`/staff/members/${id}/notes`, { text: STAFF_NOTE }));
  }
  await fileReport(host, 'user', member, { details: REPORT_DETAILS });
  const report = await fileReport(member, 'listing', listing);
  const decision = { outcome: 'member_warned', reason: 'Ms. Quintero found the gate unlocked.' };
  await requireSuccess(staff.api.post(`/staff/reports/${report.id}/close`, decision));
}

async function addPrivateRecords(stack, member, listing) {
  const otherMember = await createMember(stack);
  await requireSuccess(member.api.put(`/saved-spaces/${listing.id}`));
  await requireSuccess(member.api.post(`/users/${otherMember.id}/block`));
  await requireSuccess(otherMember.api.post(`/users/${member.id}/block`));
  const preference = { topic: 'reviews', email: false };
  const headers = { 'Idempotency-Key': 'mute-reviews' };
  await requireSuccess(member.api.patch('/notifications/preferences', preference, headers));
}
