import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { create } from 'fontkit';

import { syntaxFaults } from '@/scripts/native/syntax';

import { redirectWidget } from '../widgetExtension';
import { linkedProject, prebuildIos } from './prebuildIos';

const TARGET = 'ExpoWidgetsTarget';
const FONTS = ['600SemiBold', '700Bold', '800ExtraBold'].map((name) => `Montserrat_${name}.ttf`);

const root = linkedProject();
beforeAll(() => prebuildIos(root));
afterAll(() => rmSync(root, { recursive: true }));

const read = (name) => readFileSync(join(root, 'ios', TARGET, name));

function filesIn(target, phase) {
  const project = IOSConfig.XcodeUtils.getPbxproj(root);
  const { objects } = project.hash.project;
  return project
    .pbxTargetByName(target)
    .buildPhases.flatMap(({ value }) => objects[`PBX${phase}BuildPhase`][value]?.files ?? [])
    .map(({ value }) => objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path)
    .map(IOSConfig.XcodeUtils.unquote);
}

/** Runs a bundled layout, and gives the first argument of each call of a modifier. */
function callsOf(modifier, { layout, props }) {
  const calls = [];
  const names = layout.match(/\w+/g).map((name) => [name, () => true]);
  const scope = { ...Object.fromEntries(names), [modifier]: (given) => calls.push(given) };
  runInNewContext(`(${layout})`, scope)(props, { colorScheme: 'dark' });
  return calls;
}

test('the extension, and not the app, bundles and registers the fonts', () => {
  const resources = [...FONTS, 'TodayWidget.json', 'HolidayWidget.json'];
  expect(filesIn(TARGET, 'Resources')).toEqual(resources);
  expect(filesIn('Emume', 'Resources').filter((name) => resources.includes(name))).toEqual([]);
  expect(plist.parse(String(read('Info.plist')))).toMatchObject({
    UIAppFonts: FONTS,
    ExpoWidgetsAppGroupIdentifier: 'group.app.emume',
    NSExtension: { NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' },
  });
});

test('the layout asks for those fonts by their PostScript names, and they can write Igbo', () => {
  const fonts = FONTS.map((name) => create(read(name)));
  const bundled = JSON.parse(read('HolidayWidget.json'));
  Object.assign(bundled.props.face, { headline: 'Tomorrow', notes: ['Fri 1 Oct'] });

  expect(new Set(callsOf('font', bundled).map(({ family }) => family))).toEqual(
    new Set(fonts.map((font) => font.postscriptName))
  );
  for (const font of fonts) {
    expect(font.glyphsForString('ịọụṅ±·').map(({ id }) => id)).not.toContain(0);
  }
});

test.each([
  ['TodayWidget', 'Today, Open Emume to get started'],
  ['HolidayWidget', 'Next holiday, Open Emume to get started'],
])('%s is themed, labelled and linked before the app has ever run', (name, label) => {
  const bundled = JSON.parse(read(`${name}.json`));
  expect(callsOf('containerBackground', bundled)).toEqual(['#1E1E2D']);
  expect(callsOf('accessibilityLabel', bundled)).toEqual([label]);
  expect(callsOf('widgetURL', bundled)).toEqual(['emume://today']);
  expect(String(read(`${name}.swift`))).toMatch(/provider: FaceProvider\(.*\s+FaceView\(/);
});

test('the extension compiles our provider, and all its Swift parses', () => {
  const sources = filesIn(TARGET, 'Sources');
  expect(sources).toEqual(
    ['index', 'TodayWidget', 'HolidayWidget', 'FaceProvider'].map((name) => `${name}.swift`)
  );
  expect(sources.flatMap((name) => syntaxFaults(name, String(read(name))))).toEqual([]);
});

test('a second prebuild changes nothing', () => {
  const generated = () =>
    [...readdirSync(join(root, 'ios', TARGET)), '../Emume.xcodeproj/project.pbxproj'].map((name) =>
      read(name).toString('latin1')
    );
  const first = generated();
  prebuildIos(root);
  expect(generated()).toEqual(first);
});

test('a generated widget of another shape stops the prebuild', () => {
  const swift = 'StaticConfiguration(provider: WidgetsTimelineProvider(name: name)) { View($0) }';
  expect(() => redirectWidget(swift)).toThrow('one call of WidgetsEntryView(entry: entry)');
});
