import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';
import { settingsRecord, type Settings } from '@/services/settings/settings.records';
import { watchViewer } from '@/services/settings/viewer';

import { useWatched } from './useStored';

/** One setting and its setter. Changes to other settings cause no render. */
export function useSetting<Key extends keyof Settings>(key: Key) {
  const store = useServices().vault.open(settingsRecord);
  const value = useWatched({ subscribe: store.subscribe, get: () => store.get()[key] });
  const set = useCallback(
    (next: Settings[Key]) => void store.update((settings) => ({ ...settings, [key]: next })),
    [store, key]
  );
  return [value, set] as const;
}

export const useViewer = () => useWatched(watchViewer(useServices().vault));

export function useWeekStart() {
  const { device } = useServices();
  return useSetting('weekStart')[0] ?? device.firstWeekday;
}
