import { listDay } from '@/core/observances/listing';
import { catalogue } from '@/data/observances/catalogue';
import type { CivilDate } from '@/types/date.types';
import type { Viewer } from '@/types/observance.types';
import { memoize } from '@/utils/memoize';

import { useViewer } from './useSetting';

const DAYS_KEPT = 200;

const listerFor = memoize(
  (viewer: Viewer) => memoize((date: CivilDate) => listDay(catalogue, date, viewer), DAYS_KEPT),
  1
);

/** Gives any date's observances as the user sees them. Every screen shares the results. */
export const useDayListing = () => listerFor(useViewer());
