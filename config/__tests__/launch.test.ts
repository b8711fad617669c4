import { nativeConfig } from './nativeConfig';

test('iOS starts the app in a scene, as Xcode 27 requires', () => {
  const { UISceneConfigurations } = nativeConfig().infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

test('Android does not mirror the English layout', () => {
  const { strings } = nativeConfig().config._internal.modResults.android;
  const setting = strings.resources.string.find(({ $ }) => $.name.endsWith('supportsRTL'));
  expect(setting._).toBe('false');
});
