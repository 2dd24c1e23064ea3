import { createApiClient } from '@stowhood/dev/fixtures/api-client.js';
import { connectMember } from '@stowhood/dev/fixtures/live-client.js';
import { createMember, generateEmail } from '@stowhood/dev/fixtures/members.js';
import pWaitFor from 'p-wait-for';
import { MetricsService } from '../../src/metrics/metrics.service.js';
import { setUpTestStack } from '../support/test-stack.js';
import { startSecondApi } from './second-api.js';
import { interruptRequest } from './table-lock.js';

const ALLOWED_ORIGIN = 'https://app.stowhood.example';

const stack = setUpTestStack({ CORS_ORIGINS: ALLOWED_ORIGIN, CODES_PER_IP_PER_HOUR: '1' });
let member;

beforeAll(async () => {
  member = await createMember(stack);
});

describe('response headers', () => {
  test.each(['/health', '/terms', '/no-such-route'])('protect %s', async (path) => {
    const { headers } = await stack.api.get(path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy': expect.stringContaining("script-src 'self';"),
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.stringContaining('max-age=31536000'),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
    });
  });

  test('keep a member’s data out of caches', async () => {
    expect((await member.api.get('/me')).headers.get('cache-control')).toBe('no-store');
  });
});

test.each([
  ['allows an origin in CORS_ORIGINS', ALLOWED_ORIGIN, ALLOWED_ORIGIN],
  ['allows no other origin', 'https://other.example', null],
])('CORS %s', async (_name, origin, expectedHeader) => {
  const { headers } = await stack.api.get('/health', { Origin: origin });

  expect(headers.get('access-control-allow-origin')).toBe(expectedHeader);
});

describe('X-Forwarded-For', () => {
  async function requestCodesFromTwoAddresses(api) {
    const statuses = [];
    for (const ipAddress of ['192.0.2.1', '192.0.2.2']) {
      const headers = { 'X-Forwarded-For': ipAddress };
      statuses.push((await api.post('/auth/code', { email: generateEmail() }, headers)).status);
    }
    return statuses;
  }

  test('is ignored by default', async () => {
    expect(await requestCodesFromTwoAddresses(stack.api)).toEqual([200, 429]);
  });

  test('identifies the client behind one of TRUSTED_PROXIES', async () => {
    const { app, url } = await startSecondApi(stack, { TRUSTED_PROXIES: ['loopback'] });

    const statuses = await requestCodesFromTwoAddresses(createApiClient(url));
    await app.close();

    expect(statuses).toEqual([200, 200]);
  });
});

describe('shutdown', () => {
  test('lets a request in flight finish', async () => {
    const { app, url } = await startSecondApi(stack);
    const createDraft = () => createApiClient(url, member.token).post('/listings', {});
    let shutdown;

    const { status } = await interruptRequest(stack, 'Listing', createDraft, async () => {
      shutdown = app.close();
      await pWaitFor(() => !app.getHttpServer().listening);
    });
    await shutdown;

    expect(status).toBe(201);
  });

  test('closes WebSockets', async () => {
    const { app, url } = await startSecondApi(stack);
    const { socket, closeCode } = await connectMember(url, member);

    await Promise.all([app.close(), closeCode]);

    expect(socket.readyState).toBe(socket.CLOSED);
  });
});

test('metrics label a request with its route pattern, not its URL', async () => {
  await member.api.get(`/bookings/${member.id}`);

  expect(await stack.app.get(MetricsService).renderMetrics()).toContain(
    'stowhood_http_request_duration_seconds_count{method="GET",route="/bookings/:id",status="404"} 1',
  );
});
