const path = require('node:path');

const { version } = require('./package.json');

const DARK_BACKGROUND = '#050608';
const ACCENT = '#A78BFA';
const applicationId = process.env.TIDEMARK_APPLICATION_ID ?? 'app.tidemark';

// Absolute, because dev/app.config.js uses this config from another project root.
function getAssetPath(fileName) {
  return path.join(__dirname, 'assets', fileName);
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Tidemark',
  slug: 'tidemark',
  scheme: 'tidemark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: DARK_BACKGROUND,
  icon: getAssetPath('icon.png'),
  updates: { enabled: false },
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Cleartext is allowed only for news links in the in-app browser and for a development server.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsArbitraryLoadsInWebContent: true,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: applicationId,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // Saved news stays on the device, and a push token is valid only on the device that got it.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('adaptive-icon-monochrome.png'),
      backgroundColor: DARK_BACKGROUND,
    },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
  },
  plugins: [
    'expo-font',
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: ACCENT }],
    [
      'expo-splash-screen',
      { image: getAssetPath('splash-icon.png'), imageWidth: 160, backgroundColor: DARK_BACKGROUND },
    ],
  ],
  extra: { serverUrl: process.env.TIDEMARK_SERVER_URL },
};
