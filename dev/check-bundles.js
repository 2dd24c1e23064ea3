/** Exports the production iOS and Android bundles, and checks their content and size. */
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { inspectBundles } from './inspect-bundles.js';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../mobile');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
// Metro caches inlined settings in TMPDIR, and a release must not reuse the example API address.
const CACHE_DIRECTORY = path.join(MOBILE_DIRECTORY, '.expo/check-bundles');

mkdirSync(CACHE_DIRECTORY, { recursive: true });
execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  cwd: MOBILE_DIRECTORY,
  stdio: ['ignore', 'ignore', 'inherit'],
  env: {
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
    ...process.env,
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    TMPDIR: CACHE_DIRECTORY,
  },
});

for (const { platform, byteCount, moduleCount, problems } of inspectBundles(OUTPUT_DIRECTORY)) {
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${moduleCount} modules`);
  for (const problem of problems) {
    console.error(`${platform} bundle: ${problem}`);
    process.exitCode = 1;
  }
}
