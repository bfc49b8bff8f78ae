import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { XML } from 'expo/config-plugins';

import englishTexts from '../assets/locales/en.json';
import chineseTexts from '../assets/locales/zh-Hans.json';
import { dependencies } from '../package.json';
import withoutAndroidDataExtraction from '../plugins/withoutAndroidDataExtraction';
import { createTemporaryDirectory } from './temporaryDirectory';

/** Added by the development client, whose build phase removes it from release builds. */
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

let config, ios, manifest;

beforeAll(() => {
  const expoArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  config = JSON.parse(execFileSync(process.execPath, expoArguments, { env, encoding: 'utf8' }));
  ios = config._internal.modResults.ios;
  manifest = config._internal.modResults.android.manifest.manifest;
});

function listUsageKeys(texts) {
  return Object.keys(texts)
    .filter((key) => key.includes('UsageDescription') && key !== DEVELOPMENT_USAGE_KEY)
    .sort();
}

function listAndroidPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

it('builds for phones only', () => {
  expect(config.platforms).toEqual(['ios', 'android']);
});

it('depends on no update, analytics or crash reporting service', () => {
  const pattern = /updates|insights|observe|analytics|firebase|sentry|bugsnag|amplitude|segment|posthog/;
  expect(Object.keys(dependencies).filter((name) => pattern.test(name))).toEqual([]);
});

describe('Android', () => {
  it('turns backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('names the data extraction rules', () => {
    expect(manifest.application[0].$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
  });

  // Introspection skips the mods that write files, so this runs the mod itself.
  it.each(['cloud-backup', 'device-transfer'])('excludes every storage domain from %s', async (section) => {
    const platformProjectRoot = createTemporaryDirectory();
    const { mods } = withoutAndroidDataExtraction({});
    await mods.android.dangerous({ modRequest: { projectRoot: process.cwd(), platformProjectRoot } });

    const path = join(platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml');
    const rules = await XML.readXMLAsync({ path });
    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
    expect(rules['data-extraction-rules'][section]).toEqual([
      { exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) },
    ]);
  });

  it('turns updates off', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  it('declares only the permissions in use', () => {
    expect(listAndroidPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each([
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('removes %s from the libraries’ manifests', (permission) => {
    expect(listAndroidPermissions({ isRemoved: true })).toContain(permission);
  });
});

describe('iOS', () => {
  it('has no push, iCloud or other entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('turns updates off', () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });

  it.each(['UIBackgroundModes', 'UIFileSharingEnabled'])('does not set %s', (key) => {
    expect(ios.infoPlist[key]).toBeUndefined();
  });

  it('requires HTTPS outside the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('declares only the permissions in use', () => {
    expect(listUsageKeys(ios.infoPlist)).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('uses the English usage texts by default', () => {
    expect(ios.infoPlist).toMatchObject(englishTexts.ios);
  });

  it('has each usage text in Chinese', () => {
    for (const key of listUsageKeys(ios.infoPlist)) expect(chineseTexts.ios[key]).toMatch(/\p{Script=Han}/u);
  });

  it('declares no tracking and no collected data', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});
