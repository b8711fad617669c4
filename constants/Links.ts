import type { CivilDate } from '@/types/date.types';

/** Addresses that carry a date or an id. */
export const Links = {
  /** Day detail, with one observance opened. */
  day: (date: CivilDate, focus?: string) =>
    ({ pathname: '/day/[date]', params: focus ? { date, focus } : { date } }) as const,
  calendar: (date: CivilDate) => ({ pathname: '/calendar', params: { date } }) as const,
  reminder: (id: string) => ({ pathname: '/reminder/[id]', params: { id } }) as const,
  newReminder: (start: { date?: CivilDate; observanceId?: string; title?: string } = {}) =>
    ({ pathname: '/reminder/[id]', params: { id: 'new', ...start } }) as const,
  /** A holiday's `sourceId` is `<country code>/<key>`. */
  post: (source: { sourceType: 'observance' | 'holiday'; sourceId: string; date: CivilDate }) =>
    ({ pathname: '/post', params: source }) as const,
};
