import { SimpleFaker } from '@faker-js/faker';
import pMap from 'p-map';
import { disableSynchronousCommit, getDatabaseName } from '../stack/databases.js';
import { startWorkerProcess } from '../stack/worker-process.js';
import { createMarket } from './create-market.js';
import { generateScenarios } from './generate-scenarios.js';
import { injectGatewayFaults } from './inject-gateway-faults.js';
import { CONTINUOUS_CHECKS, FINAL_CHECKS, findViolations } from './money-invariants.js';
import { createScenarioActions } from './scenario-actions.js';

const PARALLEL_SCENARIO_COUNT = 20;

/**
 * Drives the real services and two worker processes through `dayCount` days, `stepDays` at a time,
 * and resolves to the violations of money-invariants.js. `seed` fixes what members try and the
 * sequence of gateway faults. Members and workers run at once, so their interleaving varies.
 * Members' calls alternate between the workers, or between two more processes if `hasApiProcesses`.
 */
export async function runSimulation(stack, options) {
  const { seed, bookingCount, dayCount, stepDays = 1, hasApiProcesses, onStep } = options;
  await disableSynchronousCommit(getDatabaseName(stack.settings.DATABASE_URL));
  const random = new SimpleFaker({ seed });
  const market = await createMarket(stack, random, {
    listingCount: Math.ceil((bookingCount * 40) / dayCount),
    renterCount: Math.ceil(bookingCount / 3),
    spotCounts: [1, 1, 2, 4],
  });
  const scenarios = generateScenarios(random, market, options);

  injectGatewayFaults(stack.sandbox, random);
  stack.sandbox.events.isPaused = true;

  const workers = await startProcessPair(stack);
  const apiProcesses = hasApiProcesses ? await startProcessPair(stack) : workers;
  const actions = createScenarioActions(stack, market, apiProcesses);
  const runWorkers = () =>
    Promise.all(workers.map((worker) => worker.sendCommand('runMoneyTasks')));
  try {
    const violations = [];
    for (let day = 0; day < dayCount; day += stepDays) {
      await Promise.all([runWorkers(), runDueSteps(scenarios, actions, day + stepDays)]);
      await deliverEvents(stack.sandbox, random, 0.3);
      violations.push(...(await findViolations(stack, CONTINUOUS_CHECKS)));
      await discardDeliveryJobs(stack);
      onStep?.(day);
      stack.clock.advanceTime({ days: stepDays });
    }

    await restoreGateway(stack, random, market);
    for (let day = 0; day < 2; day += 1) {
      stack.clock.advanceTime({ days: 1 });
      await runWorkers();
    }
    return [...violations, ...(await findViolations(stack, FINAL_CHECKS))];
  } finally {
    await Promise.all([...workers, ...apiProcesses].map((child) => child.kill()));
  }
}

function startProcessPair(stack) {
  return Promise.all([startWorkerProcess(stack), startWorkerProcess(stack)]);
}

/** Notifications are stored but not mailed, and their jobs would otherwise fill the queue. */
function discardDeliveryJobs({ prisma }) {
  return prisma.$executeRaw`
    SELECT graphile_worker.complete_jobs(ARRAY(
      SELECT id FROM graphile_worker.jobs WHERE starts_with(task_identifier, 'notifications:')
    ))`;
}

async function runDueSteps(scenarios, actions, endDay) {
  const hasDueStep = ({ steps }) => steps.length > 0 && steps[0].day < endDay;
  await pMap(
    scenarios.filter(hasDueStep),
    async (scenario) => {
      while (hasDueStep(scenario)) await actions[scenario.steps.shift().action](scenario);
    },
    { concurrency: PARALLEL_SCENARIO_COUNT },
  );
}

/** Delivers each waiting event with `probability`, so events come late, shuffled and twice. */
async function deliverEvents(sandbox, random, probability) {
  const events = sandbox
    .listRecords('events')
    .filter(({ isDelivered }) => !isDelivered && random.datatype.boolean(probability));
  for (const event of random.helpers.shuffle([...events, ...events])) {
    await sandbox.events.deliverEvent(event);
  }
}

async function restoreGateway({ sandbox }, random, { listings }) {
  sandbox.resetFaults();
  for (const { payoutAccount } of listings)
    sandbox.setBehavior(payoutAccount.providerRef, 'succeeds');
  await deliverEvents(sandbox, random, 1);
}
