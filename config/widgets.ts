import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { MINUTE_MS } from '../constants/Durations';
import { widgets as wording } from '../constants/locales/en/widgets';
import { WIDGET_NAMES, WIDGET_SIZES, type WidgetName } from '../core/widgets/sizes';
import type { Variant } from './variants';

export const WIDGET_FONTS = ['600SemiBold', '700Bold', '800ExtraBold'].map(
  (weight) =>
    `./node_modules/@expo-google-fonts/montserrat/${weight}/Montserrat_${weight}.ttf` as const
);

export const pickerPictureOf = (name: WidgetName) => `./assets/widgets/${name}.png` as const;

const android: WithAndroidWidgetsParams = {
  fonts: WIDGET_FONTS,
  widgets: WIDGET_NAMES.map((name) => {
    const { cells, smallest, largest } = WIDGET_SIZES[name];
    return {
      name,
      label: wording.picker[name].title,
      description: wording.picker[name].description,
      previewImage: pickerPictureOf(name),
      targetCellWidth: cells.width,
      targetCellHeight: cells.height,
      minWidth: `${smallest.width}dp`,
      minHeight: `${smallest.height}dp`,
      maxResizeWidth: `${largest.width}dp`,
      maxResizeHeight: `${largest.height}dp`,
      resizeMode: 'horizontal|vertical',
      // Android's shortest, in case a battery manager holds back the wake-up at midnight.
      updatePeriodMillis: 30 * MINUTE_MS,
    };
  }),
};

/** expo-widgets keeps its timelines in the app group's defaults, but gives Apple no reason. */
export const APP_GROUP_USE = {
  NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
  NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
};

export const widgetPlugins = ({ appId }: Variant): NonNullable<ExpoConfig['plugins']> => [
  ['react-native-android-widget', android],
  // Mods run last to first, so this one finds what expo-widgets has generated.
  './config/widgetExtension.ts',
  [
    'expo-widgets',
    {
      bundleIdentifier: `${appId}.widgets`,
      groupIdentifier: `group.${appId}`,
      widgets: WIDGET_NAMES.map((name) => ({
        name,
        displayName: wording.picker[name].title,
        description: wording.picker[name].description,
        ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
      })),
    },
  ],
];
