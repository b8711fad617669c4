import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Size } from '@/constants/theme/Metrics';

/** How much of a screen's foot is covered: by iOS's floating tab bar, or by the home bar. */
export function useBottomClearance(): number {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  if (!isInTab) return bottom;
  return Platform.OS === 'ios' ? Size.tabBar + bottom : 0;
}
