import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';

/** Loops the alarm sound for as long as `playing` holds. */
export function useAlarmSound(playing: boolean) {
  const { speaker } = useServices();
  useEffect(() => (playing ? speaker.loopAlarm() : undefined), [playing, speaker]);
}
