import { defineConfig } from '@playwright/test';
import browserConfig from '../playwright.config.js';

const { workers, expect, reporter, build } = browserConfig;

export default defineConfig({
  globalSetup: './global-setup.js',
  fullyParallel: true,
  timeout: 300_000,
  workers,
  expect,
  reporter,
  build,
  // The first request for a map tile renders it.
  use: { actionTimeout: 60_000 },
});
