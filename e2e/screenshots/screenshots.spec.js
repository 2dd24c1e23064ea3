import { test as baseTest, expect } from '@playwright/test';
import { buildLaunchOptions } from '../support/chromium.js';
import { provideOpenApp, VIEWPORTS } from '../support/open-app.js';
import { provideOpenConsole } from '../support/open-console.js';
import { APP_SCREENS } from './app-screens.js';
import { captureScreen } from './capture-screen.js';
import { CONSOLE_SCREENS, HOSTED_SCREENS } from './web-screens.js';

const PHONE_VIEWPORTS = [VIEWPORTS.regular, VIEWPORTS.small];
const DESKTOP_VIEWPORTS = [
  { width: 1440, height: 900 },
  { width: 1280, height: 720 },
];

const GROUPS = [
  { group: 'app', rows: APP_SCREENS, viewports: PHONE_VIEWPORTS },
  { group: 'hosted', rows: HOSTED_SCREENS, viewports: PHONE_VIEWPORTS },
  { group: 'console', rows: CONSOLE_SCREENS, viewports: DESKTOP_VIEWPORTS },
];

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  demo: [({}, use) => use(JSON.parse(process.env.DEMO_MANIFEST)), { scope: 'worker' }],
  stack: [({ demo }, use) => use(demo.urls), { scope: 'worker' }],
  launchOptions: [({ stack }, use) => use(buildLaunchOptions(stack)), { scope: 'worker' }],
  baseURL: ({ stack }, use) => use(stack.appUrl),
  openApp: provideOpenApp,
  openConsole: provideOpenConsole,
});

async function listConsoleErrors(page) {
  return (await page.consoleMessages())
    .filter((message) => message.type() === 'error')
    .map((message) => `${message.text()} (${message.location().url})`);
}

for (const { group, rows, viewports } of GROUPS) {
  for (const { account, path, screens, allowsConsoleErrors, loadsPerViewport } of rows) {
    const viewportSets = loadsPerViewport ? viewports.map((viewport) => [viewport]) : [viewports];

    test(`${group}: ${Object.keys(screens).join(', ')}`, async ({ demo, openApp, openConsole }) => {
      const openPage = group === 'console' ? openConsole : openApp;
      for (const viewportSet of viewportSets) {
        const page = await openPage(demo.accounts[account], {
          path: path.replace(/\{(\w+)\}/g, (_placeholder, key) => demo.pathParameters[key]),
          viewport: viewportSet[0],
        });

        for (const [name, steps] of Object.entries(screens)) {
          for (const runStep of steps) await runStep(page);
          const violations = await captureScreen(page, `${group}/${name}`, viewportSet);
          expect.soft(violations, `Accessibility violations on ${name}`).toEqual([]);
        }
        if (!allowsConsoleErrors) expect(await listConsoleErrors(page)).toEqual([]);
      }
    });
  }
}
