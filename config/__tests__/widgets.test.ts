import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { basename } from 'node:path';

import { TYPE } from '@/widgets/android/fit';

import { nativeConfig } from './nativeConfig';

const { config, application, infoPlist, entitlements } = nativeConfig();
const optionsOf = (name) => config.plugins.find((plugin) => plugin[0] === name)[1];

test('Android declares both widgets under the names that the handler draws', () => {
  const widgets = application.receiver.filter((receiver) =>
    JSON.stringify(receiver).includes('APPWIDGET_UPDATE')
  );
  expect(widgets.map(({ $ }) => [$['android:name'], $['android:label']])).toEqual([
    ['.widget.TodayWidget', 'Today'],
    ['.widget.HolidayWidget', 'Next holiday'],
  ]);
});

test('each Android widget updates by itself, and has its picker picture and its fonts', () => {
  const { widgets, fonts } = optionsOf('react-native-android-widget');
  expect(widgets.map((widget) => widget.updatePeriodMillis)).toEqual([1_800_000, 1_800_000]);
  const files = [...fonts, ...widgets.map((widget) => widget.previewImage)];
  expect(files.filter((file) => !existsSync(file))).toEqual([]);
  expect(new Set(fonts.map((file) => basename(file, '.ttf')))).toEqual(
    new Set(Object.values(TYPE).map((style) => style.fontFamily))
  );
});

test('iOS gets both widgets, and the app group through which the app feeds them', () => {
  expect(optionsOf('expo-widgets').widgets.map(({ name }) => name)).toEqual([
    'TodayWidget',
    'HolidayWidget',
  ]);
  expect(entitlements['com.apple.security.application-groups']).toEqual(['group.app.emume']);
  expect(infoPlist.ExpoWidgetsAppGroupIdentifier).toBe('group.app.emume');
});

test('the Android build links our billing module and not expo-widgets', () => {
  const command = [require.resolve('expo/bin/autolinking'), 'resolve', '-p', 'android', '--json'];
  const { modules } = JSON.parse(execFileSync(process.execPath, command, { encoding: 'utf8' }));
  const names = modules.map(({ packageName }) => packageName);
  expect(names).toContain('store-billing');
  expect(names).not.toContain('expo-widgets');
});
