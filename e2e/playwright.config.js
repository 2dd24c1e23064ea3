import { defineConfig } from '@playwright/test';

export default defineConfig({
  testMatch: '*.spec.js',
  testIgnore: ['production/**', 'screenshots/**'],
  globalSetup: './support/global-setup.js',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Workspace packages are plain JavaScript that Node loads as it is.
  build: { external: ['**/backend/**', '**/dev/**', '**/domain/**'] },
  use: { actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
