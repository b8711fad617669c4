import { BlurView } from 'expo-blur';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TAB_ROLE } from '@/components/ui/speech';
import { Tappable } from '@/components/ui/Tappable';
import { Size, Space } from '@/constants/theme/Metrics';
import { themedStyles } from '@/hooks/themedStyles';
import { t } from '@/utils/i18n';

export const TABS = [
  { name: 'today', title: 'today', icon: 'wb-sunny' },
  { name: 'calendar', title: 'calendar', icon: 'calendar-month' },
  { name: 'holidays', title: 'holidays', icon: 'flag' },
  { name: 'reminders', title: 'reminders', icon: 'notifications' },
  { name: '(more)', title: 'more', icon: 'pending' },
] as const;

const IS_IOS = Platform.OS === 'ios';

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  selected: boolean;
}

const Tab = memo(function Tab({ tab, selected, navigation }: TabProps) {
  const title = t(`common.tabs.${tab.title}`);
  const ink = selected ? 'accent' : 'muted';

  function open() {
    const route = navigation.getState().routes.find(({ name }) => name === tab.name);
    if (!route) return;
    if (IS_IOS) void impactAsync(ImpactFeedbackStyle.Light);
    // More's stack listens for this, to go back to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!selected) navigation.navigate(route.name, route.params);
  }

  return (
    <Tappable
      role={TAB_ROLE}
      aria-selected={selected}
      aria-label={
        IS_IOS
          ? t('common.tabs.spoken', { title, place: TABS.indexOf(tab) + 1, total: TABS.length })
          : undefined
      }
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={open}
      style={useStyles().tab}
    >
      <Icon name={tab.icon} size="tab" ink={ink} />
      <AppText variant="tiny" ink={ink} allowFontScaling={false} numberOfLines={1}>
        {title}
      </AppText>
    </Tappable>
  );
});

/** The navigator's own bar draws all its tabs again, twice, whenever any screen opens or closes. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const room = {
    height: Size.tabBar + insets.bottom,
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View role="tablist" style={[styles.bar, IS_IOS ? styles.floating : styles.solid, room]}>
      {IS_IOS && (
        <BlurView tint="systemChromeMaterial" intensity={100} style={StyleSheet.absoluteFill} />
      )}
      {TABS.map((tab) => (
        <Tab
          key={tab.name}
          tab={tab}
          selected={state.routes[state.index]?.name === tab.name}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.hairline,
  },
  solid: { backgroundColor: palette.card },
  floating: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  tab: { flex: 1, alignItems: 'center', gap: Space.xxs },
}));
