import { createRenter, createRequestedBooking } from '@stowhood/dev/fixtures/bookings.js';
import { createProtectedBooking, fileClaim } from '@stowhood/dev/fixtures/claims.js';
import { addPayoutAccount } from '@stowhood/dev/fixtures/payments.js';
import { uploadPhoto } from '@stowhood/dev/fixtures/photos.js';
import { CLAIM_WINDOW_DAYS } from '@stowhood/domain/claim-rules';
import { setUpTestStack } from '../support/test-stack.js';
import {
  addHandoverPhoto,
  advanceDays,
  approveClaim,
  completeRental,
  deleteAccount,
  findStoredIds,
} from './support.js';

const stack = setUpTestStack();

/** A rental whose last day was yesterday, with the renter's item and hand-over `photos`. */
async function createDocumentedRental() {
  const renter = await createRenter(stack);
  const itemPhoto = await uploadPhoto(renter, 'item');
  const rental = await createProtectedBooking(stack, { renter, itemPhotoIds: [itemPhoto.id] });
  const photos = [itemPhoto, await addHandoverPhoto(renter, rental.booking)];
  await completeRental(stack, rental);
  return { ...rental, photos };
}

/** One sweep releases a photo and another deletes its files, so this runs the sweeps once more. */
async function countStoredPhotos(photos) {
  await stack.runDueWork();
  return (await findStoredIds(stack, photos)).length;
}

function countPayoutAccounts(member) {
  return stack.prisma.payoutAccount.count({ where: { userId: member.id } });
}

test('the item photo of a request that never became a rental goes at once', async () => {
  const renter = await createRenter(stack);
  const photo = await uploadPhoto(renter, 'item');
  await createRequestedBooking(stack, { renter, itemPhotoIds: [photo.id] });

  await deleteAccount(stack, renter);

  expect(await countStoredPhotos([photo])).toBe(0);
});

test('evidence photos stay through the last day for claims, and then go', async () => {
  const { renter, photos } = await createDocumentedRental();
  await deleteAccount(stack, renter);

  await advanceDays(stack, CLAIM_WINDOW_DAYS - 1);
  expect(await countStoredPhotos(photos)).toBe(2);

  await advanceDays(stack, 1);
  expect(await countStoredPhotos(photos)).toBe(0);
});

test('the other party’s open claim keeps the photos until it is decided', async () => {
  const { renter, host, booking, photos } = await createDocumentedRental();
  await deleteAccount(stack, renter);
  const claim = await fileClaim(host, booking);

  await advanceDays(stack, CLAIM_WINDOW_DAYS + 10);
  expect(await countStoredPhotos(photos)).toBe(2);

  await approveClaim(stack, claim);
  await advanceDays(stack, 1);
  expect(await countStoredPhotos(photos)).toBe(0);
});

describe('a member who leaves with an open claim', () => {
  async function deleteClaimant(payoutBehavior) {
    const { renter, booking } = await createDocumentedRental();
    await addPayoutAccount(stack, renter, payoutBehavior);
    const photo = await uploadPhoto(renter, 'claim');
    const claim = await fileClaim(renter, booking, { photoIds: [photo.id] });
    await deleteAccount(stack, renter);
    await advanceDays(stack, CLAIM_WINDOW_DAYS + 1);
    return { renter, claim, photo };
  }

  test('is still paid when it is approved', async () => {
    const { claim } = await deleteClaimant();

    await approveClaim(stack, claim);

    const payout = await stack.prisma.payout.findUniqueOrThrow({ where: { claimId: claim.id } });
    expect(payout).toMatchObject({ status: 'paid', amountCents: claim.amountCents });
  });

  test('loses the payout account and the claim photo once it is paid', async () => {
    const { renter, claim, photo } = await deleteClaimant();

    await approveClaim(stack, claim);
    await advanceDays(stack, 1);

    expect(await countPayoutAccounts(renter)).toBe(0);
    expect(await countStoredPhotos([photo])).toBe(0);
  });

  test('keeps the payout account while the transfer fails', async () => {
    const { renter, claim } = await deleteClaimant('declines');

    await approveClaim(stack, claim);
    await advanceDays(stack, 1);

    expect(await countPayoutAccounts(renter)).toBe(1);
  });
});
