import { addDays } from '@/core/dates/civil';
import { startOfDay } from '@/core/dates/zones';
import { staleFace } from '@/core/widgets/faces';
import type { WidgetName } from '@/core/widgets/sizes';
import type { WidgetFeed } from '@/services/widgets/ports';

export const DAYS_STORED = 30;

/** iOS replays stored entries and stays on the last, so that one must not be a date. */
export const timelineOf = (name: WidgetName, { today, zone, faceOn }: WidgetFeed) =>
  Array.from({ length: DAYS_STORED + 1 }, (_, ahead) => {
    const date = addDays(today, ahead);
    const face = ahead < DAYS_STORED ? faceOn(name, date) : staleFace(name);
    return { from: startOfDay(date, zone), face };
  });
