/** Runs the real API on sample records until the parent process disconnects. */
import { once } from 'node:events';
import { ManualClock } from '@stowhood/dev/stack/clocks.js';
import {
  createTemplateDatabase,
  dropTemplateDatabase,
} from '@stowhood/dev/stack/template-database.js';
import { startTemporaryStack } from '@stowhood/dev/stack/temporary-stack.js';
import { seedSamples } from './seedSamples.mjs';

const disconnection = once(process, 'disconnect');
const clock = new ManualClock('2027-01-11T15:00:00Z');
const templateName = await createTemplateDatabase();
const stack = await startTemporaryStack({ templateName, clock });
try {
  const samples = await seedSamples(stack);
  process.send({ ...samples, apiUrl: stack.apiUrl, epochMs: clock.now().getTime() });
  await disconnection;
} finally {
  await stack.stop();
  await dropTemplateDatabase(templateName);
}
