import { runSimulation } from '@stowhood/dev/simulation/run-simulation.js';
import { setUpTestStack } from '../support/test-stack.js';

const SIMULATION_TIMEOUT_MS = 180_000;
const stack = setUpTestStack({ LOG_LEVEL: 'error' });
let violations;

beforeAll(async () => {
  violations = await runSimulation(stack, {
    seed: 1,
    bookingCount: 60,
    dayCount: 120,
    stepDays: 4,
  });
}, SIMULATION_TIMEOUT_MS);

test('random bookings under gateway faults keep every money invariant', () => {
  expect(violations).toEqual([]);
});

test('the simulation reaches each stage of the lifecycle', async () => {
  const events = await stack.prisma.bookingEvent.groupBy({ by: 'event' });

  expect(events.map(({ event }) => event)).toEqual(
    expect.arrayContaining([
      'decline',
      'withdraw',
      'expire',
      'renew',
      'fail_renewal',
      'cancel',
      'complete',
    ]),
  );
});

test('the simulation moves money in each direction', async () => {
  const entries = await stack.prisma.ledgerEntry.groupBy({ by: 'kind' });

  expect(entries.map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['charge', 'refund', 'chargeback', 'transfer']),
  );
});
