import { test as baseTest } from '@playwright/test';
import { startTemporaryStack } from '@stowhood/dev/stack/temporary-stack.js';
import { createToolboxRouter } from '@stowhood/dev/toolbox/toolbox-router.js';
import { buildLaunchOptions } from './chromium.js';
import { provideOpenApp } from './open-app.js';
import { provideOpenConsole } from './open-console.js';
import { serveWebBuild } from './web-build.js';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  /** One whole stack per worker, with its own database and clock. */
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    async ({}, use) => {
      const appServer = await serveWebBuild();
      const secondAppServer = await serveWebBuild();
      const framePorts = [appServer.port, secondAppServer.port];
      const stack = await startTemporaryStack({
        templateName: process.env.TEMPLATE_DATABASE_NAME,
        environment: {
          APP_LINK_PREFIX: `${appServer.url}/`,
          CORS_ORIGINS: `${appServer.url},${secondAppServer.url}`,
        },
      });
      stack.toolboxApp.use(createToolboxRouter(stack, { appUrl: appServer.url, framePorts }));
      await stack.startWorker();

      await use({ ...stack, appUrl: appServer.url });

      await stack.stop();
      await Promise.all([appServer.stop(), secondAppServer.stop()]);
    },
    { scope: 'worker' },
  ],

  launchOptions: [({ stack }, use) => use(buildLaunchOptions(stack)), { scope: 'worker' }],

  baseURL: ({ stack }, use) => use(stack.appUrl),

  openApp: provideOpenApp,
  openConsole: provideOpenConsole,
});
