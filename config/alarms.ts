import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  IOSConfig,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { ALARM_SOUND_FILE } from '../constants/AlarmSound';

const INTENTS_FILE = 'AlarmIntents.swift';

const withAlarmKit: ConfigPlugin = (config) =>
  withInfoPlist(config, (plist) => {
    plist.modResults.NSAlarmKitUsageDescription =
      'Emume rings the alarms and timers that you set, even when your iPhone is on Silent.';
    return plist;
  });

/** Lets the notification that stands in for an alarm break through Focus. */
const withTimeSensitivity: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (plist) => {
    plist.modResults['com.apple.developer.usernotifications.time-sensitive'] = true;
    return plist;
  });

const withAlarmIntents: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: INTENTS_FILE,
    contents: readFileSync(join(__dirname, '../modules/alarm/app-target', INTENTS_FILE), 'utf8'),
    overwrite: true,
  });

/** Android's permissions and components are in the alarm module's own manifest. */
const withAlarms: ConfigPlugin<{ color: string }> = (config, { color }) =>
  withPlugins(config, [
    [
      'expo-notifications',
      {
        color,
        icon: './assets/images/notification-icon.png',
        sounds: [`./assets/sounds/${ALARM_SOUND_FILE}`],
      },
    ],
    'expo-background-task',
    withAlarmKit,
    withTimeSensitivity,
    withAlarmIntents,
  ]);

export default withAlarms;
