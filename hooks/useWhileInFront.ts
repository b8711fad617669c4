import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { allOf } from '@/utils/cell';

/**
 * Runs `start`, which must be memoised, while the screen is in front. expo-router's
 * `useFocusEffect` does too, but renders its screen a second time on opening.
 */
export function useWhileInFront(start: () => (() => void) | undefined) {
  const navigation = useNavigation();
  useEffect(() => {
    let running: { stop?: () => void } | undefined;
    const enter = () => void (running ??= { stop: start() });
    function leave() {
      running?.stop?.();
      running = undefined;
    }
    if (navigation.isFocused()) enter();
    return allOf([
      navigation.addListener('focus', enter),
      navigation.addListener('blur', leave),
      leave,
    ]);
  }, [navigation, start]);
}
