import { daysBetween } from '@/core/dates/civil';
import type { CivilDate } from '@/types/date.types';

/** A holiday shares the key of an observance no more than this many days away. */
export const FURTHEST_MOVE = 7;

export const isNear = (a: CivilDate, b: CivilDate) => Math.abs(daysBetween(a, b)) <= FURTHEST_MOVE;
