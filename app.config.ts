// Lets this file import TypeScript from config/.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { playKeyOf } from './config/billing';
import { BLOCKED_PERMISSIONS } from './config/privacy';
import { ROUTER_OPTIONS } from './config/router';
import { variantOf } from './config/variants';
import { APP_GROUP_USE, widgetPlugins } from './config/widgets';
import { version } from './package.json';

const BRAND = '#DC2A48';

// The stores want a number that rises with each upload: 1.2.3 gives 1002003.
const BUILD = version.split('.').reduce((sum, part) => sum * 1000 + Number(part), 0);

export default function appConfig(): ExpoConfig {
  const variant = variantOf(process.env);
  const { name, appId, scheme, allowsCleartext, apiUrl, supportEmail } = variant;
  return {
    name,
    scheme,
    version,
    slug: 'emume',
    platforms: ['android', 'ios'],
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    ios: {
      bundleIdentifier: appId,
      buildNumber: String(BUILD),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: allowsCleartext },
        // Without it, Save Image in the share sheet crashes the app.
        NSPhotoLibraryAddUsageDescription: 'Emume adds a post to your photos when you save it.',
      },
      privacyManifests: { NSPrivacyTracking: false, NSPrivacyAccessedAPITypes: [APP_GROUP_USE] },
    },
    android: {
      package: appId,
      versionCode: BUILD,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/adaptive-icon.png',
        backgroundColor: BRAND,
      },
      blockedPermissions: BLOCKED_PERMISSIONS,
    },
    extra: { apiUrl, supportEmail, playKey: playKeyOf(process.env) },
    plugins: [
      ['expo-router', ROUTER_OPTIONS],
      // The app is in English, which Android would otherwise mirror on a phone set to Arabic.
      ['expo-localization', { supportsRTL: false }],
      '@react-native-community/datetimepicker',
      ['expo-navigation-bar', { enforceContrast: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash.png',
          imageWidth: 200,
          backgroundColor: '#FAFAFA',
          dark: { backgroundColor: '#161622' },
        },
      ],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: 'Emume uses only the picture that you choose, for a post or your logo.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        'expo-build-properties',
        {
          android: { usesCleartextTraffic: allowsCleartext, enableMinifyInReleaseBuilds: true },
          // Without scenes, an app built with Xcode 27 stops at launch.
          ios: { enableSceneSupport: true },
        },
      ],
      [
        'expo-contacts',
        {
          contactsPermission:
            'Emume reads only the name and birthday of the person that you choose.',
        },
      ],
      './config/privacy.ts',
      ['./config/alarms.ts', { color: BRAND }],
      ...widgetPlugins(variant),
    ],
  };
}
