import { loadSettings } from '../../src/settings/settings.js';

test('every missing setting is named', () => {
  expect(() => loadSettings({})).toThrow(/DATABASE_URL: missing[^]*SMTP_URL: missing/);
});

test('an invalid secret is named without its value', () => {
  expect(() => loadSettings({ APP_SECRET: 'hunter2' }, ['APP_SECRET'])).toThrow(
    /^Invalid settings:\n {2}APP_SECRET: must have at least 32 characters$/,
  );
});
