import { useEffect } from 'react';

import { DAY_MS } from '@/constants/Durations';
import { useServices } from '@/context/ServicesContext';
import { pauseTimer, resetTimer, runTimer } from '@/core/clocks/timer';
import { timerRecord } from '@/services/tools/timer.records';
import { t } from '@/utils/i18n';

import { useScheduler } from './useSchedule';
import { useStored } from './useStored';
import { useTicks } from './useTicks';
import { useUndoToast } from './useUndoToast';

export function useTimer() {
  const { clock } = useServices();
  const { askIfUnasked } = useScheduler();
  const offerUndo = useUndoToast();
  const [timer, update] = useStored(timerRecord);
  const endsAt = timer.state === 'running' ? timer.endsAt : null;
  // No timer is longer than this step, so the only ticks are its end and changes of the clock.
  const now = useTicks(DAY_MS, endsAt);

  // A clock set back to before the start would otherwise hold the timer until it caught up.
  useEffect(() => {
    void update((old) => (old.state === 'running' ? runTimer(old, clock.now()) : old));
  }, [now, clock, update]);

  return {
    timer,
    isOver: endsAt !== null && now >= endsAt,
    start(lengthMs: number) {
      void update(() => runTimer(resetTimer({ lengthMs }), clock.now()));
      void askIfUnasked();
    },
    pause: () => void update((old) => pauseTimer(old, clock.now())),
    resume: () => void update((old) => runTimer(old, clock.now())),
    stop: () => void update(resetTimer),
    cancel() {
      void update(resetTimer);
      const undo = () => void update((old) => (old.state === 'idle' ? timer : old));
      offerUndo(t('tools.timer.cancelled'), undo);
    },
  };
}
