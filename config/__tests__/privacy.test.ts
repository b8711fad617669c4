import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { EXTRACTION_RULES } from '../privacy';
import { variantOf } from '../variants';
import { nativeConfig } from './nativeConfig';

const { manifest, application, infoPlist } = nativeConfig();
const declared = manifest['uses-permission'].map(({ $ }) => $);
const blocked = declared
  .filter((entry) => entry['tools:node'] === 'remove')
  .map((entry) => entry['android:name']);

/** What Gradle merges in from the manifest of any installed package or local module. */
function librariesPermissions() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return [...Object.keys(packages), ...readdirSync('modules').map((name) => `modules/${name}`)]
    .filter(Boolean)
    .flatMap((folder) =>
      ['main/AndroidManifest', 'main/AndroidManifestNew', 'release/AndroidManifest'].map(
        (name) => `${folder}/android/src/${name}.xml`
      )
    )
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

test('an Android release asks for these permissions and no others', () => {
  const asked = [...declared.map((entry) => entry['android:name']), ...librariesPermissions()];
  const kept = [...new Set(asked)].filter((name) => !blocked.includes(name));
  expect(kept.map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'READ_CONTACTS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'USE_FULL_SCREEN_INTENT',
    'VIBRATE',
    'WAKE_LOCK',
    'com.android.vending.BILLING',
  ]);
});

test.each([
  'android.permission.RECORD_AUDIO',
  'android.permission.CAMERA',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.READ_APP_BADGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.gms.permission.AD_ID',
])('no Maven library can add %s', (name) => {
  expect(blocked).toContain(name);
});

test('an iOS release can ask for no microphone, camera or location', () => {
  const purposes = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(purposes.sort()).toEqual([
    'NSAlarmKitUsageDescription',
    'NSContactsUsageDescription',
    // expo-dev-launcher's, whose own build phase strips it from a release.
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('Android copies nothing to the cloud or to another phone', () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  for (const way of ['cloud-backup', 'device-transfer']) {
    const rules = EXTRACTION_RULES.split(way)[1];
    for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
      expect(rules).toContain(`<exclude domain="${domain}" path="." />`);
    }
  }
});

test('each iOS launch keeps the pictures, the alarms and the widgets out of backups', () => {
  const command = ['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json'];
  const { modules } = JSON.parse(execFileSync('npx', command, { encoding: 'utf8' }));
  expect(modules.flatMap((linked) => linked.appDelegateSubscribers)).toContain('BackupExclusion');

  const swift = readFileSync('modules/backup-exclusion/ios/BackupExclusion.swift', 'utf8');
  for (const [writer, place, excluded = place] of [
    ['services/posts/pictures.device.ts', 'Paths.document', '.documentDirectory'],
    ['modules/alarm/ios/AlarmBook.swift', '.applicationSupportDirectory'],
    ['node_modules/expo-widgets/ios/WidgetsStorage.swift', '"ExpoWidgetsAppGroupIdentifier"'],
  ]) {
    expect(readFileSync(writer, 'utf8')).toContain(place);
    expect(swift).toContain(excluded);
  }
  expect(infoPlist.ExpoWidgetsAppGroupIdentifier).toMatch(/^group\./);
});

test('Firebase does not register the phone by itself', () => {
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
  });
});

test('a release allows no cleartext traffic', () => {
  expect(application.$['android:usesCleartextTraffic']).toBe('false');
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
});

test.each([undefined, '', 'http://api.example.com', 'https://'])(
  'a production build fails when its API address is %p',
  (address) => {
    const env = { APP_ENV: 'production', EXPO_PUBLIC_API_URL: address };
    expect(() => variantOf(env)).toThrow('needs EXPO_PUBLIC_API_URL');
  }
);
