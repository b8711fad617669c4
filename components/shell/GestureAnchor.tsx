import { useState } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useWhenIdle } from '@/hooks/useWhenIdle';

function EmptyDetector() {
  const [gesture] = useState(() => Gesture.Manual());
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} />
    </GestureDetector>
  );
}

/**
 * On iOS a swipe cancels the press under it only after some gesture has been attached to a view on
 * screen. The calendar's is attached while its tab is drawn ahead, so this one stands in for it.
 */
export const GestureAnchor = () => (useWhenIdle(Platform.OS === 'ios') ? <EmptyDetector /> : null);
