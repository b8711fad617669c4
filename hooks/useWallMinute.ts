import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/constants/Durations';
import { useServices } from '@/context/ServicesContext';
import { toWall } from '@/core/dates/zones';
import type { WallMoment } from '@/types/date.types';

/** The date and time on the wall. It is the same object until the minute, clock or zone changes. */
export function useWallMinute(): WallMoment {
  const { clock } = useServices();
  const [moment, setMoment] = useState(() => toWall(clock.now(), clock.zone()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function refresh() {
      clearTimeout(timer);
      timer = setTimeout(refresh, MINUTE_MS - (clock.now() % MINUTE_MS));
      const now = toWall(clock.now(), clock.zone());
      setMoment((shown) => (shown.date === now.date && shown.time === now.time ? shown : now));
    }
    refresh();
    const leave = clock.subscribe(refresh);
    return () => {
      leave();
      clearTimeout(timer);
    };
  }, [clock]);

  return moment;
}
