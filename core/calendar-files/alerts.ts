import ICAL from 'ical.js';

import { DAY_MS, SECOND_MS } from '@/constants/Durations';
import { memoize } from '@/utils/memoize';

import { lineOf, parameterOf, wordOf, type Block } from './blocks';

const MAX_NOTICE_DAYS = 365;
/** Apple's way of writing "no alert". */
const NEVER = '19760401T005545Z';

/** NaN for an alert at a fixed instant. */
const daysBefore = memoize((trigger: string) => {
  try {
    return (-ICAL.Duration.fromString(trigger.toUpperCase()).toSeconds() * SECOND_MS) / DAY_MS;
  } catch {
    return NaN;
  }
}, 100);

/** An event's alerts as advance notices, which count whole days, and whether any does not fit. */
export function noticesOf(event: Block, allDay: boolean) {
  const notices = new Set<number>();
  let lost = false;
  for (const alarm of event.children) {
    const trigger = lineOf(alarm, 'TRIGGER');
    if (!trigger || trigger.value === NEVER || wordOf(alarm, 'ACTION') === 'NONE') continue;
    const fromEnd = parameterOf(trigger, 'related')?.toUpperCase() === 'END';
    // A whole day's alerts count from its midnight: 15 hours before is 09:00 on the day before.
    const days = allDay ? Math.ceil(daysBefore(trigger.value)) : daysBefore(trigger.value);
    if (fromEnd || !Number.isInteger(days) || days < 0 || days > MAX_NOTICE_DAYS) lost = true;
    else if (days > 0) notices.add(days);
  }
  return { notices: [...notices].sort((a, b) => b - a), lost };
}
