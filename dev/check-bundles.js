/** Exports the production iOS and Android bundles, and checks their content and size. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../mobile');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
// Metro caches inlined settings in TMPDIR, and a release must not reuse the example API address.
const CACHE_DIRECTORY = path.join(MOBILE_DIRECTORY, '.expo/check-bundles');
const MAX_BUNDLE_BYTES = 6_000_000;
// Source map paths start at the workspace root.
const ENTRY_SOURCE = '/mobile/index.js';
const DEV_ONLY_SOURCE =
  /^\/(dev|mobile\/test)\/|\/node_modules\/(@notifee|leaflet|react-native-web)\//;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function findProblems({ byteCount, sources }) {
  const problems = sources
    .filter((source) => DEV_ONLY_SOURCE.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.includes(ENTRY_SOURCE)) problems.push(`source map lacks ${ENTRY_SOURCE}`);
  if (byteCount > MAX_BUNDLE_BYTES) problems.push(`exceeds ${MAX_BUNDLE_BYTES} bytes`);
  return problems;
}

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

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const byteCount = statSync(bundlePath).size;
  const { sources } = readJson(`${bundlePath}.map`);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  for (const problem of findProblems({ byteCount, sources })) {
    console.error(`${platform} bundle: ${problem}`);
    process.exitCode = 1;
  }
}
