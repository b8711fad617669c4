import { fromDayNumber } from '@/core/dates/civil';
import { ruleFor } from '@/data/calendars/rules';

/** A rule's occurrences in a year, as `2027-03-10`, or `2027-02-08..2027-03-08` for a span. */
export const ruleDates = (rule, year) =>
  ruleFor(rule)
    .inYear(year)
    .map(({ start, end }) => [...new Set([start, end])].map(fromDayNumber).join('..'));
