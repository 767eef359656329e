import type { ExpoConfig } from 'expo/config';

import trackingPromptText from './assets/trackingPromptText.json';

const APPLICATION_ID = 'app.kitna.estimator';
const CANVAS_COLOR = '#FF6B53';

const config: ExpoConfig = {
  name: 'Kitna',
  slug: 'kitna',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: CANVAS_COLOR,
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(
    Object.entries(trackingPromptText).map(([languageCode, text]) => [
      languageCode,
      { ios: { NSUserTrackingUsageDescription: text } },
    ]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  // Android is always edge-to-edge in this SDK, so it takes no setting.
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      backgroundColor: CANVAS_COLOR,
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
    },
    // Saved estimates name people and their incomes, so they stay out of cloud backups.
    allowBackup: false,
    // The template and the libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { backgroundColor: CANVAS_COLOR, image: './assets/images/splash.png', imageWidth: 140 },
    ],
    // Every language of the app is left-to-right, also on a phone that is set to Urdu.
    ['expo-localization', { supportsRTL: false }],
    ['expo-tracking-transparency', { userTrackingPermission: trackingPromptText.en }],
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 100 }],
  ],
  experiments: { reactCompiler: true },
};

export default config;
