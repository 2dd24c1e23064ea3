import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inspectBundles, MAX_BUNDLE_BYTES } from '../inspect-bundles.js';

const RELEASE_SOURCES = ['/mobile/index.js', '/node_modules/expo/src/dev/index.js'];

let outputDirectory;

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'stowhood-bundles-'));
  const fileMetadata = { ios: { bundle: 'ios.hbc' }, android: { bundle: 'android.hbc' } };
  writeFileSync(path.join(outputDirectory, 'metadata.json'), JSON.stringify({ fileMetadata }));
  writeBundle('ios');
  writeBundle('android');
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

function writeBundle(platform, { byteCount = 100, sources = RELEASE_SOURCES } = {}) {
  const bundlePath = path.join(outputDirectory, `${platform}.hbc`);
  writeFileSync(bundlePath, Buffer.alloc(byteCount));
  writeFileSync(`${bundlePath}.map`, JSON.stringify({ sources }));
}

function listProblems() {
  return inspectBundles(outputDirectory).flatMap(({ platform, problems }) =>
    problems.map((problem) => `${platform}: ${problem}`),
  );
}

test('accepts a bundle of release sources at the size limit', () => {
  writeBundle('ios', { byteCount: MAX_BUNDLE_BYTES });
  expect(listProblems()).toEqual([]);
});

test('rejects a bundle over the size limit', () => {
  writeBundle('ios', { byteCount: MAX_BUNDLE_BYTES + 1 });
  expect(listProblems()).toEqual([`ios: exceeds ${MAX_BUNDLE_BYTES} bytes`]);
});

test.each([
  '/dev/demo/demo-accounts.js',
  '/mobile/test/fakeApi/installFakeApi.js',
  '/node_modules/leaflet/dist/leaflet-src.js',
  '/node_modules/@notifee/react-native/dist/index.js',
  '/node_modules/react-native-web/dist/index.js',
])('rejects a bundle that contains %s', (source) => {
  writeBundle('android', { sources: [...RELEASE_SOURCES, source] });
  expect(listProblems()).toEqual([`android: contains ${source}`]);
});

test('rejects a source map whose paths do not start at the workspace root', () => {
  writeBundle('ios', { sources: ['/index.js', '/../dev/start.js'] });
  expect(listProblems()).toEqual(['ios: source map lacks /mobile/index.js']);
});
