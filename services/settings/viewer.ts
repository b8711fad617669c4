import type { Vault } from '@/services/storage/vault';
import type { Viewer } from '@/types/observance.types';
import { derive } from '@/utils/cell';
import { memoize } from '@/utils/memoize';

import { settingsRecord, sightingsRecord } from './settings.records';

/** The user as the catalogue sees them. It is the same object until something in it changes. */
export const watchViewer = memoize((vault: Vault) => {
  const settings = vault.open(settingsRecord);
  const sightings = vault.open(sightingsRecord);
  return derive(
    [settings, sightings],
    () => [settings.get().countries, settings.get().interests, sightings.get()],
    ([home, ...others], interests, moves): Viewer => ({
      home: home?.code ?? null,
      followed: others.map(({ code }) => code),
      interests: new Set(interests),
      sightings: moves,
    })
  );
}, 1);
