import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How much of a screen's foot is covered: by iOS's floating tab bar, or by the home bar. */
export function useBottomClearance(): number {
  const tabBar = use(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  if (tabBar === undefined) return bottom;
  return Platform.OS === 'ios' ? tabBar : 0;
}
