import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAlarmSound } from '@/hooks/useAlarmSound';
import { useScheduler, useScheduleStatus } from '@/hooks/useSchedule';
import { useWatched } from '@/hooks/useStored';
import { t } from '@/utils/i18n';

import { AlarmScreen } from './AlarmScreen';
import { TopLayer } from './TopLayer';

/**
 * Sits beside the navigator. It keeps the schedule running, opens what a tapped notification leads
 * to, and lays a ringing alarm over whatever is open, so that no form or dialog is lost.
 */
export function AlarmHost() {
  const { start, opening } = useScheduler();
  const link = useWatched(opening);
  const [ring, ...queued] = useScheduleStatus((status) => status.ringing);

  useEffect(() => start(), [start]);
  useAlarmSound(!!ring && !ring.sounding);

  useEffect(() => {
    if (!link) return;
    opening.set(null);
    router.push(link);
  }, [link, opening]);

  if (!ring) return null;
  return (
    <TopLayer label={t('alarms.alarm')}>
      <AlarmScreen key={ring.id} ring={ring} queued={queued.length} />
    </TopLayer>
  );
}
