import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { APPLICATION_ID } from '@contracts/verifySubscription';

const EXAMPLE_VARIABLES = parseEnv(readFileSync('.env.example', 'utf8'));

function runExpoConfig(type, variables) {
  const expoCli = require.resolve('expo/bin/cli');
  return spawnSync(process.execPath, [expoCli, 'config', '--json', '--type', type], {
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...variables },
    encoding: 'utf8',
  });
}

describe('a production build', () => {
  let config, ios, android;

  beforeAll(() => {
    config = JSON.parse(runExpoConfig('introspect', EXAMPLE_VARIABLES).stdout);
    ({ ios, android } = config._internal.modResults);
  });

  const getApplicationAttributes = () => android.manifest.manifest.application[0].$;

  test('has the application id that the server checks purchases against', () => {
    expect(config.ios.bundleIdentifier).toBe(APPLICATION_ID);
    expect(config.android.package).toBe(APPLICATION_ID);
  });

  test('requests only the Android permissions that it uses', () => {
    const permissions = android.manifest.manifest['uses-permission']
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test.each(['Camera', 'PhotoLibrary', 'LocationWhenInUse', 'Motion'])(
    'has its own iOS purpose string for %s',
    (permission) => {
      expect(ios.infoPlist[`NS${permission}UsageDescription`]).toMatch(/^Milewright /);
    },
  );

  test.each(['Microphone', 'LocationAlways', 'LocationAlwaysAndWhenInUse'])(
    'has no iOS purpose string for %s',
    (permission) => {
      expect(ios.infoPlist).not.toHaveProperty(`NS${permission}UsageDescription`);
    },
  );

  test('runs in the iOS background for location only', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('needs no iOS entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('refuses cleartext traffic', () => {
    expect(getApplicationAttributes()['android:usesCleartextTraffic']).toBe('false');
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test("includes the records in the phone's own backup", () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
    expect(getApplicationAttributes()).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test("raises Android's storage limit", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });

  test.each(Object.keys(EXAMPLE_VARIABLES))('fails without %s and names it', (name) => {
    const { status, stderr } = runExpoConfig('public', { ...EXAMPLE_VARIABLES, [name]: '' });

    expect(status).toBe(1);
    expect(stderr).toContain(name);
  });

  test('fails with a functions URL that is not HTTPS', () => {
    const variables = { ...EXAMPLE_VARIABLES, MILEWRIGHT_FUNCTIONS_URL: 'http://example.com' };

    expect(runExpoConfig('public', variables).stderr).toContain('must start with https://');
  });
});

test('a development build needs no deployment', () => {
  expect(runExpoConfig('public', { APP_VARIANT: 'development' }).status).toBe(0);
});
