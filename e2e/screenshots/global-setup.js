import { createTileRouter } from '@stowhood/dev/base-map/tile-router.js';
import { seedDemo } from '@stowhood/dev/demo/seed-demo.js';
import { warmTiles } from '@stowhood/dev/launcher/warm-tiles.js';
import { ManualClock } from '@stowhood/dev/stack/clocks.js';
import {
  createTemplateDatabase,
  dropTemplateDatabase,
} from '@stowhood/dev/stack/template-database.js';
import { startTemporaryStack } from '@stowhood/dev/stack/temporary-stack.js';
import { serveWebBuild } from '../support/web-build.js';
import { createManifest } from './create-manifest.js';

/** Seeds one stack for all workers, since Playwright replaces a worker after each failed test. */
export default async function startDemoStack() {
  const templateName = await createTemplateDatabase();
  const appServer = await serveWebBuild();
  const stack = await startTemporaryStack({
    templateName,
    clock: new ManualClock(new Date()),
    environment: { APP_LINK_PREFIX: `${appServer.url}/`, CORS_ORIGINS: appServer.url },
  });
  stack.toolboxApp.use('/tiles', createTileRouter(stack));

  async function stopDemoStack() {
    await stack.stop();
    await appServer.stop();
    await dropTemplateDatabase(templateName);
  }

  try {
    const [demo] = await Promise.all([seedDemo(stack), warmTiles(stack)]);
    const manifest = await createManifest(stack, demo);
    await stack.startWorker();
    process.env.DEMO_MANIFEST = JSON.stringify({
      urls: { apiUrl: stack.apiUrl, toolboxUrl: stack.toolboxUrl, appUrl: appServer.url },
      ...manifest,
    });
  } catch (error) {
    await stopDemoStack();
    throw error;
  }
  return stopDemoStack;
}
