import { addDays, isCovered } from '@/core/dates/civil';
import { datesIn } from '@/core/dates/ranges';
import { SIGHTING_DAYS } from '@/core/observances/codes';
import { sightingKey } from '@/core/observances/occurrences';
import { catalogue } from '@/data/observances/catalogue';
import { sightingsRecord } from '@/services/settings/settings.records';
import type { CivilDate } from '@/types/date.types';
import type { Occurrence } from '@/types/observance.types';

import { useViewer } from './useSetting';
import { useStored } from './useStored';

const NO_SIGHTINGS = {};

/** The dates that a moon-dependent occurrence may be moved to, and the way to move it. */
export function useSighting({ observance, date, ruleDate, basis }: Occurrence) {
  const { home } = useViewer();
  const [, update] = useStored(sightingsRecord);
  const unmoved =
    basis === 'user'
      ? (catalogue.next(observance.id, addDays(date, -SIGHTING_DAYS), {
          home,
          sightings: NO_SIGHTINGS,
        }) ?? null)
      : { date, ruleDate };
  const usual = unmoved?.ruleDate === ruleDate ? unmoved.date : ruleDate;
  const key = sightingKey(observance.id, ruleDate);

  return {
    choices: datesIn({
      from: addDays(usual, -SIGHTING_DAYS),
      to: addDays(usual, SIGHTING_DAYS),
    }).filter(isCovered),
    moveTo: (seen: CivilDate) =>
      void update(({ [key]: _replaced, ...others }) =>
        seen === usual ? others : { ...others, [key]: seen }
      ),
  };
}
