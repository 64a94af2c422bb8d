import { execFileSync } from 'node:child_process';

import { LANGUAGES } from '@/domain/language';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;

test('Android requests only the permissions in use', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('Android uses the backup rules that keep the database', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'true',
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('iOS declares only the purposes in use', () => {
  const purposeKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(purposeKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    // Added by expo-dev-client, which removes it from release builds.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test.each(LANGUAGES)('iOS has its purpose strings in %s', (language) => {
  expect(config.locales[language].ios).toEqual({
    NSCameraUsageDescription: expect.stringContaining('Onglai'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('Onglai'),
  });
});
