import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useState } from 'react';

import { withSight } from '@/components/ui/Sight';
import { whenIdle } from '@/hooks/useWhenIdle';

import { TabBar, TABS } from './TabBar';

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

/** Once the first tab shows, the others are drawn in idle time, one by one, ready for their turn. */
export function MainTabs() {
  const [drawn, setDrawn] = useState(0);
  useEffect(() => {
    if (drawn < TABS.length) return whenIdle(() => setDrawn(drawn + 1));
  }, [drawn]);
  return (
    <Tabs tabBar={tabBar} screenLayout={withSight} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name }, place) => (
        <Tabs.Screen key={name} name={name} options={{ lazy: place >= drawn }} />
      ))}
    </Tabs>
  );
}
