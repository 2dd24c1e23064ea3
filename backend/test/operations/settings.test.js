import { loadSettings } from '../../src/settings/settings.js';

test('every missing setting is named', () => {
  expect(() => loadSettings({})).toThrow(/DATABASE_URL: missing[^]*SMTP_URL: missing/);
});

test('an invalid secret is named without its value', () => {
  expect(() => loadSettings({ APP_SECRET: 'hunter2' }, ['APP_SECRET'])).toThrow(
    /^Invalid settings:\n {2}APP_SECRET: must have at least 32 characters$/,
  );
});

test.each([
  ['TRUSTED_PROXIES', 'loopback, nginx', 'invalid IP address: nginx'],
  ['WORKER_CONCURRENCY', '0', 'must be an integer of at least 1'],
  ['GATEWAY_TIMEOUT_MS', '10s', 'must be an integer of at least 1'],
  ['PUBLIC_URL', 'localhost:4000', 'must start with http:// or https://'],
  ['GATEWAY_URL', 'localhost:4100', 'must start with http:// or https://'],
  ['SMTP_URL', 'localhost:25', 'must start with smtp:// or smtps://'],
  ['DATABASE_URL', 'localhost:5432', 'must start with postgres:// or postgresql://'],
  ['CORS_ORIGINS', '*', 'must list origins'],
  ['CORS_ORIGINS', 'localhost:8081', 'must list origins'],
])('%s=%s is refused', (name, value, expectedMessage) => {
  expect(() => loadSettings({ [name]: value }, [name])).toThrow(`${name}: ${expectedMessage}`);
});

test('CORS_ORIGINS takes the form in which browsers send an origin', () => {
  const environment = { CORS_ORIGINS: 'https://App.example.com/, http://localhost:8081' };

  expect(loadSettings(environment, ['CORS_ORIGINS']).CORS_ORIGINS).toEqual([
    'https://app.example.com',
    'http://localhost:8081',
  ]);
});

test('CORS_ORIGINS takes the origin of a web view', () => {
  const { CORS_ORIGINS } = loadSettings({ CORS_ORIGINS: 'capacitor://localhost' }, [
    'CORS_ORIGINS',
  ]);

  expect(CORS_ORIGINS).toEqual(['capacitor://localhost']);
});
