import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import type { Instant } from '@/types/date.types';
import { mod } from '@/utils/numbers';

import { useWhileInFront } from './useWhileInFront';

/**
 * The time, read again every `stepMs` in step with the instant `beat`. It stands still without a
 * beat, and while the screen or the app is out of view.
 */
export function useTicks(stepMs: number, beat: Instant | null): Instant {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  const opening = useRef<Instant | null>(now);

  useWhileInFront(
    useCallback(() => {
      if (beat === null) return void (opening.current = null);
      let timeout: ReturnType<typeof setTimeout> | undefined;
      const tick = () => {
        clearTimeout(timeout);
        if (AppState.currentState === 'background') return;
        const time = clock.now();
        // The first reading is in the first render, and within its step a second would change nothing.
        const stepOf = (instant: Instant) => Math.floor((instant - beat) / stepMs);
        if (opening.current === null || stepOf(opening.current) !== stepOf(time)) setNow(time);
        opening.current = null;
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
