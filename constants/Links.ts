import type { CivilDate } from '@/types/date.types';

/** Addresses that carry a date or an id. */
export const Links = {
  /** Day detail, with one observance opened. */
  day: (date: CivilDate, focus?: string) =>
    ({ pathname: '/day/[date]', params: focus ? { date, focus } : { date } }) as const,
  calendar: (date: CivilDate) => ({ pathname: '/calendar', params: { date } }) as const,
};
