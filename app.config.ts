import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.onglai';
const BUILD_NUMBER = 1;
const BACKGROUND_COLOR = '#1E1E1E';
const ACCENT_COLOR = '#FF5A1F';
const LOCALES_DIRECTORY = path.join(__dirname, 'src/i18n/locales');

/** Library manifests request these, and no feature uses them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
  'WRITE_SETTINGS',
].map((name) => `android.permission.${name}`);

function readPurposeStrings(language: string): Record<string, string> {
  const localePath = path.join(LOCALES_DIRECTORY, `${language}.json`);
  const { permissions } = JSON.parse(readFileSync(localePath, 'utf8'));
  return {
    NSCameraUsageDescription: permissions.camera,
    NSLocationWhenInUseUsageDescription: permissions.location,
  };
}

const languages = readdirSync(LOCALES_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => path.parse(fileName).name);

const config: ExpoConfig = {
  name: 'Onglai',
  slug: 'onglai',
  scheme: 'onglai',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/icons/icon.png',
  locales: Object.fromEntries(
    languages.map((language) => [language, { ios: readPurposeStrings(language) }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...readPurposeStrings('en'), CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/monochrome.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    './plugins/withAndroidBackupRules',
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    'expo-background-task',
    [
      'expo-build-properties',
      {
        android: { enableMinifyInReleaseBuilds: true, enableShrinkResourcesInReleaseBuilds: true },
      },
    ],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-localization', { supportedLocales: { ios: languages } }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/icons/notification.png', color: ACCENT_COLOR }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash/splash.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    'expo-sqlite',
    'expo-web-browser',
  ],
};

export default config;
