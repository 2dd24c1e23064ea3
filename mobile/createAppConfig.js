const { PALETTES } = require('@stowhood/domain/palette');
const { withAndroidManifest } = require('expo/config-plugins');
const { version } = require('./package.json');

const APPLICATION_ID = 'com.stowhood.app';

/** Fails the Android build when the key is missing, since that app would crash on its first map. */
function withRequiredMapsKey(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    if (process.env.ANDROID_MAPS_API_KEY) return manifestConfig;
    throw new Error('ANDROID_MAPS_API_KEY must be set to build the Android app.');
  });
}

/** Returns the Expo config. `assetDirectory` is mobile/assets, relative to the Expo project. */
exports.createAppConfig = (assetDirectory) => ({
  name: 'Stowhood',
  slug: 'stowhood',
  description: 'Storage next door.',
  version,
  scheme: 'stowhood',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${assetDirectory}/icon.png`,
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    // Cached conversations and addresses stay out of device backups.
    allowBackup: false,
    // Expo's template requests it for its development overlay.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: `${assetDirectory}/adaptive-icon.png`,
      monochromeImage: `${assetDirectory}/adaptive-icon.png`,
      backgroundColor: PALETTES.light.accent,
    },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: `${assetDirectory}/splash.png`,
        imageWidth: 96,
        backgroundColor: PALETTES.light.page,
        dark: {
          image: `${assetDirectory}/splash.png`,
          backgroundColor: PALETTES.dark.page,
        },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Stowhood uses the photos you choose for your profile, listings and messages.',
        cameraPermission:
          'Stowhood uses the camera to photograph your space, your items and your ID.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Stowhood uses your location to show storage spaces near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The module links Core Motion, so App Store Connect rejects a build without this text.
        motionUsagePermission: 'Stowhood does not read your motion activity.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
    withRequiredMapsKey,
  ],
});
