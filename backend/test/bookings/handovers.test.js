import { createActiveBooking } from '@stowhood/dev/fixtures/bookings.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { postAction, runWorkOnDays, setUpBookingStack, uploadPhotoIds } from './support.js';

const stack = setUpBookingStack();
let host, renter, booking;

beforeEach(async () => {
  ({ host, renter, booking } = await createActiveBooking(stack));
});

function postHandover(member, overrides) {
  return postAction(member, booking, 'handovers', {
    kind: 'move_in',
    note: 'Dry and empty.',
    ...overrides,
  });
}

test('only the other side can confirm a record', async () => {
  const [handover] = (await postHandover(renter)).body.handovers;

  const byAuthor = await postAction(renter, booking, `handovers/${handover.id}/confirm`);
  const byHost = await postAction(host, booking, `handovers/${handover.id}/confirm`);

  expect(byAuthor.status).toBe(403);
  expect(byHost.body.handovers).toMatchObject([
    { authorRole: 'renter', confirmedAt: stack.clock.now().toISOString() },
  ]);
});

test('a record cannot be replaced', async () => {
  await postHandover(renter);

  expect((await postHandover(renter, { note: 'Wet.' })).body.code).toBe('handover_exists');
});

test('the database rejects an edit to a record', async () => {
  await postHandover(renter);

  await expect(stack.prisma.handover.updateMany({ data: { note: 'Wet.' } })).rejects.toThrow(
    'immutable',
  );
});

test('a third member cannot add a record', async () => {
  expect((await postHandover(await createMember(stack))).status).toBe(404);
});

test('a move-out record needs a rental that is ending', async () => {
  expect((await postHandover(renter, { kind: 'move_out' })).body.code).toBe('handover_closed');
});

test('a move-out record can be added until 7 days after the last day', async () => {
  await postAction(renter, booking, 'end');

  await runWorkOnDays(stack, booking, [36]);
  expect((await postHandover(renter, { kind: 'move_out' })).status).toBe(201);

  stack.clock.advanceTime({ days: 1 });
  expect((await postHandover(host, { kind: 'move_out' })).status).toBe(409);
});

test('a record needs a photo or a note', async () => {
  expect((await postHandover(renter, { note: ' ' })).status).toBe(422);
});

test('a note can have 1,000 characters and no more', async () => {
  expect((await postHandover(renter, { note: 'x'.repeat(1001) })).status).toBe(422);
  expect((await postHandover(renter, { note: 'x'.repeat(1000) })).status).toBe(201);
});

test('a record can have 10 photos and no more', async () => {
  const photoIds = await uploadPhotoIds(renter, 'handover', 11);

  const refused = await postHandover(renter, { photoIds });
  const accepted = await postHandover(renter, { photoIds: photoIds.slice(1) });

  expect(refused.status).toBe(422);
  expect(accepted.body.handovers[0].photos.map(({ id }) => id)).toEqual(photoIds.slice(1));
});
