import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { CLEAR_STOPWATCH, endLap, pauseStopwatch, runStopwatch } from '@/core/clocks/stopwatch';
import { stopwatchRecord } from '@/services/tools/stopwatch.records';
import { t } from '@/utils/i18n';

import { useStored } from './useStored';
import { useUndoToast } from './useUndoToast';

export function useStopwatch() {
  const { clock } = useServices();
  const offerUndo = useUndoToast();
  const [watch, update] = useStored(stopwatchRecord);

  // A clock set back to before the start would otherwise hold the watch until it caught up.
  useEffect(() => {
    const keepGoing = () =>
      void update((old) => (old.since === null ? old : runStopwatch(old, clock.now())));
    keepGoing();
    return clock.subscribe(keepGoing);
  }, [clock, update]);

  return {
    watch,
    run: () => void update((old) => runStopwatch(old, clock.now())),
    pause: () => void update((old) => pauseStopwatch(old, clock.now())),
    lap: () => void update((old) => endLap(old, clock.now())),
    reset() {
      void update(() => CLEAR_STOPWATCH);
      offerUndo(t('tools.stopwatch.wasReset'), () => void update(() => watch));
    },
  };
}
