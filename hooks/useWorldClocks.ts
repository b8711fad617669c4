import { useMemo } from 'react';

import type { City } from '@/core/clocks/cities';
import { newId } from '@/services/storage/ids';
import {
  MAX_WORLD_CLOCKS,
  worldClocksRecord,
  type WorldClock,
} from '@/services/tools/worldClocks.records';
import { t } from '@/utils/i18n';
import { nextOrder, reordered } from '@/utils/lists';

import { useStored } from './useStored';
import { useUndoToast } from './useUndoToast';

export function useWorldClocks() {
  const offerUndo = useUndoToast();
  const [stored, update] = useStored(worldClocksRecord);
  const clocks = useMemo(() => [...stored].sort((a, b) => a.order - b.order), [stored]);

  const keep = (clock: WorldClock) =>
    void update((all) => {
      const isKept = all.some(
        ({ city, timeZone }) => city === clock.city && timeZone === clock.timeZone
      );
      return isKept || all.length >= MAX_WORLD_CLOCKS ? all : [...all, clock];
    });

  return {
    clocks,
    add: ({ name, country, zone }: Omit<City, 'zoneName'>) =>
      keep({
        id: newId(),
        timeZone: zone,
        city: name,
        country,
        label: name,
        order: nextOrder(clocks),
      }),
    rename: (id: string, label: string) =>
      void update((all) => all.map((clock) => (clock.id === id ? { ...clock, label } : clock))),
    move: (from: number, to: number) => void update(() => reordered(clocks, from, to)),
    remove(clock: WorldClock) {
      void update((all) => all.filter(({ id }) => id !== clock.id));
      offerUndo(t('tools.world.removed', { name: clock.label }), () => keep(clock));
    },
  };
}
