import { expect, test } from '@playwright/test';
import { withConnection } from '@stowhood/backend/database/with-connection';
import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import { createActiveBooking, fetchBooking } from '@stowhood/dev/fixtures/bookings.js';
import { approveWaitingChecks } from '@stowhood/dev/fixtures/identity.js';
import { GARAGE_FIELDS } from '@stowhood/dev/fixtures/listings.js';
import { extractCode } from '@stowhood/dev/inbox/inbox.js';
import { createDeployment } from './deployment.js';
import { completeGatewaySetup, enrollAdmin, signUpMember } from './onboarding-steps.js';

// The tests run in order and share one deployment.
test.describe.configure({ mode: 'serial' });

let deployment, admin, host, renter, rental, logText, restoredStorage;

test.beforeAll(async () => {
  deployment = await createDeployment();
});
test.afterAll(() => deployment.remove());

const fetchText = async (url) => (await fetch(url)).text();
const fetchBody = (caller, path) => requireSuccess(caller.api.get(path));

/** Production runs on the real clock, so the deadline moves instead, and its sweep is enqueued. */
function makePayoutsDue({ DATABASE_URL }) {
  return withConnection(DATABASE_URL, (client) =>
    client.query(`
      UPDATE "Payout" SET "nextCallAt" = now() - interval '1 second';
      SELECT graphile_worker.add_job('payouts:send-due-payouts')`),
  );
}

function computeTableChecksums({ DATABASE_URL }) {
  return withConnection(DATABASE_URL, async (client) => {
    const checksums = {};
    const tables = await client.query('SELECT relid::regclass AS name FROM pg_stat_user_tables');
    for (const { name } of tables.rows) {
      const { rows } = await client.query(`SELECT sum(hashtext(item::text)) FROM ${name} AS item`);
      checksums[name] = rows[0].sum;
    }
    return checksums;
  });
}

test('the release cannot import dev/ or a dev dependency', async () => {
  for (const specifier of ['@stowhood/dev/inbox/inbox.js', 'smtp-server']) {
    const result = deployment.runNode(['--eval', `import('${specifier}')`]);

    await expect(result).rejects.toThrow('ERR_MODULE_NOT_FOUND');
  }
});

test('the API and the worker start on a newly migrated database', async () => {
  test.slow();
  await deployment.runScript('db:migrate');
  await deployment.startServices();

  expect(await fetchText(`${deployment.apiUrl}/health/ready`)).toBe('{"status":"ok"}');
});

test('the API serves the console', async () => {
  const html = await fetchText(`${deployment.apiUrl}/console/`);
  const [, scriptPath] = html.match(/<script[^>]* src="([^"]+)"/);

  const { headers } = await fetch(new URL(scriptPath, `${deployment.apiUrl}/console/`), {
    method: 'HEAD',
  });

  expect(headers.get('content-type')).toContain('javascript');
});

test('the first admin verifies the first two members', async () => {
  [admin, host, renter] = await Promise.all([
    enrollAdmin(deployment),
    signUpMember(deployment, 'Maya Ortiz'),
    signUpMember(deployment, 'Jordan Lee'),
  ]);

  expect(await approveWaitingChecks(deployment, admin)).toBe(2);
});

test('the first rental is charged and paid out', async () => {
  await completeGatewaySetup(deployment, host, '/payouts/onboarding');
  await completeGatewaySetup(deployment, renter, '/payment-methods/setup');
  await expect.poll(() => fetchBody(host, '/payout-account')).toMatchObject({ status: 'ready' });
  await expect.poll(() => fetchBody(renter, '/payment-methods')).toHaveProperty('items.length', 1);

  rental = await createActiveBooking(deployment, { host, renter });
  await makePayoutsDue(deployment.environment);

  await expect.poll(() => fetchBody(host, '/payouts')).toHaveProperty('items.0.status', 'paid');
  expect(deployment.sandbox.listRecords('charges')).toMatchObject([{ amountCents: 11_000 }]);
  expect(deployment.sandbox.listRecords('transfers')).toMatchObject([{ amountCents: 10_000 }]);
});

test('metrics are served on their own ports only', async () => {
  const { apiUrl, metricsUrls } = deployment;

  expect(await fetchText(metricsUrls.api)).toContain('route="/bookings/:id/approve",status="200"');
  expect(await fetchText(metricsUrls.worker)).toContain('lag_seconds{queue="payouts"} 0');
  expect((await fetch(`${apiUrl}/metrics`)).status).toBe(404);
});

test('SIGTERM stops the API and the worker cleanly', async () => {
  logText = await deployment.stopServices();

  await expect(fetch(deployment.apiUrl)).rejects.toThrow();
  await expect(fetch(deployment.metricsUrls.worker)).rejects.toThrow();
});

test('debug logs hold no secret, credential, contact detail or address', () => {
  const { APP_SECRET, DATABASE_URL, GATEWAY_API_KEY, GATEWAY_EVENT_SECRET } =
    deployment.environment;
  const privateValues = [
    ...[APP_SECRET, DATABASE_URL, GATEWAY_API_KEY, GATEWAY_EVENT_SECRET],
    ...[host, renter].flatMap(({ email, phone, token }) => [email, phone, token]),
    ...[admin.email, admin.token, admin.totpSecret],
    ...[GARAGE_FIELDS.address, GARAGE_FIELDS.accessInstructions],
  ];
  const codes = deployment.inbox.listMessages().map(extractCode).filter(Boolean);
  const loggedWords = new Set(logText.replaceAll(/"pid":\d+/g, '').split(/\W/));

  expect(logText).toContain('POST /auth/session');
  expect(privateValues.filter((value) => logText.includes(value))).toEqual([]);
  expect(codes.filter((code) => loggedWords.has(code))).toEqual([]);
});

test('a backup restores every table', async () => {
  const { backupDirectory, environment } = deployment;
  restoredStorage = await deployment.createEmptyStorage();

  await deployment.runScript('backup', [backupDirectory]);
  await deployment.runScript('restore', [backupDirectory], restoredStorage);

  expect(await computeTableChecksums(restoredStorage)).toEqual(
    await computeTableChecksums(environment),
  );
});

test('the restored deployment serves the rental and its photo', async () => {
  await deployment.startServices(restoredStorage);

  const photoResponse = await fetch(rental.listing.photos[0].url);

  expect(await fetchBooking(renter, rental.booking)).toMatchObject({ status: 'active' });
  expect(photoResponse.headers.get('content-type')).toBe('image/jpeg');
});

test('a restore refuses a database that holds data', async () => {
  const settings = { PHOTO_DIRECTORY: 'unused-photos' };

  const result = deployment.runScript('restore', [deployment.backupDirectory], settings);

  await expect(result).rejects.toThrow(/Database \w+ is not empty/);
});
