import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { createStaff } from '@stowhood/dev/fixtures/staff.js';
import { subMinutes } from 'date-fns/subMinutes';
import { setUpTestStack } from '../support/test-stack.js';

const MATCHING_TITLES = Array.from({ length: 35 }, (_, index) => `Boathouse ${index}`);

const stack = setUpTestStack();
let agent;

beforeAll(async () => {
  agent = await createStaff(stack);
  const host = await createMember(stack);
  await stack.prisma.listing.createMany({
    data: ['Garage', ...MATCHING_TITLES, 'Shed'].map((title, index) => ({
      title,
      hostId: host.id,
      createdAt: subMinutes(stack.clock.now(), index),
    })),
  });
});

function searchListings(query) {
  const parameters = new URLSearchParams({ q: 'boat', ...query });
  return requireSuccess(agent.api.get(`/staff/listings?${parameters}`));
}

test('the pages of a text search hold each match once, newest first', async () => {
  const firstPage = await searchListings();
  const lastPage = await searchListings({ cursor: firstPage.nextCursor });

  const titles = [...firstPage.items, ...lastPage.items].map(({ title }) => title);
  expect(titles).toEqual(MATCHING_TITLES);
  expect(lastPage.nextCursor).toBeNull();
});

test('the first page counts the matches of all pages', async () => {
  expect((await searchListings()).totalCount).toBe(MATCHING_TITLES.length);
});

test('a view narrows a text search', async () => {
  expect(await searchListings({ view: 'active' })).toMatchObject({ items: [], totalCount: 0 });
});
