import { copyFileSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

import plist from '@expo/plist';
import {
  IOSConfig,
  withDangerousMod,
  withPlugins,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { WIDGET_NAMES } from '../core/widgets/sizes';
import type { bundledFace } from './widgetFirstFace';
import { WIDGET_FONTS } from './widgets';

/** The name that expo-widgets gives its extension's target, group and folder. */
const TARGET = 'ExpoWidgetsTarget';
const PROVIDER = 'widgets/ios/FaceProvider.swift';
const FONT_FILES = WIDGET_FONTS.map((path) => basename(path));
const OUR_CALLS = {
  'WidgetsTimelineProvider(name: name)': 'FaceProvider(name: name)',
  'WidgetsEntryView(entry: entry)': 'FaceView(entry: entry)',
};

const notGenerated = (part: string) =>
  new Error(
    `expo-widgets did not generate ${part}. config/widgetExtension.ts must be listed before it, ` +
      'and must match its version: see docs/widgets.md.'
  );

function rewrite(file: string, change: (text: string) => string) {
  if (!existsSync(file)) throw notGenerated(file);
  writeFileSync(file, change(readFileSync(file, 'utf8')));
}

/** Points a generated widget at the provider and the view in FaceProvider.swift. */
export const redirectWidget = (swift: string) =>
  Object.entries(OUR_CALLS).reduce((text, [theirs, ours]) => {
    if (text.split(theirs).length !== 2) throw notGenerated(`one call of ${theirs}`);
    return text.replace(theirs, ours);
  }, swift);

const withFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const inTarget = (name: string) => join(platformProjectRoot, TARGET, name);
      rewrite(inTarget('Info.plist'), (text) =>
        plist.build({ ...plist.parse(text), UIAppFonts: FONT_FILES })
      );
      for (const path of [...WIDGET_FONTS, PROVIDER]) {
        copyFileSync(join(projectRoot, path), inTarget(basename(path)));
      }

      // Loaded here, so that merely reading the app's config brings in neither Babel nor the app.
      const faceOf: typeof bundledFace = createRequire(__filename)('./widgetFirstFace').bundledFace;
      for (const name of WIDGET_NAMES) {
        const face = faceOf(name, `${mod.scheme}://today`);
        writeFileSync(inTarget(`${name}.json`), JSON.stringify(face));
        rewrite(inTarget(`${name}.swift`), redirectWidget);
      }
      return mod;
    },
  ]);

const withBuildPhases: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const targetUuid = project.findTargetKey(TARGET);
    if (!targetUuid) throw notGenerated(`the target ${TARGET}`);
    // Without a phase of its own, the extension's resources would go into the app's.
    if (!project.buildPhase('Resources', targetUuid)) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    }

    const place = { project, targetUuid, groupName: TARGET };
    IOSConfig.XcodeUtils.addBuildSourceFileToGroup({ ...place, filepath: basename(PROVIDER) });
    for (const filepath of [...FONT_FILES, ...WIDGET_NAMES.map((name) => `${name}.json`)]) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({ ...place, filepath, isBuildFile: true });
    }
    return mod;
  });

/** Gives expo-widgets' extension our font, a face for before the app has run, and our provider. */
const withWidgetExtension: ConfigPlugin = (config) =>
  withPlugins(config, [withFiles, withBuildPhases]);

export default withWidgetExtension;
