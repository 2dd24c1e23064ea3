import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import { createCompletedBooking, createRequestedBooking } from '@stowhood/dev/fixtures/bookings.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { setUpTestStack } from '../support/test-stack.js';

const stack = setUpTestStack();

async function getProfileAsOtherMember(member) {
  const otherMember = await createMember(stack);
  return otherMember.api.get(`/users/${member.id}`);
}

test('holds the public fields and nothing else', async () => {
  const member = await createMember(stack, { bio: 'I restore canoes.' });

  expect(await requireSuccess(getProfileAsOtherMember(member))).toEqual({
    id: member.id,
    displayName: 'Jordan Lee',
    photoUrl: null,
    city: 'Chicago, IL',
    bio: 'I restore canoes.',
    createdAt: member.createdAt.toISOString(),
    idVerified: true,
    phoneVerified: true,
    rating: null,
    reviewCount: 0,
    completedRentalCount: 0,
    isAvailable: true,
    isDeleted: false,
  });
});

test('counts only completed rentals', async () => {
  const { host } = await createCompletedBooking(stack);
  await createRequestedBooking(stack, { host });

  expect((await getProfileAsOtherMember(host)).body.completedRentalCount).toBe(1);
});

test('shows a suspended member as unavailable, without the reason or their bio', async () => {
  const member = await createMember(stack, {
    status: 'suspended',
    suspensionReason: 'Asked for cash.',
    bio: 'Pay me in cash.',
  });

  const profile = await requireSuccess(getProfileAsOtherMember(member));

  expect(profile.isAvailable).toBe(false);
  expect(JSON.stringify(profile)).not.toContain('cash');
});

test('does not exist before Profile setup', async () => {
  const member = await createMember(stack, { termsAcceptedAt: null, termsVersion: null });

  expect((await getProfileAsOtherMember(member)).status).toBe(404);
});
