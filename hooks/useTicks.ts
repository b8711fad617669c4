import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import type { Instant } from '@/types/date.types';
import { mod } from '@/utils/numbers';

/**
 * The time, read again every `stepMs` in step with the instant `beat`. It stands still without a
 * beat, and while the screen or the app is out of view.
 */
export function useTicks(stepMs: number, beat: Instant | null): Instant {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useFocusEffect(
    useCallback(() => {
      if (beat === null) return;
      let timeout: ReturnType<typeof setTimeout> | undefined;
      const tick = () => {
        clearTimeout(timeout);
        if (AppState.currentState === 'background') return;
        const time = clock.now();
        setNow(time);
        timeout = setTimeout(tick, stepMs - mod(time - beat, stepMs));
      };
      const leaveClock = clock.subscribe(tick);
      tick();
      return () => {
        clearTimeout(timeout);
        leaveClock();
      };
    }, [clock, stepMs, beat])
  );

  return now;
}
