import * as v from 'valibot';

import type { CivilDate, WallTime } from '@/types/date.types';

import { parseCivil } from './civil';
import { parseWallTime } from './zones';

export const civilDateSchema = v.custom<CivilDate>(
  (input) => typeof input === 'string' && parseCivil(input) !== null
);

export const wallTimeSchema = v.custom<WallTime>(
  (input) => typeof input === 'string' && parseWallTime(input) !== null
);

export const weekdaySchema = v.picklist([0, 1, 2, 3, 4, 5, 6]);
