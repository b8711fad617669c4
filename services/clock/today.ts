import { addDays } from '@/core/dates/civil';
import { startOfDay, toWall } from '@/core/dates/zones';
import type { CivilDate } from '@/types/date.types';
import { createCell, type Watchable } from '@/utils/cell';
import { memoize } from '@/utils/memoize';

import type { Clock } from './ports';

export const todayOn = (clock: Clock): CivilDate => toWall(clock.now(), clock.zone()).date;

/** Today's date, which turns at midnight and follows the clock and zone while it is watched. */
export const watchToday = memoize((clock: Clock): Watchable<CivilDate> => {
  const today = createCell(todayOn(clock));
  let watchers = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let leaveClock: (() => void) | undefined;

  function refresh() {
    clearTimeout(timer);
    const date = todayOn(clock);
    timer = setTimeout(refresh, startOfDay(addDays(date, 1), clock.zone()) - clock.now());
    today.set(date);
  }

  return {
    get: () => (watchers > 0 ? today.get() : todayOn(clock)),
    subscribe(listener) {
      if (watchers++ === 0) {
        leaveClock = clock.subscribe(refresh);
        refresh();
      }
      const leave = today.subscribe(listener);
      return () => {
        leave();
        if (--watchers > 0) return;
        clearTimeout(timer);
        leaveClock?.();
      };
    },
  };
}, 1);
