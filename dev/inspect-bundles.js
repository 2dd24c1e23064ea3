import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const MAX_BUNDLE_BYTES = 6_000_000;
// Source map paths start at the workspace root.
const ENTRY_SOURCE = '/mobile/index.js';
const DEV_ONLY_SOURCE =
  /^\/(dev|mobile\/test)\/|\/node_modules\/(@notifee|leaflet|react-native-web)\//;

/** Returns `{ platform, byteCount, moduleCount, problems }` for each bundle of an Expo export. */
export function inspectBundles(outputDirectory) {
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  return ['ios', 'android'].map((platform) => {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const byteCount = statSync(bundlePath).size;
    const { sources } = readJson(`${bundlePath}.map`);
    const problems = findProblems({ byteCount, sources });
    return { platform, byteCount, moduleCount: sources.length, problems };
  });
}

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
