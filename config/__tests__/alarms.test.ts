import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { XML } from 'expo/config-plugins';

import { ALARM_SOUND_FILE } from '@/constants/AlarmSound';
import { RING_MS } from '@/core/schedule/limits';

import { nativeConfig } from './nativeConfig';

const MAIN = 'modules/alarm/android/src/main';
const read = (path) => readFileSync(path, 'utf8');
const kotlinPath = (name) => `${MAIN}/java/app/emume/alarm/${name}.kt`;
const kotlin = (name) => read(kotlinPath(name));
const nameOf = ({ $ }) => $['android:name'];
const shortNames = (elements) => elements.map((element) => nameOf(element).split('.').pop());
const manifestAt = async (path) => (await XML.parseXMLAsync(read(path))).manifest;
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();
const inModules = (ending) =>
  readdirSync('modules', { recursive: true })
    .filter((name) => name.endsWith(ending) && !name.includes('/build/'))
    .map((name) => join('modules', name));

describe('Android', () => {
  let own;
  beforeAll(async () => (own = await manifestAt(`${MAIN}/AndroidManifest.xml`)));

  test('exact and full-screen alarms are declared, and the app blocks none of it', () => {
    const declared = own['uses-permission'];
    expect(shortNames(declared)).toEqual(
      expect.arrayContaining([
        'USE_EXACT_ALARM',
        'USE_FULL_SCREEN_INTENT',
        'FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
        'RECEIVE_BOOT_COMPLETED',
        'WAKE_LOCK',
      ])
    );
    const capped = declared.filter(({ $ }) => $['android:maxSdkVersion'] === '32');
    expect(shortNames(capped)).toEqual(['SCHEDULE_EXACT_ALARM']);

    const blocked = nativeConfig().manifest['uses-permission'].filter(({ $ }) => $['tools:node']);
    expect(shortNames(blocked).filter((name) => shortNames(declared).includes(name))).toEqual([]);
  });

  test('the receiver hears boot, updates, and changes of clock and zone', () => {
    const [{ action }] = own.application[0].receiver[0]['intent-filter'];
    expect(shortNames(action)).toEqual(
      expect.arrayContaining([
        'BOOT_COMPLETED',
        'MY_PACKAGE_REPLACED',
        'TIME_SET',
        'TIMEZONE_CHANGED',
      ])
    );
  });

  test('each component exists, and no other app can start it', () => {
    const components = Object.values(own.application[0]).flat();
    expect(shortNames(components).map(kotlinPath).filter(existsSync)).toHaveLength(4);
    expect(components.filter(({ $ }) => $['android:exported'] !== 'false')).toEqual([]);
  });

  test('our receiver outranks expo-notifications’, and overrides only what that leaves open', async () => {
    const library = 'node_modules/expo-notifications/android/src/main';
    const filterOf = (manifest) => manifest.application[0].receiver.at(-1)['intent-filter'][0];
    const theirs = filterOf(await manifestAt(`${library}/AndroidManifest.xml`));
    expect(filterOf(own)).toEqual({ action: [theirs.action[0]] });
    expect(Number(theirs.$['android:priority'])).toBeLessThan(0);

    const parent = read(
      `${library}/java/expo/modules/notifications/service/NotificationsService.kt`
    );
    const overrides = matches(kotlin('NoticeReceiver'), /override (fun .*\))/g);
    expect(overrides).toHaveLength(3);
    expect(matches(parent, /open (fun .*\))/g)).toEqual(expect.arrayContaining(overrides));
  });

  test('only the alarm activity shows over the lock screen', async () => {
    const manifests = await Promise.all(inModules('AndroidManifest.xml').map(manifestAt));
    const activities = [nativeConfig().manifest, ...manifests].flatMap(
      (manifest) => manifest.application?.[0].activity ?? []
    );
    expect(shortNames(activities)).toContain('MainActivity');
    expect(shortNames(activities.filter(({ $ }) => $['android:showWhenLocked']))).toEqual([
      'AlarmActivity',
    ]);
    const setters = inModules('.kt').filter((path) => /show_?when_?locked/i.test(read(path)));
    expect(setters).toEqual([kotlinPath('AlarmActivity')]);
  });

  test('a foreground service loops the sound on the alarm stream', () => {
    expect(own.application[0].service[0].$['android:foregroundServiceType']).toBe('systemExempted');
    expect(kotlin('RingService')).toMatch(/sound\.start\(\)[^]*startForeground\(/);
    expect(kotlin('AlarmSound')).toMatch(
      /isLooping = true[^]*setUsage\(AudioAttributes\.USAGE_ALARM\)/
    );
    expect(inModules('.kt').filter((path) => read(path).includes('FLAG_INSISTENT'))).toEqual([]);
  });
});

test('iOS declares AlarmKit, time-sensitive notifications and the background task', () => {
  const { infoPlist, entitlements } = nativeConfig();
  expect(infoPlist.NSAlarmKitUsageDescription).toMatch(/alarms/);
  expect(entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  expect(infoPlist.UIBackgroundModes).toContain('processing');
  expect(infoPlist.UIBackgroundModes.join()).not.toMatch(/audio|remote-notification/);
  expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
});

describe('TypeScript, Kotlin and Swift agree', () => {
  test('on the module’s functions', () => {
    const types = read('modules/alarm/ringer.types.ts');
    const functionsIn = (text) => matches(text, /AsyncFunction.*?\("(\w+)"\)/g);
    expect(functionsIn(kotlin('EmumeAlarmModule'))).toEqual(
      matches(types, /^ {2}(\w+)\??\(.*Promise/gm)
    );
    expect(functionsIn(read('modules/alarm/ios/EmumeAlarmModule.swift'))).toEqual(
      matches(types, /^ {2}(\w+)\(.*Promise/gm)
    );
  });

  test('on a notification’s buttons', () => {
    const actions = matches(read('modules/alarm/index.ts'), /'(app\.emume\.alarm\.\w+)'/g);
    expect(actions).toEqual(matches(kotlin('AlarmReceiver'), /val (?:SNOOZE|DISMISS) = "(.+)"/g));
    expect(actions).toHaveLength(2);
  });

  test('on the sound, the headless task and the length of a ring', () => {
    const [task] = matches(read('modules/alarm/index.ts'), /WAKE_TASK = '(\w+)'/g);
    expect(kotlin('WakeWorker')).toContain(`WAKE_TASK = "${task}"`);
    expect(kotlin('queue/AlarmQueue')).toContain(`RING_MS = ${RING_MS / 60_000} * MINUTE_MS`);
    expect(kotlin('AlarmSound')).toContain(`/raw/${ALARM_SOUND_FILE.replace('.wav', '')}"`);
    expect(read('modules/alarm/ios/AlarmLook.swift')).toContain(`.named("${ALARM_SOUND_FILE}")`);
  });
});

test('the sound is short enough for an iOS notification', () => {
  const wav = readFileSync(`assets/sounds/${ALARM_SOUND_FILE}`);
  expect(wav.readUInt32LE(40) / wav.readUInt32LE(28)).toBeLessThan(30);
});
