// Lets this file and the plugins import TypeScript.
import 'tsx/cjs';

import { LANGUAGES } from '@tallyroll/common/languages';
import { BUNDLE_ID } from '@tallyroll/common/products';
import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { nativeLocales, PERMISSION_PROMPTS } from './plugins/nativeLocales';
import { readServerUrl } from './plugins/readServerUrl';
import widgetPlugins from './plugins/widgetPlugins';
import palette from './src/constants/palette.json';

const { header: backgroundColor, primaryText: accentColor } = palette.light;
const { camera: cameraPermission, photos: photosPermission } = PERMISSION_PROMPTS.en;

const config: ExpoConfig = {
  name: 'Tallyroll',
  slug: 'tallyroll',
  scheme: 'tallyroll',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor,
  icon: './assets/icon.png',
  locales: nativeLocales,
  extra: { serverUrl: readServerUrl() },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    // The ledger exists only on the phone, so it belongs in the user's device backup.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: BUNDLE_ID,
    versionCode: 1,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor,
    },
    // The system's photo and document pickers need no storage permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    './plugins/withoutPushEntitlement.ts',
    './plugins/withPaymentIntent.ts',
    './plugins/withTranslatableWidgetStrings.ts',
    ['./plugins/withAsyncStorageSize.ts', { megabytes: 512 }],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-notifications', { icon: './assets/logo.png', color: accentColor }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor }],
    ...widgetPlugins,
  ],
};

export default config;
