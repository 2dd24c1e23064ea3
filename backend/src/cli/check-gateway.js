import { checkGateway } from '../gateway-check/check-gateway.js';
import { loadSettings } from '../settings/settings.js';
import { runCommand, UsageError } from './run-command.js';

await runCommand(async () => {
  const [url] = process.argv.slice(2);
  if (!url) throw new UsageError('Usage: npm run gateway:check -- <URL of a gateway in test mode>');
  const settings = loadSettings({ ...process.env, GATEWAY_URL: url }, [
    'GATEWAY_URL',
    'GATEWAY_API_KEY',
    'GATEWAY_EVENT_SECRET',
    'GATEWAY_TIMEOUT_MS',
  ]);

  const results = await checkGateway(settings);
  for (const { name, error } of results) {
    console.log(error ? `FAIL  ${name}\n      ${error.message}` : `ok    ${name}`);
  }
  const passedCount = results.filter(({ error }) => !error).length;
  console.log(`\n${passedCount} of ${results.length} checks passed.`);
  if (passedCount < results.length) process.exitCode = 1;
});
