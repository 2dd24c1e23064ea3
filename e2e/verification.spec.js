import { createHost, createListing } from '@stowhood/dev/fixtures/listings.js';
import { createUnverifiedMember } from '@stowhood/dev/fixtures/members.js';
import { expect, test } from './support/test.js';

test('acceptance check 3: an unverified renter is sent to Verification, and no booking is created', async ({
  stack,
  openApp,
}) => {
  const listing = await createListing(stack, await createHost(stack));
  const renter = await createUnverifiedMember(stack);
  const page = await openApp(renter, { path: `/listings/${listing.id}` });

  await page.getByRole('button', { name: 'Request to book' }).click();

  await expect(page.getByRole('heading', { name: 'Get verified to book' })).toBeVisible();
  expect(await stack.prisma.booking.count({ where: { renterId: renter.id } })).toBe(0);
});
