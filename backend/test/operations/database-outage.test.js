import { EventEmitter, once } from 'node:events';
import { createApiClient } from '@stowhood/dev/fixtures/api-client.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { findFreeAddress } from '@stowhood/dev/stack/servers.js';
import { startTcpProxy } from '@stowhood/dev/stack/tcp-proxy.js';
import { Logger } from 'graphile-worker';
import { DatabasePool } from '../../src/database/database-pool.js';
import { enqueueJob } from '../../src/jobs/enqueue-job.js';
import { RestartingRunner } from '../../src/jobs/restarting-runner.js';
import { MetricsService } from '../../src/metrics/metrics.service.js';
import { setUpTestStack } from '../support/test-stack.js';
import { startSecondApi } from './second-api.js';
import { interruptRequest, terminateBlockedBackends } from './table-lock.js';

const stack = setUpTestStack({ LOG_LEVEL: 'silent' });
let proxy;
let server;
let member;
let api;

beforeAll(async () => {
  proxy = await startTcpProxy(stack.settings.DATABASE_URL);
  server = await startSecondApi(stack, { DATABASE_URL: proxy.url });
  member = await createMember(stack);
  api = createApiClient(server.url, member.token);
});
afterEach(() => proxy.setMode('relay'));
afterAll(async () => {
  await server.app.close();
  await proxy.stop();
});

describe.each([
  ['a Prisma query', 'Booking', () => api.get('/bookings')],
  ['a raw Prisma query', 'RateLimitWindow', () => api.patch('/me', { city: 'Austin' })],
  ['a transaction', 'Listing', () => api.post('/listings', {})],
  ['a pg query', 'Place', () => api.get('/geocode?q=Chicago')],
])('during %s', (_name, tableName, sendRequest) => {
  test.each([
    ['a dropped connection', () => proxy.setMode('reset')],
    ['a terminated backend', () => terminateBlockedBackends(stack)],
  ])('%s gets a 503', async (_faultName, injectFault) => {
    const { status, body } = await interruptRequest(stack, tableName, sendRequest, injectFault);

    expect([status, body.code]).toEqual([503, 'unavailable']);
  });
});

describe('while the database is down', () => {
  beforeEach(() => proxy.setMode('reset'));

  test('liveness passes', async () => {
    expect((await api.get('/health')).status).toBe(200);
  });

  test('readiness fails', async () => {
    expect((await api.get('/health/ready')).status).toBe(503);
  });

  test('the metrics report it', async () => {
    expect(await server.app.get(MetricsService).renderMetrics()).toMatch(
      /^stowhood_database_up 0/m,
    );
  });

  test('requests fail until it is back', async () => {
    const responseDuringOutage = await api.get('/me');
    proxy.setMode('relay');

    expect([responseDuringOutage.status, (await api.get('/me')).status]).toEqual([503, 200]);
  });
});

describe('the job runner', () => {
  let events, runner;

  beforeEach(() => {
    // graphile-worker prints a fetch that fails during its shutdown, bypassing its logger.
    jest.spyOn(console, 'trace').mockImplementation(() => {});
    events = new EventEmitter();
    runner = new RestartingRunner({
      pgPool: server.app.get(DatabasePool),
      events,
      taskList: {
        'cut-connections': () => proxy.setMode('reset'),
        'signal-recovery': () => void events.emit('recovered'),
        'wait-for-recovery': async () => void (await once(events, 'recovered')),
      },
      concurrency: 2,
      logger: new Logger(() => () => {}),
      noHandleSignals: true,
      parsedCronItems: [],
    });
  });
  afterEach(() => runner.stop());

  async function startJob(name) {
    await Promise.all([once(events, 'job:start'), enqueueJob(stack.prisma, name, {})]);
  }

  /** Ends the outage, and resolves to the name of the next job that succeeds. */
  async function runJobAfterOutage() {
    proxy.setMode('relay');
    const success = once(events, 'job:success');
    await enqueueJob(stack.prisma, 'signal-recovery', {});
    const [{ job }] = await success;
    return job.task_identifier;
  }

  test('resumes after failing to store a result, without waiting for its other jobs', async () => {
    await runner.start();
    await startJob('wait-for-recovery');
    await Promise.all([once(events, 'pool:fatalError'), startJob('cut-connections')]);

    expect(await runJobAfterOutage()).toBe('signal-recovery');
  });

  test('resumes after an outage during its first fetch', async () => {
    events.once('worker:getJob:start', () => proxy.setMode('reset'));
    await Promise.all([once(events, 'worker:getJob:error'), runner.start()]);

    expect(await runJobAfterOutage()).toBe('signal-recovery');
  });

  test('survives a connection that drops while it stops during its LISTEN', async () => {
    events.once('pool:listen:success', ({ workerPool }) => {
      proxy.setMode('stall');
      setImmediate(() => workerPool.gracefulShutdown());
    });
    events.once('pool:listen:release', () => proxy.setMode('reset'));
    await Promise.all([once(events, 'pool:listen:error'), runner.start()]);

    expect(await runJobAfterOutage()).toBe('signal-recovery');
  });
});

test('readiness fails while the database accepts queries without responding', async () => {
  await api.get('/health/ready');
  proxy.setMode('stall');

  expect((await api.get('/health/ready')).status).toBe(503);
});

test('a refused connection gets a 503', async () => {
  const { host } = new URL((await findFreeAddress()).url);
  const { app, url } = await startSecondApi(stack, { DATABASE_URL: `postgres://${host}/none` });

  const { status } = await createApiClient(url).post('/auth/code', { email: member.email });
  await app.close();

  expect(status).toBe(503);
});
