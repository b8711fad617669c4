import { BlurView } from 'expo-blur';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Tabs } from 'expo-router/js-tabs';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Space } from '@/constants/theme/Metrics';
import { TextStyles } from '@/constants/theme/TextStyles';
import { usePalette } from '@/context/PaletteContext';
import { t } from '@/utils/i18n';

const TABS = [
  { route: 'today', title: 'today', icon: 'wb-sunny' },
  { route: 'calendar', title: 'calendar', icon: 'calendar-month' },
  { route: 'holidays', title: 'holidays', icon: 'flag' },
  { route: 'reminders', title: 'reminders', icon: 'notifications' },
  { route: '(more)', title: 'more', icon: 'pending' },
] as const;

const BAR_HEIGHT = 58;
const IS_IOS = Platform.OS === 'ios';

const frosted = () => (
  <BlurView tint="systemChromeMaterial" intensity={100} style={StyleSheet.absoluteFill} />
);

export function MainTabs() {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenListeners={{ tabPress: () => void (IS_IOS && impactAsync(ImpactFeedbackStyle.Light)) }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.tints.accent.text,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: [{ height: BAR_HEIGHT + bottom }, IS_IOS && styles.floating],
        tabBarBackground: IS_IOS ? frosted : undefined,
      }}
    >
      {TABS.map(({ route, title, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`common.tabs.${title}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size="tab" ink={focused ? 'accent' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  // Into the tab's padding, so that "Reminders" fits a fifth of 320 points.
  label: { ...TextStyles.tiny, maxWidth: '125%', marginHorizontal: -Space.sm },
  floating: { position: 'absolute' },
});
