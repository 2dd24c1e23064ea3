import { requireSuccess } from '../fixtures/api-client.js';
import {
  createEndingBooking,
  createPastDueBooking,
  createRenter,
  createRequestedBooking,
} from '../fixtures/bookings.js';
import { createProtectedBooking, fileClaim } from '../fixtures/claims.js';
import { putReaction, sendMessage } from '../fixtures/conversations.js';
import { createDraftListing, createHost, createListing } from '../fixtures/listings.js';
import { createMember } from '../fixtures/members.js';
import { addCard, addPayoutAccount } from '../fixtures/payments.js';
import { uploadPhoto } from '../fixtures/photos.js';
import { fileReport, suspendMember } from '../fixtures/reports.js';
import { createStaff } from '../fixtures/staff.js';
import { completeStepUp } from '../fixtures/verification.js';
import { createIdentityRecords } from './sample-identity-records.js';

/** Creates one host's and one renter's history, with a record for every route to act on. */
export async function createSampleRecords(stack) {
  const records = {
    host: await createHost(stack),
    renter: await createRenter(stack),
    member: await createRenter(stack, { displayName: 'Priya Shah' }),
  };
  const steps = [
    createListings,
    createBookings,
    createRentalActivity,
    createConsoleRecords,
    createIdentityRecords,
  ];
  for (const createRecords of steps) Object.assign(records, await createRecords(stack, records));

  for (const name of ['host', 'renter', 'member']) await completeStepUp(stack, records[name]);
  // Passes the delay before another code can be sent.
  stack.clock.advanceTime({ minutes: 1 });
  return records;
}

async function createListings(stack, { host }) {
  const buildFields = (index) => ({
    address: `${2141 + index} N Damen Ave, Chicago, IL 60647`,
    lat: Number(`41.92${index}917`),
    lng: Number(`-87.67${index}043`),
    accessInstructions: `The keypad code is 482${index}.`,
    spotCount: 3,
  });
  return {
    rentedListing: await createListing(stack, host, buildFields(0)),
    requestedListing: await createListing(stack, host, buildFields(1)),
    vacatedListing: await createListing(stack, host, buildFields(2)),
    draftListing: await createDraftListing(stack, host, buildFields(3)),
    takenDownListing: await createListing(stack, host, buildFields(4)),
  };
}

async function createBookings(stack, { host, renter, ...listings }) {
  const bookListing = async (createBooking, listing) =>
    (await createBooking(stack, { host, renter, listing })).booking;

  const completedBooking = await bookListing(createEndingBooking, listings.vacatedListing);
  // Moves the clock one period, which also completes the booking above.
  const pastDueBooking = await bookListing(createPastDueBooking, listings.rentedListing);
  await addCard(stack, renter);
  const activeBooking = await bookListing(createProtectedBooking, listings.rentedListing);

  await addPayoutAccount(stack, host, 'declines');
  stack.clock.advanceTime({ days: 1 });
  await addCard(stack, renter, 'declines');
  await stack.runDueWork();
  await addCard(stack, renter);

  const where = { bookingId: activeBooking.id };
  return {
    completedBooking,
    pastDueBooking,
    activeBooking,
    requestedBooking: await bookListing(createRequestedBooking, listings.requestedListing),
    payment: await stack.prisma.payment.findFirstOrThrow({ where }),
    failedPayout: await stack.prisma.payout.findFirstOrThrow({ where }),
  };
}

async function createRentalActivity(_stack, records) {
  const { host, renter, member, activeBooking, completedBooking, rentedListing } = records;
  const conversation = { id: activeBooking.conversationId };
  const photo = await uploadPhoto(renter, 'message');
  const message = await sendMessage(renter, conversation, 'All moved in.', { photoId: photo.id });
  await requireSuccess(putReaction(host, message, '👍'));
  await requireSuccess(member.api.put(`/saved-spaces/${rentedListing.id}`));
  await requireSuccess(host.api.put(`/saved-spaces/${rentedListing.id}`));
  await requireSuccess(
    host.api.post(`/bookings/${activeBooking.id}/handovers`, { kind: 'move_in', note: 'Swept.' }),
  );
  await fileClaim(host, completedBooking);

  const { handovers } = await requireSuccess(renter.api.get(`/bookings/${activeBooking.id}`));
  const fetchFirstItem = async (path) => (await requireSuccess(renter.api.get(path))).items[0];
  return {
    conversation,
    message,
    photo,
    handover: handovers[0],
    claim: await fileClaim(renter, activeBooking),
    notification: await fetchFirstItem('/notifications'),
    session: await fetchFirstItem('/auth/sessions'),
    card: renter.card,
  };
}

async function createConsoleRecords(stack, { host, renter, takenDownListing }) {
  const agent = await createStaff(stack);
  const suspendedMember = await createMember(stack);
  await suspendMember(agent, suspendedMember);
  await requireSuccess(
    agent.api.post(`/staff/listings/${takenDownListing.id}/take-down`, { reason: 'A duplicate.' }),
  );
  const staffNote = { text: 'Called about a late payout.' };
  await requireSuccess(agent.api.post(`/staff/members/${host.id}/notes`, staffNote));
  return {
    agent,
    admin: await createStaff(stack, { role: 'admin' }),
    suspendedMember,
    staffNote,
    report: await fileReport(renter, 'user', host),
  };
}
