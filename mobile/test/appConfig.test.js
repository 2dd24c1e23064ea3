import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const COMMAND = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];

/** Runs the config plugins as a native build does, without writing a project. */
function introspectConfig(mapsApiKey) {
  const env = {
    ...process.env,
    ANDROID_MAPS_API_KEY: mapsApiKey,
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
  };
  return JSON.parse(
    execFileSync(process.execPath, COMMAND, { cwd: PROJECT_DIRECTORY, env, stdio: 'pipe' }),
  );
}

const config = introspectConfig('test-maps-key');
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

test('both platforms have the application id', () => {
  expect(config.ios.bundleIdentifier).toBe('com.stowhood.app');
  expect(config.android.package).toBe('com.stowhood.app');
});

test.each([config.icon, config.android.adaptiveIcon.foregroundImage])(
  'the icon %s exists',
  (iconPath) => {
    expect(existsSync(path.join(PROJECT_DIRECTORY, iconPath))).toBe(true);
  },
);

test('iOS opens stowhood:// links', () => {
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('stowhood');
});

test('Android opens stowhood:// links', () => {
  const linkData = application.activity[0]['intent-filter'].flatMap(({ data }) => data ?? []);

  expect(linkData).toContainEqual({ $: { 'android:scheme': 'stowhood' } });
});

test('iOS has the app’s own text for each permission, and no other permission', () => {
  const entries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(entries)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Stowhood uses the camera/),
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Stowhood uses your location/),
    NSMotionUsageDescription: expect.stringMatching(/^Stowhood does not/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Stowhood uses the photos/),
  });
});

test.each(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])('Android does not request %s', (permission) => {
  expect(manifest['uses-permission']).toContainEqual({
    $: { 'android:name': `android.permission.${permission}`, 'tools:node': 'remove' },
  });
});

test('the Android map key comes from ANDROID_MAPS_API_KEY', () => {
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'test-maps-key' },
  });
});

test('the Android build fails without ANDROID_MAPS_API_KEY', () => {
  expect(() => introspectConfig('')).toThrow('ANDROID_MAPS_API_KEY must be set');
});
