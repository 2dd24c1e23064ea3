import { test as baseTest, expect } from '@playwright/test';
import { buildLaunchOptions } from '../support/chromium.js';
import { provideOpenApp } from '../support/open-app.js';
import { provideOpenConsole } from '../support/open-console.js';
import { captureScreen } from './capture-screen.js';
import { resolvePath } from './steps.js';
import { SCREEN_GROUPS } from './tables/index.js';
import { waitForLayout, waitForPaint, waitUntilIdle } from './wait-for-render.js';

// A JavaScript non-value, a snake_case enum, an ISO date or the start of a UUID.
const RAW_VALUE =
  /\b(null|undefined|NaN|object Object|[a-z]+_[a-z_]+|\d{4}-\d\d-\d\d|[\da-f]{8}-[\da-f]{4})\b/g;

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  demo: [({}, use) => use(JSON.parse(process.env.DEMO_MANIFEST)), { scope: 'worker' }],
  stack: [({ demo }, use) => use(demo.urls), { scope: 'worker' }],
  launchOptions: [({ stack }, use) => use(buildLaunchOptions(stack)), { scope: 'worker' }],
  baseURL: ({ stack }, use) => use(stack.appUrl),
  openApp: provideOpenApp,
  openConsole: provideOpenConsole,
});

async function listConsoleErrors(page, expectedErrors) {
  return (await page.consoleMessages())
    .filter((message) => message.type() === 'error' && !expectedErrors?.test(message.text()))
    .map((message) => `${message.text()} (${message.location().url})`);
}

async function listRawValues(page) {
  return (await page.locator('body').innerText()).match(RAW_VALUE) ?? [];
}

for (const { group, rows, viewports } of SCREEN_GROUPS) {
  for (const row of rows) {
    const { path = 'about:blank', screens, expectedErrors, isLoading, loadsPerViewport } = row;
    const viewportSets = loadsPerViewport ? viewports.map((viewport) => [viewport]) : [viewports];

    test(`${group}: ${Object.keys(screens).join(', ')}`, async ({ demo, openApp, openConsole }) => {
      const openPage = group === 'console' ? openConsole : openApp;
      const account = demo.accounts[row.account];

      for (const viewportSet of viewportSets) {
        const [viewport] = viewportSet;
        const page = await openPage(account, { path: resolvePath(path, demo), viewport });

        for (const [name, steps] of Object.entries(screens)) {
          for (const runStep of steps) await runStep(page, { account, demo });
          if (!isLoading) await waitUntilIdle(page);
          const violations = await captureScreen(page, {
            name: `${group}/${name}`,
            viewports: viewportSet,
            waitForRender: () => (isLoading ? waitForPaint(page) : waitForLayout(page)),
          });
          expect.soft(violations, `Accessibility violations on ${name}`).toEqual([]);
          expect.soft(await listRawValues(page), `Raw values on ${name}`).toEqual([]);
        }
        expect(await listConsoleErrors(page, expectedErrors), 'Console errors').toEqual([]);
      }
    });
  }
}
